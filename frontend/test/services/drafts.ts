import { addAtEnd, remove } from '@mynah/core/arrangement/placing';
import { isSameArrangement } from '@mynah/core/arrangement/reconcile';
import { restoreTake } from '@mynah/core/arrangement/removed';
import { adjust } from '@mynah/core/arrangement/settings';
import { crop } from '@mynah/core/arrangement/shaping';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { records } from '@/services/device/records';
import { editDraft, newId, redo, renameDraft, startDraft, undo } from '@/services/drafts/editing';
import { pullDraft, pushDraft } from '@/services/drafts/exchange';
import { allSources } from '@/services/drafts/sources';
import { keyOf, settle } from '@/services/drafts/storage';
import { keepInSync, whenOnServer } from '@/services/drafts/sync';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { currentWorkspace, draftOf } from '@/services/drafts/workspace';
import { files } from '@/services/files';
import { useSession } from '@/stores/session';
import { useToast } from '@/stores/toast';
import { anyEdits, applyEdit, SOURCES } from '../../../core/test/random-edits';
import '../../../core/test/seed';
import { segmentOf, sourceWith } from '../../../core/test/support';
import { answer, refusal } from '../support/api';
import { openDraft, restart } from '../support/drafts';
import { signIn } from '../support/session';

const labelsOf = ({ segments }) => segments.map(({ label }) => label);

function addTake(server, label, seconds = 10) {
  const source = server.addSource(sourceWith([[seconds, -20]]));
  const take = segmentOf(source, { label });
  editDraft(server.episode.id, (segments) => addAtEnd(segments, take, newId), { sources: [source] });
  return { ...take, source };
}

function editedAtRandom(edits) {
  const id = newId();
  startDraft({ id, podcastId: newId(), title: 'Anything' });
  const states = [draftOf(id).segments];
  for (const edit of [{ name: 'record', shares: [0, 0, 0] }, ...edits]) {
    editDraft(id, (segments) => applyEdit(segments, edit), { sources: Object.values(SOURCES) });
    if (draftOf(id).segments !== states.at(-1)) states.push(draftOf(id).segments);
  }
  return { id, states };
}

test('undo and redo pass through every state that any edits made', () => {
  const property = fc.property(anyEdits, (edits) => {
    const { id, states } = editedAtRandom(edits);
    for (const [travel, expected] of [
      [undo, states.slice(0, -1).reverse()],
      [redo, states.slice(1)],
    ]) {
      for (const state of expected) {
        travel(id);
        expect(new Set(draftOf(id).segments)).toEqual(new Set(state));
      }
    }
  });
  fc.assert(property, { numRuns: 60 });
});

test('whatever any edits removed can be brought back', () => {
  const property = fc.property(anyEdits, (edits) => {
    const { id } = editedAtRandom([...edits, { name: 'remove', shares: [0, 0, 0] }]);
    for (const take of draftOf(id).removed) {
      expect(editDraft(id, (segments) => restoreTake(segments, take, newId))).toBe(true);
    }
    expect(draftOf(id).removed).toEqual([]);
  });
  fc.assert(property, { numRuns: 60 });
});

test('a drag is one step, and a refused edit gives its reason and changes nothing', async () => {
  const { server, id } = await openDraft();
  const take = addTake(server, 'One');
  const before = draftOf(id).segments;
  expect(editDraft(id, (segments) => crop(segments, take.id, { startMs: 0, endMs: 400 }, take.source))).toBe(false);
  expect(useToast.getState().shown.message).toBe('Keep at least 1 second.');
  expect(draftOf(id).segments).toBe(before);

  for (const volume of [0.9, 0.6, 0.3])
    editDraft(id, (all) => adjust(all, take.id, { volume }), { coalesce: 'volume' });
  undo(id);
  expect(isSameArrangement(before, draftOf(id).segments)).toBe(true);
});

test('an hour’s waveform is written once, apart from the draft, and both outlast a restart', async () => {
  const { server, id } = await openDraft();
  const writes = jest.spyOn(files, 'writeText');
  const take = addTake(server, 'Long', 3600);
  await settle(currentWorkspace(), id);
  editDraft(id, (segments) => adjust(segments, take.id, { volume: 0.5 }));
  await restart(id);

  expect(draftOf(id).segments).toMatchObject([{ label: 'Long', volume: 0.5 }]);
  expect(allSources()[take.source.id]).toEqual(take.source);
  expect(writes).toHaveBeenCalledTimes(1);
  const key = (await AsyncStorage.getAllKeys()).find((each) => each.endsWith(id));
  expect((await AsyncStorage.getItem(key)).length).toBeLessThan(2000);
});

test('a draft too large for Android to read as one value outlasts a restart, also after a write that failed', async () => {
  const { server, id } = await openDraft();
  const source = server.addSource(sourceWith([[60, -20]]));
  const name = 'அ'.repeat(120);
  const takes = Array.from({ length: 1000 }, (_, order) =>
    segmentOf(source, { order, label: name, name, trimEndMs: 2000, marks: Array(300).fill(1000) }),
  );
  onlineManager.setOnline(false);
  editDraft(id, () => takes, { sources: [source] });
  await settle(currentWorkspace(), id);
  const key = keyOf(currentWorkspace(), 'draft', id);
  const text = await records.read(key);
  expect(Buffer.byteLength(text)).toBeGreaterThan(2 ** 21);
  expect(Buffer.byteLength(await AsyncStorage.getItem(key))).toBeLessThan(2 ** 21);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await expect(records.write(key, text.slice(1))).rejects.toThrow('full');
  await restart(id);
  expect(draftOf(id).segments).toHaveLength(1000);

  await records.remove(key);
  expect(await Promise.all(['a', 'b'].map((end) => files.sizeOf(`records/${key}.${end}`)))).toEqual([0, 0]);
});

