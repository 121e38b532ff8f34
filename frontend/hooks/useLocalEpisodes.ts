import { useShallow } from 'zustand/react/shallow';
import { isGone } from '@/services/api/api-error';
import { workKeys } from '@/services/drafts/faults';
import { draftsOf, useWorkspaceState } from '@/services/drafts/workspace';

/** A podcast's drafts that the server does not list: those begun offline, and those deleted while they had work here. */
export const useLocalEpisodes = (podcastId: string) =>
  useWorkspaceState(
    useShallow((state) =>
      draftsOf(state)
        .filter((draft) => draft.podcastId === podcastId && !draft.discarded)
        .filter(({ id, server }) => !server || isGone(state.faults[workKeys.push(id)]?.error))
        .sort((a, b) => b.touchedAt - a.touchedAt),
    ),
  );
