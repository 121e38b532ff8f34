import { describe, expect, test } from 'vitest';
import { chaptersOf } from '../src/arrangement/chapters';
import { addAtEnd, addAtTime, addLayer, duplicate, move, putUnderVoice, remove } from '../src/arrangement/placing';
import { problemWith, withExactEnds } from '../src/arrangement/problems';
import { reconcile } from '../src/arrangement/reconcile';
import { layersOf, segmentInputSchema, sequenceOf } from '../src/arrangement/segment';
import { adjust } from '../src/arrangement/settings';
import {
  crop,
  cutOut,
  fitToMeasured,
  pauseShortening,
  resizeLayer,
  restorePauses,
  shortenPauses,
  split,
} from '../src/arrangement/shaping';
import { sourceIdOf } from '../src/arrangement/source-url';
import { applyTheme } from '../src/arrangement/theme';
import { timelineOf, wordAt } from '../src/arrangement/timeline';
import { inOrder, newId, ROOM, segmentOf, soundOf, sourcesOf, sourceWith } from './support';

const voice = sourceWith([
  [10, -20],
  [3, ROOM],
  [7, -20],
  [2, ROOM],
  [8, -20],
]);
const ding = sourceWith([[0.5, -18]]);
const retake = { ...voice, id: newId() };
const sources = sourcesOf(voice, retake, ding);
const [first, second] = inOrder(segmentOf(voice), segmentOf(retake));
const effect = segmentOf(ding, { kind: 'sfx' });
const lengthMs = (segments) => timelineOf(segments).durationMs;

describe('refusals', () => {
  test.each([
    ['crop_too_short', [{ ...first, trimEndMs: 999 }]],
    ['crop_too_short', [{ ...first, cuts: [{ startMs: 400, endMs: 29_500 }] }]],
    ['crop_backwards', [{ ...first, trimStartMs: 5000, trimEndMs: 5000 }]],
    ['crop_outside', [{ ...first, trimEndMs: 40_000 }]],
    ['unknown_source', [{ ...first, sourceUrl: 'https://example.org/a.mp3' }]],
    ['duplicate_segment', [first, first]],
    ['bad_host', [first, { ...effect, under: { segmentId: effect.id, atMs: 0 } }]],
    ['bad_host', [first, { ...effect, bed: { segmentIds: [newId()] } }]],
  ])('%s', (code, segments) => {
    expect(problemWith(withExactEnds(segments, sources), sources)?.code).toBe(code);
  });

  test('six hours pass, and a moment more does not', () => {
    const long = { ...voice, durationMs: 6 * 3_600_000 };
    expect(problemWith([segmentOf(long)], sourcesOf(long))).toBeUndefined();
    expect(problemWith([segmentOf(long), effect], sourcesOf(long, ding))?.code).toBe('too_long');
  });

  test('a whole effect under a second passes, also with its length rounded up', () => {
    expect(problemWith(withExactEnds([{ ...effect, trimEndMs: 1000 }], sources), sources)).toBeUndefined();
  });

  test('an effect under a second cannot be cropped, and one that was stored cropped still passes', () => {
    expect(() => crop([effect], effect.id, { startMs: 0, endMs: 200 }, ding)).toThrow('at least 1 second');
    expect(problemWith([{ ...effect, trimEndMs: 200 }], sources)).toBeUndefined();
  });

  test('a layer lasts at least a second, but one that mutes the voice fits a word or a phrase', () => {
    const layered = (mute) => addLayer([first], { ...second, kind: 'sfx' }, { segmentId: first.id, atMs: 5000, mute });
    expect(() => resizeLayer(layered(false), second.id, 300, retake)).toThrow('at least 1 second');
    const word = resizeLayer(layered(true), second.id, 300, retake);
    expect(timelineOf(word).layers).toMatchObject([{ startMs: 5000, endMs: 5300 }]);
    expect(problemWith(word, sources)).toBeUndefined();
    expect(timelineOf(resizeLayer(word, second.id, 4000, retake)).layers).toMatchObject([{ endMs: 9000 }]);
  });

  test('an edit that would keep under a second says so', () => {
    expect(() => crop([first], first.id, { startMs: 5000, endMs: 5900 }, voice)).toThrow('at least 1 second');
  });
});

