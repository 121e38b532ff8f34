import { isVoice, type Segment } from '../arrangement/segment';
import { dbToGain } from '../audio/loudness';
import type { Measurement } from '../audio/source';

export const VOICE_LUFS = -16;
export const MUSIC_LUFS = -18;
export const MOST_BOOST_DB = 30;
const HIGHEST_PEAK_DB = -1;

/** The change that brings a source to the level of its kind. Silence stays as it is. */
export function levellingDb(segment: Pick<Segment, 'kind' | 'bed'>, { lufs, peakDb }: Measurement): number {
  if (lufs === null) return 0;
  const wanted = (isVoice(segment) ? VOICE_LUFS : MUSIC_LUFS) - lufs;
  // A click or a knock is all peak: raising it to the loudness of music would only crush it in the limiter.
  const headroom = segment.kind === 'sfx' && !segment.bed ? Math.max(0, HIGHEST_PEAK_DB - peakDb) : Infinity;
  return Math.min(wanted, headroom, MOST_BOOST_DB);
}

export const levelledGain = (segment: Segment, source: Measurement) =>
  dbToGain(levellingDb(segment, source)) * segment.volume;
