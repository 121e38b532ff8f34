import type { AccountTables } from './accounts';
import type { OperationTables } from './operations';
import type { PodcastTables } from './podcasts';

/** Every table. Names are camelCase here and snake_case in SQL. */
export type Tables = AccountTables & OperationTables & PodcastTables;
