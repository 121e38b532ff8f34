import { sql } from 'kysely';
import type { Context } from '../../context';
import { givingWay } from '../../db/giving-way';
import type { UserRow } from '../../db/tables/accounts';
import { ApiError } from '../../errors';
import { softDeletePodcast } from '../hosting/podcast-changes';
import { indexShow } from '../listening/search-entries';
import { revokeIdentities } from './social-sign-in';
import { userWithEmail } from './users';

/** An account with no email, which cannot sign in, owns deleted accounts' podcasts so that their feeds answer 410. */
const NO_EMAIL = '';

async function giveUpPodcasts(tx: Context, userId: string, keeperId: string): Promise<void> {
  const podcasts = await tx.db
    .updateTable('podcasts')
    .set({ ownerId: keeperId })
    .where('ownerId', '=', userId)
    .returning(['id', 'deletedAt'])
    .execute();
  for (const { id, deletedAt } of podcasts) {
    if (!deletedAt) await softDeletePodcast(tx, id);
    // A show's search entry holds its owner's name.
    await indexShow(tx, id);
  }
}

/**
 * The columns that name a person, and that no foreign key's own rule will clear. They come from the catalogue, so a new
 * table is erased with no entry here. One that must outlive the account says so with `on delete set null`.
 */
async function personalColumns({ db }: Context) {
  const { rows } = await sql<{ relation: string; column: string; holds: 'email' | 'id' }>`
    select attrelid::regclass::text as relation, quote_ident(attname) as "column",
      case when atttypid = 'uuid'::regtype then 'id' else 'email' end as holds
    from pg_attribute
      join pg_class on pg_class.oid = attrelid
      left join pg_constraint on conrelid = attrelid and conkey = array[attnum] and confrelid = 'users'::regclass
    where relkind = 'r' and relnamespace = current_schema::regnamespace and attrelid <> 'users'::regclass and (
      confdeltype in ('a', 'r')
      or (confdeltype is null and attname ~ '(^|_)user_id$' and atttypid = 'uuid'::regtype)
      or (attname ~ '(^|_)email$' and atttypid in ('text'::regtype, 'varchar'::regtype))
    )
    order by attrelid desc`.execute(db);
  return rows;
}

/** Ends the account's sign-ins, soft-deletes its podcasts, and erases all else that is the person's. */
export async function deleteAccount(ctx: Context, user: UserRow, typedEmail: string): Promise<void> {
  if (typedEmail !== user.email) {
    throw new ApiError(400, 'wrong_email', 'email: Type the email of this account to delete it.');
  }
  // This locks the person, their podcasts, and then all else. Others lock an episode before its podcast, or a thread
  // before its sender.
  await givingWay(ctx, async (tx) => {
    // Writing this row also makes deletions take turns, so that two do not keep giving way to each other.
    const keeper = await userWithEmail(tx, NO_EMAIL);
    // Holds back whatever another of their devices is adding at this moment.
    await tx.db.selectFrom('users').select('id').where('id', '=', user.id).forUpdate().execute();

    await giveUpPodcasts(tx, user.id, keeper.id);
    await revokeIdentities(tx, user.id);
    for (const { relation, column, holds } of await personalColumns(tx)) {
      await sql`delete from ${sql.raw(relation)} where ${sql.raw(column)} = ${user[holds]}`.execute(tx.db);
    }
    await tx.db.deleteFrom('users').where('id', '=', user.id).execute();
  });
}
