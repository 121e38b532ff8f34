import { APPLE, PODCAST_INDEX } from '@mynah/core/platforms';
import type { Context } from '../context';
import type { Directory } from '../integrations/directories/directory';
import { selectDistributed } from '../services/distribution/distribution';
import { feedUrl } from '../services/hosting/podcast-addresses';
import { DAY, earlier, HOUR } from '../time';

/** Apple allows about 20 searches a minute. */
const SHOWS_PER_RUN = 15;
const AGAIN_AFTER_MS = 6 * HOUR;
const GIVE_UP_AFTER_MS = 60 * DAY;

const selectDue = (ctx: Context, platform: string) =>
  selectDistributed(ctx, platform)
    .select(['distributions.id', 'podcastId', 'title'])
    .where('status', 'in', ['submitted', 'live'])
    .where('listingUrl', 'is', null)
    .where('distributions.updatedAt', '>', earlier(ctx.now(), GIVE_UP_AFTER_MS))
    .where((is) => is('checkedAt', 'is', null).or('checkedAt', '<', earlier(ctx.now(), AGAIN_AFTER_MS)))
    .orderBy('checkedAt', (order) => order.asc().nullsFirst())
    .limit(1);

async function lookIn(ctx: Context, platform: string, directory: Directory): Promise<void> {
  for (let asked = 0; asked < SHOWS_PER_RUN; asked++) {
    const show = await selectDue(ctx, platform).executeTakeFirst();
    if (!show) return;
    const checkedAt = ctx.now();
    const update = ctx.db.updateTable('distributions').where('id', '=', show.id);
    await update.set({ checkedAt }).execute();
    const listingUrl = await directory.findListing({ title: show.title, feedUrl: feedUrl(ctx, show.podcastId) });
    if (!listingUrl) continue;
    // A mark clears `checkedAt`, so one that the creator made during the call stands.
    await update.set({ status: 'live', listingUrl, updatedAt: checkedAt }).where('checkedAt', '=', checkedAt).execute();
  }
}

/** Looks for the listings of submitted shows, in the directories that the operator has set up. */
export async function findListings(ctx: Context): Promise<void> {
  if (!ctx.settings.findListings) return;
  const directories = { [APPLE]: ctx.integrations.appleSearch, [PODCAST_INDEX]: ctx.integrations.podcastIndex };
  for (const [platform, directory] of Object.entries(directories)) {
    if (!directory) continue;
    await lookIn(ctx, platform, directory).catch((err: unknown) =>
      ctx.log.warn({ err, platform }, 'could not look for listings; going on at the next run'),
    );
  }
}
