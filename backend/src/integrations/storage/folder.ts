import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileStore } from '@tus/file-store';
import type { Storage } from './storage';

const READ_BYTES = 256 * 1024;

async function flush(path: string) {
  const file = await open(path, 'r+');
  await file.datasync().finally(() => file.close());
}

/** Media in a folder, for one machine. */
export function folderStorage(root: string): Storage {
  const unfinished = join(root, 'unfinished');
  mkdirSync(unfinished, { recursive: true });
  const uploads = new FileStore({ directory: root });
  const pathOf = (key: string) => join(root, key);

  return {
    async put(key, body) {
      const draft = join(unfinished, randomUUID());
      try {
        await pipeline(body instanceof Readable ? body : [body], createWriteStream(draft, { flush: true }));
        await mkdir(dirname(pathOf(key)), { recursive: true });
        await rename(draft, pathOf(key));
      } catch (error) {
        await rm(draft, { force: true });
        throw error;
      }
    },

    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream({ ...range, highWaterMark: READ_BYTES });
    },

    async size(key) {
      try {
        return (await stat(pathOf(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    async withFile(key, use) {
      await stat(pathOf(key));
      return use(pathOf(key));
    },

    async remove(key) {
      await uploads.configstore.delete(key);
      await rm(pathOf(key), { force: true });
    },

    uploads: () => uploads,

    keepUpload: (key) => flush(pathOf(key)),
  };
}
