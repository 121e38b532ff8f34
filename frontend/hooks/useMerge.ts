import type { Merge } from '@mynah/core/api/episodes';
import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { episodesApi } from '@/services/api/episodes';
import { isOnServer, type Draft } from '@/services/drafts/draft';
import { whenOnServer } from '@/services/drafts/sync';
import { draftOf, useWorkspaceState } from '@/services/drafts/workspace';
import { episodeKeys, storeEpisode } from './useEpisodes';

const POLL_MS = 500;

type MergeStage = Merge['status'] | 'waiting';

/** Undefined while the device has a take or an edit that the server lacks. */
const revisionOf = (draft: Draft | undefined) => (draft && isOnServer(draft) ? draft.server?.revision : undefined);

/** An episode's merge as the Studio shows it, which takes in edits that the server has not yet seen. */
export function useMerge(episodeId: string) {
  const client = useQueryClient();
  const queryKey = episodeKeys.one(episodeId);
  const waiting = useRef<AbortController>(undefined);

  const { data: episode, refetch } = useQuery({
    queryKey,
    queryFn: () => episodesApi.get(episodeId),
    refetchInterval: ({ state }) => state.data?.merge.status === 'running' && POLL_MS,
  });
  const merge = episode?.merge;

  // Only the server can tell whether saved edits changed the sound. This also renews the result's signed address.
  const revision = useWorkspaceState(({ drafts }) => revisionOf(drafts[episodeId]));
  const [judged, setJudged] = useState(revision);
  useEffect(() => {
    if (revision === undefined) return;
    let isLatest = true;
    void refetch().then(({ isSuccess }) => isSuccess && isLatest && setJudged(revision));
    return () => void (isLatest = false);
  }, [revision, refetch]);
  const isAhead = revision === undefined || revision !== judged;

  const podcastId = episode?.podcastId;
  useEffect(() => {
    if (podcastId) void client.invalidateQueries({ queryKey: episodeKeys.list(podcastId) });
  }, [client, podcastId, merge?.status]);

  const starting = useMutation({
    meta: { quiet: true },
    // A merge that is asked for offline, or cut off on its way, waits for the connection.
    networkMode: 'online',
    retry: () => !onlineManager.isOnline(),
    retryDelay: 0,
    async mutationFn(signal: AbortSignal) {
      await whenOnServer(episodeId, signal);
      const merged = revisionOf(draftOf(episodeId));
      const started = await episodesApi.merge(episodeId);
      if (signal.aborted) return episodesApi.cancelMerge(episodeId);
      await client.cancelQueries({ queryKey });
      storeEpisode(client, started);
      setJudged(merged);
    },
  });

  const cancelling = useMutation({
    mutationFn: () => episodesApi.cancelMerge(episodeId),
    onSettled: () => refetch(),
  });

  function stageOf(): MergeStage {
    if (starting.isPending) return 'waiting';
    if (starting.isError) return 'failed';
    return merge?.status === 'done' && isAhead ? 'stale' : (merge?.status ?? 'none');
  }

  return {
    episode,
    stage: stageOf(),
    progress: merge?.progress ?? 0,
    error: starting.error ?? { code: merge?.reasonCode },
    start: () => {
      if (starting.isPending) return;
      waiting.current = new AbortController();
      starting.mutate(waiting.current.signal);
    },
    cancel: () => {
      waiting.current?.abort();
      starting.reset();
      if (merge?.status === 'running') cancelling.mutate();
    },
    /** Forgets why a merge could not start, once that has been read. */
    dismiss: () => {
      if (starting.isError) starting.reset();
    },
  };
}

export type Merging = ReturnType<typeof useMerge>;
