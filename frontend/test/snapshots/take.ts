/** `npm run snapshot`: keeps what this version stores on a phone, for `upgrades.test.ts` to open in every later one. */
import { addAtEnd, addBed, newBed, remove } from '@mynah/core/arrangement/placing';
import { adjust } from '@mynah/core/arrangement/settings';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Directory, File, Paths } from 'expo-file-system';
import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { destinationOf } from '@/services/drafts/arrivals';
import { editDraft, newId, renameDraft } from '@/services/drafts/editing';
import { settle } from '@/services/drafts/storage';
import { whenOnServer } from '@/services/drafts/sync';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { currentWorkspace, draftOf } from '@/services/drafts/workspace';
import { LiveTake } from '@/services/recorder/live-take';
import { BUNDLED_CLIPS } from '@/services/sounds/clips';
import { useSession } from '@/stores/session';
import { segmentOf, soundOf, sourceWith } from '../../../core/test/support';
import { version } from '../../../package.json';
import { openDraft } from '../support/drafts';

const filesIn = (folder) => folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry));

/** Four seconds with a mark, still being recorded. */
function speak(episodeId, label) {
  const id = newId();
  const path = `${id}.caf`;
  new File(Paths.document, path).write(randomBytes(400));
  const arrival = { id, kind: 'recording', label, path, name: `${label}.caf`, ...destinationOf(draftOf(episodeId)) };
  const take = new LiveTake(currentWorkspace(), arrival, () => {});
  take.advanceTo(1000, { lufs: -20, peak: 0.3 });
  take.mark();
  take.advanceTo(4000, { lufs: -20, peak: 0.3 });
  return take;
}

test(`a snapshot of ${version}`, async () => {
  const { server, id } = await openDraft();
  await lookAfterDrafts();
  const sources = [10, 30].map((seconds) => server.addSource({ ...sourceWith([[seconds, -20]]), id: newId() }));
  const sent = segmentOf(sources[0], { id: newId(), label: 'Sent', cuts: [{ startMs: 2000, endMs: 3000 }] });
  const bed = newBed(newId(), { ...soundOf(sources[1], 'music'), clipId: BUNDLED_CLIPS[0].id }, 'all');
  editDraft(id, (segments) => addBed(addAtEnd(segments, sent, newId), bed), { sources });
  await whenOnServer(id);

  onlineManager.setOnline(false);
  renameDraft(id, 'Made on the train');
  editDraft(id, (segments) => adjust(segments, sent.id, { name: 'Opening', fadeInMs: 500 }));
  await speak(id, 'Unsent').finish();
  const removed = speak(id, 'Removed');
  await removed.finish();
  editDraft(id, (segments) => remove(segments, removed.arrival.id));
  await speak(id, 'Interrupted').note();
  await settle(currentWorkspace(), id);

  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const files = filesIn(Paths.document).map((file) => [file.uri.slice(Paths.document.uri.length), file.base64Sync()]);
  const { episode, revision, segments } = server;
  const { user } = useSession.getState();
  expect(segments).toHaveLength(2);
  const snapshot = { takenAt: Date.now(), user, records, files, onServer: { episode, revision, segments, sources } };
  writeFileSync(`${__dirname}/${version}.json`, JSON.stringify(snapshot));
});
