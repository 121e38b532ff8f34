import { z } from 'zod';
import { idSchema, instantSchema } from './common';

/** A stream is a started play, and a listen is one that lasted this long. */
export const LISTEN_SEC = 60;

/** Stands for a country, device, system or platform that could not be told. */
export const UNKNOWN = 'unknown';

export const FACETS = ['country', 'device', 'os', 'platform'] as const;
export type Facet = (typeof FACETS)[number];

export const DEVICES = ['phone', 'tablet', 'computer', 'speaker', 'tv', 'watch', 'car', UNKNOWN] as const;
export type Device = (typeof DEVICES)[number];

/** Any other platform is an outside app, under its own name. */
export const OWN_PLATFORMS = { app: 'Mynah', site: 'Microsite', embed: 'Embedded player' } as const;
export const BROWSER_PLATFORM = 'Web browser';

export const LONGEST_RANGE_DAYS = 3660;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const daySchema = z.iso.date().regex(/^2/, 'Give a day from the year 2000 on.');

export const analyticsQuerySchema = z.object({
  podcast: idSchema,
  episode: idSchema.optional(),
  range: z
    .string()
    .regex(/^([1-9]\d{0,3}d?|all)$/, 'Give a number of days, such as 30d, or all.')
    .default('30d')
    .describe('The days up to `to`, such as 7d, or all'),
  from: daySchema.optional().describe('The first day, in place of a range'),
  to: daySchema.optional().describe('The last day; today if left out'),
  timeZone: z.string().refine(isTimeZone, 'Give a time zone such as Asia/Kolkata.').default('UTC'),
});
export type AnalyticsQuery = z.infer<typeof analyticsQuerySchema>;

const countsSchema = z.object({ streams: z.int(), listens: z.int() });
export type Counts = z.infer<typeof countsSchema>;

/** Most listens first. A country is named by its ISO 3166 code. */
const sharesSchema = countsSchema.extend({ name: z.string() }).array();

const breakdownsSchema = z.object({
  /** From midnight, in the time zone asked for. */
  hour: countsSchema.array(),
  /** From Monday. */
  weekday: countsSchema.array(),
  country: sharesSchema,
  device: sharesSchema,
  os: sharesSchema,
  platform: sharesSchema,
  topEpisodes: countsSchema.extend({ id: idSchema, title: z.string() }).array(),
});
export type Breakdowns = z.infer<typeof breakdownsSchema>;

export const analyticsSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  /** Plays since then are not counted yet. Null before the first count. */
  refreshedAt: instantSchema.nullable(),
  totals: countsSchema,
  /** Every day of the range, in order. */
  days: countsSchema.extend({ date: z.iso.date() }).array(),
  /** Null on the Free plan. */
  breakdowns: breakdownsSchema.nullable(),
});
export type Analytics = z.infer<typeof analyticsSchema>;
