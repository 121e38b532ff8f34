import { Readable } from 'node:stream';
import { FACETS } from '@mynah/core/api/analytics';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../context';
import { spanOf } from './calendar';
import { readTimes } from './report';
import { selectPlays, type Scope } from './scope';

const FORMAT = { columns: ['date', 'listens', ...FACETS], record_delimiter: '\r\n', escape_formulas: true };

const NOT_BROKEN_DOWN = Object.fromEntries(FACETS.map((facet) => [facet, 'all']));

const readDay = (ctx: Context, scope: Scope, date: string) =>
  selectPlays(ctx, scope, spanOf(date, date, scope.timeZone))
    .select(({ fn }) => [...FACETS, fn.countAll<number>().as('listens')])
    .where('listens', '=', 1)
    .groupBy(FACETS)
    .orderBy('country')
    .orderBy('device')
    .orderBy('os')
    .orderBy('platform')
    .execute();

async function* linesOf(ctx: Context, scope: Scope): AsyncGenerator<string> {
  const { days } = await readTimes(ctx, scope);
  // Without the byte order mark, Excel does not read the file as UTF-8.
  yield stringify([], { ...FORMAT, header: true, bom: true });
  for (const { date, listens } of days) {
    if (scope.hasBreakdowns && listens === 0) continue;
    const groups = scope.hasBreakdowns ? await readDay(ctx, scope, date) : [{ listens, ...NOT_BROKEN_DOWN }];
    const rows = groups.map((group) => ({ date, ...group }));
    yield stringify(rows, FORMAT);
  }
}

/** Reads a day at a time as the file is taken, so a slow download holds neither much memory nor a connection. */
export const csvOf = (ctx: Context, scope: Scope) => Readable.from(linesOf(ctx, scope), { objectMode: false });

/** Short enough for the dates to survive where a device shortens file names. */
export function csvTitleOf({ title, from, to }: Scope): string {
  const cut = new Intl.Segmenter().segment(title).containing(35)?.index;
  return `${title.slice(0, cut).trim()} ${from} to ${to}`;
}
