import { randomUUID } from 'node:crypto';
import { savePlays } from '../../src/analytics/plays';
import type { Context } from '../../src/context';
import { tallyPlays } from '../../src/jobs/tally-plays';

const USUAL = { secondsPlayed: 90, country: 'IN', device: 'phone', os: 'Android', platform: 'Spotify' };

/** Writes plays of an episode straight to the database, and counts them. */
export async function addPlays(ctx: Context, { id: episodeId, podcastId }: any, plays: object[]) {
  const known = { ...USUAL, podcastId, episodeId, listenedAt: ctx.now() };
  const rows = plays.map((play) => ({ ...known, id: randomUUID(), ...play }));
  await savePlays(ctx, rows);
  await tallyPlays(ctx);
}
