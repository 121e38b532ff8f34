import { describe, expect, test } from 'vitest';
import { newBed } from '../src/arrangement/placing';
import { problemWith } from '../src/arrangement/problems';
import { planMix } from '../src/mix/plan';
import { dbAt, heardAt, inOrder, newId, ROOM, segmentOf, soundOf, sourcesOf, sourceWith } from './support';

const voice = sourceWith([
  [10, -26],
  [1.4, ROOM],
  [8.6, -26],
  [3, ROOM],
  [17, -26],
]);
const music = sourceWith([[12.4, -20]], { loopPoints: { startMs: 200, endMs: 12_200 }, barMs: 3000 });
const bleep = sourceWith([[1, -12]]);
const sources = sourcesOf(voice, music, bleep);
const take = segmentOf(voice);
const bedOf = (kind, members: string[] | 'all' = 'all') => newBed(newId(), soundOf(music, kind), members);
const runsOf = (segments, bed) =>
  planMix([...segments, bed], sources)
    .blocks.filter(({ segmentId }) => segmentId === bed.id)
    .map(({ startMs, endMs }) => [startMs, endMs]);

test.each([
  ['a quiet take is raised', -36, 20],
  ['a clipped take is turned down', 2, -18],
  ['a whisper is raised by 30 dB at most', -60, 30],
  ['silence is left alone', -100, 0],
])('%s', (_, lufs, db) => {
  const source = sourceWith([[5, lufs]]);
  expect(dbAt(planMix([segmentOf(source)], sourcesOf(source)), source, 2000)).toBeCloseTo(db);
});

describe('a take is levelled by the words that are kept', () => {
  const voiceLufs = (parts, ...crops) => {
    const source = sourceWith([...parts, [2, ROOM]]);
    const plan = planMix(inOrder(...crops.map((crop) => segmentOf(source, crop))), sourcesOf(source));
    return -38 + dbAt(plan, source, plan.durationMs - 500);
  };

  test('not by a loud part that is cropped or cut away', () => {
    const parts = [
      [5, -15],
      [20, -38],
    ];
    expect(voiceLufs(parts, { trimStartMs: 5000 })).toBeCloseTo(-16, 0);
    expect(voiceLufs(parts, { cuts: [{ startMs: 0, endMs: 5000 }] })).toBeCloseTo(-16, 0);
    expect(voiceLufs(parts, { trimEndMs: 5000 }, { trimStartMs: 5000 })).toBe(voiceLufs(parts, {}));
  });

  test('nor by a clap', () => {
    expect(
      voiceLufs(
        [
          [5, -38],
          [0.2, -6],
          [15, -38],
        ],
        {},
      ),
    ).toBeCloseTo(-16, 0);
    expect(
      voiceLufs(
        [
          [2, -38],
          [0.1, -12],
        ],
        {},
      ),
    ).toBeCloseTo(-16, 0);
  });

  test('and a pause that is kept alone stays a pause', () => {
    expect(
      voiceLufs(
        [
          [10, -38],
          [5, -65],
        ],
        { trimStartMs: 10_000 },
      ),
    ).toBeCloseTo(-16, 0);
  });
});

describe('a bed', () => {
  test.each([music, { ...music, loopPoints: undefined }])('skips what was cut out of it, each time round', (source) => {
    const bed = { ...bedOf('music'), cuts: [{ startMs: 3000, endMs: 6000 }] };
    const plan = planMix([take, bed], sourcesOf(voice, source));
    const positions = [2900, 3100, 8400 + 2900, 8400 + 3100].map((atMs) => heardAt(plan, atMs)[1].sourceMs);
    expect(positions).toEqual([2900, 6100, 2900, 6100]);
  });

  test('is refused if it would repeat too often to be planned', () => {
    const [hour, click] = [
      { ...voice, durationMs: 3_600_000 },
      { ...music, durationMs: 20 },
    ];
    const segments = [segmentOf(hour), newBed(newId(), soundOf(click, 'sfx'), 'all')];
    expect(problemWith(segments, sourcesOf(hour, click))?.code).toBe('too_many_repeats');
  });

  test('is 18 LU under speech, rises 10 dB in a long pause only, and is down before the next word', () => {
    const plan = planMix([take, bedOf('music')], sources);
    const lufs = [5000, 10_700, 21_500, 22_900].map((atMs) => Math.round(music.lufs + dbAt(plan, music, atMs)));
    expect(lufs).toEqual([-34, -34, -24, -34]);
    expect(dbAt(plan, voice, 5000)).toBe(dbAt(planMix([take], sources), voice, 5000));
  });

  test('of ambience stays level', () => {
    const plan = planMix([take, bedOf('sfx')], sources);
    expect([5000, 21_500].map((atMs) => Math.round(music.lufs + dbAt(plan, music, atMs)))).toEqual([-34, -34]);
  });

  test('wraps at its loop points', () => {
    expect(heardAt(planMix([take, bedOf('music')], sources), 24_050)[1].sourceMs).toBe(250);
  });

  test('runs through adjacent members, and ends each run on a bar line', () => {
    const segments = inOrder(take, segmentOf(voice), segmentOf(bleep, { kind: 'sfx' }), segmentOf(voice));
    expect(runsOf(segments, bedOf('music'))).toEqual([
      [0, 78_000],
      [81_000, 120_000],
    ]);
    expect(runsOf(segments, bedOf('music', [segments[1].id]))).toEqual([[40_000, 79_000]]);
    expect(runsOf(segments, { ...bedOf('music'), bed: { segmentIds: 'all', maxMs: 10_000 } })).toEqual([[0, 9000]]);
  });

  test('made from audio that does not loop crosses over into itself at a steady power', () => {
    const plan = planMix([take, bedOf('sfx')], sourcesOf(voice, { ...music, loopPoints: undefined }));
    const passesAt = (atMs) => heardAt(plan, atMs).filter(({ sourceId }) => sourceId === music.id);
    expect(passesAt(11_900).map(({ sourceMs }) => sourceMs)).toEqual([500, 11_900]);
    expect(Math.hypot(...passesAt(11_900).map(({ gain }) => gain))).toBeCloseTo(passesAt(6000)[0].gain, 3);
  });
});

