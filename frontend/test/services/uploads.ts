import { remove } from '@mynah/core/arrangement/placing';
import { restoreTake } from '@mynah/core/arrangement/removed';
import { LIMITS } from '@mynah/core/limits';
import { onlineManager } from '@tanstack/react-query';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { editDraft, newId, redo, undo } from '@/services/drafts/editing';
import { playableUri } from '@/services/drafts/playable';
import { whenOnServer } from '@/services/drafts/sync';
import { retryUpload, saveLocalCopy, uploadRefusal } from '@/services/drafts/uploads';
import { currentWorkspace, draftOf } from '@/services/drafts/workspace';
import { toFileName } from '@/services/files/file-store';
import { seekable } from '@/services/files/seekable.android';
import { useToast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';
import { answer, refusal } from '../support/api';
import { importFile, openDraft, restart } from '../support/drafts';

const MB = 1024 * 1024;

const daysPass = (days) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + days * 24 * 60 * 60 * 1000);

test('a file goes up in chunks through its handle, and on from the server’s offset after a cut', async () => {
  const { server, id } = await openDraft();
  const wholeReads = ['bytes', 'bytesSync', 'slice'].map((read) => jest.spyOn(File.prototype, read));
  const bytes = randomBytes(2 * MB);
  server.cutAfter = 1000;
  server.verdict = 'audio_too_long';
  const sourceId = await importFile(id, 'TAKE 1.MP3', bytes);
  await expect(whenOnServer(id)).rejects.toMatchObject({ code: 'audio_too_long' });

  expect(server.requests).toEqual(['POST', 'PATCH 0', 'HEAD', 'PATCH 1000', `PATCH ${1000 + MB}`]);
  expect(server.uploads.get(sourceId).bytes.equals(bytes)).toBe(true);
  for (const read of wholeReads) expect(read).not.toHaveBeenCalled();
});

test('a take too large for one upload goes in parts, stays one take, and is fitted to its true length', async () => {
  const { server, id } = await openDraft();
  const bytes = randomBytes(2500);
  const sourceId = await importFile(id, 'Long.wav', bytes);
  const limit = jest.replaceProperty(LIMITS, 'uploadBytes', 1000);
  await whenOnServer(id).finally(() => limit.restore());

  expect(server.requests.filter((request) => request === 'POST')).toHaveLength(3);
  expect(server.uploads.get(sourceId).bytes.equals(bytes)).toBe(true);
  expect(server.segments).toMatchObject([{ label: 'Long', sourceUrl: `media:${sourceId}`, trimEndMs: 25_000 }]);
  undo(id);
  expect(draftOf(id).segments).toEqual([]);
  redo(id);
  expect(draftOf(id).segments).toMatchObject([{ trimEndMs: 25_000 }]);
});

test.each([
  [0, 'This file is empty.'],
  [500 * MB + 1, 'A file can be up to 500 MB.'],
])('an import of %d bytes is refused at once', async (size, reason) => {
  const { id } = await openDraft();
  await importFile(id, 'कहानी.m4a', randomBytes(1), size);
  expect(useToast.getState().shown.message).toBe(`Couldn’t import “कहानी.m4a”. ${reason}`);
  expect(draftOf(id)).toMatchObject({ segments: [] });
});

test('a refused file keeps its reason and its bytes, and can be saved and sent again', async () => {
  const { server, id } = await openDraft();
  const bytes = randomBytes(300);
  server.verdict = 'processing_failed';
  const sourceId = await importFile(id, 'Part 1/2.mp3', bytes);
  await expect(whenOnServer(id)).rejects.toMatchObject({ code: 'processing_failed' });
  server.verdict = undefined;
  await restart(id);
  await expect(whenOnServer(id)).rejects.toMatchObject({ code: 'processing_failed' });

  await saveLocalCopy(sourceId);
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(decodeURI(shared.name)).toBe('Part 1 2.mp3');
  expect(bytes.equals(await shared.bytes())).toBe(true);
  retryUpload(sourceId);
  await whenOnServer(id);
  expect(server.segments).toHaveLength(1);
});

