import type { Arrangement } from '@mynah/core/arrangement/segment';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isGone } from '@/services/api/api-error';
import { DeviceError } from '@/services/device/device-error';
import { isOnServer, unsentMediaIds, type Draft } from '@/services/drafts/draft';
import { pullDraft } from '@/services/drafts/exchange';
import { isRefusal, workKeys } from '@/services/drafts/faults';
import { changeDraft, settle } from '@/services/drafts/storage';
import { keepInSync } from '@/services/drafts/sync';
import { useWorkspace, useWorkspaceState, type WorkspaceState } from '@/services/drafts/workspace';
import { useOnline } from './useOnline';

/** `local` is safe on the device but not yet on the server. `refused` is the server's doing, `failed` the device's. */
type SaveState = 'saving' | 'saved' | 'local' | 'refused' | 'failed';

const LOOK_ELSEWHERE_MS = 20_000;
const NO_SEGMENTS: Arrangement = [];
const STORAGE_FULL = new DeviceError('storage_full');

function saving(state: WorkspaceState, draft: Draft, online: boolean): { saveState: SaveState; saveError?: unknown } {
  const { id, files } = draft;
  if (state.unwritable[id]) return { saveState: 'failed', saveError: STORAGE_FULL };
  if (state.stored[id]?.draft !== draft) return { saveState: 'saving' };
  if (isOnServer(draft)) return { saveState: 'saved' };
  const fault = state.faults[workKeys.push(id)];
  if (isRefusal(fault)) return { saveState: 'refused', saveError: fault?.error };
  const isHeldUp = (sourceId: string) => files[sourceId]?.refusal ?? state.faults[workKeys.upload(sourceId)];
  return { saveState: !online || fault || unsentMediaIds(draft).some(isHeldUp) ? 'local' : 'saving' };
}

/** Opens an episode's draft from the device at once, and joins in what the server has as that arrives. */
export function useDraft(episodeId: string) {
  const workspace = useWorkspace();
  const online = useOnline();

  useEffect(() => {
    keepInSync(workspace);
    const touch = () => changeDraft(workspace, episodeId, (draft) => ({ ...draft, touchedAt: Date.now() }));
    void settle(workspace, episodeId).then(touch);
  }, [workspace, episodeId]);

  const { error, refetch } = useQuery({
    queryKey: ['drafts', 'pulled', workspace.accountId, episodeId],
    queryFn: () => pullDraft(workspace, episodeId).then(() => true),
    networkMode: 'always',
    retry: false,
    staleTime: 2000,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => online && !isGone(state.error) && LOOK_ELSEWHERE_MS,
    meta: { persist: false },
  });
  const retry = useCallback(() => void refetch(), [refetch]);

  const shown = useWorkspaceState(
    useShallow((state) => {
      const found = state.drafts[episodeId];
      // Work that exists only here stays within reach when its episode was deleted elsewhere.
      const draft = found && (found.discarded || (isGone(error) && isOnServer(found))) ? undefined : found;
      const history = state.histories[episodeId];
      const withoutDraft = error ? ('error' as const) : ('loading' as const);
      return {
        status: draft ? ('ready' as const) : withoutDraft,
        segments: draft?.segments ?? NO_SEGMENTS,
        sources: state.sources,
        title: draft?.title ?? '',
        podcastId: draft?.podcastId,
        canUndo: Boolean(history?.undo.length),
        canRedo: Boolean(history?.redo.length),
        ...(draft ? saving(state, draft, online) : { saveState: 'saving' as const }),
      };
    }),
  );
  return { saveError: undefined, ...shown, error, retry };
}
