import type { ReportSubject } from '@mynah/core/api/moderation';
import { transaction, type Context } from '../../context';
import { OperatorError } from '../../errors';
import { enqueue } from '../../jobs/queue';
import { readerAt } from '../../mails/reader';
import { takedownMail } from '../../mails/takedown';
import { eraseComment } from './comments';
import { deleteEpisode } from '../hosting/episodes';
import { softDeletePodcast } from '../hosting/podcast-changes';
import { closeReports } from './reports';

function findWork({ db }: Context, { kind, subjectId }: ReportSubject) {
  const shows = db.selectFrom('podcasts').innerJoin('users', 'users.id', 'podcasts.ownerId').select('users.email');
  const work =
    kind === 'show'
      ? shows.select('podcasts.title').where('podcasts.id', '=', subjectId)
      : shows
          .innerJoin('episodes', 'episodes.podcastId', 'podcasts.id')
          .select('episodes.title')
          .where('episodes.id', '=', subjectId);
  return work.executeTakeFirst();
}

/** Resolves to whether there was such a thing. */
async function remove(tx: Context, subject: ReportSubject): Promise<boolean> {
  const { kind, subjectId: id } = subject;
  if (kind === 'comment') return !!(await eraseComment(tx, id));
  if (kind === 'message') {
    return !!(await tx.db.deleteFrom('messages').where('id', '=', id).returning('id').executeTakeFirst());
  }

  if (!(await findWork(tx, subject))) return false;
  if (kind === 'show') await softDeletePodcast(tx, id);
  else {
    await deleteEpisode(tx, id);
    await tx.db
      .insertInto('episodeTakedowns')
      .values({ episodeId: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  await enqueue(tx, 'mailTakedown', subject);
  return true;
}

/** Removes something for good, and returns how many reports that closed. */
export const takeDown = (ctx: Context, subject: ReportSubject): Promise<number> =>
  transaction(ctx, async (tx) => {
    if (!(await remove(tx, subject))) throw new OperatorError(`No ${subject.kind} has the id ${subject.subjectId}.`);
    return closeReports(tx, subject);
  });

export async function mailTakedown(ctx: Context, subject: ReportSubject): Promise<void> {
  const work = await findWork(ctx, subject);
  if (!work?.email) return;
  const url = `${ctx.settings.publicUrl}/create`;
  const reader = await readerAt(ctx, work.email);
  await ctx.integrations.mail.send(takedownMail(reader, { kind: subject.kind, title: work.title, url }));
}
