import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';

/** 256 random bits, safe in an address. */
export const randomToken = () => randomBytes(32).toString('base64url');

/** A hash that only this server can make. `purpose` keeps one made for one use from passing for another. */
export const keyedHash = (ctx: Pick<Context, 'settings'>, purpose: string, ...parts: (string | number)[]) =>
  createHmac('sha256', ctx.settings.secretKey)
    .update(JSON.stringify([purpose, ...parts]))
    .digest('base64url');

/** Takes the same time wherever the two differ. */
export const isSameSecret = (given: string, known: string) =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', known, 'buffer'));
