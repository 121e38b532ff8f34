/** A blank is a stretch that the recorder cut from a take by itself, because its meter showed the silence of a call. */
import type { Arrangement } from '@mynah/core/arrangement/segment';
import { uncut } from '@mynah/core/arrangement/shaping';
import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import { LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { levelsOf, type Source } from '@mynah/core/audio/source';
import { lengthOf, type Stretch } from '@mynah/core/audio/stretch';
import { formatClock } from '@mynah/core/clock';
import { sum } from '@mynah/core/numbers';
import { i18n } from '@/locales';

/** Far below a whisper across a room. */
const SILENT_LUFS = -80;

export const blanksMessage = (blanks: readonly Stretch[] | undefined) =>
  blanks && i18n.t('recorder.silenceCut', { length: formatClock(sum(blanks.map(lengthOf))) });

export function putBackBlanks(segments: Arrangement, sourceId: string, blanks: readonly Stretch[]): Arrangement {
  const parts = segments.filter(({ sourceUrl }) => sourceIdOf(sourceUrl) === sourceId);
  return parts.reduce((all, { id }) => blanks.reduce((rest, blank) => uncut(rest, id, blank), all), segments);
}

/**
 * Those in which the server's measurement finds sound. Android reports a meter that has failed as silence, and times
 * the meter by a clock that can jump, so only the audio itself can tell.
 */
export const mistakenBlanks = (source: Source, blanks: readonly Stretch[] = []) =>
  blanks.filter(({ startMs, endMs }) =>
    levelsOf(source)
      .slice(startMs / LEVEL_STEP_MS, endMs / LEVEL_STEP_MS)
      .some((lufs) => lufs > SILENT_LUFS),
  );