test('an intro plays at full level and ducks where the voice, not faded, comes in over it', () => {
  const plan = planMix(inOrder(segmentOf(music, { kind: 'music' }), { ...take, overlapMs: 2400 }), sources);
  expect(music.lufs + dbAt(plan, music, 5000)).toBeCloseTo(-18);
  expect(music.lufs + dbAt(plan, music, 10_050)).toBeCloseTo(-30);
  expect(voice.lufs + dbAt(plan, voice, 10_050)).toBeCloseTo(-16);
});

test('an overlap is at most half the shorter neighbour', () => {
  const segments = inOrder({ ...take, trimEndMs: 4000 }, segmentOf(voice, { overlapMs: 9000 }));
  expect(planMix(segments, sources).durationMs).toBe(42_000);
});

test('both sides of a cut fade for a few milliseconds', () => {
  const [before, after] = planMix([{ ...take, cuts: [{ startMs: 3000, endMs: 5000 }] }], sources).cues;
  expect(before.gain.slice(-2)).toMatchObject([{ atMs: 2995 }, { atMs: 3000, gain: 0 }]);
  expect(after.gain.slice(0, 2)).toMatchObject([{ atMs: 3000, gain: 0 }, { atMs: 3005 }]);
  expect(after.sourceMs).toBe(5000);
});

test('a muting layer silences its host only while it plays', () => {
  const layer = segmentOf(bleep, { kind: 'sfx', under: { segmentId: take.id, atMs: 4000, mute: true } });
  const plan = planMix([take, layer], sources);
  expect([3990, 4000, 4999, 5010].map((atMs) => dbAt(plan, voice, atMs) > 0)).toEqual([true, false, false, true]);
  expect(bleep.lufs + dbAt(plan, bleep, 4500)).toBeCloseTo(-18);
});

test('a knock is raised no further than its peak allows', () => {
  const knock = sourceWith([[1, -30]], { peakDb: -4 });
  expect(dbAt(planMix([segmentOf(knock, { kind: 'sfx' })], sourcesOf(knock)), knock, 0)).toBeCloseTo(3);
});

test('evening out brings a guest 20 dB under the host to the same level', () => {
  const talk = sourceWith([
    [8, -18],
    [1, ROOM],
    [8, -38],
    [1, ROOM],
    [8, -18],
  ]);
  const plan = planMix([segmentOf(talk, { evenVoices: true })], sourcesOf(talk));
  expect(-18 + dbAt(plan, talk, 4000)).toBeCloseTo(-16, 0);
  expect(-38 + dbAt(plan, talk, 13_000)).toBeCloseTo(-16, 0);
});

test('evening out is not misled by a clap, even in the words next to it', () => {
  const talk = sourceWith([
    [5, -38],
    [0.2, -4],
    [10, -38],
    [2, ROOM],
  ]);
  const plan = planMix([segmentOf(talk, { evenVoices: true })], sourcesOf(talk));
  for (const atMs of [1000, 4800, 12_000]) expect(-38 + dbAt(plan, talk, atMs)).toBeCloseTo(-16, 0);
});

test('the noise-reduced source plays once it is there', () => {
  const cleaned = { ...voice, id: newId() };
  const played = (known) => planMix([{ ...take, reduceNoise: true }], known).cues[0].sourceId;
  expect(played(sources)).toBe(voice.id);
  expect(played(sourcesOf({ ...voice, cleanedId: cleaned.id }, cleaned))).toBe(cleaned.id);
});
