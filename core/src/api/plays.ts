import { z } from 'zod';
import { idSchema, instantSchema } from './common';

export const LONGEST_PLAY_SEC = 24 * 60 * 60;

/** One sitting with an episode. It is sent again under the same id as it grows, and the server keeps the longest. */
export const playSchema = z.object({
  id: idSchema,
  /** By the device's clock. A play made offline arrives long after it. */
  startedAt: instantSchema,
  /** Seconds of the episode that were heard, at whatever speed. What was skipped does not count. */
  secondsPlayed: z.int().min(0).max(LONGEST_PLAY_SEC),
  /** The phone app gives these two. A browser's are read from its User-Agent header. */
  device: z.enum(['phone', 'tablet']).optional(),
  os: z.enum(['ios', 'android']).optional(),
});
export type Play = z.infer<typeof playSchema>;
