import { randomInt } from 'node:crypto';
import type { Session } from '@mynah/core/api/accounts';
import { transaction, type Context } from '../../context';
import { ApiError } from '../../errors';
import { readerAt } from '../../mails/reader';
import { signInCodeMail } from '../../mails/sign-in-code';
import { DAY, later, MINUTE } from '../../time';
import { refund, spend, type RateLimit } from '../rate-limits';
import { keyedHash } from '../secrets';
import { startSession } from './sessions';
import { presentUser, userWithEmail } from './users';

const LIFETIME_MINUTES = 10;
const MOST_TRIES = 5;

/** For each email. A code that signs in is given back, so these bound guessing and unwanted mail, not real use. */
const UNUSED_CODES: RateLimit[] = [
  { name: 'codes for this email', max: 5, windowMs: 15 * MINUTE },
  { name: 'codes for this email', max: 20, windowMs: DAY },
];

const hashOf = (ctx: Context, email: string, code: string) => keyedHash(ctx, 'sign-in-code', email, code);

const codeExpired = () => new ApiError(401, 'code_expired', 'This code no longer works. Ask for a new one.');

async function uncount(ctx: Context, email: string): Promise<void> {
  for (const limit of UNUSED_CODES) await refund(ctx, limit, email);
}

/** Mails a new code, which replaces the last one only once it is sent. */
export async function sendCode(ctx: Context, email: string, locale?: string): Promise<void> {
  for (const limit of UNUSED_CODES) await spend(ctx, limit, email);

  const reader = await readerAt(ctx, email, locale);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await ctx.integrations.mail.send(signInCodeMail(reader, code, LIFETIME_MINUTES));
  } catch (cause) {
    await uncount(ctx, email);
    throw new ApiError(503, 'mail_failed', 'The code could not be mailed. Check the address and try again.', { cause });
  }

  const fresh = {
    codeHash: hashOf(ctx, email, code),
    tries: 0,
    expiresAt: later(ctx.now(), LIFETIME_MINUTES * MINUTE),
  };
  await ctx.db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

export async function signInWithCode(ctx: Context, email: string, code: string): Promise<Session> {
  // The try is counted by the statement that reads the code, so guesses sent together cannot outrun the count.
  const live = await ctx.db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', ctx.now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!live) throw codeExpired();
  if (live.codeHash !== hashOf(ctx, email, code)) {
    throw new ApiError(401, 'code_wrong', 'This code is not right. Check the newest mail from Mynah.');
  }

  return transaction(ctx, async (tx) => {
    const { numDeletedRows } = await tx.db
      .deleteFrom('signInCodes')
      .where('email', '=', email)
      .where('codeHash', '=', live.codeHash)
      .executeTakeFirst();
    if (!numDeletedRows) throw codeExpired();

    await uncount(tx, email);
    const user = await userWithEmail(tx, email);
    return { token: await startSession(tx, user.id), user: presentUser(tx, user) };
  });
}
