import { describe, expect, it } from 'vitest';
import { analyse, loopOf, seamScore } from '../checks/analysis';
import { faultsOf } from '../checks/rules';
import { toMp3s } from '../pack/mp3';
import { ambience, effect, layer, type Kit, type Sound } from '../render/design';
import { createKit } from '../render/design/kit';
import { measure, sideToMidDb, truePeakDb } from '../render/dsp/measure';
import { reverberation } from '../render/dsp/reverb';
import { averageSpectrum, shareDb } from '../render/dsp/spectrum';
import { excerpt, secondsOf, toSamples, type Stereo } from '../render/dsp/stereo';
import { decodeAll } from '../render/ffmpeg';
import { melody, piece, sustain } from '../render/score';

function throughMp3(audio: Stereo, isLoop = false) {
  const [{ bytes, loopPoints }] = toMp3s([{ audio, kbps: 112, isLoop }]);
  const [decoded] = decodeAll([bytes]);
  return loopPoints ? loopOf(decoded, loopPoints) : decoded;
}

const lufsAt = (audio: Stereo, from: number, seconds = 0.4) =>
  measure(excerpt(audio, toSamples(from), toSamples(seconds))).lufs!;

const effectOf = (design: (kit: Kit) => Sound) => effect({ name: 'Study', tags: [], design }).render()[0].audio;

describe('a piece', () => {
  const section = { chords: 'Am', tune: melody('@pp . A4:3'), bass: sustain('B!') };
  const study = piece({
    name: 'Study',
    moods: ['calm'],
    tags: [],
    bpm: 97,
    space: 'hall',
    colour: { wobbleCents: 8 },
    parts: { tune: { instrument: 'sine lead', role: 'lead' }, bass: { instrument: 'sub bass', role: 'bass' } },
    ...{ bed: [section], intro: [section], outro: [section], sting: [section] },
  });
  const [bed, intro] = study.render();

  it('loops in whole bars, exact to the sample and with no seam, once decoded', () => {
    const loop = throughMp3(bed.audio, true);
    expect(loop[0].length).toBe(toSamples(bed.details.barMs! / 1000));
    expect(seamScore(bed.audio)).toBeLessThan(1.5);
    expect(seamScore(loop)).toBeLessThan(1.5);
    expect(Math.abs(measure(loop).lufs! + 18)).toBeLessThan(1);
  });

  it("carries the last note's reverberation into the start of the loop", () => {
    const rest = excerpt(bed.audio, toSamples(0.25), toSamples(0.3));
    expect(shareDb(averageSpectrum(rest), [420, 460])).toBeGreaterThan(-35);
  });

  it('keeps a softly written lead level with a loud bass', () => {
    expect(shareDb(averageSpectrum(bed.audio), [420, 460])).toBeGreaterThan(-6);
  });

  it('ends its intro with a tail that rings on and dies away', () => {
    const end = secondsOf(intro.audio);
    const fall = lufsAt(intro.audio, end - 2.8) - lufsAt(intro.audio, end - 0.9);
    expect(fall).toBeGreaterThan(6);
    expect(fall).toBeLessThan(16);
  });
});

describe('an effect', () => {
  it.each<[string, (kit: Kit) => Sound]>([
    ['faint, late and cut short', ({ tone }) => layer(tone(0.503, 90).gain(-50).at(0.4))],
    ['sharp', ({ noise }) => noise(0.25).struck().gain(20)],
  ])('passes its checks though the design is %s', (_, design) => {
    expect(faultsOf('effect', analyse(throughMp3(effectOf(design))))).toEqual([]);
  });

  it('is the same on every render', () => {
    const bytes = () => Buffer.from(effectOf((kit) => layer(kit.noise(0.2), kit.play('harp', 'C4', 0.2)))[0].buffer);
    expect(bytes().equals(bytes())).toBe(true);
  });

  it('refuses recordings that are not free', () => {
    expect(() => effectOf(({ sample }) => sample('loop_amen'))).toThrow('not free');
  });
});

it.each<[string, (kit: Kit, seconds: number) => Sound]>([
  ['noise', ({ wideNoise }, seconds) => wideNoise(seconds)],
  ['a hum', ({ tone }, seconds) => tone(seconds, 200)],
])('an ambience of %s stays level through its crossfade', (name, design) => {
  const [{ audio }] = ambience({ name, tags: [], loopSeconds: 4, design }).render();
  expect(lufsAt(audio, 1.3)).toBeCloseTo(lufsAt(audio, 3.3), 0);
  expect(seamScore(audio)).toBeLessThan(1.5);
});

it('of clips that are encoded together, only those that peak too high are turned down', () => {
  const tones = [0, -12, 0.5, -6].map(
    (db, index) =>
      createKit('tone')
        .tone(0.2 + index / 10, 440)
        .fade(0.05)
        .normalised()
        .gain(db).audio,
  );
  const mp3s = toMp3s(tones.map((audio) => ({ audio, kbps: 160, isLoop: false })));
  const decoded = decodeAll(mp3s.map(({ bytes }) => bytes));
  expect(decoded.map(secondsOf)).toEqual(tones.map(secondsOf));
  expect(decoded.map(truePeakDb)).toEqual([-1.1, -12.45, -1.1, -6.45].map((db) => expect.closeTo(db, 1)));
});

it('a hall is wide, and dies away at its stated rate', () => {
  const wet = reverberation(createKit('hall').noise(0.1).bandpass(500, 1).gain(20).audio, 'hall');
  expect(Math.abs(lufsAt(wet, 0.3) - lufsAt(wet, 1.1) - 20)).toBeLessThan(4);
  expect(Math.abs(sideToMidDb(wet))).toBeLessThan(3);
});

it('true peak finds a crest that lies between samples', () => {
  const wave = Float32Array.from({ length: 400 }, (_, at) => Math.sin(((at + 0.5) * Math.PI) / 2));
  expect(truePeakDb([wave, wave])).toBeCloseTo(0, 1);
});
