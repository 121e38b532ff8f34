import { patch } from './list';
import { segmentSchema, type Arrangement, type Segment } from './segment';

const SETTINGS = {
  name: true,
  kind: true,
  volume: true,
  fadeInMs: true,
  fadeOutMs: true,
  overlapMs: true,
  marks: true,
  reduceNoise: true,
  evenVoices: true,
} as const;

const settingsSchema = segmentSchema.pick(SETTINGS).partial();

export type SegmentSettings = Partial<Pick<Segment, keyof typeof SETTINGS>>;

/** Changes how a segment sounds or is named. `overlapMs` is its crossfade with the one before. */
export function adjust(segments: Arrangement, id: string, settings: SegmentSettings): Segment[] {
  return patch(segments, id, settingsSchema.parse(settings));
}
