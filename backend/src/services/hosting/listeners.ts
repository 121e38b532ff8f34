import type { Page } from '@mynah/core/api/common';
import type { InvitedShow, Listener } from '@mynah/core/api/listeners';
import { LIMITS } from '@mynah/core/limits';
import { transaction, type Context } from '../../context';
import { lockRow } from '../../db/lock-row';
import { readPage } from '../../db/paging';
import type { UserRow } from '../../db/tables/accounts';
import type { InvitedListenerRow, PodcastRow } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { listenerInvitationMail } from '../../mails/listener-invitation';
import { readerAt } from '../../mails/reader';
import { spendInvitation } from './invitation-limits';
import { coverUrl, feedUrl, showPageUrl } from './podcast-addresses';
import { randomToken } from '../secrets';

const present = (ctx: Context, { id, podcastId, email, token, invitedAt }: InvitedListenerRow): Listener => ({
  id,
  email,
  rssUrl: feedUrl(ctx, podcastId, token),
  invitedAt: invitedAt.toISOString(),
});

const selectListeners = (ctx: Context, { id }: PodcastRow) =>
  ctx.db.selectFrom('invitedListeners').where('podcastId', '=', id);

export async function listListeners(ctx: Context, podcast: PodcastRow, page: number): Promise<Page<Listener>> {
  const newestFirst = selectListeners(ctx, podcast).selectAll().orderBy('invitedAt', 'desc').orderBy('id');
  const { items, nextPage } = await readPage(newestFirst, page);
  return { items: items.map((listener) => present(ctx, listener)), nextPage };
}

async function requireRoom(tx: Context, podcast: PodcastRow, email: string): Promise<void> {
  await lockRow(tx, 'podcasts', podcast.id);
  const { others } = await selectListeners(tx, podcast)
    .select(({ fn }) => fn.countAll<number>().as('others'))
    .where('email', '<>', email)
    .executeTakeFirstOrThrow();
  if (others >= LIMITS.invitedListeners) {
    throw new ApiError(409, 'too_many_listeners', `A private podcast can have ${LIMITS.invitedListeners} listeners.`);
  }
}

/** Inviting someone again mails them the feed that they already have. */
export async function inviteListener(ctx: Context, podcast: PodcastRow, email: string): Promise<Listener> {
  if (podcast.visibility === 'public') {
    throw new ApiError(409, 'not_private', 'Anyone can hear a public podcast, so it has no invitations.');
  }
  await spendInvitation(ctx, podcast, email);
  return transaction(ctx, async (tx) => {
    await requireRoom(tx, podcast, email);
    const listener = await tx.db
      .insertInto('invitedListeners')
      .values({ podcastId: podcast.id, email, token: randomToken(), invitedAt: tx.now() })
      .onConflict((conflict) => conflict.columns(['podcastId', 'email']).doUpdateSet({ email }))
      .returningAll()
      .executeTakeFirstOrThrow();
    await enqueue(tx, 'mailListenerInvitation', { id: listener.id }, { key: listener.id });
    return present(tx, listener);
  });
}

export async function revokeListener(ctx: Context, podcast: PodcastRow, id: string): Promise<void> {
  await ctx.db.deleteFrom('invitedListeners').where('podcastId', '=', podcast.id).where('id', '=', id).execute();
}

const selectOpenInvitations = (ctx: Context) =>
  ctx.db
    .selectFrom('invitedListeners')
    .innerJoin('podcasts', 'podcasts.id', 'invitedListeners.podcastId')
    .selectAll('podcasts')
    .select('invitedListeners.token')
    .where('podcasts.visibility', '=', 'private')
    .where('podcasts.deletedAt', 'is', null);

export async function listInvitedShows(ctx: Context, user: UserRow): Promise<InvitedShow[]> {
  const shows = await selectOpenInvitations(ctx).where('email', '=', user.email).orderBy('invitedAt', 'desc').execute();
  return shows.map((podcast) => ({
    ...podcast,
    coverUrl: coverUrl(ctx, { podcast, holderId: user.id }),
    rssUrl: feedUrl(ctx, podcast.id, podcast.token),
  }));
}

export async function mailListenerInvitation(ctx: Context, { id }: { id: string }): Promise<void> {
  const show = await selectOpenInvitations(ctx)
    .innerJoin('users', 'users.id', 'podcasts.ownerId')
    .select(['invitedListeners.email as to', 'users.displayName as host'])
    .where('invitedListeners.id', '=', id)
    .executeTakeFirst();
  if (!show) return;
  const addresses = { showUrl: showPageUrl(ctx, show.id), feedUrl: feedUrl(ctx, show.id, show.token) };
  await ctx.integrations.mail.send(listenerInvitationMail(await readerAt(ctx, show.to), { ...show, ...addresses }));
}
