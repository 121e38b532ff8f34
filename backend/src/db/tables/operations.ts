import type { Generated } from 'kysely';

export interface OperationTables {
  rateLimits: { key: string; count: number; resetsAt: Date };
  workers: { id: string; seenAt: Generated<Date> };
}
