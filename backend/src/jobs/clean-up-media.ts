import { sql } from 'kysely';
import { transaction, type Context } from '../context';
import { deleteMedia } from '../services/media/media';
import { forgetRemovedTakes } from '../services/studio/removed-takes';
import { forgetExpiredLocks } from '../services/media/upload-locks';
import { DAY, earlier } from '../time';
import type { JobRun } from './queue';

/** The app keeps its own copy until the server has accepted the whole take, so it can always begin again. */
const ABANDONED_AFTER_MS = 7 * DAY;
const UNUSED_AFTER_MS = 30 * DAY;

/** True of media that no foreign key points at. The keys come from the catalogue, so a new table needs no entry here. */
async function unusedCondition({ db }: Context) {
  const { rows } = await sql<{ relation: string; column: string }>`
    select conrelid::regclass::text as relation, quote_ident(attname) as "column"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and confrelid = 'media'::regclass`.execute(db);
  const unreferenced = rows.map(
    ({ relation, column }) =>
      sql`not exists (select from ${sql.raw(relation)} holder where holder.${sql.raw(column)} = media.id)`,
  );
  return sql<boolean>`(not media.permanent and ${sql.join(unreferenced, sql` and `)})`;
}

const selectDue = ({ db, now }: Context) =>
  db
    .selectFrom('media')
    .select('id')
    .where('unusedSince', '<=', earlier(now(), ABANDONED_AFTER_MS))
    .where((where) =>
      where('status', '=', 'uploading')
        .or('kind', 'in', ['part', 'merge'])
        .or('unusedSince', '<=', earlier(now(), UNUSED_AFTER_MS)),
    );

/** Deletes, in this order, those of these media that have been unused for long enough. */
export async function deleteUnusedMedia(ctx: Context, ids: readonly string[], signal: AbortSignal): Promise<void> {
  const isUnused = await unusedCondition(ctx);
  for (const id of ids) {
    signal.throwIfAborted();
    await transaction(ctx, async (tx) => {
      // Locked first and checked after, so that the check sees a use which was being saved at this moment.
      await tx.db.selectFrom('media').select('id').where('id', '=', id).forUpdate().execute();
      if (await selectDue(tx).where('id', '=', id).where(isUnused).executeTakeFirst()) await deleteMedia(tx, id);
    });
  }
}

/** Deletes abandoned uploads, replaced merges, and media that nothing has used for 30 days. */
export async function cleanUpMedia(ctx: Context, _payload: object, { signal }: JobRun): Promise<void> {
  await forgetExpiredLocks(ctx);
  await forgetRemovedTakes(ctx);

  const isUnused = await unusedCondition(ctx);
  const isUsed = sql<boolean>`not ${isUnused}`;
  const media = ctx.db.updateTable('media');
  await media.set({ unusedSince: null }).where('unusedSince', 'is not', null).where(isUsed).execute();
  await media.set({ unusedSince: ctx.now() }).where('unusedSince', 'is', null).where(isUnused).execute();

  const due = await selectDue(ctx).execute();
  await deleteUnusedMedia(
    ctx,
    due.map(({ id }) => id),
    signal,
  );
}
