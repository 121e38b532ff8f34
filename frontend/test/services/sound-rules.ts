import { newSegment } from '@mynah/core/arrangement/placing';
import { problemWith } from '@mynah/core/arrangement/problems';
import { isBed, sequenceOf } from '@mynah/core/arrangement/segment';
import { sourceOfClip } from '@mynah/core/api/library';
import { planMix } from '@mynah/core/mix/plan';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { auditionOf, clipMsAt, turnedTo } from '@/services/sounds/audition';
import { soundOfClip } from '@/services/sounds/clips';
import { entriesOf } from '@/services/sounds/entries';
import { place, usualPlacement, waysToPlace } from '@/services/sounds/placement';
import { searchOver } from '@/services/sounds/search';
import { suggestionsFor, SUITED_CLIPS } from '@/services/sounds/suggestions';
import { dbAt, inOrder, newId, segmentOf, sourcesOf, sourceWith } from '../../../core/test/support';
import { aClip, bundled, CAFE, LIBRARY, RAIN } from '../support/clips';

const voice = sourceWith([[30, -24]]);
const takes = inOrder(segmentOf(voice, { label: 'One' }), segmentOf(voice, { label: 'Two' }));
const sources = sourcesOf(voice, ...LIBRARY.map(sourceOfClip));
const [porch, monsoon] = [bundled('porch-light-bed'), bundled('monsoon-letters-bed')];

const tap = (segments, clip, playheadMs = 0) =>
  place(segments, clip, usualPlacement(clip, segments, playheadMs), newId);
const tapAll = (segments, ...clips) => clips.reduce((all, clip) => tap(all, clip), segments);
const cards = (segments) => sequenceOf(segments).map(({ label }) => label);
const beds = (segments) => segments.filter(isBed).map(({ label, bed }) => [label, bed.segmentIds]);

describe('search', () => {
  const search = searchOver(entriesOf([...LIBRARY, aClip('शुभ रात्रि'), aClip('Doorbell'), aClip('Stream')]));
  const found = (text) => search(text).map(({ main }) => main.name);

  test.each([
    ['appl', 'Applause'],
    ['clap', 'Applause'],
    ['CHEERS', 'Applause'],
    ['aplause', 'Applause'],
    ['applasue', 'Applause'],
    ['whooshes', 'Whoosh'],
    ['cricket', 'Awkward Crickets'],
    ['drumroll', 'Drum Roll'],
    ['door bell', 'Doorbell'],
    ['talba', 'Monsoon Letters'],
    ['tabla', 'Monsoon Letters'],
    ['carnatic', 'Monsoon Letters'],
    ['lofi', 'Late Train Home'],
    ['  sad   background music ', 'Late Train Home'],
    ['science fiction', 'Laser Zap'],
    ['cafe', 'Café Corner'],
    ['rain', 'Soft Rain'],
    ['someone at the door', 'Door Knock'],
    ['रात्रि', 'शुभ रात्रि'],
  ])('"%s" finds %s first', (text, name) => expect(found(text)[0]).toBe(name));

  test('guesses at typos only when nothing else matches', () => {
    expect(found('scream')).toEqual([]);
    expect(found('rain')).not.toContain('Late Train Home');
    for (const text of ['xqzzy', '"*(', 'q'.repeat(100_000)]) expect(found(text)).toEqual([]);
  });
});

describe('one tap', () => {
  test('puts an intro first, an outro last and a sting after the nearest take, and keeps one intro', () => {
    const cuts = ['porch-light-intro', 'porch-light-outro', 'porch-light-sting', 'monsoon-letters-intro'];
    const placed = tapAll(takes, ...cuts.map(bundled));
    expect(cards(placed)).toEqual([
      'Monsoon Letters · Intro',
      'One',
      'Porch Light · Sting',
      'Two',
      'Porch Light · Outro',
    ]);
    expect(sequenceOf(placed)[1].overlapMs).toBeGreaterThan(0);
  });

  test('puts an effect on the word at the playhead, and a bleep mutes it', () => {
    const [, , boing, bleep] = tap(tap(takes, bundled('boing'), 41_000.4), bundled('censor-bleep'), 2000);
    expect(boing.under).toEqual({ segmentId: takes[1].id, atMs: 11_000 });
    expect(bleep.under).toEqual({ segmentId: takes[0].id, atMs: 2000, mute: true, maxMs: 600 });
  });

  test.each([[takes], [[]]])('replaces music under the voice, and lets different ambiences add up', (start) => {
    expect(beds(tapAll(start, porch, RAIN, CAFE, RAIN, monsoon))).toEqual([
      ['Café Corner', 'all'],
      ['Soft Rain', 'all'],
      ['Monsoon Letters', 'all'],
    ]);
  });
});

