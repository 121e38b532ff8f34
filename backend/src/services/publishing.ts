import { monthOf, type Plan } from '@mynah/core/plans';
import { audioProblem, SCHEDULE_LEAD_MINUTES, scheduleProblem, type PublishingProblem } from '@mynah/core/publishing';
import { transaction, type Context } from '../context';
import type { EpisodeRow } from '../db/tables/podcasts';
import { ApiError, notFound } from '../errors';
import { enqueue } from '../jobs/queue';
import type { EpisodeAccess } from './access';
import { AS_DRAFT, updateEpisode } from './episodes';
import { mergesOf } from './merge-status';
import { nameOwnersPlan, requireWithin, withPlan } from './plans';
import { findReleasableAudio, release } from './release';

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

const countOthers = (tx: Context, { id }: EpisodeRow) =>
  tx.db
    .selectFrom('episodes')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('episodes.id', '<>', id);

async function requireRoomInMonth(tx: Context, plan: Plan, episode: EpisodeRow, moment: Date): Promise<void> {
  const { start, end } = monthOf(moment);
  const { count } = await countOthers(tx, episode)
    .where('podcastId', '=', episode.podcastId)
    .where('status', 'in', ['scheduled', 'published'])
    .where(({ fn }) => fn.coalesce('scheduledAt', 'publishedAt'), '>=', start)
    .where(({ fn }) => fn.coalesce('scheduledAt', 'publishedAt'), '<', end)
    .executeTakeFirstOrThrow();
  requireWithin(plan, 'monthly_episodes', count + 1);
}

async function requireRoomInSchedule(tx: Context, plan: Plan, episode: EpisodeRow, ownerId: string): Promise<void> {
  const { count } = await countOthers(tx, episode)
    .innerJoin('podcasts', 'podcasts.id', 'episodes.podcastId')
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
export function publishEpisode(ctx: Context, access: EpisodeAccess): Promise<EpisodeRow> {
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
    const dueMonth = episode.status === 'scheduled' && monthOf(episode.scheduledAt!);
    if (!dueMonth) await requireRoomInSchedule(tx, plan, episode, ownerId);
    if (!dueMonth || at < dueMonth.start || at >= dueMonth.end) await requireRoomInMonth(tx, plan, episode, at);
    const problem = scheduleProblem(episode.status, at, tx.now());
    if (problem) throw refusal(problem);

    await enqueue(tx, 'publishDueEpisodes', {}, { key: episode.id, runAt: at, priority: -2 });
    return updateEpisode(tx, episode.id, { status: 'scheduled', scheduledAt: at });
  }).catch(nameOwnersPlan(access));
}

/** Cancels a schedule, dismisses a failure, or takes a published episode away from listeners. */
export const returnToDraft = (ctx: Context, { episode }: EpisodeAccess) => updateEpisode(ctx, episode.id, AS_DRAFT);

/** Gives listeners a published episode's newest merge. Its guid and date stay, and its enclosure's address changes. */
export function updatePublishedAudio(ctx: Context, access: EpisodeAccess): Promise<EpisodeRow> {
  return transaction(ctx, async (tx) => {
    const episode = await lockEpisode(tx, access.episode.id);
    if (episode.status !== 'published') throw new ApiError(409, 'not_published', 'This episode is not published.');
    return updateEpisode(tx, episode.id, await requireCurrentAudio(tx, episode));
  });
}
