import { availableParallelism } from 'node:os';
import { pathToFileURL } from 'node:url';
import { Tinypool } from 'tinypool';
import { packageFile } from '../render/sources/samples';

/** Runs a module's default export on one of several processes. */
export type RunJob = <Result>(file: string, input: unknown) => Promise<Result>;

/** V8 holds audio against a small heap's limit, and would collect every few arrays. No core is spare for its threads. */
const GARBAGE_COLLECTION = ['--initial-old-space-size=512', '--single-threaded-gc'];

/** Processes start only when there is work, so a build with nothing to do costs nothing. */
export async function withWorkers<Result>(use: (run: RunJob) => Promise<Result>, count = availableParallelism()) {
  const pool = new Tinypool({
    runtime: 'child_process',
    execArgv: [...GARBAGE_COLLECTION, '--import', pathToFileURL(packageFile('tsx')).href],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: count,
    idleTimeout: 60_000,
  });
  try {
    return await use((file, input) => pool.run(input, { filename: pathToFileURL(file).href }) as Promise<never>);
  } finally {
    await pool.destroy();
  }
}
