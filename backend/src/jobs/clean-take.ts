import type { Context } from '../context';
import { giveUpCleaning, makeCleaned } from '../services/media/cleaning';
import type { JobRun } from './queue';

export async function cleanTake(
  ctx: Context,
  { id }: { id: string },
  { signal, isLastAttempt }: JobRun,
): Promise<void> {
  try {
    await makeCleaned(ctx, id, { signal });
  } catch (error) {
    if (isLastAttempt) await giveUpCleaning(ctx, id);
    throw error;
  }
}
