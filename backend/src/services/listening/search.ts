/**
 * Ranking every match of a common word would take as long as the catalogue is large. So a search first reads the most
 * heard shows and the newest episodes, which hold a page of matches for any common word. It turns to the word indexes
 * only when they do not, which is when the word is rare and its part of the index is short.
 */
import type { Page } from '@mynah/core/api/common';
import type { SearchHit, SearchQuery } from '@mynah/core/api/search';
import { LIMITS } from '@mynah/core/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { soughtBy, type Sought } from '../../search/words';
import { findPlayable } from './playable-episodes';
import { findShows } from './shows';

const LEADING_ENTRIES = 1000;
const MOST_FROM_AN_INDEX = 250;

const COMMON = { sample: 200, matches: 6 };

const CLOSENESS = { sameTitle: 4, wordsInTitle: 3, begunInTitle: 2, phraseInText: 1 };

type Type = SearchHit['type'];

interface Match {
  id: string;
  type: Type;
  closeness: number;
}

/** Chooses the entries of a table that are worth ranking. */
type Pool = (table: RawBuilder<unknown>, sought: Sought) => RawBuilder<unknown>;

const tableOf = (type: Type) => sql.table(`${type}Entries`);

const mostProminent = (table: RawBuilder<unknown>, count: number) =>
  sql`(select * from ${table} where listed order by prominence desc, id limit ${count})`;

const leading: Pool = (table, { titleKey }) => sql`
  (select * from ${table} where listed and title_key = ${titleKey} order by prominence desc limit ${MOST_FROM_AN_INDEX})
  union all
  select * from ${mostProminent(table, LEADING_ENTRIES)} leaders where title_key <> ${titleKey}`;

/** An index skips through a whole word's entries, but reads all of a beginning's. So a common word is taken whole. */
async function queryForIndexes(ctx: Context, types: Type[], { terms }: Sought): Promise<string> {
  const samples = types.map((type) => mostProminent(tableOf(type), COMMON.sample));
  const counts = terms.map(({ asTyped }) => sql`count(*) filter (where words @@ ${asTyped})`);
  const { rows } = await sql<{ counts: number[] }>`
    select array[${sql.join(counts)}]::integer[] as counts from (${sql.join(samples, sql` union all `)}) sample`.execute(
    ctx.db,
  );
  const isCommon = rows[0]!.counts.map((count) => count >= COMMON.matches * types.length);
  return terms.map((term, index) => (isCommon[index] ? term.whole : term.asTyped)).join(' & ');
}

// The subqueries hide the words and the limit from the planner, which would bet on reading the table from its start.
const indexed =
  (column: 'title' | 'words', query: string): Pool =>
  (table, { anyOwnWord }) => sql`
    select * from ${table}
    where listed and ${sql.ref(column)} @@ (select ${query}::tsquery) and ts_match_vq(words, ${anyOwnWord})
    limit (select ${sql.lit(MOST_FROM_AN_INDEX)})`;

async function rank(ctx: Context, pool: Pool, types: Type[], sought: Sought, count: number): Promise<Match[]> {
  const pools = types.map((type) => sql`select ${sql.lit(type)} as type, * from (${pool(tableOf(type), sought)}) pool`);
  const { rows } = await sql<Match>`
    select id, type, closeness from (
      select *, case
        when title_key = ${sought.titleKey} then ${CLOSENESS.sameTitle}
        when title @@ ${sought.wholeWords} then ${CLOSENESS.wordsInTitle}
        when title @@ ${sought.asTyped} then ${CLOSENESS.begunInTitle}
        when words @@ ${sought.phrase} then ${CLOSENESS.phraseInText}
        else 0 end as closeness
      from (${sql.join(pools, sql` union all `)}) entries
      where words @@ ${sought.asTyped} and words @@ ${sought.anyOwnWord}
    ) matches
    order by closeness desc, type = 'show' desc,
      case when closeness < ${CLOSENESS.begunInTitle} then ts_rank(words, ${sought.anyOwnWord}) end desc,
      prominence desc, length(title_key), id
    limit ${count}`.execute(ctx.db);
  return rows;
}

/** The best `count` matches, in an order that does not depend on the count: in titles first, then anywhere. */
async function findMatches(ctx: Context, types: Type[], sought: Sought, count: number): Promise<Match[]> {
  const leaders = await rank(ctx, leading, types, sought, count);
  let query: string | undefined;
  async function lookUp(column: 'title' | 'words') {
    query ??= await queryForIndexes(ctx, types, sought);
    return rank(ctx, indexed(column, query), types, sought, count);
  }
  const steps = [
    async () => leaders.filter(({ closeness }) => closeness >= CLOSENESS.begunInTitle),
    () => lookUp('title'),
    async () => leaders,
    () => lookUp('words'),
  ];
  const found = new Map<string, Match>();
  for (const step of steps) {
    if (found.size >= count) break;
    for (const match of await step()) found.set(match.type + match.id, match);
  }
  return [...found.values()];
}

async function present(ctx: Context, matches: Match[]): Promise<SearchHit[]> {
  const idsOf = (type: Type) => matches.filter((match) => match.type === type).map(({ id }) => id);
  const [shows, episodes] = await Promise.all([
    findShows(ctx, null, idsOf('show')),
    findPlayable(ctx, null, idsOf('episode')),
  ]);
  const hits: SearchHit[] = [
    ...shows.map((show) => ({ ...show, type: 'show' as const })),
    ...episodes.map((episode) => ({ ...episode, type: 'episode' as const })),
  ];
  return matches.flatMap(({ id, type }) => hits.find((hit) => hit.id === id && hit.type === type) ?? []);
}

export async function search(ctx: Context, { q, type, page }: SearchQuery): Promise<Page<SearchHit>> {
  const sought = soughtBy(q);
  const end = page * LIMITS.pageSize;
  const matches = sought ? await findMatches(ctx, type ? [type] : ['show', 'episode'], sought, end + 1) : [];
  return {
    items: await present(ctx, matches.slice(end - LIMITS.pageSize, end)),
    nextPage: matches.length > end ? page + 1 : null,
  };
}
