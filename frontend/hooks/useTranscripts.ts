import type { EpisodeDetails } from '@mynah/core/api/catalog';
import type { Transcript, TranscriptEdit } from '@mynah/core/api/transcripts';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { transcriptsApi } from '@/services/api/transcripts';
import { aiKey } from './useAi';
import { catalogKeys, outdateCatalog } from './useCatalog';

/** A long transcript would crowd every other reply out of the device's cache. */
const meta = { persist: false };

export const useHeardTranscript = ({ id, transcriptId }: EpisodeDetails) =>
  useQuery({
    queryKey: [...catalogKeys.all, 'transcript', id, transcriptId],
    queryFn: () => transcriptsApi.heard(id),
    meta,
  });

export const useOwnTranscript = (episodeId: string, id: string) =>
  useQuery({
    queryKey: ['transcripts', episodeId, id],
    queryFn: () => transcriptsApi.get(episodeId, id),
    gcTime: 0,
    meta,
  });

function refresh(client: QueryClient, episodeId: string) {
  outdateCatalog(client);
  void client.invalidateQueries({ queryKey: aiKey(episodeId) });
}

export function useSaveTranscript({ id, episodeId }: Transcript) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (edits: TranscriptEdit[]) => transcriptsApi.save(episodeId, id, edits),
    onSuccess: () => refresh(client, episodeId),
  });
}

export function useDeleteTranscript(episodeId: string, id: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => transcriptsApi.delete(episodeId, id),
    onSuccess: () => refresh(client, episodeId),
  });
}
