import type { StoredSegments } from '@mynah/core/api/segments';
import { problemWith, withExactEnds } from '@mynah/core/arrangement/problems';
import type { Arrangement, Segment } from '@mynah/core/arrangement/segment';
import { sourceOf, sourceUrlOf } from '@mynah/core/arrangement/source-url';
import { transaction, type Context } from '../../context';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { ApiError } from '../../errors';
import type { Caller } from '../access';
import { mediaIdsOf, playableAddresses, recordUses } from '../media/episode-media';
import { toSource } from '../media/media';
import { usableSources } from '../media/media-access';
import { keepRemovedTakes } from './removed-takes';

export interface Revision {
  revision: number;
  segments: Segment[];
}

/** An episode's segments as they are stored, with sources named `media:<id>`. */
export async function readArrangement(ctx: Context, episodeId: string): Promise<Revision> {
  const stored = await ctx.db
    .selectFrom('arrangements')
    .select(['revision', 'segments'])
    .where('episodeId', '=', episodeId)
    .executeTakeFirst();
  return stored ?? { revision: 0, segments: [] };
}

export async function describeArrangement(
  ctx: Context,
  userId: string,
  episodeId: string,
  { revision, segments }: Revision,
): Promise<StoredSegments> {
  const playable = await playableAddresses(ctx, userId, segments);
  return { revision, segments: segments.map((segment) => ({ ...playable(segment), episodeId })) };
}

async function checked(ctx: Context, caller: Caller, episode: EpisodeRow, given: Arrangement): Promise<Segment[]> {
  const usable = await usableSources(ctx, caller, episode.podcastId, mediaIdsOf(given));
  const sources = Object.fromEntries(usable.map((media) => [media.id, toSource(media)]));
  const segments = withExactEnds(given, sources);
  const problem = problemWith(segments, sources);
  if (problem) {
    const { code, message, segmentId } = problem;
    throw new ApiError(400, code, segmentId ? message.replace(/\.$/, ` (segment ${segmentId}).`) : message);
  }
  return segments.map((segment) => ({ ...segment, sourceUrl: sourceUrlOf(sourceOf(segment, sources)!.id) }));
}

/** Replaces an episode's segments, unless they have changed since the revision that `change` was edited from. */
export function saveArrangement(ctx: Context, caller: Caller, episode: EpisodeRow, change: Revision) {
  return transaction(ctx, async (tx): Promise<Revision> => {
    // Also locks the episode, so that of two saves from one revision the second finds itself stale.
    await tx.db.updateTable('episodes').set({ updatedAt: tx.now() }).where('id', '=', episode.id).execute();
    const before = await readArrangement(tx, episode.id);
    if (before.revision !== change.revision) {
      throw new ApiError(
        409,
        'stale_revision',
        `This episode was changed elsewhere, and is at revision ${before.revision}.`,
      );
    }
    const segments = await checked(tx, caller, episode, change.segments);
    const revision = before.revision + 1;
    await tx.db
      .insertInto('arrangements')
      .values({ episodeId: episode.id, revision, segments: JSON.stringify(segments) })
      .onConflict((conflict) =>
        conflict.column('episodeId').doUpdateSet((row) => ({ revision, segments: row.ref('excluded.segments') })),
      )
      .execute();
    await recordUses(tx, episode.id, segments);
    await keepRemovedTakes(tx, episode.id, before.segments, segments);
    return { revision, segments };
  });
}
