import { z } from 'zod';
import { idSchema as id, lineOrEmpty } from '../api/common';
import { LIMITS } from '../limits';

const SEGMENT_KINDS = ['recording', 'upload', 'music', 'sfx'] as const;
export type SegmentKind = (typeof SEGMENT_KINDS)[number];

export const DEFAULT_BED_VOLUME = 0.5;

const ms = z
  .number()
  .min(0)
  .max(2 ** 31 - 1)
  .overwrite(Math.round);
const title = lineOrEmpty(LIMITS.segmentName);

const cutSchema = z
  .object({
    startMs: ms,
    endMs: ms,
    /** Made by "Shorten pauses", and taken back when that is switched off. */
    pause: z.boolean().optional(),
  })
  .refine((cut) => cut.endMs > cut.startMs, 'A cut must end after it starts.');
export type Cut = z.infer<typeof cutSchema>;

export const segmentSchema = z.object({
  id,
  /** `media:<id>`, or an address that the server gave for that media. */
  sourceUrl: z.string().max(2000),
  kind: z.enum(SEGMENT_KINDS),
  order: z.int().min(0).max(1_000_000),
  trimStartMs: ms,
  trimEndMs: ms,
  volume: z.number().min(0).max(1),
  fadeInMs: ms,
  fadeOutMs: ms,
  /** The creator's own name for it, which becomes a chapter. */
  name: title.optional(),
  /** What the app calls it until it is named: "Take 2", a file's or a clip's name. Listeners never see it. */
  label: title.optional(),
  overlapMs: ms.optional(),
  cuts: z.array(cutSchema).max(LIMITS.cutsPerSegment).optional(),
  marks: z.array(ms).max(LIMITS.marksPerSegment).optional(),
  under: z
    .object({
      segmentId: id,
      atMs: ms,
      mute: z.boolean().optional(),
      /** Ends the layer early, so that a bleep covers just its word. */
      maxMs: ms.min(LIMITS.shortestBleepMs).optional(),
    })
    .optional(),
  bed: z
    .object({
      segmentIds: z.union([z.literal('all'), z.array(id).max(LIMITS.segments)]),
      maxMs: ms.min(LIMITS.shortestCropMs).optional(),
    })
    .optional(),
  reduceNoise: z.boolean().optional(),
  evenVoices: z.boolean().optional(),
  /** The library clip it was made from. The audio is named by `sourceUrl` alone. */
  clipId: lineOrEmpty(200).optional(),
  theme: z.enum(['intro', 'sting', 'outro']).optional(),
});
export type Segment = z.infer<typeof segmentSchema>;
export type Layer = Segment & Required<Pick<Segment, 'under'>>;
export type Bed = Segment & Required<Pick<Segment, 'bed'>>;
export type Arrangement = readonly Segment[];

/** The part of its source that a segment plays. */
export const partSchema = segmentSchema.pick({ trimStartMs: true, trimEndMs: true, cuts: true });
export type Part = z.infer<typeof partSchema>;

/** A segment as a caller may send it: the usual volume, start and fades can be left out. */
export const segmentInputSchema = segmentSchema
  .partial({ trimStartMs: true, volume: true, fadeInMs: true, fadeOutMs: true })
  .transform(({ trimStartMs = 0, fadeInMs = 0, fadeOutMs = 0, volume, ...rest }): Segment => {
    return { ...rest, trimStartMs, fadeInMs, fadeOutMs, volume: volume ?? (rest.bed ? DEFAULT_BED_VOLUME : 1) };
  });

export const isVoice = ({ kind }: Pick<Segment, 'kind'>) => kind === 'recording' || kind === 'upload';

export const isLayer = (segment: Segment): segment is Layer => segment.under !== undefined;

export const isBed = (segment: Segment): segment is Bed => segment.bed !== undefined;

export const isInSequence = (segment: Segment) => !segment.under && !segment.bed;

/** The segments that play back to back, in their order. */
export const sequenceOf = (segments: Arrangement) => segments.filter(isInSequence).sort((a, b) => a.order - b.order);

export const layersOf = (segments: Arrangement, hostId: string) =>
  segments.filter(isLayer).filter((layer) => layer.under.segmentId === hostId);

export const playsUnder = ({ bed }: Pick<Bed, 'bed'>, member: Segment) =>
  bed.segmentIds === 'all' ? isVoice(member) : bed.segmentIds.includes(member.id);
