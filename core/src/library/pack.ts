import { z } from 'zod';
import { line } from '../api/common';
import { lengthOf, stretchSchema } from '../audio/stretch';
import { MUSIC_CUTS } from './vocabulary';

export const MANIFEST_FILE = 'manifest.json';

/** A library file's media id is the UUIDv5 of its bytes in this namespace, so it is the same on every server. */
export const CLIP_AUDIO_NAMESPACE = '6f1d0c52-7b0e-4c39-9a55-3d2f8e41b7a6';

const slug = z
  .string()
  .max(100)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Use lower-case letters, digits and single hyphens.');
const words = z.array(line(60)).max(40);

/** What a pack says of a clip, and the library repeats. */
export const clipDetailsSchema = z.object({
  id: slug,
  /** For music, the piece's name: all its cuts share it. */
  name: line(100),
  kind: z.enum(['music', 'sfx']),
  category: line(60),
  tags: words.default([]),
  licence: line(500),
  /** An ambience is an `sfx` that loops. */
  loop: z.boolean().default(false),
  loopPoints: stretchSchema.refine((loop) => lengthOf(loop) >= 100, 'A loop must last 100 ms or more.').optional(),
  /** Silences the voice while it plays, as a censor bleep does. */
  mutesVoice: z.boolean().optional(),
  piece: slug.optional(),
  cut: z.enum(MUSIC_CUTS).optional(),
  moods: words.optional(),
  instruments: words.optional(),
  bpm: z.number().positive().optional(),
  barMs: z.number().positive().optional(),
});

export const packClipSchema = z.strictObject({
  ...clipDetailsSchema.shape,
  /** Relative to the manifest. */
  file: z.string().min(1),
});
export type PackClip = z.infer<typeof packClipSchema>;

const clipsSchema = z.array(packClipSchema).superRefine((clips, check) => {
  const seen = new Set<string>();
  for (const [index, { id }] of clips.entries()) {
    if (seen.has(id)) check.addIssue({ code: 'custom', path: [index, 'id'], message: 'Another clip has this id.' });
    seen.add(id);
  }
});

/** A pack is a folder of audio with this manifest. Loading one replaces the pack of the same name. */
export const manifestSchema = z.object({ name: slug, clips: clipsSchema });
export type Manifest = z.infer<typeof manifestSchema>;
