import type { Counts, Facet } from '@mynah/core/api/analytics';
import type { Generated, Insertable } from 'kysely';

interface PlaysTable extends Record<Facet, string> {
  id: string;
  podcastId: string;
  episodeId: string;
  listenedAt: Date;
  secondsPlayed: number;
  /** What the play has added to the roll-ups so far: 0 or 1 of each. */
  streams: Generated<number>;
  listens: Generated<number>;
}
export type NewPlay = Insertable<PlaysTable>;

/** A play in an outside app to which further requests still add. It is erased after 24 hours. */
interface OpenPlaysTable {
  /** A keyed hash of the network address, the user agent and the episode. */
  listener: string;
  playId: Generated<string>;
  startedAt: Date;
  /** Which bytes were sent, as an `int8multirange`. */
  sent: string;
}

interface RollUp extends Counts {
  podcastId: string;
  /** The podcast itself, or one of its episodes. */
  subjectId: string;
  startsAt: Date;
}

export interface PlayTables {
  plays: PlaysTable;
  openPlays: OpenPlaysTable;
  /** By quarter of an hour, from which the days and hours of every time zone can be added up. */
  playQuarters: RollUp;
  /** By day in UTC. */
  playDays: RollUp & { facet: Facet | 'episode'; name: string };
  /** Has one row. */
  playTally: { refreshedAt: Date | null };
}
