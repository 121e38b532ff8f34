import type { AnalyticsQuery } from '@mynah/core/api/analytics';
import { hasFeature } from '@mynah/core/plans';
import type { Context } from '../context';
import type { PodcastRow } from '../db/tables/podcasts';
import { ApiError, notFound } from '../errors';
import { readPlan, requireWithin } from '../services/pro/plans';
import { addDays, countDays, dayOf, spanOf, type Span } from './calendar';

/** Which plays a report is about, once the owner's plan has allowed it. */
export interface Scope extends Span {
  podcastId: string;
  /** The episode, or else the podcast. */
  subjectId: string;
  title: string;
  from: string;
  to: string;
  timeZone: string;
  hasBreakdowns: boolean;
}

/** Episodes that can have plays: those that are published, or once were. */
export const selectAired = (ctx: Context, podcastId: string) =>
  ctx.db
    .selectFrom('episodes')
    .select(['id', 'title'])
    .where('podcastId', '=', podcastId)
    .where('publishedAt', 'is not', null)
    .where('deletedAt', 'is', null)
    .orderBy('publishedAt', 'desc');

/** The scope's plays within a span. */
export const selectPlays = (ctx: Context, { podcastId, subjectId }: Scope, { start, end }: Span) =>
  ctx.db
    .selectFrom('plays')
    .where('podcastId', '=', podcastId)
    .where('listenedAt', '>=', start)
    .where('listenedAt', '<', end)
    .$if(subjectId !== podcastId, (plays) => plays.where('episodeId', '=', subjectId));

async function firstPlayedAt(ctx: Context, podcastId: string, subjectId: string): Promise<Date> {
  const { first } = await ctx.db
    .selectFrom('playQuarters')
    .select(({ fn }) => fn.min<Date | null>('startsAt').as('first'))
    .where((where) => where.and({ podcastId, subjectId }))
    .executeTakeFirstOrThrow();
  return first ?? ctx.now();
}

export async function requireScope(ctx: Context, podcast: PodcastRow, query: AnalyticsQuery): Promise<Scope> {
  const { episode, range, timeZone } = query;
  const subject = episode ? await selectAired(ctx, podcast.id).where('id', '=', episode).executeTakeFirst() : podcast;
  if (!subject) throw notFound('episode');

  const today = dayOf(ctx.now(), timeZone);
  const to = query.to && query.to < today ? query.to : today;
  const from =
    query.from ??
    (range === 'all'
      ? dayOf(await firstPlayedAt(ctx, podcast.id, subject.id), timeZone)
      : addDays(to, 1 - parseInt(range)));

  const plan = await readPlan(ctx, podcast.ownerId);
  requireWithin(plan, 'analytics_days', countDays(from, today));
  if (from > to)
    throw new ApiError(400, 'range_backwards', 'The first day must not be after the last, or after today.');
  return {
    ...spanOf(from, to, timeZone),
    podcastId: podcast.id,
    subjectId: subject.id,
    title: subject.title,
    from,
    to,
    timeZone,
    hasBreakdowns: hasFeature(plan, 'advanced_analytics'),
  };
}