test('a caller may leave out the usual volume, start and fades', () => {
  const bare = { id: newId(), sourceUrl: first.sourceUrl, kind: 'music', order: 0, trimEndMs: 1999.6 };
  expect(segmentInputSchema.parse(bare)).toMatchObject({ volume: 1, trimStartMs: 0, trimEndMs: 2000, fadeInMs: 0 });
  expect(segmentInputSchema.parse({ ...bare, bed: { segmentIds: 'all' } }).volume).toBe(0.5);
});

test('a source is named by its lasting name or by a signed address', () => {
  expect(sourceIdOf(`https://mynah.example/audio/${voice.id}.mp3?expires=1&signature=x`)).toBe(voice.id);
  expect(sourceIdOf(first.sourceUrl)).toBe(voice.id);
  expect(sourceIdOf(`https://example.org/?u=/audio/${voice.id}.mp3`)).toBeUndefined();
});

describe('a layer', () => {
  const layered = addLayer([first, second], effect, { segmentId: second.id, atMs: 29_800 });

  test('lengthens the episode with its tail, and is silent while its word is cropped away', () => {
    expect(lengthMs(layered)).toBe(60_300);
    const cropped = crop(layered, second.id, { startMs: 0, endMs: 20_000 }, voice);
    expect(timelineOf(cropped).layers).toEqual([]);
    expect(layersOf(cropped, second.id)).toHaveLength(1);
  });

  test('is copied and removed with its host', () => {
    expect(timelineOf(duplicate(layered, second.id, newId)).layers.map(({ startMs }) => startMs)).toEqual([
      59_800, 89_800,
    ]);
    expect(remove(layered, second.id)).toEqual([first]);
  });

  test('is placed on the word at the playhead, past any cut', () => {
    const cut = cutOut([first, second], second.id, { startMs: 1000, endMs: 4000 });
    expect(wordAt(cut, 32_000)).toEqual({ segmentId: second.id, atMs: 5000 });
  });
});

test('a take at the playhead splits what plays there, or goes beside it near an edge', () => {
  const take = segmentOf(voice);
  const startAfterAdding = (atMs) => timelineOf(addAtTime([first], take, atMs, newId)).byId.get(take.id).startMs;
  expect([400, 12_000, 29_700].map(startAfterAdding)).toEqual([0, 12_000, 30_000]);
});

describe('shortening pauses', () => {
  test('saves the time it promises, and switching it off keeps the creator’s own cuts', () => {
    const cut = cutOut([first], first.id, { startMs: 1000, endMs: 2000 });
    expect(pauseShortening(cut, first.id, voice)).toMatchObject({ cuts: { length: 2 }, savedMs: 3800 });
    const shortened = shortenPauses(cut, first.id, voice);
    expect(lengthMs(shortened)).toBe(29_000 - 3800);
    expect(restorePauses(shortened, first.id)).toEqual(cut);
  });

  test('leaves a pause that holds an effect', () => {
    const layered = addLayer([first], effect, { segmentId: first.id, atMs: 11_000 });
    expect(pauseShortening(layered, first.id, voice).savedMs).toBe(1400);
  });
});

