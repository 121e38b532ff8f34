import type { PushPlatform } from '@mynah/core/api/devices';
import { DAY, SECOND } from '../../time';

/** How long a service holds a notification for a phone that is off. */
export const HOLD_SECONDS = (3 * DAY) / SECOND;

export interface PushMessage {
  title: string;
  body: string;
  /** What a tap opens. On the phone, a second message for an episode replaces the first. */
  episodeId: string;
}

export interface PushResult {
  /** A `dead` token will never work again. A `refused` message is not worth repeating, and a `deferred` one is. */
  outcome: 'sent' | 'dead' | 'refused' | 'deferred';
  reason?: string;
}

/** Rejects when the service does not answer. */
export type PushSender = (token: string, message: PushMessage) => Promise<PushResult>;

export type PushSenders = Partial<Record<PushPlatform, PushSender>>;
