import { transaction, type Context } from '../context';
import { publishingFailedMail } from '../mails/publishing-failed';
import { readerAt } from '../mails/reader';
import { updateEpisode } from '../services/hosting/episodes';
import { mergesOf } from '../services/studio/merge-status';
import { findReleasableAudio, forgetLostMerge, release } from '../services/hosting/release';
import { enqueue } from './queue';

const selectDue = (ctx: Context) =>
  ctx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .where('episodes.status', '=', 'scheduled')
    .where('episodes.scheduledAt', '<=', ctx.now())
    .where('podcasts.deletedAt', 'is', null);

/** Looks again under a lock, since the creator or another worker may have been quicker. */
async function publishIfDue(tx: Context, id: string): Promise<void> {
  const episode = await selectDue(tx)
    .selectAll('episodes')
    .where('episodes.id', '=', id)
    .forNoKeyUpdate('episodes')
    .executeTakeFirst();
  if (!episode) return;
  // A merge that is under way is the version that the creator means, and is worth waiting a minute for.
  if ((await mergesOf(tx, [episode])).get(id)!.status === 'running') return;
  const audio = await findReleasableAudio(tx, id);
  if (audio) return void (await release(tx, episode, audio, episode.scheduledAt!));
  await updateEpisode(tx, id, { status: 'failed' });
  await enqueue(tx, 'mailPublishingFailure', { id });
}

/** Queued for each episode's time, and also run every minute, so that none depends on its own job or on clocks agreeing. */
export async function publishDueEpisodes(ctx: Context): Promise<void> {
  for (const { id } of await selectDue(ctx).select('episodes.id').orderBy('scheduledAt').execute()) {
    try {
      await forgetLostMerge(ctx, id);
      await transaction(ctx, (tx) => publishIfDue(tx, id));
    } catch (err) {
      ctx.log.error({ err, episodeId: id }, 'could not publish an episode; trying again in a minute');
    }
  }
}

export async function mailPublishingFailure(ctx: Context, { id }: { id: string }): Promise<void> {
  const failure = await ctx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .innerJoin('users', 'users.id', 'podcasts.ownerId')
    .select(['users.email as to', 'episodes.title', 'podcasts.title as podcastTitle'])
    .where('episodes.id', '=', id)
    .where('episodes.status', '=', 'failed')
    .where('podcasts.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!failure) return;
  await ctx.integrations.mail.send(
    publishingFailedMail(await readerAt(ctx, failure.to), {
      ...failure,
      url: `${ctx.settings.publicUrl}/publish/${id}`,
    }),
  );
}
