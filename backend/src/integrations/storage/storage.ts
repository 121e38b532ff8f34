import type { Readable } from 'node:stream';
import type { DataStore } from '@tus/server';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where media lives. A key is a path of our own making, such as `media/<id>`, and never a user's text. */
export interface Storage {
  /** A reader finds the earlier object or all of this one, never a part of it. */
  put(key: string, body: Readable | Uint8Array): Promise<void>;
  /** Rejects before any byte flows if the object cannot be read. */
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Lends the object as a local file, for programs such as ffmpeg. The file must not be changed. */
  withFile<Result>(key: string, use: (path: string) => Promise<Result>): Promise<Result>;
  /** Removes an object, or an unfinished upload of it. Neither has to exist. */
  remove(key: string): Promise<void>;
  /** The tus store for one request. An upload's id is the key that it will have. */
  uploads(): DataStore;
  /** Makes a lasting object of an upload whose bytes have all arrived. It can be repeated. */
  keepUpload(key: string): Promise<void>;
}

/** Whether a tus store is saying that it has nothing of an upload. */
export const isLostUpload = (error: unknown) =>
  [404, 410].includes((error as { status_code?: number }).status_code ?? 0);

/** Whether `read` failed because the object does not exist, as opposed to the store being down. */
export function isMissingObject(error: unknown): boolean {
  const { code, name } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' || name === 'NoSuchKey';
}

const FULL_OR_UNREACHABLE = /^E(NOSPC|DQUOT|FBIG|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;

/** Whether the disk or the store failed in a way that passes, so that the same call will work later. */
export function isStorageOutage(error: NodeJS.ErrnoException & { $fault?: string }): boolean {
  return FULL_OR_UNREACHABLE.test(error.code ?? '') || error.name === 'TimeoutError' || error.$fault === 'server';
}
