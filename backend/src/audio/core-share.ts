import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';

export const CORES = availableParallelism();

const PROCESSES_PER_CORE = 2;

const shares = new Set<LimitFunction>();

function rebalance() {
  for (const share of shares)
    share.concurrency = Math.min(CORES, Math.ceil((PROCESSES_PER_CORE * CORES) / shares.size));
}

/** Gives a merge an equal share of the machine, in a queue of its own, so that it never waits in line behind another. */
export async function withCoreShare<T>(work: (share: LimitFunction) => Promise<T>): Promise<T> {
  const share = pLimit(1);
  shares.add(share);
  rebalance();
  try {
    return await work(share);
  } finally {
    shares.delete(share);
    rebalance();
  }
}
