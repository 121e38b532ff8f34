import { emailSchema } from '@mynah/core/api/accounts';
import type { Context } from '../context';
import type { UserRow } from '../db/tables/accounts';
import { OperatorError } from '../errors';

export interface Command {
  /** Its arguments: `<needed>` and `[optional]`. */
  takes: string[];
  summary: string;
  /** Returns what to print. */
  run: (ctx: Context, ...args: string[]) => Promise<string>;
}

export function requireAccount(ctx: Context, email: string): Promise<UserRow> {
  return ctx.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', emailSchema.safeParse(email).data ?? null)
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the email ${email}.`));
}