describe('a theme', () => {
  const part = soundOf(sourceWith([[12, -18]]), 'music');
  const theme = { intro: part, sting: part, outro: part };
  const shape = (segments) =>
    sequenceOf(segments).map(({ theme, overlapMs }) => theme ?? (overlapMs ? 'early' : 'take'));
  const themed = applyTheme([first, second], theme, newId);

  test('wraps the takes, and replaces an earlier one', () => {
    expect(shape(themed)).toEqual(['intro', 'early', 'sting', 'take', 'outro']);
    expect(shape(applyTheme(themed, theme, newId))).toEqual(shape(themed));
  });

  test('keeps its outro last when a take is added', () => {
    expect(shape(addAtEnd(themed, segmentOf(voice), newId)).slice(3)).toEqual(['take', 'sting', 'take', 'outro']);
  });

  test('set on an empty episode gains a sting with the second take', () => {
    const recorded = [first, second].reduce(
      (all, take) => addAtEnd(all, take, newId, part),
      applyTheme([], theme, newId),
    );
    expect(shape(recorded)).toEqual(shape(themed));
  });

  test('lets only the take after the intro come in early', () => {
    expect(shape(move(themed, second.id, 1))).toEqual(['intro', 'early', 'take', 'sting', 'outro']);
  });

  test('puts no sting between the halves of a split', () => {
    expect(shape(applyTheme(split([first], first.id, 9000, newId), theme, newId))).not.toContain('sting');
  });
});

test('a take that ran to its estimated end runs to its measured end', () => {
  const ends = (trimEndMs, estimatedMs) => fitToMeasured([{ ...first, trimEndMs }], voice, estimatedMs)[0].trimEndMs;
  expect([ends(28_000, 28_000), ends(31_000, 31_000), ends(20_000, 28_000)]).toEqual([30_000, 30_000, 20_000]);
});

test('a layer on the last moment of a take is still heard once the take measures shorter', () => {
  const estimated = addLayer([{ ...first, trimEndMs: 30_200 }], effect, { segmentId: first.id, atMs: 30_200 });
  expect(timelineOf(fitToMeasured(estimated, voice, 30_200)).layers).toMatchObject([{ startMs: 29_999 }]);
});

test('named segments become chapters, and a split take stays one', () => {
  const named = inOrder({ ...first, name: 'Welcome' }, segmentOf(voice), { ...second, name: 'Letters' });
  expect(chaptersOf(split(named, first.id, 5000, newId))).toEqual([
    { title: 'Welcome', startMs: 0, endMs: 60_000 },
    { title: 'Letters', startMs: 60_000, endMs: 90_000 },
  ]);
});

describe('two devices', () => {
  const base = [first, second];

  test('both keep their change to one segment', () => {
    const mine = adjust(base, first.id, { name: 'Welcome' });
    const theirs = crop(base, first.id, { startMs: 5000, endMs: 20_000 }, voice);
    expect(reconcile(base, mine, theirs)[0]).toMatchObject({ name: 'Welcome', trimStartMs: 5000 });
  });

  test('an edit wins over a removal, and a plain removal stands', () => {
    const theirs = remove(base, first.id);
    expect(reconcile(base, adjust(base, first.id, { volume: 0.8 }), theirs)).toHaveLength(2);
    expect(reconcile(base, base, theirs)).toEqual(theirs);
  });
});

describe('putting a sound under the voice', () => {
  test('music becomes a quiet bed under every take, and keeps its crop', () => {
    const song = segmentOf(retake, { kind: 'music', trimStartMs: 4000 });
    const edited = putUnderVoice(inOrder(song, first), song.id);
    expect(edited.at(-1)).toMatchObject({ id: song.id, trimStartMs: 4000, volume: 0.5, bed: { segmentIds: 'all' } });
    expect(lengthMs(edited)).toBe(voice.durationMs);
    expect(problemWith(edited, sources)).toBeUndefined();
  });

  test('an effect becomes a layer on the first word of the next take, and needs one', () => {
    const edited = putUnderVoice(inOrder(first, effect, { ...second, trimStartMs: 2000 }), effect.id);
    expect(layersOf(edited, second.id)).toMatchObject([{ id: effect.id, under: { atMs: 2000 } }]);
    expect(() => putUnderVoice([effect], effect.id)).toThrow(/must lie under/);
  });
});
