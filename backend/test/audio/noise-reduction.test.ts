import { expect, test } from 'vitest';
import { writeCleaned } from '../../src/audio/noise-reduction';
import { between, decodeAudio, lufsOf, rmsDb, snrDb, toneDb } from '../support/listening';
import { joined, louder, mixed, noise, silence, speech, tone } from '../support/signals';
import { useWorkbench } from './workbench';

const { source, cache, originals, newPath } = useWorkbench();
const talk = joined(speech(3), silence(2), speech(3.01, { seed: 2 }));

async function cleaned(...channels: Float32Array[]) {
  const noisy = await source(channels, { mastered: true });
  const path = newPath('mp3');
  await cache.use(originals[noisy.id], (pcm) => writeCleaned(pcm, noisy, path, {}));
  return decodeAudio(path, channels.length);
}

test.each([
  ['hiss', noise(9, 0.015)],
  ['mains hum', mixed(mixed(tone(9, 50, 0.02), tone(9, 150, 0.01)), noise(9, 0.003))],
])('%s drops by 10 dB in pauses and also during speech, which stays as it was', async (_, room) => {
  const noisy = mixed(talk, room);
  const [heard] = await cleaned(noisy);
  const spoken = (samples: Float32Array) => between(samples, 0.1, 1.5);

  expect(heard.length).toBe(talk.length);
  expect(rmsDb(between(noisy, 3.2, 4.9)) - rmsDb(between(heard, 3.2, 4.9))).toBeGreaterThan(10);
  expect(snrDb(spoken(heard), spoken(talk)) - snrDb(spoken(noisy), spoken(talk))).toBeGreaterThan(3);
  expect(Math.abs(lufsOf(heard) - lufsOf(talk))).toBeLessThan(0.5);
});

test('stereo keeps its image, and a muted start does not hide the noise', async () => {
  const side = (db: number, seed: number) => joined(silence(2), mixed(louder(talk, db), noise(9, 0.005, seed)));
  const noisy = [side(0, 1), side(-6, 2)];
  const [left, right] = await cleaned(...noisy);
  expect(lufsOf(left) - lufsOf(right)).toBeCloseTo(6, 0);
  expect(rmsDb(between(noisy[1], 5.2, 6.9)) - rmsDb(between(right, 5.2, 6.9))).toBeGreaterThan(10);
});

test('a sound with no pause in it is not taken for noise, and silence stays silent', async () => {
  const [held] = await cleaned(tone(2, 440));
  expect(toneDb(held, 440)).toBeCloseTo(toneDb(tone(2, 440), 440), 1);
  expect(rmsDb((await cleaned(silence(1)))[0])).toBe(-Infinity);
});
