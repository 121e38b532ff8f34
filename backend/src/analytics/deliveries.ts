/** Counts plays outside our own app from the audio that was sent: one for each address, app and episode in 24 hours. */
import { OWN_PLATFORMS } from '@mynah/core/api/analytics';
import { sql } from 'kysely';
import { EPISODE_KBPS } from '../audio/mp3/frames';
import { transaction, type Context } from '../context';
import type { ByteRange } from '../integrations/storage/storage';
import type { Outlet } from '../services/hosting/podcast-addresses';
import { keyedHash } from '../services/secrets';
import { DAY, earlier } from '../time';
import { countryOf } from './countries';
import { savePlays, type Origin } from './plays';
import { playerOf } from './user-agents';

/** Parts of one episode that went to one listener. */
export interface Delivery extends Origin {
  podcastId: string;
  episodeId: string;
  outlet: Outlet;
  at: Date;
  ranges: ByteRange[];
}

const BYTES_PER_SECOND = (EPISODE_KBPS * 1000) / 8;

async function describe(ctx: Context, { address, userAgent, podcastId, episodeId, outlet, at, ranges }: Delivery) {
  const { isBot, device, os, platform } = await playerOf(userAgent);
  if (isBot) return undefined;
  const country = await countryOf(ctx.settings, address);
  return {
    open: {
      listener: keyedHash(ctx, 'listener', address, userAgent, episodeId),
      startedAt: at,
      sent: `{${ranges.map(({ start, end }) => `[${start},${end}]`).join()}}`,
    },
    play: { podcastId, episodeId, country, device, os, platform: outlet === 'feed' ? platform : OWN_PLATFORMS[outlet] },
  };
}
type Described = NonNullable<Awaited<ReturnType<typeof describe>>>;

/** Bytes that were sent twice count once, so adding the same delivery again changes nothing. */
function addToOpenPlays(ctx: Context, rows: Described['open'][]) {
  const isOpen = sql`excluded.started_at < open_plays.started_at + interval '24 hours'`;
  // In one order, so that two processes never each wait for a row that the other holds.
  const sorted = rows.toSorted((a, b) => (a.listener < b.listener ? -1 : 1));
  return ctx.db
    .insertInto('openPlays')
    .values(sorted)
    .onConflict((conflict) =>
      conflict.column('listener').doUpdateSet({
        playId: sql`case when ${isOpen} then open_plays.play_id else excluded.play_id end`,
        startedAt: sql`case when ${isOpen} then open_plays.started_at else excluded.started_at end`,
        sent: sql`case when ${isOpen} then open_plays.sent + excluded.sent else excluded.sent end`,
      }),
    )
    .returning(['listener', 'playId', 'startedAt'])
    .returning(sql<number>`(select sum(upper(part) - lower(part))::bigint from unnest(sent) part)`.as('bytes'))
    .execute();
}

/** Takes at most one delivery for each listener and episode. */
export async function saveDeliveries(ctx: Context, deliveries: Delivery[]): Promise<void> {
  const byListener = new Map<string, Described>();
  for (const delivery of deliveries) {
    const described = await describe(ctx, delivery);
    if (described) byListener.set(described.open.listener, described);
  }
  if (byListener.size === 0) return;

  const additions = [...byListener.values()].map(({ open }) => open);
  await transaction(ctx, async (tx) => {
    const plays = (await addToOpenPlays(tx, additions)).map(({ listener, playId, startedAt, bytes }) => ({
      ...byListener.get(listener)!.play,
      id: playId,
      listenedAt: startedAt,
      secondsPlayed: Math.floor(bytes / BYTES_PER_SECOND),
    }));
    await savePlays(tx, plays);
  });
}

/** After this, nothing ties a play to an address, even for someone who has the server's key. */
export async function forgetListeners(ctx: Context): Promise<void> {
  const closed = ctx.db.selectFrom('openPlays').select('listener').where('startedAt', '<', earlier(ctx.now(), DAY));
  await ctx.db.deleteFrom('openPlays').where('listener', 'in', closed.forUpdate().skipLocked()).execute();
}
