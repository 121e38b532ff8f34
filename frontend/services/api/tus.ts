import { errorSchema } from '@mynah/core/api/common';
import type { UploadMetadata } from '@mynah/core/api/media';
import { Upload, type DetailedError } from 'tus-js-client';
import { refuseToken, useSession } from '@/stores/session';
import type { OpenFile } from '../files/file-store';
import { ApiError, hasStatus } from './api-error';
import { apiUrl } from './server-url';
import { uploadTransport } from './upload-transport';

const LONGEST_SILENCE_MS = 60_000;

export interface Transfer extends Required<UploadMetadata> {
  file: OpenFile;
  start: number;
  end: number;
  /** Whether the server may already have some of it. */
  begun: boolean;
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
}

function toApiError({ originalResponse: response }: Partial<DetailedError>, token: string | null) {
  const status = response?.getStatus() ?? 0;
  if (!response || status < 400) return new ApiError(0, 'unreachable');
  if (status === 401 && token) refuseToken(token);
  const body = response.getHeader('content-type')?.includes('json') && response.getBody();
  const problem = body ? errorSchema.safeParse(JSON.parse(body)).data?.error : undefined;
  return new ApiError(status, problem?.code ?? (status === 413 ? 'too_large' : 'unavailable'), problem?.message);
}

function attempt({ id, kind, file, start, end, begun, signal, onProgress }: Transfer) {
  const { token } = useSession.getState();
  const source = {
    size: end - start,
    slice: async (from: number, to: number) => ({
      value: file.read(start + from, start + to),
      done: start + to >= end,
    }),
    close() {},
  };
  let watchdog: ReturnType<typeof setTimeout>;
  let giveUp: () => void;
  function expectProgress() {
    clearTimeout(watchdog);
    watchdog = setTimeout(giveUp, LONGEST_SILENCE_MS);
  }
  return new Promise<unknown>((resolve, reject) => {
    const upload = new Upload(new Blob(), {
      // Never both: tus would then answer a passing server error by starting from the first byte.
      ...(begun ? { uploadUrl: apiUrl(`/media/${id}`) } : { endpoint: apiUrl('/media') }),
      metadata: { id, kind },
      headers: { authorization: `Bearer ${token}` },
      ...uploadTransport,
      retryDelays: [0, 1000],
      fileReader: { openFile: async () => source },
      fingerprint: async () => id,
      storeFingerprintForResuming: false,
      onProgress(bytesSent) {
        expectProgress();
        onProgress(bytesSent);
      },
      onSuccess: resolve,
      onError: (error) => reject(toApiError(error, token)),
    });
    giveUp = () => {
      void upload.abort();
      reject(new ApiError(0, 'timeout'));
    };
    signal.addEventListener('abort', giveUp);
    expectProgress();
    upload.start();
  }).finally(() => {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', giveUp);
  });
}

/** Uploads a run of a file's bytes under an id, going on from wherever the server has got to. */
export async function transfer(bytes: Transfer): Promise<void> {
  try {
    await attempt(bytes);
  } catch (error) {
    if (bytes.begun && hasStatus(error, 404, 410)) return transfer({ ...bytes, begun: false });
    const hasArrivedBefore = error instanceof ApiError && error.code === 'id_taken';
    if (!hasArrivedBefore) throw error;
  }
}
