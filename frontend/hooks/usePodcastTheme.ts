import { useEffect } from 'react';
import { useWorkspaceState } from '@/services/drafts/workspace';
import { addTheme, themeClipsOf } from '@/services/sounds/theme';
import { createAccountStore } from '@/stores/account-store';
import { useLibrary } from './useLibrary';
import { usePodcast } from './usePodcasts';

const MOST_REMEMBERED = 100;

/** Episodes that have had something in them. The server's revision says so too, but only once it has been reached. */
const useBegun = createAccountStore({ episodeIds: [] as string[] }, { name: 'begun-episodes', version: 1 });

/** Gives a new episode its podcast's theme, once: a theme that is undone or removed stays away. */
export function usePodcastTheme(episodeId: string) {
  const draft = useWorkspaceState(({ drafts }) => drafts[episodeId]);
  const piece = usePodcast(draft?.podcastId).data?.themePiece;
  const { clips } = useLibrary();
  const isLoaded = useBegun.useLoaded();
  const wasBegun = useBegun(({ episodeIds }) => episodeIds.includes(episodeId));
  const isNew = isLoaded && !wasBegun && draft !== undefined && !draft.server?.revision;
  const isEmpty = draft?.segments.length === 0;

  useEffect(() => {
    if (!isNew) return;
    const theme = themeClipsOf(clips, piece);
    if (isEmpty && !(theme && addTheme(episodeId, theme))) return;
    useBegun.setState(({ episodeIds }) => ({ episodeIds: [episodeId, ...episodeIds].slice(0, MOST_REMEMBERED) }));
  }, [episodeId, isNew, isEmpty, clips, piece]);
}
