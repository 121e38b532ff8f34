import type { Context } from '@mynah/backend/context';
import { sql } from 'kysely';
import { loadAccounts } from './accounts';
import { loadPlaylists } from './playlists';
import { loadPlays } from './plays';
import { loadShows } from './shows/load';
import { loadConversations } from './social/load';

/** Loaded in this order. One that is interrupted runs again at the next start, so each must be safe to repeat. */
const SAMPLES: Record<string, (ctx: Context, signal: AbortSignal) => Promise<void>> = {
  accounts: loadAccounts,
  shows: loadShows,
  plays: loadPlays,
  playlists: loadPlaylists,
  conversations: loadConversations,
};

/** Loads each set of sample data that this database has not had yet. */
export async function loadSamples(ctx: Context, signal = new AbortController().signal): Promise<void> {
  await sql`create table if not exists loaded_samples (name text primary key)`.execute(ctx.db);
  for (const [name, load] of Object.entries(SAMPLES)) {
    const { rows } = await sql`select name from loaded_samples where name = ${name}`.execute(ctx.db);
    if (rows.length > 0) continue;

    console.log(`Loading sample ${name}…`);
    await load(ctx, signal);
    await sql`insert into loaded_samples values (${name})`.execute(ctx.db);
  }
}
