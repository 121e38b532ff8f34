import { sql } from 'kysely';
import type { Context } from '../context';
import { anyOf } from '../db/any-of';
import type { PushResult } from '../integrations/push/sender';
import { roleIn } from '../services/access';
import { PUSH_JOB } from '../services/listening/announcements';
import { enqueue } from './queue';

const PUSHES_AT_ONCE = 200;
const MOST_TRIES = 8;

/** Taking a push also sets its next try, 2 minutes on and doubling, so one that fails or is cut short needs no more. */
async function takeDue({ db, now }: Context) {
  return db
    .with(
      (name) => name('due').materialized(),
      (query) =>
        query
          .selectFrom('waitingPushes')
          .select('id')
          .where('dueAt', '<=', now())
          .orderBy('dueAt')
          .limit(PUSHES_AT_ONCE)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('waitingPushes')
    .set({ tries: sql`tries + 1`, dueAt: sql`${now()}::timestamptz + interval '2 minutes' * 2 ^ tries` })
    .where('id', 'in', (query) => query.selectFrom('due').select('id'))
    .returning('id')
    .execute();
}

/** Leaves out those whose episode was withdrawn, or whose subscriber has switched off, since they were queued. */
const readStillWanted = ({ db }: Context, ids: string[]) =>
  db
    .selectFrom('waitingPushes')
    .innerJoin('devices', 'devices.id', 'waitingPushes.deviceId')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionHash')
    .innerJoin('episodes', 'episodes.id', 'waitingPushes.episodeId')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .innerJoin('subscriptions', (join) =>
      join.onRef('subscriptions.userId', '=', 'sessions.userId').onRef('subscriptions.podcastId', '=', 'podcasts.id'),
    )
    .select(['waitingPushes.id', 'waitingPushes.tries', 'waitingPushes.episodeId', 'devices.token', 'devices.platform'])
    .select(['sessions.userId', 'episodes.podcastId', 'podcasts.ownerId', 'podcasts.visibility'])
    .select(['podcasts.title', 'episodes.title as body'])
    .where('waitingPushes.id', '=', anyOf(ids))
    .where('episodes.status', '=', 'published')
    .where('podcasts.deletedAt', 'is', null)
    .where('subscriptions.notify', '=', true)
    .execute();

type Push = Awaited<ReturnType<typeof readStillWanted>>[number];

async function send(ctx: Context, push: Push): Promise<PushResult> {
  const { title, body, episodeId, podcastId, ownerId, visibility, userId } = push;
  const sender = ctx.integrations.push[push.platform];
  try {
    const mayHear =
      visibility === 'public' || (await roleIn(ctx, { id: podcastId, ownerId, visibility }, { id: userId }));
    return sender && mayHear ? await sender(push.token, { title, body, episodeId }) : { outcome: 'refused' };
  } catch (error) {
    return { outcome: 'deferred', reason: `${push.platform}: ${String(error)}` };
  }
}

/** Sends one batch, and queues itself for the next. It also runs every minute, for the retries. */
export async function sendPushes(ctx: Context): Promise<void> {
  const taken = (await takeDue(ctx)).map(({ id }) => id);
  if (taken.length === 0) return;

  const pushes = await readStillWanted(ctx, taken);
  const results = await Promise.all(pushes.map(async (push) => ({ ...push, ...(await send(ctx, push)) })));

  const again = results
    .filter(({ outcome, tries }) => outcome === 'deferred' && tries < MOST_TRIES)
    .map(({ id }) => id);
  const finished = taken.filter((id) => !again.includes(id));
  await ctx.db.deleteFrom('waitingPushes').where('id', '=', anyOf(finished)).execute();

  const dead = results.filter(({ outcome }) => outcome === 'dead').map(({ token }) => token);
  if (dead.length > 0) await ctx.db.deleteFrom('devices').where('token', 'in', dead).execute();

  const reasons = [...new Set(results.flatMap(({ reason }) => reason ?? []))];
  if (reasons.length > 0)
    ctx.log.warn({ reasons, again: again.length, dead: dead.length }, 'some pushes were not taken');

  if (taken.length === PUSHES_AT_ONCE) await enqueue(ctx, 'sendPushes', {}, PUSH_JOB);
}
