import { monthOf, type Plan } from '@mynah/core/plans';
import { audioProblem, SCHEDULE_LEAD_MINUTES, scheduleProblem, type PublishingProblem } from '@mynah/core/publishing';
import { transaction, type Context } from '../../context';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { ApiError, notFound } from '../../errors';
import { enqueue } from '../../jobs/queue';
import type { EpisodeAccess } from '../access';
import { AS_DRAFT, updateEpisode } from './episodes';
import { mergesOf } from '../studio/merge-status';
import { nameOwnersPlan, requireWithin, withPlan } from '../pro/plans';
import { findReleasableAudio, forgetLostMerge, release } from './release';

const REFUSALS: Record<PublishingProblem, [status: number, message: string]> = {
  no_audio: [400, 'This episode has no audio yet. Merge it first.'],
  merge_running: [409, 'This episode is still being merged.'],
  merge_stale: [409, 'This episode was edited after its last merge. Merge it again first.'],
  too_soon: [400, `scheduledAt: Choose a time at least ${SCHEDULE_LEAD_MINUTES} minutes ahead.`],
  already_published: [409, 'This episode is already published.'],
};

export function refusal(problem: PublishingProblem): ApiError {
  const [status, message] = REFUSALS[problem];
  return new ApiError(status, problem, message);
}

/** The episode as it is now, which stays so until the transaction ends. */
export const lockEpisode = (tx: Context, id: string): Promise<EpisodeRow> =>
  tx.db
    .selectFrom('episodes')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('episode'));

/** An episode has a place in the month that it is due. It keeps one in the month that it came out, even if taken back. */
async function requireRoomInMonth(tx: Context, plan: Plan, episode: EpisodeRow, moment: Date): Promise<void> {
  const { start, end } = monthOf(moment);
  const placed = await tx.db
    .selectFrom('episodes')
    .select('id')
    .where('podcastId', '=', episode.podcastId)
    .where((is) => {
      const inMonth = (date: 'scheduledAt' | 'publishedAt') => is(date, '>=', start).and(date, '<', end);
      return is.or([inMonth('publishedAt'), inMonth('scheduledAt').and('status', '=', 'scheduled')]);
    })
    .execute();
  if (!placed.some(({ id }) => id === episode.id)) requireWithin(plan, 'monthly_episodes', placed.length + 1);
}

async function requireRoomInSchedule(tx: Context, plan: Plan, ownerId: string): Promise<void> {
  const { count } = await tx.db
    .selectFrom('episodes')
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('podcasts.ownerId', '=', ownerId)
    .where('podcasts.deletedAt', 'is', null)
    .where('episodes.status', '=', 'scheduled')
    .executeTakeFirstOrThrow();
  requireWithin(plan, 'scheduled_episodes', count + 1);
}

async function requireCurrentAudio(tx: Context, episode: EpisodeRow) {
  const problem = audioProblem((await mergesOf(tx, [episode])).get(episode.id)!);
  const audio = !problem && (await findReleasableAudio(tx, episode.id));
  if (!audio) throw refusal(problem ?? 'no_audio');
  return audio;
}

/** Repeated, it changes nothing. */
export async function publishEpisode(ctx: Context, access: EpisodeAccess): Promise<EpisodeRow> {
  await forgetLostMerge(ctx, access.episode.id);
  return withPlan(ctx, access.podcast.ownerId, async (tx, plan) => {
    const episode = await lockEpisode(tx, access.episode.id);
    if (episode.status === 'published') return episode;
    const now = tx.now();
    await requireRoomInMonth(tx, plan, episode, now);
    return release(tx, episode, await requireCurrentAudio(tx, episode), now);
  }).catch(nameOwnersPlan(access));
}

/** Also reschedules. An episode keeps the room that it already has, so a lapsed Pro can still move it. */
export function scheduleEpisode(ctx: Context, access: EpisodeAccess, at: Date): Promise<EpisodeRow> {
  const { ownerId } = access.podcast;
  return withPlan(ctx, ownerId, async (tx, plan) => {
    const episode = await lockEpisode(tx, access.episode.id);
    if (episode.status !== 'scheduled') await requireRoomInSchedule(tx, plan, ownerId);
    await requireRoomInMonth(tx, plan, episode, at);
    const problem = scheduleProblem(episode.status, at, tx.now());
    if (problem) throw refusal(problem);

    await enqueue(tx, 'publishDueEpisodes', {}, { key: episode.id, runAt: at, priority: -2 });
    return updateEpisode(tx, episode.id, { status: 'scheduled', scheduledAt: at });
  }).catch(nameOwnersPlan(access));
}

/** Cancels a schedule, dismisses a failure, or takes a published episode away from listeners. */
export const returnToDraft = (ctx: Context, { episode }: EpisodeAccess) => updateEpisode(ctx, episode.id, AS_DRAFT);

/** Gives listeners a published episode's newest merge. Its guid and date stay, and its enclosure's address changes. */
export async function updatePublishedAudio(ctx: Context, access: EpisodeAccess): Promise<EpisodeRow> {
  await forgetLostMerge(ctx, access.episode.id);
  return transaction(ctx, async (tx) => {
    const episode = await lockEpisode(tx, access.episode.id);
    if (episode.status !== 'published') throw new ApiError(409, 'not_published', 'This episode is not published.');
    return updateEpisode(tx, episode.id, await requireCurrentAudio(tx, episode));
  });
}
