import { z } from 'zod';
import { segmentInputSchema, segmentSchema } from '../arrangement/segment';
import { LIMITS } from '../limits';
import { idSchema, instantSchema } from './common';

/** `revision` is the one that the segments were edited from. */
export const segmentsChangeSchema = z.object({
  revision: z.int32().min(0),
  segments: z.array(segmentInputSchema).max(LIMITS.segments),
});

export const storedSegmentsSchema = z.object({
  revision: z.int(),
  segments: z.array(segmentSchema.extend({ episodeId: idSchema })),
});
export type StoredSegments = z.infer<typeof storedSegmentsSchema>;

export const removedTakeSchema = z.object({
  segment: segmentSchema,
  layers: z.array(segmentSchema),
  removedAt: instantSchema,
});
export type RemovedTake = z.infer<typeof removedTakeSchema>;
