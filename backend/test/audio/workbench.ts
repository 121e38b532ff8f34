import { randomUUID } from 'node:crypto';
import { mkdtempSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newBed, newSegment } from '@mynah/core/arrangement/placing';
import type { Segment } from '@mynah/core/arrangement/segment';
import type { Source } from '@mynah/core/audio/source';
import { planMix } from '@mynah/core/mix/plan';
import { afterAll } from 'vitest';
import { mergeToMp3 } from '../../src/audio/merge';
import { Mixer } from '../../src/audio/mixer';
import { msToSamples } from '../../src/audio/pcm';
import { PcmCache, type Original } from '../../src/audio/pcm-cache';
import { decodeAudio } from '../support/listening';
import { interleave, writeAudio } from '../support/signals';
import { wavOf } from '../support/wav';

export const FLOAT_WAV = ['-c:a', 'pcm_f32le'];

export const originalAt = (path: string, mastered = false): Original => ({
  id: randomUUID(),
  mastered,
  withFile: (use) => use(path),
});

export const take = (source: Source, fields: Partial<Segment> = {}): Segment => ({
  ...newSegment(randomUUID(), { source, kind: 'recording', label: 'Take' }),
  ...fields,
});

export const bed = (source: Source, kind: 'music' | 'sfx' = 'music') =>
  newBed(randomUUID(), { source, kind, label: 'Bed' }, 'all');

/** A folder and a PCM cache for one test file, and short ways to measure, mix and merge in them. */
export function useWorkbench() {
  const folder = mkdtempSync(join(tmpdir(), 'mynah-audio-'));
  afterAll(() => rm(folder, { recursive: true }));
  const cache = new PcmCache(join(folder, 'pcm'), Infinity);
  const originals: Record<string, Original> = {};
  const sources: Record<string, Source> = {};
  const newPath = (extension: string) => join(folder, `${randomUUID()}.${extension}`);
  const plan = (segments: Segment[]) => planMix(segments, sources);

  async function merge(segments: Segment[], options: Partial<Parameters<typeof mergeToMp3>[2]> = {}) {
    const path = newPath('mp3');
    await mergeToMp3(plan(segments), path, {
      tags: { title: 'The Lighthouse', podcastTitle: 'Night Tales', chapters: [] },
      lease: (id, signal) => cache.lease(originals[id], signal),
      ...options,
    });
    return path;
  }

  return {
    folder,
    cache,
    originals,
    newPath,
    merge,

    async source(
      audio: Float32Array | Float32Array[],
      { mastered = false, options, ...extra }: any = {},
    ): Promise<Source> {
      const [path, channels] = [newPath('wav'), [audio].flat()];
      if (options || channels.length > 2) await writeAudio(path, channels, options ?? FLOAT_WAV);
      else await writeFile(path, wavOf(interleave(channels), channels.length));
      const original = originalAt(path, mastered);
      const { measurement } = await cache.measure(original);
      originals[original.id] = original;
      return (sources[original.id] = { id: original.id, ...measurement, ...extra });
    },

    /** The channels of the merged MP3. */
    hear: async (segments: Segment[]) => decodeAudio(await merge(segments)),

    /** The left channel as it is mixed, before the limiter and the encoder. */
    async mix(segments: Segment[]) {
      const { cues, durationMs } = plan(segments);
      const leases = await Promise.all(cues.map(({ sourceId }) => cache.lease(originals[sourceId])));
      const pcms = new Map(cues.map(({ sourceId }, index) => [sourceId, leases[index].pcm]));
      const stereo = await new Mixer(cues, pcms, msToSamples(durationMs)).blockAt(0);
      await Promise.all(leases.map(({ release }) => release()));
      return new Float32Array(stereo.length / 2).map((_, at) => stereo[2 * at]);
    },
  };
}
