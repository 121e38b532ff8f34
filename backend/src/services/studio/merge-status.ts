import type { Merge } from '@mynah/core/api/episodes';
import { fingerprintOf } from '../../audio/fingerprint';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { EpisodeRow } from '../../db/tables/podcasts';
import { audioUrlOf } from '../media/media-addresses';

export const NO_MERGE: Merge = {
  status: 'none',
  progress: 0,
  reason: null,
  reasonCode: null,
  url: null,
  downloadUrl: null,
  durationMs: null,
};

const FAILURE = { reasonCode: 'merge_failed', reason: 'The merge failed on our side. Nothing is lost: merge again.' };

/** One query, so that a merge that is just finishing is seen either running or done. */
const readMerges = (ctx: Context, episodes: readonly EpisodeRow[]) =>
  ctx.db
    .selectFrom('episodes')
    .leftJoin('mergeRuns', 'mergeRuns.episodeId', 'episodes.id')
    .leftJoin('merges', 'merges.episodeId', 'episodes.id')
    .leftJoin('media', 'media.id', 'merges.mediaId')
    .leftJoin('arrangements', (join) =>
      join.onRef('arrangements.episodeId', '=', 'episodes.id').onRef('arrangements.revision', '<>', 'merges.revision'),
    )
    .select(['episodes.id', 'episodes.title', 'mergeRuns.progress', 'mergeRuns.failed'])
    .select([
      'merges.mediaId',
      'merges.fingerprint',
      'media.durationMs',
      'media.ownerId',
      'arrangements.segments as editedSegments',
    ])
    .where('episodes.id', '=', anyOf(episodes.map(({ id }) => id)))
    .execute();

type Row = Awaited<ReturnType<typeof readMerges>>[number];

function stateOf({ progress, failed, mediaId, fingerprint, editedSegments }: Row): Partial<Merge> {
  if (progress !== null && !failed) return { status: 'running', progress };
  if (mediaId && (!editedSegments || fingerprintOf(editedSegments) === fingerprint))
    return { status: 'done', progress: 1 };
  if (failed) return { status: 'failed', ...FAILURE };
  return { status: mediaId ? 'stale' : 'none' };
}

function audioOf(ctx: Context, { mediaId, ownerId, title, durationMs }: Row, userId?: string): Partial<Merge> {
  if (!mediaId) return {};
  const url = audioUrlOf(ctx, { id: mediaId, kind: 'merge', extension: 'mp3', ownerId }, userId);
  return { url, downloadUrl: `${url}&download=${encodeURIComponent(title)}`, durationMs };
}

/** Each episode's merge, by the episode's id, with addresses for this user. */
export async function mergesOf(
  ctx: Context,
  episodes: readonly EpisodeRow[],
  userId?: string,
): Promise<Map<string, Merge & Pick<Row, 'mediaId'>>> {
  const rows = await readMerges(ctx, episodes);
  return new Map(
    rows.map((row) => [row.id, { ...NO_MERGE, ...stateOf(row), ...audioOf(ctx, row, userId), mediaId: row.mediaId }]),
  );
}
