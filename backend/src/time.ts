import { setTimeout } from 'node:timers/promises';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const later = (moment: Date, ms: number) => new Date(moment.getTime() + ms);

export const earlier = (moment: Date, ms: number) => later(moment, -ms);

/** Waits for the time or the signal, whichever comes first. */
export const pause = (ms: number, signal: AbortSignal) => setTimeout(ms, undefined, { signal }).catch(() => undefined);
