import { LISTEN_SEC } from '@mynah/core/api/analytics';
import { sql } from 'kysely';
import { forgetListeners } from '../analytics/deliveries';
import { EACH_FACET } from '../analytics/plays';
import { transaction, type Context } from '../context';
import { DAY, earlier } from '../time';
import type { JobRun } from './queue';

const BATCH = 100_000;

const IS_LISTEN = sql`seconds_played >= ${sql.lit(LISTEN_SEC)}`;

const ADD_COUNTS = sql`update set streams = counts.streams + excluded.streams, listens = counts.listens + excluded.listens`;

/** One statement adds what plays still owe to the roll-ups and marks it on them, so nothing is counted twice. */
function tallyBatch(ctx: Context): Promise<number> {
  return transaction(ctx, async ({ db }) => {
    await db.selectFrom('playTally').selectAll().forUpdate().execute();
    const { rows } = await sql<{ plays: number }>`
      with due as (
        select id, podcast_id, episode_id, listened_at, country, device, os, platform,
          1 - streams as streams, (${IS_LISTEN})::int - listens as listens
        from plays where streams = 0 or (listens = 0 and ${IS_LISTEN})
        order by listened_at limit ${BATCH} for no key update
      ), marked as (
        update plays set streams = 1, listens = plays.listens + due.listens from due where plays.id = due.id
      ), quarters as (
        insert into play_quarters as counts (podcast_id, subject_id, starts_at, streams, listens)
        select podcast_id, subject_id, date_bin('15 minutes', listened_at, 'epoch'), sum(streams), sum(listens)
        from due, unnest(array[podcast_id, episode_id]) subject_id group by 1, 2, 3
        on conflict (podcast_id, subject_id, starts_at) do ${ADD_COUNTS}
      ), days as (
        insert into play_days as counts (podcast_id, subject_id, starts_at, facet, name, streams, listens)
        select podcast_id, subject_id, date_bin('24 hours', listened_at, 'epoch'), facet, name, sum(streams), sum(listens)
        from due, unnest(array[podcast_id, episode_id]) subject_id, ${EACH_FACET} group by 1, 2, 3, 4, 5
        on conflict (podcast_id, subject_id, starts_at, facet, name) do ${ADD_COUNTS}
      )
      select count(*) as plays from due`.execute(db);
    return rows[0]!.plays;
  });
}

/** Row by row, so that a podcast is never locked for longer than its own update. */
async function refreshWeeklyListens({ db, now }: Context): Promise<void> {
  const { rows } = await sql<{ id: string; listens: number }>`
    select id, week.listens from podcasts, lateral (
      select coalesce(sum(listens), 0) as listens from play_quarters
      where podcast_id = podcasts.id and subject_id = podcasts.id and starts_at >= ${earlier(now(), 7 * DAY)}
    ) week where weekly_listens <> week.listens`.execute(db);
  for (const { id, listens } of rows) {
    await db.updateTable('podcasts').set({ weeklyListens: listens }).where('id', '=', id).execute();
  }
}

/** Brings analytics and trending up to date. A play goes to the time at which it began, however late it arrives. */
export async function tallyPlays(ctx: Context, _payload?: object, run?: JobRun): Promise<void> {
  const refreshedAt = ctx.now();
  while ((await tallyBatch(ctx)) === BATCH) run?.signal.throwIfAborted();
  await ctx.db.updateTable('playTally').set({ refreshedAt }).execute();
  await refreshWeeklyListens(ctx);
  await forgetListeners(ctx);
}
