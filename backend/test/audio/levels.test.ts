import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import type { Source } from '@mynah/core/audio/source';
import { beforeAll, describe, expect, test } from 'vitest';
import { between, decodeAudio, loudnessOfFile, lufsOf, rmsDb, snrDb, toneDb } from '../support/listening';
import { joined, louder, mixed, noise, silence, speech, tone } from '../support/signals';
import { bed, take, useWorkbench } from './workbench';

const { source, merge, hear } = useWorkbench();
const talk = speech(6);
const other = speech(6, { seed: 2, pitchHz: 210 });

const expectNear = (value: number, wanted: number, tolerance: number) =>
  expect(Math.abs(value - wanted), `${value} should be near ${wanted}`).toBeLessThanOrEqual(tolerance);

describe('the episode', () => {
  const claps = noise(6, 1).map((sample, at) => sample * Math.exp(-60 * ((at / SAMPLE_RATE) % 0.5)));

  test.each([
    ['speech', talk],
    ['peaky speech', talk.map((sample) => sample * Math.abs(sample))],
    ['a clipped take', louder(talk, 40).map((sample) => Math.max(-1, Math.min(1, sample)))],
  ])('of %s is at −16 LUFS and peaks under −1 dBTP', async (_, audio) => {
    const { lufs, truePeakDb } = await loudnessOfFile(await merge([take(await source(audio))]));
    expectNear(lufs, -16, 1);
    expect(truePeakDb).toBeLessThanOrEqual(-1);
  });

  test('peaks under −1 dBTP with claps piled on one another', async () => {
    const [host, clapping] = [take(await source(talk)), await source(claps)];
    const layers = [0, 0, 3].map((atMs) => take(clapping, { kind: 'sfx', under: { segmentId: host.id, atMs } }));
    expect((await loudnessOfFile(await merge([host, ...layers]))).truePeakDb).toBeLessThanOrEqual(-1);
  });
});

describe('voices', () => {
  test('takes 20 dB apart end within 1 LU, and none is raised by over 30 dB', async () => {
    const sources = [await source(talk), await source(louder(other, -20)), await source(louder(talk, -36))];
    const [left] = await hear(sources.map((each) => take(each)));
    expectNear(lufsOf(between(left, 0, 6)), lufsOf(between(left, 6, 12)), 1);
    expectNear(lufsOf(between(left, 12, 18)), sources[2].lufs! + 30, 0.3);
  });

  test('a quiet guest is evened out with a loud host', async () => {
    const interview = await source(joined(talk, silence(0.6), louder(other, -15)));
    const [left] = await hear([take(interview, { evenVoices: true })]);
    expectNear(lufsOf(between(left, 0, 6)), -16, 1);
    expectNear(lufsOf(between(left, 6.6, 12.6)), -16, 1);
  });

  test('a quiet take is raised in spite of a clap in it, which stays under −1 dBTP', async () => {
    const path = await merge([take(await source(joined(noise(0.1, 0.9), silence(0.9), louder(talk, -20))))]);
    const [left] = await decodeAudio(path);
    expectNear(lufsOf(between(left, 1, 7)), -16, 1);
    expect((await loudnessOfFile(path)).truePeakDb).toBeLessThanOrEqual(-1);
  });

  const onTrack = (track: number, length: number) =>
    Array.from({ length }, (_, at) => (at === track ? talk : silence(6)));

  test.each([
    ['on the left channel', [talk, noise(6, 0.001)]],
    ['wired to two channels in opposite phase', [talk, talk.map((sample) => -sample)]],
    ['on the third of three tracks', onTrack(2, 3)],
    ['on the ninth of ten tracks', onTrack(8, 10)],
  ])('one microphone %s is heard alike in both ears', async (_, channels) => {
    const [left, right] = await hear([take(await source(channels))]);
    expectNear(lufsOf(right), -16, 0.5);
    expect(snrDb(right, left)).toBeGreaterThan(40);
  });
});

describe('music', () => {
  // Above the voice, so that each can be measured while both sound.
  const MUSIC_HZ = 12_000;
  const VOICE_HZ = 300;
  const musicLufs = (samples: Float32Array) => lufsOf(tone(1, MUSIC_HZ, 1)) + toneDb(samples, MUSIC_HZ);
  let music: Source;
  let voice: Source;

  beforeAll(async () => {
    music = await source(tone(6, MUSIC_HZ), { mastered: true, loopPoints: { startMs: 0, endMs: 6000 } });
    const words = (seconds: number) => tone(seconds, VOICE_HZ, 0.05);
    voice = await source(mixed(joined(words(3), silence(1.2), words(1), silence(3), words(5)), noise(14, 1e-4)));
  });

  test('a bed lies 18 LU under speech, rises 10 dB in a long pause, and leaves the voice as it was', async () => {
    const [alone] = await hear([take(voice)]);
    const [left] = await hear([take(voice), bed(music)]);
    const underSpeech = musicLufs(between(left, 2, 3));
    expectNear(underSpeech, lufsOf(alone) - 18, 0.5);
    expectNear(musicLufs(between(left, 3.4, 3.8)), underSpeech, 0.3);
    expectNear(musicLufs(between(left, 6.2, 7.4)), underSpeech + 10, 0.3);
    expectNear(musicLufs(between(left, 8.1, 8.2)), underSpeech, 0.3);
    expectNear(toneDb(between(left, 0, 3), VOICE_HZ), toneDb(between(alone, 0, 3), VOICE_HZ), 0.05);
  });

  test('an ambience stays level through a pause', async () => {
    const [left] = await hear([take(voice), bed(music, 'sfx')]);
    expectNear(musicLufs(between(left, 2, 3)), -34, 0.5);
    expectNear(musicLufs(between(left, 6.2, 7.4)), -34, 0.5);
  });

  test('music and effects play at −18 LUFS, and an intro ducks under the first words', async () => {
    const words = take(voice, { overlapMs: 1500, trimEndMs: 3000 });
    const [intro, effect] = [
      take(music, { kind: 'music' }),
      take(music, { kind: 'sfx', volume: 0.5, trimEndMs: 2000 }),
    ];
    const [left] = await hear([intro, words, effect, take(voice), take(voice), take(voice)]);
    expectNear(musicLufs(between(left, 1, 3)), -18, 0.3);
    expectNear(musicLufs(between(left, 4.6, 5.8)), -30, 0.3);
    expectNear(musicLufs(between(left, 8, 9)), -18 - 6, 0.3);
  });

  test('much music rises to keep the episode at −16 LUFS, and leaves the voice as it was', async () => {
    const [intro, outro] = [take(music, { kind: 'music' }), take(music, { kind: 'music' })];
    const words = take(voice, { trimEndMs: 3000 });
    const [[alone], [themed], [onlyMusic]] = await Promise.all([[words], [intro, words, outro], [intro]].map(hear));
    expectNear(lufsOf(onlyMusic), -16, 0.8);
    expectNear(lufsOf(themed), -16, 0.8);
    expectNear(toneDb(between(themed, 6, 9), VOICE_HZ), toneDb(alone, VOICE_HZ), 0.05);
  });

  test('a clip keeps its stereo image', async () => {
    const panned = await source([tone(2, 440), silence(2)], { mastered: true });
    const [left, right] = await decodeAudio(await merge([take(panned, { kind: 'sfx' })]));
    expect(rmsDb(left) - rmsDb(right)).toBeGreaterThan(60);
  });
});
