import type { Page } from '@mynah/core/api/common';
import { LIMITS } from '@mynah/core/limits';
import type { SelectQueryBuilder } from 'kysely';

/** One page of an ordered query, counted from 1. End the order with a unique column, or rows repeat across pages. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  page: number,
): Promise<Page<Row>> {
  const size = LIMITS.pageSize;
  const rows = await query
    .limit(size + 1)
    .offset((page - 1) * size)
    .execute();
  return { items: rows.slice(0, size), nextPage: rows.length > size ? page + 1 : null };
}
