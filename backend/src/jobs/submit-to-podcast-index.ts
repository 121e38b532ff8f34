import { PODCAST_INDEX } from '@mynah/core/platforms';
import type { Context } from '../context';
import type { DistributionRow } from '../db/tables/distribution';
import { selectDistributed } from '../services/distribution/distribution';
import { feedUrl } from '../services/hosting/podcast-addresses';
import { summaryOf } from '../services/listening/summary';
import type { JobRun } from './queue';

/** What the creator has marked in the meantime stands. */
const settle = (ctx: Context, id: string, outcome: Partial<DistributionRow>) =>
  ctx.db
    .updateTable('distributions')
    .set({ delivery: null, updatedAt: ctx.now(), ...outcome })
    .where('id', '=', id)
    .where('delivery', '=', 'sending')
    .execute();

export async function submitToPodcastIndex(ctx: Context, { id }: { id: string }, { isLastAttempt }: JobRun) {
  const { podcastIndex } = ctx.integrations;
  const waiting = await selectDistributed(ctx, PODCAST_INDEX)
    .select('podcastId')
    .where('distributions.id', '=', id)
    .where('delivery', '=', 'sending')
    .executeTakeFirst();
  if (!waiting || !podcastIndex) return settle(ctx, id, {});

  try {
    const { accepted, reason } = await podcastIndex.submit(feedUrl(ctx, waiting.podcastId));
    if (accepted) return await settle(ctx, id, { status: 'submitted', submittedBy: 'api' });
    return await settle(ctx, id, { status: 'rejected', reason: summaryOf(reason) || null });
  } catch (error) {
    if (isLastAttempt) await settle(ctx, id, { delivery: 'failed' });
    throw error;
  }
}
