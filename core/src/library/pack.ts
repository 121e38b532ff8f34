import { z } from 'zod';
import { stretchSchema } from '../audio/stretch';
import { MUSIC_CUTS } from './vocabulary';

export const MANIFEST_FILE = 'manifest.json';

/** A library file's media id is the UUIDv5 of its bytes in this namespace, so it is the same on every server. */
export const CLIP_AUDIO_NAMESPACE = '6f1d0c52-7b0e-4c39-9a55-3d2f8e41b7a6';

const slug = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters, digits and single hyphens.');
const words = z.array(z.string().trim().min(1).max(60)).max(40);

/** What a pack says of a clip, and the library repeats. */
export const clipDetailsSchema = z.object({
  id: slug,
  /** For music, the piece's name: all its cuts share it. */
  name: z.string().trim().min(1).max(100),
  kind: z.enum(['music', 'sfx']),
  category: z.string().trim().min(1).max(60),
  tags: words.default([]),
  licence: z.string().trim().min(1).max(500),
  /** An ambience is an `sfx` that loops. */
  loop: z.boolean().default(false),
  loopPoints: stretchSchema.optional(),
  /** Silences the voice while it plays, as a censor bleep does. */
  mutesVoice: z.boolean().optional(),
  piece: slug.optional(),
  cut: z.enum(MUSIC_CUTS).optional(),
  moods: words.optional(),
  instruments: words.optional(),
  bpm: z.number().positive().optional(),
  barMs: z.number().positive().optional(),
});

export const packClipSchema = clipDetailsSchema.extend({
  /** Relative to the manifest. */
  file: z.string().min(1),
});
export type PackClip = z.infer<typeof packClipSchema>;

/** A pack is a folder of audio with this manifest. Loading one replaces the pack of the same name. */
export const manifestSchema = z.object({ name: slug, clips: z.array(packClipSchema) });
export type Manifest = z.infer<typeof manifestSchema>;
