import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { isTemporary } from '@/services/api/api-error';
import { episodesApi } from '@/services/api/episodes';
import { newId, startDraft } from '@/services/drafts/editing';
import { storeEpisode } from './useEpisodes';

function unlessTemporary(error: unknown) {
  if (!isTemporary(error)) throw error;
}

/** Makes an episode from a title and gives its id: on the server or, when that is out of reach, on the device. */
export function useStartEpisode(podcastId: string) {
  const client = useQueryClient();
  return useMutation({
    async mutationFn(title: string) {
      const id = newId();
      const created = onlineManager.isOnline()
        ? await episodesApi.create(podcastId, { id, title }).catch(unlessTemporary)
        : undefined;
      if (created) storeEpisode(client, created);
      else startDraft({ id, podcastId, title });
      return id;
    },
  });
}
