import type { Context } from '../context';

/** Makes transactions about one row take turns. Rows that only refer to it can still be added meanwhile. */
export async function lockRow(tx: Context, table: 'users' | 'podcasts' | 'episodes' | 'threads', id: string) {
  await tx.db.selectFrom(table).select('id').where('id', '=', id).forNoKeyUpdate().execute();
}
