import path from 'node:path';
import { describe, expect, it } from 'vitest';
import manifest from '../bundled/manifest.json';
import { analyse, loopOf } from '../checks/analysis';
import { chromaOf, outlineOf } from '../checks/likeness';
import { faultsOf, nearestTo, type Sort } from '../checks/rules';
import { SOUNDS_DIR } from '../pack/catalogue';
import { createKit } from '../render/design/kit';
import { layer, several, Sound } from '../render/design/sound';
import { excerpt, toSamples } from '../render/dsp/stereo';
import { decode } from '../render/ffmpeg';

function bundled(id: string): Sound {
  const { file, loopPoints } = manifest.clips.find((clip) => clip.id === id)!;
  const audio = decode(path.join(SOUNDS_DIR, 'bundled', file));
  return new Sound(loopPoints ? loopOf(audio, loopPoints) : audio);
}

function failed(sort: Sort, sound: Sound): string[] {
  const loopPoints = ['bed', 'ambience'].includes(sort) ? { startMs: 0, endMs: sound.seconds * 1000 } : undefined;
  return faultsOf(sort, analyse(sound.audio, loopPoints)).map((fault) => fault.split(' ')[0]);
}

const hardCut = (sound: Sound, seconds: number) => new Sound(excerpt(sound.audio, 0, toSamples(seconds)));

const [bed, sting, bell] = ['porch-light-bed', 'porch-light-sting', 'temple-bell'].map(bundled);
const { tone } = createKit('checks');

it('passes sound clips', () => {
  expect([...failed('bed', bed), ...failed('sting', sting), ...failed('effect', bell)]).toEqual([]);
});

it.each<[string, string, Sort, () => Sound]>([
  ['lufs', 'quiet music', 'sting', () => sting.gain(-3)],
  ['lufs', 'a quiet effect', 'effect', () => bell.gain(-5)],
  ['peakDb', 'a peak near full scale', 'sting', () => sting.normalised()],
  ['crestDb', 'squashed music', 'sting', () => sting.drive(20)],
  ['sideDb', 'mono', 'sting', () => sting.width(0)],
  ['sideDb', 'ears out of phase', 'sting', () => sting.width(10)],
  ['bands', 'a bare sine', 'sting', () => tone(2, 440)],
  ['seconds', 'a short bed', 'bed', () => sting],
  ['bassDb', 'a thin bed', 'bed', () => sting.highpass(500)],
  ['voiceDb', 'a bed in the way of the voice', 'bed', () => sting.boost(2000, 12)],
  ['seam', 'a hard cut', 'ambience', () => hardCut(bed, 1.37)],
  ['contrastDb', 'one bar over and over', 'bed', () => layer(several(7, (bar) => bed.slice(0, 2).at(2 * bar)))],
  ['onsetMs', 'a late start', 'effect', () => layer(bell.at(0.1))],
  ['endDb', 'a click at the end', 'effect', () => hardCut(hardCut(bell, 0.3), 1)],
])('%s catches %s', (check, _, sort, spoil) => {
  expect(failed(sort, spoil())).toContain(check);
});

describe('likeness', () => {
  it('catches a bed in another key from another bar, and passes another piece', () => {
    const [own, other] = [bed, bundled('late-train-home-bed')].map((sound) => chromaOf(sound.slice(0, 24).audio));
    const variant = chromaOf(bed.slice(5.1, 29.1).lowpass(900).audio);
    const transposed = variant.map((frame) => [...frame.slice(3), ...frame.slice(0, 3)]);
    const nearest = (signature: number[][]) =>
      nearestTo('bed', { id: 'new', signature }, [{ id: 'old', signature: own }]);
    expect(nearest(transposed)!.isCopy).toBe(true);
    expect(nearest(other)!.isCopy).toBe(false);
  });

  it.each([
    ['temple-bell', 4],
    ['whoosh', -5],
    ['boing', 2.5],
  ])('catches %s shifted by %d semitones', (id, semitones) => {
    const sound = bundled(id);
    const original = { id, signature: outlineOf(sound.audio) };
    const copy = { id: 'copy', signature: outlineOf(sound.pitch(semitones).audio) };
    expect(nearestTo('effect', copy, [original])!.isCopy).toBe(true);
    expect(nearestTo('effect', { id: 'other', signature: outlineOf(sting.audio) }, [original])!.isCopy).toBe(false);
  });
});
