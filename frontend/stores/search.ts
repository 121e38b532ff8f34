import { create } from 'zustand';

/** What is typed in the search field, which stands in the sidebar on a desktop and on the Search screen on a phone. */
export const useSearchText = create(() => '');
