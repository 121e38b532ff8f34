import { onlineManager } from '@tanstack/react-query';
import { useSession } from '@/stores/session';
import { ApiError, isTemporary } from '../api/api-error';
import type { Fault } from './workspace';

export const workKeys = {
  push: (episodeId: string) => `push.${episodeId}`,
  upload: (sourceId: string) => `upload.${sourceId}`,
  clean: (sourceId: string) => `clean.${sourceId}`,
};

export const canCallServer = () => onlineManager.isOnline() && useSession.getState().token !== null;

/** Whether the same work may succeed later, also after signing in again. */
export const willPass = (error: unknown) =>
  isTemporary(error) ||
  (error instanceof ApiError && (error.status === 401 || ['wrong_offset', 'upload_busy'].includes(error.code)));

export const isRefusal = (fault: Fault | undefined): boolean => fault !== undefined && !willPass(fault.error);

/** The server's verdict on a file, in a form that `errorMessage` can word. */
export const rejection = (code: string | null, message: string | null) =>
  new ApiError(422, code ?? 'internal', message ?? undefined);
