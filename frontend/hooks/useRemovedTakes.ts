import type { RemovedTake } from '@mynah/core/api/segments';
import { restoreTake } from '@mynah/core/arrangement/removed';
import { useQuery } from '@tanstack/react-query';
import { segmentsApi } from '@/services/api/segments';
import { isUnsent, keyOfTake, mediaIdOf, segmentsOfTakes, stillRemoved } from '@/services/drafts/draft';
import { editDraft, newId } from '@/services/drafts/editing';
import { fetchSources } from '@/services/drafts/sources';
import { useWorkspace, useWorkspaceState } from '@/services/drafts/workspace';
import { toastError } from '@/stores/toast';

/** An episode's removed takes, the latest first: those that this device saw go, and those that the server keeps. */
export function useRemovedTakes(episodeId: string) {
  const workspace = useWorkspace();
  const draft = useWorkspaceState(({ drafts }) => drafts[episodeId]);
  const { data: onServer = [] } = useQuery({
    queryKey: ['drafts', 'removed', episodeId],
    queryFn: () => segmentsApi.removed(episodeId),
    enabled: Boolean(draft?.server),
    staleTime: 0,
    meta: { persist: false },
  });

  async function restore(take: RemovedTake) {
    const sent = segmentsOfTakes([take]).filter((segment) => !isUnsent(draft?.files[mediaIdOf(segment)]));
    try {
      await fetchSources(workspace, sent);
      editDraft(episodeId, (segments) => restoreTake(segments, take, newId));
    } catch (error) {
      toastError(error);
    }
  }

  // The server has a take as it was last saved, which can be some edits before this device removed it.
  const elsewhere = onServer.filter((take) => !draft?.removed.some((own) => keyOfTake(own) === keyOfTake(take)));
  const takes = draft ? stillRemoved([...draft.removed, ...elsewhere], draft.segments) : [];
  return { takes, restore };
}
