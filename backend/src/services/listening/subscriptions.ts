import type { SubscribedShow, Subscription } from '@mynah/core/api/catalog';
import type { Page } from '@mynah/core/api/common';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import type { UserRow } from '../../db/tables/accounts';
import { LATEST_FIRST, presentShow, selectShows } from './shows';

/** Without `notify`, a new subscription notifies and an existing one stays as it is. */
export const subscribe = (
  ctx: Context,
  userId: string,
  podcastId: string,
  { notify }: Partial<Subscription>,
): Promise<Subscription> =>
  ctx.db
    .insertInto('subscriptions')
    .values({ userId, podcastId, notify, createdAt: ctx.now() })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'podcastId'])
        .doUpdateSet((row) => ({ notify: notify ?? row.ref('subscriptions.notify') })),
    )
    .returning('notify')
    .executeTakeFirstOrThrow();

export async function unsubscribe(ctx: Context, userId: string, podcastId: string): Promise<void> {
  await ctx.db.deleteFrom('subscriptions').where('userId', '=', userId).where('podcastId', '=', podcastId).execute();
}

export async function listSubscriptions(ctx: Context, user: UserRow, page: number): Promise<Page<SubscribedShow>> {
  const subscribed = selectShows(ctx, user)
    .innerJoin('subscriptions', 'subscriptions.podcastId', 'podcasts.id')
    .select('subscriptions.notify')
    .where('subscriptions.userId', '=', user.id)
    .orderBy(LATEST_FIRST);
  const { items, nextPage } = await readPage(subscribed, page);
  return { items: items.map((show) => ({ ...presentShow(ctx, user, show), notify: show.notify })), nextPage };
}
