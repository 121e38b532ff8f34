import { sql } from 'kysely';

/** For `.where(column, '=', anyOf(ids))`: one parameter however long the list is, and valid when it is empty. */
export const anyOf = (ids: readonly string[]) => sql<string>`any(${ids}::uuid[])`;
