import { hash } from 'node:crypto';
import { savePlays } from '@mynah/backend/analytics/plays';
import type { Context } from '@mynah/backend/context';
import type { NewPlay } from '@mynah/backend/db/tables/plays';
import { tallyPlays } from '@mynah/backend/jobs/tally-plays';
import { DAY, HOUR } from '@mynah/backend/time';
import { LISTEN_SEC, OWN_PLATFORMS } from '@mynah/core/api/analytics';
import { sum } from '@mynah/core/numbers';
import { idOf, SAMPLE_SHOWS } from './shows/catalog';

const DAYS = 90;
const SHARE_OF_LISTENS = 0.78;

/** Each is a weight and a value. */
type Choices<Value> = (readonly [number, Value])[];

/** With its hours ahead of UTC. */
const COUNTRIES: Record<string, Choices<[string, number]>> = {
  indian: [
    [80, ['IN', 5.5]],
    [8, ['US', -5]],
    [6, ['AE', 4]],
    [4, ['GB', 0]],
    [2, ['SG', 8]],
  ],
  en: [
    [41, ['IN', 5.5]],
    [24, ['US', -5]],
    [14, ['GB', 0]],
    [7, ['CA', -5]],
    [6, ['AU', 10]],
    [4, ['DE', 1]],
    [3, ['KE', 3]],
    [1, ['NP', 5.75]],
  ],
  es: [
    [55, ['ES', 1]],
    [30, ['MX', -6]],
    [15, ['AR', -3]],
  ],
  fr: [
    [70, ['FR', 1]],
    [20, ['CA', -5]],
    [10, ['SN', 0]],
  ],
};

const { app, site, embed } = OWN_PLATFORMS;
const PLAYERS: Choices<[string, string, string]> = [
  [22, [app, 'phone', 'Android']],
  [10, [app, 'phone', 'iOS']],
  [18, ['Spotify', 'phone', 'Android']],
  [6, ['Spotify', 'phone', 'iOS']],
  [14, ['Apple Podcasts', 'phone', 'iOS']],
  [4, ['Apple Podcasts', 'tablet', 'iOS']],
  [8, ['JioSaavn', 'phone', 'Android']],
  [3, ['Pocket Casts', 'phone', 'Android']],
  [7, [site, 'computer', 'Windows']],
  [5, [embed, 'computer', 'macOS']],
  [3, ['Alexa', 'speaker', 'Linux']],
];

/** A morning commute, and a longer evening. */
const HOURS = [3, 1, 1, 1, 1, 2, 5, 9, 10, 6, 4, 4, 5, 5, 4, 4, 5, 8, 10, 9, 11, 15, 14, 7].map(
  (weight, hour) => [weight, hour] as const,
);

/** From Sunday. */
const WEEKDAYS = [1.2, 1, 0.95, 1, 0.9, 0.85, 1.1];

/** A number from 0 up to 1 that is always the same for the same words. */
const chance = (words: string) => hash('md5', words, 'buffer').readUInt32BE() / 2 ** 32;

function choose<Value>(choices: Choices<Value>, words: string): Value {
  let left = chance(words) * sum(choices.map(([weight]) => weight));
  return choices.find(([weight]) => (left -= weight) < 0)![1];
}

interface Show {
  id: string;
  weeklyListens: number;
  details: { language: string };
  episodes: { id: string; ageMs: number }[];
}

/** An audience that grows, and turns to each new episode as it comes out. */
function playsOfDay(show: Show, daysAgo: number, now: number): NewPlay[] {
  const midnight = (Math.floor(now / DAY) - daysAgo) * DAY;
  const drawsAt = (moment: number) =>
    show.episodes
      .filter(({ ageMs }) => now - ageMs < moment)
      .map(({ id, ageMs }) => [1 / (2 + (moment - now + ageMs) / DAY), id] as const);
  const buzz = 0.85 + sum(drawsAt(midnight + DAY / 2).map(([weight]) => weight));
  const mood = WEEKDAYS[new Date(midnight).getUTCDay()]! * (0.85 + 0.3 * chance(`${show.id} ${midnight}`));
  const length = Math.round((show.weeklyListens / 7 / SHARE_OF_LISTENS) * 0.99 ** daysAgo * buzz * mood);

  return Array.from({ length }, (_, index) => idOf(`${show.id} ${midnight} ${index}`)).flatMap((id) => {
    const [country, ahead] = choose(COUNTRIES[show.details.language] ?? COUNTRIES.indian!, `${id} country`);
    const [platform, device, os] = choose(PLAYERS, `${id} player`);
    const moment = midnight + ((choose(HOURS, `${id} hour`) + chance(id) - ahead + 24) % 24) * HOUR;
    const episodes = drawsAt(moment);
    if (moment > now || episodes.length === 0) return [];
    return {
      id,
      country,
      platform,
      device,
      os,
      podcastId: show.id,
      episodeId: choose(episodes, `${id} episode`),
      listenedAt: new Date(moment),
      secondsPlayed: Math.floor((chance(`${id} length`) * LISTEN_SEC) / (1 - SHARE_OF_LISTENS)),
    };
  });
}

export async function addSamplePlays(ctx: Context, shows: Show[]): Promise<void> {
  const now = ctx.now().getTime();
  for (const show of shows) {
    const plays = Array.from({ length: DAYS }, (_, daysAgo) => playsOfDay(show, daysAgo, now)).flat();
    if (plays.length > 0) await savePlays(ctx, plays);
  }
  await tallyPlays(ctx);
}

export const loadPlays = (ctx: Context) => addSamplePlays(ctx, SAMPLE_SHOWS);
