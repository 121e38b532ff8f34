import { LISTEN_SEC } from '@mynah/core/api/analytics';
import { sql } from 'kysely';
import { forgetListeners } from '../analytics/deliveries';
import { EACH_FACET, SUMS } from '../analytics/plays';
import { transaction, type Context } from '../context';
import { DAY, earlier } from '../time';
import type { JobRun } from './queue';

const BATCH = 20_000;

const IS_LISTEN = sql`seconds_played >= ${sql.lit(LISTEN_SEC)}`;

const EACH_SUBJECT = sql`lateral (values (podcast_id), (episode_id)) subjects (subject_id)`;

const ADD_COUNTS = sql`update set streams = counts.streams + excluded.streams, listens = counts.listens + excluded.listens`;

/** One statement adds what plays still owe to the roll-ups and marks it on them, so nothing is counted twice. */
function tallyBatch(ctx: Context): Promise<number> {
  return transaction(ctx, async ({ db }) => {
    // Two runs take turns.
    await db.selectFrom('playTally').selectAll().forUpdate().execute();
    const { rows } = await sql<{ plays: number }>`
      with due as (
        update plays set streams = 1, listens = (${IS_LISTEN})::int
        from (
          select id, streams, listens from plays where streams = 0 or (listens = 0 and ${IS_LISTEN})
          order by listened_at limit ${BATCH}
        ) before where plays.id = before.id
        returning podcast_id, episode_id, country, device, os, platform,
          date_bin('15 minutes', listened_at, 'epoch') as quarter, date_bin('24 hours', listened_at, 'epoch') as day,
          plays.streams - before.streams as streams, plays.listens - before.listens as listens
      ), quarters as (
        insert into play_quarters as counts (podcast_id, subject_id, starts_at, streams, listens)
        select podcast_id, subject_id, quarter, ${SUMS} from due, ${EACH_SUBJECT} group by 1, 2, 3
        order by 1, 2, 3
        on conflict (podcast_id, subject_id, starts_at) do ${ADD_COUNTS}
      ), shares as (
        select podcast_id, episode_id, day, facet, name, ${SUMS} from due, ${EACH_FACET} group by 1, 2, 3, 4, 5
      ), days as (
        insert into play_days as counts (podcast_id, subject_id, starts_at, facet, name, streams, listens)
        select podcast_id, subject_id, day, facet, name, ${SUMS} from shares, ${EACH_SUBJECT} group by 1, 2, 3, 4, 5
        order by 1, 2, 3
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
