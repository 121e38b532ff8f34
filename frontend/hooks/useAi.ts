import { AI_TASKS, type AiTask, type EpisodeAi } from '@mynah/core/api/ai';
import type { Episode } from '@mynah/core/api/episodes';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { aiApi } from '@/services/api/ai';
import { audioNameOf } from '@/utils/audio-name';

const POLL_MS = 1500;

export const aiKey = (episodeId: string) => ['ai', episodeId] as const;

export const useEpisodeAi = ({ id, status, audioUrl, merge }: Episode) =>
  useQuery({
    // A transcript's standing changes with the audio.
    queryKey: [...aiKey(id), status, audioNameOf(audioUrl), audioNameOf(merge.url)],
    queryFn: () => aiApi.get(id),
    placeholderData: keepPreviousData,
    staleTime: 0,
    refetchInterval: ({ state }) => AI_TASKS.some((task) => state.data?.[task].status === 'pending') && POLL_MS,
  });

/** Starts a task, or dismisses its run. A failure to start is left to the caller to show. */
export function useAiAction(action: 'start' | 'dismiss', episodeId: string, task: AiTask) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => aiApi[action](episodeId, task),
    // A dismissal that was overtaken by the next start would dismiss that run.
    scope: { id: `ai-${episodeId}` },
    meta: { quiet: action === 'start' },
    async onSuccess(state) {
      const queries = { queryKey: aiKey(episodeId) };
      await client.cancelQueries(queries);
      client.setQueriesData<EpisodeAi>(queries, state);
    },
  });
}
