import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Clip } from '@mynah/core/api/library';
import { smallWaveform } from '@mynah/core/audio/source';
import { CLIP_AUDIO_NAMESPACE, type PackClip } from '@mynah/core/library/pack';
import { v5 } from 'uuid';
import { measure } from '../render/dsp/measure';
import { decode } from '../render/ffmpeg';

/** A clip as the server lists it once the pack is loaded, so that the app can place it with no network. */
export function describeClip({ file, ...details }: PackClip, folder: string): Omit<Clip, 'url'> {
  const measurement = measure(decode(path.join(folder, file)));
  const { durationMs, lufs, peakDb } = measurement;
  return {
    ...details,
    sourceId: v5(readFileSync(path.join(folder, file)), CLIP_AUDIO_NAMESPACE),
    durationSec: Math.max(1, Math.round(durationMs / 1000)),
    durationMs,
    lufs,
    peakDb,
    waveform: smallWaveform(measurement),
  };
}
