import type { Report, ReportSubject } from '@mynah/core/api/moderation';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { ApiError, notFound } from '../../errors';
import { requireHeardEpisode, requirePodcast, type Caller } from '../access';
import { requireComment } from './comments';
import { readMessage } from './messages';
import { requireThread } from './threads';

type Finder = (ctx: Context, user: NonNullable<Caller>, id: string) => Promise<{ authorId: string; excerpt: string }>;

/** Only what the reporter can see can be reported. */
const FINDERS: Record<Report['kind'], Finder> = {
  async comment(ctx, user, id) {
    const { comment } = await requireComment(ctx, user, id);
    if (comment.deleted) throw notFound('comment');
    return { authorId: comment.userId, excerpt: comment.text };
  },
  async message(ctx, user, id) {
    const { threadId, senderId, text } = await readMessage(ctx, id);
    await requireThread(ctx, user.id, threadId);
    return { authorId: senderId, excerpt: text };
  },
  async episode(ctx, user, id) {
    const { podcast, episode } = await requireHeardEpisode(ctx, user, id);
    return { authorId: podcast.ownerId, excerpt: `${podcast.title}: ${episode.title}` };
  },
  async show(ctx, user, id) {
    const { podcast } = await requirePodcast(ctx, user, id, 'listen');
    return { authorId: podcast.ownerId, excerpt: podcast.title };
  },
};

/** A person's second report of one thing only changes its reason. */
export async function fileReport(ctx: Context, reporterId: string, report: Report): Promise<void> {
  const subject = await FINDERS[report.kind](ctx, { id: reporterId }, report.subjectId);
  if (subject.authorId === reporterId) throw new ApiError(400, 'own_content', 'You cannot report what is your own.');
  await ctx.db
    .insertInto('reports')
    .values({ ...report, ...subject, reporterId, createdAt: ctx.now() })
    .onConflict((conflict) =>
      conflict.columns(['kind', 'subjectId', 'reporterId']).doUpdateSet({ reason: report.reason }),
    )
    .execute();
}

/** One row for each reported thing: the most reported first, and then the one that has waited longest. */
export const listReported = (ctx: Context) =>
  ctx.db
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.authorId')
    .select(({ fn }) => [
      'kind',
      'subjectId',
      'users.email as author',
      fn.countAll<number>().as('count'),
      fn.min('reports.createdAt').as('since'),
      fn.min('excerpt').as('excerpt'),
      sql<string>`string_agg(distinct reason, ', ')`.as('reasons'),
    ])
    .groupBy(['kind', 'subjectId', 'users.email'])
    .orderBy('count', 'desc')
    .orderBy('since')
    .execute();

/** Returns how many there were. */
export async function closeReports(ctx: Context, subject: ReportSubject): Promise<number> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('reports')
    .where((report) => report.and(subject))
    .executeTakeFirst();
  return Number(numDeletedRows);
}
