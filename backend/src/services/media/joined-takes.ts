import { Readable } from 'node:stream';
import type { JoinedTake } from '@mynah/core/api/media';
import { LIMITS } from '@mynah/core/limits';
import { sum } from '@mynah/core/numbers';
import { sql } from 'kysely';
import { transaction, type Context } from '../../context';
import { anyOf } from '../../db/any-of';
import type { MediaRow } from '../../db/tables/media';
import { ApiError } from '../../errors';
import { deleteMedia, mediaKey } from './media';
import { claimId, queueIntake } from './uploads';

/** Makes the take's row, and leaves the copying to a job. Does nothing if the id is in use. */
export function requestJoin(ctx: Context, ownerId: string, { id, partIds }: JoinedTake): Promise<void> {
  return transaction(ctx, async (tx) => {
    if (!(await claimId(tx, { id, ownerId, kind: 'audio', status: 'processing', bytes: 0 }))) return;
    // A join that failed on our side still holds its parts.
    await tx.db.updateTable('media').set({ wholeId: null }).where('wholeId', '=', id).execute();
    const parts = await tx.db
      .updateTable('media')
      .set({ wholeId: id, partNumber: sql`array_position(${partIds}::uuid[], id)`, unusedSince: tx.now() })
      .where('id', '=', anyOf(partIds))
      .where((where) => where.and({ ownerId, kind: 'part', status: 'ready' }))
      .where('wholeId', 'is', null)
      .returning('bytes')
      .execute();
    if (parts.length < partIds.length) {
      throw new ApiError(
        400,
        'unknown_part',
        'Each part must be a finished upload of yours of kind "part", used once.',
      );
    }
    const bytes = sum(parts.map((part) => part.bytes));
    if (bytes > LIMITS.takeBytes) throw new ApiError(413, 'take_too_large', 'A take can be at most 5 GB.');
    await tx.db.updateTable('media').set({ bytes }).where('id', '=', id).execute();
    await queueIntake(tx, { id, bytes });
  });
}

/** Replaces the parts of a take, if it has any, with one stored file. */
export async function joinParts(ctx: Context, take: MediaRow, signal: AbortSignal): Promise<void> {
  const { storage } = ctx.integrations;
  const parts = await ctx.db
    .selectFrom('media')
    .select(['id', 'bytes'])
    .where('wholeId', '=', take.id)
    .orderBy('partNumber')
    .execute();
  async function* bytes() {
    for (const { id } of parts) yield* await storage.read(mediaKey(id));
  }
  // Parts go only once the whole is stored, so if some are gone, an earlier run got that far.
  if (parts.length > 0 && sum(parts.map((part) => part.bytes)) === take.bytes) {
    await storage.put(mediaKey(take.id), Readable.from(bytes(), { objectMode: false, signal }));
  }
  for (const { id } of parts) await deleteMedia(ctx, id);
}
