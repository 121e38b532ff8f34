import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { FileConfigstore, FileStore } from '@tus/file-store';
import { DAY } from '../../time';
import type { Storage } from './storage';

const READ_BYTES = 256 * 1024;

async function flush(path: string) {
  const file = await open(path, 'r+');
  await file.datasync().finally(() => file.close());
}

/** A path at which to write a file until it is whole. Those that a killed process left behind are removed. */
async function newDraft(folder: string): Promise<string> {
  await mkdir(folder, { recursive: true });
  const leftBehind = (await readdir(folder)).filter((name) => parseInt(name) < Date.now() - DAY);
  await Promise.all(leftBehind.map((name) => rm(join(folder, name), { force: true })));
  return join(folder, `${Date.now()}-${randomUUID()}`);
}

/** Media in a folder, for one machine. */
export function folderStorage(root: string): Storage {
  const pathOf = (key: string) => join(root, key);

  return {
    async put(key, body) {
      const draft = await newDraft(join(root, 'unfinished'));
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

    async withFile(key, use) {
      await stat(pathOf(key));
      return use(pathOf(key));
    },

    async remove(key) {
      await new FileConfigstore(root).delete(key);
      await rm(pathOf(key), { force: true });
    },

    uploads() {
      // The store makes its folder in the background, where a failure would end the process.
      mkdirSync(root, { recursive: true });
      return new FileStore({ directory: root });
    },

    keepUpload: (key) => flush(pathOf(key)),
  };
}
