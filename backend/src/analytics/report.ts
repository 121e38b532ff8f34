import { addUp, UNKNOWN, type Analytics, type Counts, type Facet } from '@mynah/core/api/analytics';
import { sql } from 'kysely';
import type { Context } from '../context';
import { DAY } from '../time';
import { addDays, countDays, wallClock, type Span } from './calendar';
import { EACH_FACET, SUMS } from './plays';
import { selectAired, selectPlays, type Scope } from './scope';

const TOP_EPISODES = 10;
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const rolledUpIn = ({ podcastId, subjectId }: Scope, { start, end }: Span) =>
  sql`podcast_id = ${podcastId} and subject_id = ${subjectId} and starts_at >= ${start} and starts_at < ${end}`;

const countsOf = ({ streams = 0, listens = 0 }: Partial<Counts> = {}): Counts => ({ streams, listens });

/** Every day of the scope, and every hour of the day. */
export async function readTimes(ctx: Context, scope: Scope) {
  const { rows } = await sql<Counts & Record<'day' | 'hour', number | null>>`
    select clock::date - ${scope.from}::date as day, date_part('hour', clock) as hour, ${SUMS}
    from play_quarters, lateral (select ${wallClock('starts_at', scope, scope.timeZone)} as clock) local
    where ${rolledUpIn(scope, scope)} group by grouping sets (1, 2)`.execute(ctx.db);
  const byDay = new Map(rows.map((row) => [row.day, row]));
  const byHour = new Map(rows.map((row) => [row.hour, row]));
  return {
    days: Array.from({ length: countDays(scope.from, scope.to) }, (_, day) => ({
      date: addDays(scope.from, day),
      ...countsOf(byDay.get(day)),
    })),
    hour: Array.from({ length: 24 }, (_, hour) => countsOf(byHour.get(hour))),
  };
}

/** The days in UTC that lie wholly in the span, as far as they have passed. */
function wholeDays({ start, end }: Span, now: Date): Span {
  const first = Math.min(Math.ceil(start.getTime() / DAY) * DAY, end.getTime());
  const last = end > now ? end.getTime() : Math.floor(end.getTime() / DAY) * DAY;
  return { start: new Date(first), end: new Date(Math.max(first, last)) };
}

/** Whole days come from their roll-ups, and the hours left at each end from the plays themselves. */
async function readShares(ctx: Context, scope: Scope) {
  const whole = wholeDays(scope, ctx.now());
  const ends = selectPlays(ctx, scope, { start: scope.start, end: whole.start })
    .selectAll()
    .unionAll(selectPlays(ctx, scope, { start: whole.end, end: scope.end }).selectAll());
  const { rows } = await sql<Counts & { facet: Facet | 'episode'; name: string }>`
    select facet, name, ${SUMS} from (
      select facet, name, streams, listens from play_days where ${rolledUpIn(scope, whole)}
      union all
      select facet, name, streams, listens from ${ends} ends, ${EACH_FACET} where streams > 0
    ) counts group by 1, 2 order by 4 desc, 3 desc, 2`.execute(ctx.db);
  return (facet: Facet | 'episode') => rows.filter((row) => row.facet === facet);
}

/** Countries are named here because phones have no `Intl.DisplayNames`. */
async function readFacets(ctx: Context, scope: Scope, language: string) {
  const [sharesOf, episodes] = await Promise.all([readShares(ctx, scope), selectAired(ctx, scope.podcastId).execute()]);
  const countries = new Intl.DisplayNames([language, 'en'], { type: 'region' });
  const titles = new Map(episodes.map(({ id, title }) => [id, title]));
  return {
    country: sharesOf('country').map((share) => ({
      ...share,
      label: share.name === UNKNOWN ? undefined : countries.of(share.name),
    })),
    device: sharesOf('device'),
    os: sharesOf('os'),
    platform: sharesOf('platform'),
    topEpisodes: sharesOf('episode')
      .filter(({ name }) => titles.has(name))
      .slice(0, TOP_EPISODES)
      .map((share) => ({ ...share, id: share.name, title: titles.get(share.name)! })),
  };
}

export async function readAnalytics(ctx: Context, scope: Scope, language: string): Promise<Analytics> {
  const [{ days, hour }, facets, { refreshedAt }] = await Promise.all([
    readTimes(ctx, scope),
    scope.hasBreakdowns ? readFacets(ctx, scope, language) : null,
    ctx.db.selectFrom('playTally').selectAll().executeTakeFirstOrThrow(),
  ]);
  const weekday = MONDAY_FIRST.map((day) => addUp(days.filter(({ date }) => new Date(date).getUTCDay() === day)));
  return {
    from: scope.from,
    to: scope.to,
    refreshedAt: refreshedAt?.toISOString() ?? null,
    totals: addUp(days),
    days,
    breakdowns: facets && { ...facets, hour, weekday },
  };
}
