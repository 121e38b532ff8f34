import { addBed, addLayer, newBed } from '@mynah/core/arrangement/placing';
import { adjust } from '@mynah/core/arrangement/settings';
import { split } from '@mynah/core/arrangement/shaping';
import { gainToDb } from '@mynah/core/audio/loudness';
import { planMix } from '@mynah/core/mix/plan';
import { holdSilence, takeAudioFocus } from '@/services/audio-focus';
import { output } from '@/services/preview/output';
import { POOL_SIZE } from '@/services/preview/player';
import { Preview } from '@/services/preview/preview';
import {
  dbAt,
  heardAt,
  inOrder,
  newId,
  ROOM,
  segmentOf,
  soundOf,
  sourcesOf,
  sourceWith,
} from '../../../core/test/support';
import { players, playersOf, soundingPlayers } from '../support/audio-players';
import { phone } from '../support/audio-recorders';

const host = sourceWith([
  [4, -16],
  [4, ROOM],
  [12, -16],
]);
const guest = sourceWith([[10, -36]]);
const music = sourceWith([[6.4, -18]], { loopPoints: { startMs: 200, endMs: 6200 } });
const bell = sourceWith([[1, -18]]);
const sources = sourcesOf(host, guest, music, bell);

const takes = inOrder(segmentOf(host), segmentOf(guest));
const withBed = (segments) => addBed(segments, newBed(newId(), soundOf(music, 'music'), 'all'));
const withBell = (segments, atMs, mute?) =>
  addLayer(segments, segmentOf(bell, { kind: 'sfx' }), { segmentId: segments[0].id, atMs, mute });

