import { z } from 'zod';
import { sum } from '../numbers';
import { idSchema, instantSchema } from './common';
import { languageSchema } from './podcasts';

/** A stream is a started play, and a listen is one that lasted this long. */
export const LISTEN_SEC = 60;

/** Stands for a country, device, system or platform that could not be told. */
export const UNKNOWN = 'unknown';

export const FACETS = ['country', 'device', 'os', 'platform'] as const;
export type Facet = (typeof FACETS)[number];

export type Device = 'phone' | 'tablet' | 'computer' | 'speaker' | 'tv' | 'watch' | 'car' | typeof UNKNOWN;

/** Any other platform is an outside app, under its own name. */
export const OWN_PLATFORMS = { app: 'Mynah', site: 'Microsite', embed: 'Embedded player' } as const;
export const BROWSER_PLATFORM = 'Web browser';

/** Empty if there is no such zone. */
function usualName(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return '';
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
  timeZone: z.string().overwrite(usualName).min(1, 'Give a time zone such as Asia/Kolkata.').default('UTC'),
  language: languageSchema.default('en').describe('The language in which to name countries'),
});
export type AnalyticsQuery = z.infer<typeof analyticsQuerySchema>;

const countsSchema = z.object({ streams: z.int(), listens: z.int() });
export type Counts = z.infer<typeof countsSchema>;

export const addUp = (counts: readonly Counts[]): Counts => ({
  streams: sum(counts.map(({ streams }) => streams)),
  listens: sum(counts.map(({ listens }) => listens)),
});

/** Most listens first. A country's name is its ISO 3166 code, and only a country has a label. */
const sharesSchema = countsSchema.extend({ name: z.string(), label: z.string().optional() }).array();

export const airedEpisodeSchema = z.object({ id: idSchema, title: z.string() });
export type AiredEpisode = z.infer<typeof airedEpisodeSchema>;

/** `url` gives the CSV with no header, for ten minutes. */
export const csvLinkSchema = z.object({ url: z.string(), fileName: z.string() });
export type CsvLink = z.infer<typeof csvLinkSchema>;

const breakdownsSchema = z.object({
  /** From midnight, in the time zone asked for. */
  hour: countsSchema.array(),
  /** From Monday. */
  weekday: countsSchema.array(),
  country: sharesSchema,
  device: sharesSchema,
  os: sharesSchema,
  platform: sharesSchema,
  topEpisodes: countsSchema.extend(airedEpisodeSchema.shape).array(),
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
