import { useShallow } from 'zustand/react/shallow';
import { isUnsent } from '@/services/drafts/draft';
import { uploadRefusal } from '@/services/drafts/uploads';
import { draftWithFile, useWorkspaceState, type WorkspaceState } from '@/services/drafts/workspace';

interface UploadState {
  state: 'waiting' | 'uploading' | 'measuring' | 'refused';
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

function uploadOf(state: WorkspaceState, sourceId: string): UploadState | undefined {
  if (!isUnsent(draftWithFile(state, sourceId)?.files[sourceId])) return undefined;
  const error = uploadRefusal(state, sourceId);
  const progress = state.progress[sourceId];
  if (error) return { state: 'refused', progress: 0, error };
  if (progress === 'measuring') return { state: 'measuring', progress: 1 };
  return { state: progress === undefined ? 'waiting' : 'uploading', progress: progress ?? 0 };
}

/** How far a source is on its way to the server. Undefined once it is there. */
export const useUpload = (sourceId: string) => useWorkspaceState(useShallow((state) => uploadOf(state, sourceId)));