test('the day’s limit is told at once, and the take goes up once there is room', async () => {
  const { server, id } = await openDraft();
  server.uploadRefusal = { code: 'daily_uploads', message: 'No more today.' };
  const sourceId = await importFile(id, 'Take.wav');
  await expect(whenOnServer(id)).rejects.toMatchObject({ status: 429 });
  expect(errorMessage(uploadRefusal(currentWorkspace().getState(), sourceId))).toMatch(/up to 20 GB a day/);

  server.uploadRefusal = undefined;
  answer(`GET /media/${sourceId}`, refusal(404, 'not_found'));
  await whenOnServer(id);
  expect(server.segments).toHaveLength(1);
});

test('a removed take comes back from the device, also when the server never had it or has let it go', async () => {
  const { server, id } = await openDraft();
  const sourceId = await importFile(id, 'Take.wav');
  for (const uploads of [1, 2]) {
    editDraft(id, (segments) => remove(segments, sourceId));
    await whenOnServer(id);
    delete server.sources[sourceId];
    answer(`GET /media/${sourceId}`, refusal(404, 'not_found'));
    await restart(id);

    editDraft(id, (segments) => restoreTake(segments, draftOf(id).removed[0], newId));
    await whenOnServer(id);
    expect(server.segments).toMatchObject([{ label: 'Take', trimEndMs: 3000 }]);
    expect(server.requests.filter((request) => request === 'POST')).toHaveLength(uploads);
  }
});

test('a local copy stays however long it is unsent, and while its draft is in progress', async () => {
  const { server, id } = await openDraft();
  onlineManager.setOnline(false);
  const sourceId = await importFile(id, 'Take.wav');
  const copy = new File(await playableUri(sourceId));
  daysPass(400);
  await restart(id);
  expect(copy.exists).toBe(true);

  onlineManager.setOnline(true);
  await whenOnServer(id);
  editDraft(id, (segments) => segments.map((segment) => ({ ...segment, volume: 0.5 })));
  await whenOnServer(id);
  daysPass(20);
  await restart(id);
  expect(await playableUri(sourceId)).toBe(copy.uri);

  server.episode.status = 'published';
  await restart(id);
  expect(copy.exists).toBe(false);
  expect(await playableUri(sourceId)).toBe(`https://mynah.test/audio/${sourceId}.mp3`);
  daysPass(20);
  await restart(id);
  expect(draftOf(id)).toBeUndefined();
});

test('an import that plays poorly is heard from the server’s copy whenever that can be reached', async () => {
  const { server, id } = await openDraft();
  server.previewUrl = 'https://mynah.test/audio/preview.mp3';
  const sourceId = await importFile(id, 'Dictaphone.wav');
  await whenOnServer(id);
  expect(await playableUri(sourceId)).toBe(server.previewUrl);
  onlineManager.setOnline(false);
  expect(await playableUri(sourceId)).toMatch(/^file:.*\.wav$/);
});

test('a title becomes a file name that stays in its folder', () => {
  expect(toFileName('../What? A "tale".mp3')).toBe('What A tale.mp3');
  expect(Buffer.byteLength(toFileName(`${'कहानी'.repeat(40)}.mp3`))).toBeLessThan(255);
});

test('for Android’s player, a take cut off mid-frame becomes an M4A with the very same samples', async () => {
  const ffmpeg = (...args) => execFileSync('ffmpeg', ['-v', 'fatal', ...args, '-'], { maxBuffer: Infinity });
  const adts = ffmpeg('-f', 'lavfi', '-i', 'anoisesrc=d=2:r=44100:seed=1', '-b:a', '128k', '-f', 'adts');
  const whole = Buffer.concat(Array(20).fill(adts));
  const take = new File(Paths.document, 'take.aac');
  take.write(Buffer.concat([whole, adts.subarray(0, 50)]));
  const m4a = await new File(await seekable(take.uri)).bytes();

  const folder = mkdtempSync(`${tmpdir()}/mynah-`);
  const [before, after] = Object.entries({ aac: whole, mov: m4a }).map(([format, bytes]) => {
    writeFileSync(`${folder}/${format}`, bytes);
    return ffmpeg('-f', format, '-i', `${folder}/${format}`, '-f', 's16le');
  });
  rmSync(folder, { recursive: true });
  expect(before.length).toBeGreaterThan(40 * 44_100 * 2);
  expect(after.equals(before)).toBe(true);
});
