import { randomUUID } from 'node:crypto';
import { split } from '@mynah/core/arrangement/shaping';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { samplesToMs } from '../../src/audio/pcm';
import { between, rmsDb, sharpestBend, snrDb, toneDb } from '../support/listening';
import { silence, speech, tone } from '../support/signals';
import { bed, take, useWorkbench } from './workbench';

const { source, hear, mix } = useWorkbench();

test('24 kHz mono and 48 kHz stereo play in order, each at its own pitch and cropped length', async () => {
  const mono = await source(tone(3, 440), { options: ['-ar', '24000'] });
  const stereo = await source([tone(2, 660), tone(2, 880)], { options: ['-ar', '48000'] });
  const [left, right] = await hear([take(mono, { order: 1, trimStartMs: 500, trimEndMs: 2000 }), take(stereo)]);
  const isPure = (samples: Float32Array, hz: number) => Math.abs(toneDb(samples, hz) - 3 - rmsDb(samples)) < 0.1;

  expect(left.length).toBe(3.5 * SAMPLE_RATE);
  expect(isPure(between(left, 0, 2), 660)).toBe(true);
  expect(isPure(between(right, 0, 2), 880)).toBe(true);
  expect(isPure(between(right, 2, 3.5), 440)).toBe(true);
});

test('a split changes no audio, wherever it falls', async () => {
  const talk = await source(speech(5));
  const first = take(talk, { trimStartMs: 7, trimEndMs: 1012 });
  const host = take(talk, { trimStartMs: 333, fadeInMs: 300, cuts: [{ startMs: 2005, endMs: 2210 }] });
  const layer = take(await source(tone(1, 900)), { kind: 'sfx', under: { segmentId: host.id, atMs: 2500 } });
  const segments = [first, host, layer, bed(await source(tone(2, 200)))];
  const whole = await mix(segments);
  const isUnchanged = fc.asyncProperty(fc.integer({ min: 1400, max: 3900 }), async (atMs) => {
    expect(snrDb(await mix(split(segments, host.id, atMs, randomUUID)), whole)).toBeGreaterThan(130);
  });
  await fc.assert(isUnchanged, { seed: 20270108, numRuns: 15 });
});

test('crops and cuts do not click', async () => {
  const hum = await source(tone(5, 110));
  const cuts = [
    { startMs: 1002, endMs: 1507 },
    { startMs: 2502, endMs: 2798 },
  ];
  const [left] = await hear([take(hum, { trimStartMs: 302, trimEndMs: 4002, cuts }), take(hum, { trimStartMs: 3007 })]);
  // A hard cut at these places would bend the wave by about 0.3.
  expect(sharpestBend(left)).toBeLessThan(0.003);
});

test('a bed loops to the sample', async () => {
  const [start, length] = [8821, 50_021];
  const loopPoints = { startMs: samplesToMs(start), endMs: samplesToMs(start + length) };
  const loop = await source(tone(1.6, (500 * SAMPLE_RATE) / length), { mastered: true, loopPoints });
  const segments = [take(await source(silence(9))), bed(loop)];
  const [encoded] = await hear(segments);
  const bendOverSeams = (left: Float32Array) =>
    sharpestBend(between(left, 2, 6)) / sharpestBend(between(left, 2.4, 3.3));

  expect(bendOverSeams(await mix(segments))).toBeCloseTo(1, 2);
  expect(bendOverSeams(encoded)).toBeLessThan(1.1);
});

test('a bleep silences its word, and nothing else', async () => {
  const host = take(await source(tone(4, 300)));
  const bleep = take(await source(tone(5, 1000)), {
    kind: 'sfx',
    under: { segmentId: host.id, atMs: 1500, mute: true, maxMs: 1000 },
  });
  const [left] = await hear([host, bleep]);
  const voiceDb = (from: number, to: number) => toneDb(between(left, from, to), 300);

  expect(voiceDb(1.5, 2.5)).toBeLessThan(-80);
  expect(toneDb(between(left, 1.5, 2.5), 1000)).toBeGreaterThan(-20);
  expect(toneDb(between(left, 2.51, 3.51), 1000)).toBeLessThan(-80);
  expect(voiceDb(1.4, 1.49)).toBeCloseTo(voiceDb(0.5, 1), 1);
  expect(voiceDb(2.51, 2.6)).toBeCloseTo(voiceDb(0.5, 1), 1);
});
