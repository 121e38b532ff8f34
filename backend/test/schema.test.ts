import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { useServer } from './support/server';

const server = useServer();

test('every foreign key leads an index, so that deleting a row never reads a whole table', async () => {
  const { rows } = await sql<{ name: string; indexed: boolean }>`
    select conname as name, exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]) as indexed
    from pg_constraint where contype = 'f' and connamespace = current_schema::regnamespace`.execute(server.ctx.db);
  expect(rows).not.toEqual([]);
  expect(rows.filter(({ indexed }) => !indexed)).toEqual([]);
});