function previewOf(segments, uriOf = async (sourceId) => sourceId) {
  const onUnplayable = jest.fn();
  const preview = new Preview({ output, uriOf, onUnplayable });
  const plan = planMix(segments, sources);
  preview.setPlan(plan);
  return { preview, plan, onUnplayable };
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const playerOf = (source) => soundingPlayers().find(({ uri }) => uri === source.id);
const sourceMsOf = (source) => playerOf(source).currentTime * 1000;
const audible = (source) => soundingPlayers().filter(({ uri, volume }) => uri === source.id && volume > 0);

/** Lets time pass, and takes a reading every 10 ms. */
async function watch(ms, read) {
  const readings = [];
  const timer = setInterval(() => readings.push(read()), 10);
  await pass(ms);
  clearInterval(timer);
  return readings.flat();
}

const steps = (values) => values.slice(1).map((value, index) => value - values[index]);
const worst = (values) => Math.max(...values.map(Math.abs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  takeAudioFocus();
  jest.clearAllTimers();
});

test('plays voices, a cut, a layer and a bed within 50 ms of the plan, and stops at the end', async () => {
  const cut = [
    { ...takes[0], cuts: [{ startMs: 2000, endMs: 17_000 }] },
    { ...takes[1], trimEndMs: 1000 },
  ];
  const { preview, plan } = previewOf(withBed(withBell(cut, 18_000)));
  preview.play();
  await pass(100);
  const zeroAt = performance.now() - sourceMsOf(host);
  const errors = await watch(5800, () => {
    const episodeMs = performance.now() - zeroAt;
    if (plan.cues.some(({ startMs }) => Math.abs(startMs - episodeMs) < 50)) return [];
    return heardAt(plan, episodeMs).map(({ sourceId, sourceMs }) => sourceMsOf({ id: sourceId }) - sourceMs);
  });
  expect(errors.length).toBeGreaterThan(1100);
  expect(worst(errors)).toBeLessThan(50);

  await pass(300);
  expect(preview.store.getState()).toEqual({ status: 'paused', positionMs: 6000 });
  expect(soundingPlayers()).toEqual([]);
  preview.toggle();
  expect(preview.positionMs).toBe(0);
});

test('is ready where it rests, so that it starts at once, on silent too and at the exact spot', async () => {
  playersOf('*', { loadMs: 900, seekMs: 300 });
  const { preview } = previewOf(withBed(takes));
  preview.seek(23_000);
  await pass(2000);
  expect(soundingPlayers()).toEqual([]);
  preview.play();
  await pass(40);
  expect(sourceMsOf(guest)).toBeCloseTo(3000, -2);
  expect(sourceMsOf(music)).toBeCloseTo(200 + 5000, -2);
  expect(playerOf(guest).seeks).toEqual([[3, 0, 0]]);
  expect(phone.mode.playsInSilentMode).toBe(true);
});

test('scales all levels down together, and follows ducking and muting', async () => {
  const { preview, plan } = previewOf(withBed(withBell(takes, 12_000, true)));
  const scaleDb = -dbAt(plan, guest, 25_000);
  expect(scaleDb).toBeCloseTo(-20, 0);
  for (const [source, atMs] of [
    [guest, 25_000],
    [host, 3000],
    [music, 3000],
    [music, 7000],
    [bell, 12_500],
  ]) {
    preview.play(atMs - 1000);
    await pass(1050);
    expect(gainToDb(playerOf(source).volume)).toBeCloseTo(dbAt(plan, source, atMs) + scaleDb, 1);
  }
  expect(playerOf(host).volume).toBe(0);
});

test('loops a bed with no gap, even on players that are slow to start', async () => {
  playersOf('*', { startMs: 120 });
  const { preview } = previewOf(withBed(takes));
  preview.play(9000);
  await pass(1000);
  const { volume } = playerOf(music);
  const levels = await watch(15_000, () => gainToDb(Math.hypot(...audible(music).map((each) => each.volume)) / volume));
  expect(worst(levels)).toBeLessThan(2);
  expect(players.filter(({ uri }) => uri === music.id)).toHaveLength(2);
});

test('plays through a split on one player, and through many cuts on a few', async () => {
  previewOf(split([takes[0]], takes[0].id, 2000, newId)).preview.play();
  await pass(3000);
  expect(players).toMatchObject([{ seeks: [], playing: true }]);

  const cuts = Array.from({ length: 39 }, (_, index) => ({ startMs: index * 500 + 400, endMs: index * 500 + 500 }));
  const { preview } = previewOf([{ ...takes[0], cuts }]);
  preview.play();
  await pass(100);
  expect(new Set(await watch(7900, () => preview.status))).toEqual(new Set(['playing']));
  expect(players).toHaveLength(1 + POOL_SIZE);
  preview.release();
  expect(players.filter(({ released }) => !released)).toHaveLength(1);
});

test('nudges music that drifts back into step, and leaves the voice alone', async () => {
  playersOf(music.id, { speed: 1.02 });
  const { preview } = previewOf(withBed(takes));
  preview.play();
  await pass(200);
  const heard = await watch(5500, () => ({
    aheadMs: sourceMsOf(music) - 200 - sourceMsOf(host),
    rate: playerOf(host).playbackRate,
  }));
  expect(worst(heard.map(({ aheadMs }) => aheadMs))).toBeLessThan(50);
  expect(heard.every(({ rate }) => rate === 1)).toBe(true);
  expect(playerOf(music).seeks).toHaveLength(1);
});

test('waits with everything while a take buffers, and skips none of it', async () => {
  const { preview } = previewOf(withBed(takes));
  preview.play();
  await pass(2000);
  const voice = playerOf(host);
  voice.change({ isBuffering: true });
  const stoppedMs = voice.currentTime * 1000;
  await pass(3000);
  expect(preview.status).toBe('waiting');
  expect(soundingPlayers()).toEqual([]);

  voice.change({ isBuffering: false });
  const heard = await watch(1000, () => audible(host).map(({ currentTime }) => currentTime * 1000));
  expect(Math.max(...steps([stoppedMs, ...heard]))).toBeLessThan(15);
  expect(sourceMsOf(music) - 200).toBeCloseTo(sourceMsOf(host), -2);
});

test('waits at the start of a take that is slow to load', async () => {
  playersOf(guest.id, { loadMs: 4000 });
  const { preview } = previewOf(takes);
  preview.play(19_000);
  await pass(3000);
  expect(preview.store.getState()).toEqual({ status: 'waiting', positionMs: 20_000 });
  expect((await watch(2000, () => audible(guest).map(({ currentTime }) => currentTime)))[0]).toBeLessThan(0.05);
});

test('follows a changed plan without breaking off what is unchanged', async () => {
  const segments = withBed([takes[0]]);
  const { preview } = previewOf(segments);
  preview.play();
  await pass(2000);
  const [voice, { volume }] = [playerOf(host), playerOf(music)];
  preview.setPlan(planMix(adjust(segments, segments[1].id, { volume: 0.25 }), sources));
  expect(playerOf(music).volume).toBeCloseTo(volume / 2);
  preview.setPlan(planMix([takes[0]], sources));
  expect(soundingPlayers()).toEqual([voice]);
  expect(voice.seeks).toEqual([]);

  preview.setPlan(planMix([{ ...takes[0], trimStartMs: 10_000 }], sources));
  await pass(500);
  expect(sourceMsOf(host)).toBeCloseTo(10_000 + preview.positionMs, -2);
  preview.setPlan(planMix([], sources));
  expect(preview.store.getState()).toEqual({ status: 'paused', positionMs: 0 });
  expect(soundingPlayers()).toEqual([]);
});

test('seeks while playing, and stops where it was told to', async () => {
  const { preview } = previewOf(takes);
  preview.play(25_000, 26_000);
  await pass(500);
  preview.seek(1000);
  await pass(500);
  expect(soundingPlayers()).toEqual([playerOf(host)]);
  expect(sourceMsOf(host)).toBeCloseTo(1450, -2);
  preview.seek(25_500);
  await pass(2000);
  expect(preview.store.getState()).toEqual({ status: 'paused', positionMs: 26_000 });
});

test('goes on past a file that is shorter than it was thought to be', async () => {
  playersOf(host.id, { durationMs: 17_000 });
  previewOf(takes).preview.play(16_000);
  await pass(5000);
  expect(sourceMsOf(guest)).toBeCloseTo(950, -2);
});

test('asks again for an address that has stopped working', async () => {
  playersOf('expired', { fails: true });
  const uriOf = jest.fn(async () => host.id).mockResolvedValueOnce('expired');
  const { preview, onUnplayable } = previewOf([takes[0]], uriOf);
  preview.play();
  await pass(500);
  expect(audible(host)).toHaveLength(1);
  expect(onUnplayable).not.toHaveBeenCalled();
});

test.each([
  ['fails', { fails: true }, 8000],
  ['never arrives', { loadMs: 1e9 }, 38_000],
])('says once that a source %s, and plays the rest', async (_how, habits, ms) => {
  playersOf(music.id, habits);
  const { preview, onUnplayable } = previewOf(withBed(takes));
  preview.play();
  await pass(ms);
  expect(onUnplayable.mock.calls).toEqual([[music.id]]);
  expect(audible(host)).toHaveLength(1);
});

test('stops when nothing is left that can be played', async () => {
  const { preview, onUnplayable } = previewOf([takes[0]], () => Promise.reject(new Error('offline')));
  preview.play();
  await pass(500);
  expect(onUnplayable).toHaveBeenCalledTimes(1);
  expect(preview.store.getState()).toEqual({ status: 'paused', positionMs: 0 });
});

test('pauses when the phone takes the sound away, and leaves it no player to restart', async () => {
  const { preview } = previewOf(withBed(takes));
  preview.play();
  await pass(2000);
  const interrupted = soundingPlayers();
  for (const player of interrupted) player.pause();
  expect(await watch(3000, soundingPlayers)).toEqual([]);
  expect(preview.status).toBe('paused');
  expect(preview.positionMs).toBeCloseTo(1950, -2);
  expect(interrupted).toMatchObject([{ released: true }, { released: true }]);
  preview.play();
  await pass(500);
  expect(soundingPlayers()).toHaveLength(2);
});

test('only one thing sounds at a time, and nothing while recording', async () => {
  const [first, second] = [previewOf([takes[0]]).preview, previewOf([takes[1]]).preview];
  first.play();
  await pass(500);
  second.play();
  await pass(500);
  expect(first.status).toBe('paused');
  expect(soundingPlayers()).toEqual([playerOf(guest)]);

  const release = holdSilence();
  first.play();
  expect(await watch(500, soundingPlayers)).toEqual([]);
  release();
  first.play();
  await pass(500);
  expect(soundingPlayers()).toEqual([playerOf(host)]);
});
