import type { User } from '@mynah/core/api/accounts';
import type { Generated, Selectable } from 'kysely';

interface UsersTable {
  id: Generated<string>;
  email: string;
  displayName: Generated<string>;
  /** Only `changeEntitlements` writes this and `proExpiresAt`. `planOf` gives the plan in force. */
  plan: Generated<User['plan']>;
  proExpiresAt: Date | null;
  theme: Generated<User['theme']>;
  locale: Generated<string>;
  createdAt: Generated<Date>;
}
export type UserRow = Selectable<UsersTable>;

export interface AccountTables {
  users: UsersTable;
  sessions: { tokenHash: string; userId: string; expiresAt: Date };
  signInCodes: { email: string; codeHash: string; tries: number; expiresAt: Date };
}
