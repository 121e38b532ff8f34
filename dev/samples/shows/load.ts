import type { Context } from '@mynah/backend/context';
import { findAccess, requireEpisode, requirePodcast } from '@mynah/backend/services/access';
import { createEpisode } from '@mynah/backend/services/hosting/episodes';
import { inviteListener } from '@mynah/backend/services/hosting/listeners';
import { createPodcast } from '@mynah/backend/services/hosting/podcast-changes';
import { publishEpisode } from '@mynah/backend/services/hosting/publishing';
import { subscribe } from '@mynah/backend/services/listening/subscriptions';
import { changeUser, userWithEmail } from '@mynah/backend/services/accounts/users';
import { DAY, earlier } from '@mynah/backend/time';
import { SAMPLE_CREATOR } from '../accounts';
import { createProducer } from './audio';
import { SAMPLE_SHOWS, type SampleShow } from './catalog';

const SUBSCRIBED = ['Small Wonders', 'Salt Roads', 'दिल की बातें', 'Any Other Business'];

export const backThen = (ctx: Context, ageMs: number): Context => ({ ...ctx, now: () => earlier(ctx.now(), ageMs) });

async function openShow(ctx: Context, { id, host, details }: SampleShow) {
  const owner = await changeUser(ctx, await userWithEmail(ctx, host.email), { displayName: host.name });
  if (!(await findAccess(ctx, owner, id))) await createPodcast(backThen(ctx, 100 * DAY), owner.id, details, id);
  return { owner, access: await requirePodcast(ctx, owner, id, 'manage') };
}

/** Needs a running worker, which does the merging. */
export async function loadShows(ctx: Context, signal: AbortSignal): Promise<void> {
  const produce = createProducer(ctx, signal);
  const listener = await userWithEmail(ctx, SAMPLE_CREATOR);
  for (const show of SAMPLE_SHOWS) {
    const { owner, access } = await openShow(ctx, show);
    for (const { ageMs, chapters, ...details } of show.episodes) {
      signal.throwIfAborted();
      const { status } = await createEpisode(backThen(ctx, ageMs), access, details);
      if (status === 'published') continue;
      const draft = await requireEpisode(ctx, owner, details.id, 'edit');
      await produce(draft, chapters);
      await publishEpisode(backThen(ctx, ageMs), draft);
    }
    await ctx.db.updateTable('podcasts').set({ weeklyListens: show.weeklyListens }).where('id', '=', show.id).execute();
    if (show.details.visibility === 'private') await inviteListener(ctx, access.podcast, listener.email);
    if (SUBSCRIBED.includes(show.details.title)) await subscribe(ctx, listener.id, show.id, {});
  }
}
