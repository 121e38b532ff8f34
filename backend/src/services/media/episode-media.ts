import type { Arrangement, Segment } from '@mynah/core/arrangement/segment';
import { sourceIdOf, sourceUrlOf } from '@mynah/core/arrangement/source-url';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOf } from '../../db/any-of';
import { audioUrlOf } from './media-addresses';

export const mediaIdsOf = (segments: Arrangement) => [
  ...new Set(segments.flatMap(({ sourceUrl }) => sourceIdOf(sourceUrl) ?? [])),
];

/** Notes which media an episode now uses, and when it stopped using the rest. */
export async function recordUses({ db, now }: Context, episodeId: string, segments: Arrangement): Promise<void> {
  const ids = mediaIdsOf(segments);
  await db
    .updateTable('episodeMedia')
    .set({ removedAt: now() })
    .where('episodeId', '=', episodeId)
    .where('removedAt', 'is', null)
    .where((where) => where.not(where('mediaId', '=', anyOf(ids))))
    .execute();
  await sql`
    insert into episode_media (episode_id, media_id)
    select ${episodeId}::uuid, unnest(${ids}::uuid[])
    except select episode_id, media_id from episode_media where episode_id = ${episodeId} and removed_at is null
    on conflict (episode_id, media_id) do update set removed_at = null`.execute(db);
}

/** Returns a function that gives any of these stored segments an address that plays. */
export async function playableAddresses(
  ctx: Context,
  userId: string,
  segments: Arrangement,
): Promise<(segment: Segment) => Segment> {
  const rows = await ctx.db
    .selectFrom('media')
    .select(['id', 'kind', 'extension', 'ownerId'])
    .where('id', '=', anyOf(mediaIdsOf(segments)))
    .execute();
  const addresses = new Map(rows.map((media) => [sourceUrlOf(media.id), audioUrlOf(ctx, media, userId)]));
  return (segment) => ({ ...segment, sourceUrl: addresses.get(segment.sourceUrl) ?? segment.sourceUrl });
}
