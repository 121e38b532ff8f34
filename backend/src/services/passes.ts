/**
 * A pass is the part of an address that opens one thing of a private show without a sign-in. It names its holder, who
 * must still have access whenever it is used, and it reveals nothing that would open the feed.
 */
import type { Context } from '../context';
import { SECOND } from '../time';
import { isSameSecret, keyedHash } from './secrets';

/** `expires` is in seconds since 1970, and 0 is never. */
export const makePass = (ctx: Context, subject: string, holderId: string, expires = 0) =>
  [holderId, expires, keyedHash(ctx, 'pass', subject, holderId, expires)].join('.');

/** Null unless this server made the pass for this subject, and it has not expired. */
export function holderOf(ctx: Context, subject: string, pass = ''): string | null {
  const [holderId = '', time] = pass.split('.');
  const expires = Number(time);
  const isCurrent = expires === 0 || expires * SECOND > ctx.now().getTime();
  return isCurrent && isSameSecret(pass, makePass(ctx, subject, holderId, expires)) ? holderId : null;
}
