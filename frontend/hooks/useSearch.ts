import type { SearchQuery } from '@mynah/core/api/search';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { catalogApi } from '@/services/api/catalog';
import { useSearchText } from '@/stores/search';
import { catalogKeys } from './useCatalog';
import { useOnline } from './useOnline';
import { usePagedQuery } from './usePagedQuery';

const TYPING_PAUSE_MS = 180;

/** The search field's text as it was at the last pause in typing. */
export function useSoughtText() {
  const text = useSearchText().trim();
  const [sought, setSought] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSought(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && sought;
}

/** The last results stay until the next arrive, unless none can. */
export const useSearch = (query: Omit<SearchQuery, 'page'>) =>
  usePagedQuery({
    queryKey: [...catalogKeys.all, 'search', query],
    fetchPage: (page) => catalogApi.search({ ...query, page }),
    placeholderData: useOnline() ? keepPreviousData : undefined,
    gcTime: 60_000,
    meta: { persist: false },
  });
