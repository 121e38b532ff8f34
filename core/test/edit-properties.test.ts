import fc from 'fast-check';
import { expect, test } from 'vitest';
import { problemWith } from '../src/arrangement/problems';
import { arrangementText, isSameArrangement, reconcile } from '../src/arrangement/reconcile';
import { isLayer, isVoice, segmentSchema, sequenceOf } from '../src/arrangement/segment';
import { sourceIdOf } from '../src/arrangement/source-url';
import { timelineOf, toEpisodeMs, toSourceMs } from '../src/arrangement/timeline';
import { lengthOf } from '../src/audio/stretch';
import { planMix } from '../src/mix/plan';
import { anyArrangement, anyEdit, anyEdits, applyEdit, editNamed, pick, share, SOURCES } from './random-edits';
import { heardAt } from './support';

const ids = (segments) => segments.map(({ id }) => id);
const sortedById = (segments) => [...segments].sort((a, b) => a.id.localeCompare(b.id));

test('any sequence of edits leaves a valid, numbered arrangement', () => {
  fc.assert(
    fc.property(anyArrangement, (segments) => {
      expect(problemWith(segments, SOURCES)).toBeUndefined();
      expect(segmentSchema.array().parse(segments)).toEqual(segments);
      sequenceOf(segments).forEach(({ order }, index) => expect(order).toBe(index));
    }),
  );
});

test('an edit never changes the arrangement it started from, so undo can go back to it', () => {
  fc.assert(
    fc.property(anyArrangement, anyEdit, (segments, edit) => {
      const copy = structuredClone(segments);
      applyEdit(segments, edit);
      expect(segments).toEqual(copy);
    }),
  );
});

test('every plan reads inside its sources and plays inside the episode', () => {
  fc.assert(
    fc.property(anyArrangement, (segments) => {
      const plan = planMix(segments, SOURCES);
      for (const cue of plan.cues) {
        expect(cue.startMs).toBeGreaterThanOrEqual(0);
        expect(cue.endMs).toBeLessThanOrEqual(plan.durationMs);
        expect(cue.loop?.endMs ?? cue.sourceMs + lengthOf(cue)).toBeLessThanOrEqual(SOURCES[cue.sourceId].durationMs);
        expect([cue.gain[0].atMs, cue.gain.at(-1).atMs]).toEqual([cue.startMs, cue.endMs]);
        expect(cue.gain.every(({ gain }) => gain >= 0 && gain < 32)).toBe(true);
      }
    }),
  );
});

test('layers stay on their word when hosts are moved, cropped, cut, split or copied', () => {
  const wordOf = (segments, { under }) => ({
    sourceId: sourceIdOf(segments.find(({ id }) => id === under.segmentId).sourceUrl),
    sourceMs: under.atMs,
  });
  const edit = editNamed('move', 'crop', 'cutOut', 'split', 'duplicate', 'shortenPauses', 'recordAtPlayhead');
  fc.assert(
    fc.property(anyArrangement, fc.array(edit), (before, edits) => {
      const after = edits.reduce(applyEdit, before);
      const plan = planMix(after, SOURCES);
      for (const layer of before.filter(isLayer)) {
        const word = wordOf(before, layer);
        expect(
          wordOf(
            after,
            after.find(({ id }) => id === layer.id),
          ),
        ).toEqual(word);
        const slot = timelineOf(after).byId.get(layer.id);
        if (slot) expect(heardAt(plan, slot.startMs)).toContainEqual(expect.objectContaining(word));
      }
    }),
  );
});

test('a split changes no audio', () => {
  fc.assert(
    fc.property(anyArrangement, editNamed('split'), (before, edit) => {
      const after = applyEdit(before, edit);
      fc.pre(after !== before);
      const [was, is] = [planMix(before, SOURCES), planMix(after, SOURCES)];
      expect(is.durationMs).toBe(was.durationMs);
      const differing = is.cues
        .flatMap(({ startMs, endMs }) => [startMs, startMs + 1, startMs + 300, (startMs + endMs) / 2, endMs - 1])
        .filter((atMs) => {
          const [a, b] = [heardAt(was, atMs), heardAt(is, atMs)];
          const alike = (x, y) =>
            x.sourceId === y.sourceId && x.sourceMs === y.sourceMs && Math.abs(x.gain - y.gain) < 1e-3;
          return a.length !== b.length || a.some((each, index) => !alike(each, b[index]));
        });
      expect(differing).toEqual([]);
    }),
  );
});

test('source time and episode time map back to each other', () => {
  fc.assert(
    fc.property(anyArrangement, share, share, (segments, which, where) => {
      const slot = pick(timelineOf(segments).sequence, which);
      fc.pre(slot !== undefined);
      const episodeMs = slot.startMs + Math.floor(where * lengthOf(slot));
      expect(toEpisodeMs(slot, toSourceMs(slot, episodeMs))).toBe(episodeMs);
    }),
  );
});

test('joining two devices’ drafts is valid, and drops no take unless one of them removed it', () => {
  fc.assert(
    fc.property(anyArrangement, anyEdits, anyEdits, (base, myEdits, theirEdits) => {
      const [mine, theirs] = [myEdits.reduce(applyEdit, base), theirEdits.reduce(applyEdit, base)];
      const segments = reconcile(base, mine, theirs);
      expect(problemWith(segments, SOURCES)).toBeUndefined();
      const added = ids([...mine, ...theirs].filter(isVoice)).filter((id) => !ids(base).includes(id));
      expect(ids(segments)).toEqual(expect.arrayContaining(added));
      const keptByBoth = ids(mine.filter(isVoice)).filter((id) => ids(theirs).includes(id));
      expect(ids(segments)).toEqual(expect.arrayContaining(keptByBoth));
    }),
  );
});

test('where only one device edited, joining gives that device’s draft', () => {
  fc.assert(
    fc.property(anyArrangement, anyEdits, (base, edits) => {
      const edited = edits.reduce(applyEdit, base);
      expect(sortedById(reconcile(base, edited, base))).toEqual(sortedById(edited));
      expect(sortedById(reconcile(base, base, edited))).toEqual(sortedById(edited));
    }),
  );
});

test('two arrangements have one text just when they are the same, in whichever order they are listed', () => {
  fc.assert(
    fc.property(anyArrangement, anyEdit, (before, edit) => {
      const after = applyEdit(before, edit).toReversed();
      expect(arrangementText(after) === arrangementText(before)).toBe(isSameArrangement(before, after));
    }),
  );
});
