import { OWN_PLATFORMS } from '@mynah/core/api/analytics';
import type { Play } from '@mynah/core/api/plays';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { NewPlay } from '../db/tables/plays';
import type { EpisodeRow } from '../db/tables/podcasts';
import { DAY, earlier } from '../time';
import { countryOf } from './countries';
import { playerOf } from './user-agents';

/** Where a request came from. Neither part is stored. */
export interface Origin {
  address: string;
  userAgent: string;
}

const LONGEST_OFFLINE_MS = 90 * DAY;

const PHONE_SYSTEMS = { ios: 'iOS', android: 'Android' };

export const SUMS = sql`sum(streams) as streams, sum(listens) as listens`;

/** In a query from plays, makes a row of each thing by which a play is broken down. */
export const EACH_FACET = sql`lateral (
  values ('country', country), ('device', device), ('os', os), ('platform', platform), ('episode', episode_id::text)
) facets (facet, name)`;

/** A play that is known already keeps its time and place, and can only grow longer. */
export async function savePlays(ctx: Context, plays: NewPlay[]): Promise<void> {
  await ctx.db
    .insertInto('plays')
    .values(plays)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ secondsPlayed: sql`excluded.seconds_played` })
        .whereRef('plays.episodeId', '=', 'excluded.episodeId')
        .whereRef('plays.secondsPlayed', '<', 'excluded.secondsPlayed'),
    )
    .execute();
}

/** A time in the future or the far past comes from a clock that is set wrong. */
const believable = (moment: Date, now: Date) =>
  moment <= now && moment >= earlier(now, LONGEST_OFFLINE_MS) ? moment : now;

export async function recordAppPlay(ctx: Context, episode: EpisodeRow, play: Play, origin: Origin): Promise<void> {
  const { device, os } =
    play.device && play.os ? { device: play.device, os: PHONE_SYSTEMS[play.os] } : await playerOf(origin.userAgent);
  await savePlays(ctx, [
    {
      id: play.id,
      podcastId: episode.podcastId,
      episodeId: episode.id,
      listenedAt: believable(new Date(play.startedAt), ctx.now()),
      secondsPlayed: play.secondsPlayed,
      country: await countryOf(ctx.settings, origin.address),
      device,
      os,
      platform: OWN_PLATFORMS.app,
    },
  ]);
}
