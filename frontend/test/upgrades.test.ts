/** Opens what each release stored on a phone. A failure is mended in the app, never by taking a released snapshot again. */
import { sequenceOf } from '@mynah/core/arrangement/segment';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { readdirSync } from 'node:fs';
import { mediaIdOf } from '@/services/drafts/draft';
import { allSources } from '@/services/drafts/sources';
import { whenOnServer } from '@/services/drafts/sync';
import { lookAfterDrafts } from '@/services/drafts/upkeep';
import { draftOf } from '@/services/drafts/workspace';
import { serveDraft } from './support/draft-server';
import { signIn } from './support/session';

const SNAPSHOTS = readdirSync(`${__dirname}/snapshots`).filter((name) => /^\d/.test(name));

afterEach(() => jest.useRealTimers());

test.each(SNAPSHOTS)('the draft in %s opens offline with every take, and then reaches the server', async (name) => {
  const { takenAt, user, records, files, onServer } = require(`./snapshots/${name}`);
  const { episode, revision, segments, sources } = onServer;
  jest.useFakeTimers({ now: takenAt, advanceTimers: true });
  await AsyncStorage.multiSet(records);
  for (const [path, bytes] of files) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(Buffer.from(bytes, 'base64'));
  }
  const server = Object.assign(serveDraft(episode), { revision, segments });
  sources.forEach(server.addSource);

  onlineManager.setOnline(false);
  signIn(user);
  await lookAfterDrafts();
  const takes = [
    { label: 'Sent', name: 'Opening', fadeInMs: 500, cuts: [{ startMs: 2000, endMs: 3000 }] },
    { label: 'Unsent', marks: [1000], trimEndMs: 4000 },
    { label: 'Interrupted', marks: [1000], trimEndMs: 4000 },
  ];
  const opened = sequenceOf(draftOf(episode.id).segments);
  expect(opened).toMatchObject(takes);
  expect(opened.filter((take) => !allSources()[mediaIdOf(take)].peaks)).toEqual([]);
  expect(draftOf(episode.id).removed).toMatchObject([{ segment: { label: 'Removed' } }]);

  onlineManager.setOnline(true);
  await whenOnServer(episode.id);
  expect(episode.title).toBe('Made on the train');
  expect(sequenceOf(server.segments)).toMatchObject(takes);
  expect(server.segments.filter(({ bed }) => bed)).toHaveLength(1);
  const uploaded = server.uploads.get(mediaIdOf(opened[1])).bytes.toString('base64');
  expect(files.map(([, bytes]) => bytes)).toContain(uploaded);
});
