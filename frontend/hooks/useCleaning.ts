import { useShallow } from 'zustand/react/shallow';
import { hasCleanedCopy } from '@/services/drafts/cleaning';
import { mediaIdOf } from '@/services/drafts/draft';
import { isRefusal, workKeys } from '@/services/drafts/faults';
import { draftsOf, useWorkspaceState } from '@/services/drafts/workspace';
import { useOnline } from './useOnline';
import { useUpload } from './useUpload';

interface Cleaning {
  state: 'waiting' | 'working' | 'failed';
  error?: unknown;
}

/** For a take with "Reduce noise" on: how far its noise-reduced copy is. Undefined once that can be heard. */
export function useCleaning(sourceId = '') {
  const online = useOnline();
  const isUploaded = useUpload(sourceId) === undefined;
  return useWorkspaceState(
    useShallow((state): Cleaning | undefined => {
      const isWanted = draftsOf(state).some(({ segments }) =>
        segments.some((segment) => segment.reduceNoise && mediaIdOf(segment) === sourceId),
      );
      if (!isWanted || hasCleanedCopy(state.sources, sourceId)) return undefined;
      const fault = state.faults[workKeys.clean(sourceId)];
      if (isRefusal(fault)) return { state: 'failed', error: fault?.error };
      return { state: online && isUploaded && !fault ? 'working' : 'waiting' };
    }),
  );
}
