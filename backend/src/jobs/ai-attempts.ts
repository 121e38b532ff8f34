/** A server that is down is reported within seconds, but work that is under way waits some minutes for it to return. */
const MOST_STARTS = { first: 2, later: 6 };

interface Attempt {
  /** Counted on the row, and fewer than the queue's attempts, so that a piece which kills its worker also ends as failed. */
  starts: number;
  isFirstPiece: boolean;
  signal: AbortSignal;
  giveUp: () => Promise<void>;
}

/** Runs a piece of AI work. What it throws goes on to the queue, which logs it and tries again. */
export async function attemptPiece({ starts, isFirstPiece, signal, giveUp }: Attempt, work: () => Promise<void>) {
  if (starts > MOST_STARTS.later) return giveUp();
  try {
    await work();
  } catch (error) {
    if (!signal.aborted && starts >= MOST_STARTS[isFirstPiece ? 'first' : 'later']) await giveUp();
    throw error;
  }
}
