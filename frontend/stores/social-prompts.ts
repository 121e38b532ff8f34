import type { ReportSubject } from '@mynah/core/api/moderation';
import { create } from 'zustand';
import { onAccountChange } from './session';

interface Prompts {
  /** What waits for the user to give a display name. */
  afterNaming?: () => void;
  reporting?: ReportSubject;
}

/** These sheets belong to no screen, since signing in on the way to them starts the screens afresh. */
export const useSocialPrompts = create<Prompts>(() => ({}));

export const closeSocialPrompts = () => useSocialPrompts.setState({}, true);

onAccountChange(closeSocialPrompts);
