import { hasCleanedCopy } from '@/services/drafts/cleaning';
import { isRefusal, workKeys } from '@/services/drafts/faults';
import { useWorkspaceState } from '@/services/drafts/workspace';
import { useOnline } from './useOnline';
import { useUpload } from './useUpload';

interface Cleaning {
  state: 'waiting' | 'working' | 'failed';
  error?: unknown;
}

/** For a take with "Reduce noise" on: how far its noise-reduced copy is. Undefined once that can be heard. */
export function useCleaning(sourceId: string): Cleaning | undefined {
  const online = useOnline();
  const isUploaded = useUpload(sourceId) === undefined;
  const isCleaned = useWorkspaceState(({ sources }) => hasCleanedCopy(sources, sourceId));
  const fault = useWorkspaceState(({ faults }) => faults[workKeys.clean(sourceId)]);
  if (isCleaned) return undefined;
  if (isRefusal(fault)) return { state: 'failed', error: fault?.error };
  return { state: online && isUploaded && !fault ? 'working' : 'waiting' };
}