test('an edit that a full device refused is stored on returning to the app, also offline', async () => {
  const { id } = await openDraft();
  onlineManager.setOnline(false);
  await lookAfterDrafts();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  renameDraft(id, 'A new title');
  expect(await settle(currentWorkspace(), id)).toBe(false);
  focusManager.onFocus();
  const key = keyOf(currentWorkspace(), 'draft', id);
  await waitFor(async () => expect(await records.read(key)).toContain('A new title'));
});

test('work waits through a refused token and another account, which never sees it', async () => {
  const { server, id } = await openDraft();
  const session = useSession.getState();
  useSession.setState({ token: null });
  addTake(server, 'One');
  renameDraft(id, 'A new title');
  await expect(whenOnServer(id)).rejects.toMatchObject({ code: 'unauthorized' });

  signIn();
  await lookAfterDrafts();
  expect(allSources()).toEqual({});
  expect(draftOf(id)).toBeUndefined();

  useSession.setState(session);
  await lookAfterDrafts();
  await waitFor(() => expect(labelsOf(server)).toEqual(['One']));
  expect(server.episode.title).toBe('A new title');
});

test('a join keeps both sides and the untouched cards, and undo leaves the other side alone', async () => {
  const { server, id } = await openDraft();
  addTake(server, 'Shared');
  await whenOnServer(id);
  const [shared] = draftOf(id).segments;
  const theirs = segmentOf(server.addSource(sourceWith([[5, -20]])), { label: 'Theirs' });
  server.edit((segments) => addAtEnd(segments, theirs, newId));
  addTake(server, 'Mine');
  await whenOnServer(id);

  expect(labelsOf(server).sort()).toEqual(['Mine', 'Shared', 'Theirs']);
  expect(draftOf(id).segments[0]).toBe(shared);
  undo(id);
  expect(labelsOf(draftOf(id))).toEqual(['Shared', 'Theirs']);
  await whenOnServer(id);

  server.edit((segments) => remove(segments, shared.id));
  await pullDraft(currentWorkspace(), id);
  expect(useToast.getState().shown.message).toBe('A take was removed from “The last lighthouse” on another device.');
  useToast.getState().shown.action.onPress();
  expect(labelsOf(draftOf(id))).toEqual(['Shared', 'Theirs']);
});

test('a save that arrived after several tries, with no reply, does not overturn later edits', async () => {
  const { server, id } = await openDraft();
  const take = addTake(server, 'One');
  const push = () => pushDraft(currentWorkspace(), id);
  await push();
  const saves = answer(`PUT /episodes/${id}/segments`, () => Promise.reject(new Error('The connection was lost.')));
  for (const change of [{ volume: 0.5 }, { name: 'A slip' }]) {
    editDraft(id, (segments) => adjust(segments, take.id, change));
    await expect(push()).rejects.toMatchObject({ code: 'unreachable' });
  }
  server.edit(() => saves.mock.lastCall[0].body.segments);
  undo(id);
  await pullDraft(currentWorkspace(), id);
  expect(draftOf(id).segments.map(({ volume, name }) => [volume, name])).toEqual([[0.5, undefined]]);
});

/** The server takes the next save, and its reply never comes. */
async function saveUnanswered(server) {
  const { id } = server.episode;
  server.losesNextReply = true;
  await expect(pushDraft(currentWorkspace(), id)).rejects.toMatchObject({ code: 'unreachable' });
}

test('a take that was removed after an unanswered save stays removed through a restart', async () => {
  const { server, id } = await openDraft();
  addTake(server, 'Kept');
  const slip = addTake(server, 'A slip');
  await saveUnanswered(server);
  editDraft(id, (segments) => remove(segments, slip.id));
  await restart(id);
  await whenOnServer(id);

  expect([labelsOf(server), labelsOf(draftOf(id))]).toEqual([['Kept'], ['Kept']]);
  expect(server.saves).toEqual([0, 1]);
});

test.each(['arrived', 'is still on its way'])('undoing an unanswered save that %s reaches the server', async (fate) => {
  const { server, id } = await openDraft();
  const take = addTake(server, 'One');
  await pushDraft(currentWorkspace(), id);
  const { revision, segments } = server;
  editDraft(id, (all) => adjust(all, take.id, { volume: 0.5 }));
  await saveUnanswered(server);
  if (fate !== 'arrived') Object.assign(server, { revision, segments });
  undo(id);
  await whenOnServer(id);

  expect(server.segments).toMatchObject([{ volume: 1 }]);
  expect(server.revision).toBeGreaterThan(revision);
});

test('a refused save is sent once', async () => {
  const { server, id } = await openDraft();
  const saves = answer(`PUT /episodes/${id}/segments`, refusal(400, 'too_long'));
  addTake(server, 'One');
  jest.useFakeTimers();
  keepInSync(currentWorkspace());
  await jest.advanceTimersByTimeAsync(5000);
  jest.useRealTimers();
  expect(saves).toHaveBeenCalledTimes(1);
});

test('"Reduce noise" fetches the cleaned copy, which is then on the device too', async () => {
  const { server, id } = await openDraft();
  const take = addTake(server, 'Noisy');
  const cleaned = server.addSource(sourceWith([[10, -21]]));
  answer(`POST /media/${take.source.id}/cleaned`, { id: cleaned.id, status: 'processing' });
  editDraft(id, (segments) => adjust(segments, take.id, { reduceNoise: true }));
  await whenOnServer(id);
  await waitFor(() => expect(allSources()[take.source.id].cleanedId).toBe(cleaned.id));

  await restart(id);
  expect(allSources()[allSources()[take.source.id].cleanedId]).toEqual(cleaned);
});
