import { z } from 'zod';
import { partSchema } from '../arrangement/segment';
import { measurementSchema, type Source } from '../audio/source';
import { clipDetailsSchema } from '../library/pack';
import { LIMITS } from '../limits';
import { idSchema, line } from './common';

export const clipSchema = clipDetailsSchema.extend({
  ...measurementSchema.pick({ durationMs: true, lufs: true, peakDb: true }).shape,
  url: z.string(),
  durationSec: z.int(),
  /** The media id of the audio as it is now. A clip that changes gets a new one, and the old audio stays. */
  sourceId: z.guid(),
  /** A few dozen peaks, packed as a measurement's are. */
  waveform: z.string(),
  /** For a creator's own sound, the part of the audio that was saved. The fields above describe all of it. */
  part: partSchema.optional(),
});
export type Clip = z.infer<typeof clipSchema>;

export const libraryQuerySchema = z.object({ kind: clipSchema.shape.kind.optional() });

const soundDetailsSchema = z.object({ name: line(LIMITS.soundName), kind: clipSchema.shape.kind });

/** Saves one's own recording or import to "Mine". Saving the same crop again changes that sound. */
export const newSoundSchema = soundDetailsSchema.extend({ sourceId: idSchema, part: partSchema.optional() });
export type NewSound = z.infer<typeof newSoundSchema>;

export const soundChangeSchema = soundDetailsSchema.partial();
export type SoundChange = z.infer<typeof soundChangeSchema>;

/** A clip carries all that the mix plan needs, so it can be placed with no further call. */
export function sourceOfClip(clip: Omit<Clip, 'url'>): Source {
  const { sourceId, durationMs, lufs, peakDb, waveform, loopPoints, barMs } = clip;
  return { id: sourceId, durationMs, lufs, peakDb, levels: '', peaks: waveform, loopPoints, barMs };
}
