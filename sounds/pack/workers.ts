import { availableParallelism } from 'node:os';
import { pathToFileURL } from 'node:url';
import { Tinypool } from 'tinypool';
import { packageFile } from '../render/sources/samples';

/** Runs a module's default export on one of several processes. */
export type RunJob = <Result>(file: string, input: unknown) => Promise<Result>;

/** V8 counts audio against the heap's limit, and with a small heap would collect garbage after every few arrays. */
const ROOMY_HEAP = '--initial-old-space-size=128';

/** Processes start only when there is work, so a build with nothing to do costs nothing. */
export async function withWorkers<Result>(use: (run: RunJob) => Promise<Result>, count = availableParallelism()) {
  const pool = new Tinypool({
    runtime: 'child_process',
    execArgv: [ROOMY_HEAP, '--import', pathToFileURL(packageFile('tsx')).href],
    env: process.env as Record<string, string>,
    minThreads: 0,
    maxThreads: count,
    idleTimeout: 60_000,
  });
  try {
    return await use((file, input) => pool.run(input, { filename: pathToFileURL(file).href }) as Promise<never>);
  } finally {
    // An idle worker does not keep Node running, so on a busy machine the command would end here with exit code 13.
    for (const worker of pool.threads) worker.ref?.();
    await pool.destroy();
  }
}
