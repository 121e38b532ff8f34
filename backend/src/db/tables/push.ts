import type { Device } from '@mynah/core/api/devices';
import type { Generated } from 'kysely';

export interface PushTables {
  /** A device belongs to a session, and so ends with it. */
  devices: Device & { id: Generated<string>; sessionHash: string };
  /** A new episode whose subscribers are being gone through, in the order of their ids. */
  announcements: { episodeId: string; lastSubscriber: Generated<string> };
  waitingPushes: { id: Generated<string>; episodeId: string; deviceId: string; tries: Generated<number>; dueAt: Date };
}
