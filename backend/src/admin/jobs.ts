import { sql } from 'kysely';
import type { Command } from './command';

export const jobs: Command = {
  takes: [],
  summary: 'Counts waiting, running and failed jobs.',
  async run(ctx) {
    const { rows } = await sql<{ name: string; state: string; count: number; error: string | null }>`
      select task_identifier as name, count(*), max(last_error) as error,
        case when locked_at is not null then 'running' when attempts >= max_attempts then 'failed' else 'waiting' end as state
      from graphile_worker.jobs group by name, state order by name, state`.execute(ctx.db);
    const lines = rows.map(
      ({ name, count, state, error }) => `${name}: ${count} ${state}${error ? ` (${error})` : ''}`,
    );
    return lines.join('\n') || 'The queue is empty.';
  },
};