test('suggests effects one by one, and only those that the library has', () => {
  const indian = entriesOf([aClip('Auto Rickshaw', { category: 'indian' }), bundled('temple-bell')]);
  expect(suggestionsFor('Religion & Spirituality', indian)).toEqual([indian[1]]);
  const designs = ['effects', 'ambience']
    .flatMap((folder) => readdirSync(path.join(__dirname, '../../../sounds', folder), { recursive: true }))
    .map((file) => path.basename(file, '.ts'));
  expect(designs).toEqual(expect.arrayContaining(Object.values(SUITED_CLIPS).flat()));
});

test('music under one take leaves the earlier music under the others', () => {
  const placed = place(tap(takes, porch), monsoon, { where: 'under', segmentIds: [takes[1].id] }, newId);
  expect(beds(placed)).toEqual([
    ['Porch Light', [takes[0].id]],
    ['Monsoon Letters', [takes[1].id]],
  ]);
});

test('a swap keeps the place and the volume, and a muted word stays muted', () => {
  const under = { segmentId: takes[0].id, atMs: 5000, mute: true };
  const bleep = { ...newSegment(newId(), soundOfClip(bundled('censor-bleep'))), volume: 0.3, under };
  const swapped = place([...takes, bleep], bundled('boing'), { where: 'swap', segmentId: bleep.id }, newId);
  expect(swapped.slice(2)).toMatchObject([{ id: bleep.id, clipId: 'boing', volume: 0.3, under }]);
});

test('every clip can be tried and placed in every way that is offered', () => {
  const themed = tapAll([], bundled('porch-light-intro'), bundled('porch-light-outro'), porch);
  for (const segments of [[], themed, tap(takes, porch)])
    for (const clip of LIBRARY)
      for (const playheadMs of [0, 7000.5, 60_000]) {
        const offered = waysToPlace(clip, segments, playheadMs).ways.map(({ placement }) => placement);
        const usual = usualPlacement(clip, segments, playheadMs);
        for (const placement of [usual, { where: 'split', atMs: playheadMs }, ...offered]) {
          const placed = place(segments, clip, placement, newId);
          expect(problemWith(placed, sources)).toBeFalsy();
          expect(placed.some(({ clipId }) => clipId === clip.id)).toBe(true);
        }
        const { startMs, endMs } = auditionOf(clip, { segments, sources, placement: usual, playheadMs });
        expect(endMs).toBeGreaterThan(startMs);
      }
});

describe('under my voice', () => {
  const segments = tap(takes, porch);
  const placement = usualPlacement(monsoon, segments, 35_000);
  const audition = auditionOf(monsoon, { segments, sources, placement, playheadMs: 35_000 });

  test('a piece plays from the playhead, as loud as it will be once added, without the music it replaces', () => {
    const added = planMix(tap(segments, monsoon), sources);
    expect(audition.startMs).toBe(35_000);
    for (const source of [voice, sourceOfClip(monsoon), sourceOfClip(porch)])
      expect(dbAt(audition.plan, source, 40_000)).toBe(dbAt(added, source, 40_000));
    expect(monsoon.lufs + dbAt(audition.plan, sourceOfClip(monsoon), 40_000)).toBeCloseTo(-34, 0);
  });

  test('seeking turns the music, and the voice carries on', () => {
    const turned = turnedTo(audition, 40_000, 5000);
    expect(turned.fromMs).toBe(40_000);
    expect(clipMsAt(turned, 41_000)).toBeCloseTo(6000);
  });
});

test('a sound of my own is heard and placed as it was cropped and cut', () => {
  const part = { trimStartMs: 50_000, trimEndMs: 56_000, cuts: [{ startMs: 52_000, endMs: 54_000 }] };
  const jingle = aClip('Jingle', { kind: 'music', durationMs: 90_000, part });
  expect(sequenceOf(tap(takes, jingle))[1]).toMatchObject(part);
  const audition = auditionOf(jingle);
  expect([audition.endMs, turnedTo(audition, 0, 3000).fromMs, clipMsAt(audition, 3000)]).toEqual([4000, 3000, 3000]);
});
