import { OperatorError } from './errors';
import { SECOND } from './time';

/** Under the 30 seconds after which most supervisors kill. */
const LONGEST_STOP_MS = 25 * SECOND;

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, because npm repeats each signal that it gets. */
export async function askedToStop(): Promise<void> {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  setTimeout(() => process.exit(1), LONGEST_STOP_MS).unref();
}

/** Starts work that start-up does not wait for. */
export function inBackground(work: (signal: AbortSignal) => Promise<void>): { stop: () => Promise<void> } {
  const running = new AbortController();
  const ended = work(running.signal);
  return {
    stop() {
      running.abort();
      return ended;
    },
  };
}

/** Runs an entry point. A fault that the operator can mend is printed as its sentence alone. */
export async function runProcess(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
