import fc from 'fast-check';
import * as placing from '../src/arrangement/placing';
import { ArrangementProblem } from '../src/arrangement/problems';
import { isBed, isLayer, sequenceOf, type Arrangement } from '../src/arrangement/segment';
import { adjust } from '../src/arrangement/settings';
import * as shaping from '../src/arrangement/shaping';
import { sourceOf } from '../src/arrangement/source-url';
import { applyTheme, removeTheme } from '../src/arrangement/theme';
import { timelineOf } from '../src/arrangement/timeline';
import { newId, ROOM, segmentOf, soundOf, sourcesOf, sourceWith } from './support';

const voices = [
  sourceWith([
    [4, -20],
    [3, ROOM],
    [6, -38],
    [1, ROOM],
    [16, -22],
  ]),
  sourceWith([
    [2, ROOM],
    [9, -30],
    [2.5, ROOM],
    [5, -30],
  ]),
];
const music = sourceWith([[12.4, -18]], { loopPoints: { startMs: 200, endMs: 12_200 }, barMs: 2000 });
const jingle = sourceWith([[6, -14]]);
const bleep = sourceWith([[0.6, -18]]);
export const SOURCES = sourcesOf(...voices, music, jingle, bleep);

export const pick = <T>(items: readonly T[], share: number) => items[Math.floor(share * items.length)];

function editsFor(segments: Arrangement, [a, b, c]: number[]) {
  const sequence = sequenceOf(segments);
  const { id, sourceUrl } = pick(sequence, a) ?? segmentOf(voices[0]);
  const source = sourceOf({ sourceUrl }, SOURCES);
  const stretch = { startMs: Math.min(b, c) * source.durationMs, endMs: Math.max(b, c) * source.durationMs };
  const take = segmentOf(pick(voices, b));
  const under = { segmentId: id, atMs: b * source.durationMs, mute: c < 0.5 };
  const members = sequence.filter((_, index) => (index * b + c) % 1 < 0.7).map((segment) => segment.id);
  const part = soundOf(jingle, 'music');
  const bedSound = soundOf(b < 0.5 ? music : jingle, 'music');
  return {
    record: () => placing.addAtEnd(segments, take, newId),
    recordAtPlayhead: () => placing.addAtTime(segments, take, c * timelineOf(segments).durationMs, newId),
    addLayer: () => placing.addLayer(segments, segmentOf(bleep, { kind: 'sfx' }), under),
    moveLayer: () => placing.changeLayer(segments, pick(segments.filter(isLayer), c)?.id, under),
    resizeLayer() {
      const layer = pick(segments.filter(isLayer), a) ?? take;
      const sound = sourceOf(layer, SOURCES);
      return shaping.resizeLayer(segments, layer.id, b * sound.durationMs, sound);
    },
    addBed: () => placing.addBed(segments, placing.newBed(newId(), bedSound, a < 0.4 ? 'all' : members)),
    changeBed: () => placing.changeBed(segments, pick(segments.filter(isBed), a)?.id, { segmentIds: members }),
    move: () => placing.move(segments, id, Math.floor(b * sequence.length)),
    remove: () => placing.remove(segments, pick(segments, a)?.id),
    duplicate: () => placing.duplicate(segments, id, newId),
    swap: () => placing.swapSound(segments, pick(segments, a)?.id, part),
    crop: () => shaping.crop(segments, id, stretch, source),
    cutOut: () => shaping.cutOut(segments, id, stretch),
    uncut: () => shaping.uncut(segments, id, stretch),
    split: () => shaping.split(segments, id, b * source.durationMs, newId),
    shortenPauses: () => shaping.shortenPauses(segments, id, source),
    restorePauses: () => shaping.restorePauses(segments, id),
    fade: () => adjust(segments, id, { fadeInMs: b * 3000, fadeOutMs: c * 3000 }),
    crossfade: () => adjust(segments, id, { overlapMs: b * 4000, volume: c, evenVoices: c > 0.5 }),
    theme: () => applyTheme(segments, { intro: part, sting: part, outro: part }, newId),
    removeTheme: () => removeTheme(segments),
  };
}

export const share = fc.nat(9999).map((n) => n / 10_000);

export const editNamed = (...names: string[]) =>
  fc.record({ name: fc.constantFrom(...names), shares: fc.noBias(fc.tuple(share, share, share)) });

export const anyEdit = editNamed(...Object.keys(editsFor([], [0, 0, 0])), 'record', 'addLayer', 'addLayer');

/** An edit that is refused leaves the arrangement as it was. */
export function applyEdit(segments: Arrangement, { name, shares }): Arrangement {
  try {
    return editsFor(segments, shares)[name]();
  } catch (error) {
    if (error instanceof ArrangementProblem) return segments;
    throw error;
  }
}

export const anyEdits = fc.array(anyEdit, { maxLength: 25, size: 'max' });

export const anyArrangement = anyEdits.map((edits) =>
  edits.reduce(applyEdit, [segmentOf(voices[0]), segmentOf(voices[1], { order: 1 })]),
);
