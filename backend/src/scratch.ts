import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Log } from './config/log';
import { DAY, HOUR, pause } from './time';

/** Longer than any job or request, as other processes may be using the same folder. */
const ABANDONED_AFTER_MS = DAY;

/** Lends a path at which to make a file, and removes the file afterwards. */
export async function withScratchFile<Result>(use: (path: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'mynah-'));
  try {
    return await use(join(folder, 'file'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Makes this the process's temporary folder. The S3 upload store takes no other, and gives its files random names. */
export async function keepScratchIn(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  process.env.TMPDIR = folder;
}

async function sweep(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    const stats = await stat(path).catch(() => undefined);
    if (stats && stats.mtimeMs < Date.now() - ABANDONED_AFTER_MS) await rm(path, { recursive: true, force: true });
  }
}

/** Removes what killed processes left. It is not a job, since each machine has to do it for its own disk. */
export async function keepSweeping(folder: string, log: Log, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await sweep(folder).catch((err: unknown) => log.warn({ err }, 'could not clear the scratch folder'));
    await pause(HOUR, signal);
  }
}
