import { symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { clipSchema } from '@mynah/core/api/library';
import { CLIP_AUDIO_NAMESPACE } from '@mynah/core/library/pack';
import { v5 } from 'uuid';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { loadSounds } from '../src/admin/load-sounds';
import { BUNDLED_PACK } from '../src/built-in-sounds';
import { findClipFiles, readManifest } from '../src/services/library/pack-folder';
import { loadPack } from '../src/services/library/packs';
import { arrange, segmentOf, toneWav } from './support/media';
import { mergeEpisode } from './support/merges';
import { clipEntry, writePack } from './support/packs';
import { useServer } from './support/server';
import { addEpisode } from './support/shows';

const server = useServer();
const [KNOCK, THEME, REMIX] = [toneWav(0.25, 200), toneWav(2.6, 330), toneWav(2, 550)];
const FILES = { 'knock.wav': KNOCK, 'theme.wav': THEME };
const LOOP = { startMs: 199.31972789115648, endMs: 2199.3197278911566 };
const knock = clipEntry('knock');
const theme = clipEntry('theme', { kind: 'music', loop: true, loopPoints: LOOP, barMs: 2000 / 3 });

const load = async (clips: unknown[], files: Record<string, Buffer | string> = FILES) =>
  loadSounds.run(server.ctx, await writePack(server, { name: 'ours', clips }, files));
const library = async (query = '') => (await server.guest.get(`/library${query}`)).body;

beforeEach(async () => void (await server.ctx.db.deleteFrom('packs').execute()));

describe('the library', () => {
  test('lists a loaded pack to anyone, by kind, at public addresses', async () => {
    await load([theme, knock]);
    const sourceId = v5(THEME, CLIP_AUDIO_NAMESPACE);
    const url = `${server.url}/audio/${sourceId}.wav`;

    const all = await library();
    expect(clipSchema.array().parse(all)).toEqual(all);
    expect(all).toMatchObject([
      { id: 'theme', kind: 'music', url, sourceId, durationSec: 3, durationMs: 2600, loopPoints: LOOP },
      { id: 'knock', kind: 'sfx', durationSec: 1, durationMs: 250 },
    ]);
    expect(await library('?kind=sfx')).toEqual([all[1]]);
    const audio = await server.guest.get(url);
    expect(THEME.equals(audio.body)).toBe(true);
    expect(audio.headers.get('cache-control')).toMatch(/^public.*immutable/);
  });

  test('is sent compressed, and again only once it has changed', async () => {
    await load([knock]);
    const { headers } = await server.guest.get('/library');
    const ifChanged = () => server.guest.get('/library', { 'if-none-match': headers.get('etag') });
    expect(headers.get('content-encoding')).toBe('gzip');

    expect(await load([knock])).toContain('New audio files: 0');
    expect(await ifChanged()).toMatchObject({ status: 304 });

    expect(await load([{ ...knock, name: 'Door' }])).toContain('New audio files: 0');
    expect(await ifChanged()).toMatchObject({ status: 200, body: [{ name: 'Door' }] });
  });

  test("lets a clip be placed by the spec's fields alone", async () => {
    await load([theme, knock]);
    const user = await server.signIn();
    const segments = (await library()).map(({ url, kind, durationSec }: any, order: number) => {
      return { id: crypto.randomUUID(), sourceUrl: url, kind, order, trimEndMs: durationSec * 1000 };
    });

    const saved = await arrange(user, (await addEpisode(user)).id, segments);
    expect(saved.body.segments).toMatchObject([{ trimEndMs: 2600 }, { trimEndMs: 250 }]);
  });

  test('prefers the built clip to the bundled one, whose audio stays usable', async () => {
    const bundled = await writePack(server, { name: 'bundled', clips: [knock, theme] }, FILES);
    const built = await writePack(server, { name: 'library', clips: [knock] }, { 'knock.wav': REMIX });
    await Promise.all([built, built, bundled].map((folder) => loadPack(server.ctx, folder, { builtIn: true })));
    const user = await server.signIn();
    const placedOffline = segmentOf({ id: v5(KNOCK, CLIP_AUDIO_NAMESPACE), durationMs: 250 }, { kind: 'sfx' });

    expect(await library()).toMatchObject([{ id: 'knock', durationMs: 2000 }, { id: 'theme' }]);
    expect(await arrange(user, (await addEpisode(user)).id, [placedOffline])).toMatchObject({ status: 200 });
    await expect(loadSounds.run(server.ctx, built)).rejects.toThrow('"library" belongs to the built-in sounds');
  });

  test('lists a pack that loads in stages as it grows, and does not shrink it when its audio changes', async () => {
    const { storage } = server.ctx.integrations;
    const { put } = storage;
    const listed: number[] = [];
    vi.spyOn(storage, 'put').mockImplementation(async (...args) => {
      listed.push((await library()).length);
      await put(...args);
    });
    const ids = ['one', 'two', 'three'];
    for (const hertz of [600, 700]) {
      const files = Object.fromEntries(ids.map((id, index) => [`${id}.wav`, toneWav(0.25, hertz + index)]));
      const folder = await writePack(server, { name: 'ours', clips: ids.map((id) => clipEntry(id)) }, files);
      await loadPack(server.ctx, folder, { stageFiles: 1 });
      expect((await library())[2].sourceId).toBe(v5(files['three.wav'], CLIP_AUDIO_NAMESPACE));
    }
    expect(listed).toEqual([0, 1, 2, 3, 3, 3]);
  });

  test('can read the committed bundled pack', async () => {
    const { name, clips } = await readManifest(BUNDLED_PACK);

    expect(name).toBe('bundled');
    expect((await findClipFiles(BUNDLED_PACK, clips)).length).toBeGreaterThanOrEqual(32);
  });
});

test.each([
  ['gets other audio', [{ ...theme, loopPoints: undefined }], { 'theme.wav': REMIX }],
  ['gets other loop points', [{ ...theme, loopPoints: { startMs: 0, endMs: 1000 } }], FILES],
  ['leaves the library', [], {}],
])('a draft merges with the audio that it had, after its clip %s', async (_, clips, files) => {
  await load([theme]);
  const [before] = await library();
  const user = await server.signIn();
  const episode = await addEpisode(user);
  const { body: saved } = await arrange(user, episode.id, [segmentOf({ ...before, id: before.sourceId })]);
  const sourceOf = async ({ sourceId }: any) => (await user.get(`/media/${sourceId}`)).body.source;

  await load(clips, files);

  const sourcesNow = await Promise.all((await library()).map(sourceOf));
  expect(sourcesNow.map(({ loopPoints }) => loopPoints)).toEqual(clips.map(({ loopPoints }) => loopPoints));
  expect(await sourceOf(before)).toMatchObject({ durationMs: 2600, loopPoints: LOOP, barMs: theme.barMs });
  expect(THEME.equals((await user.get(saved.segments[0].sourceUrl)).body)).toBe(true);
  expect(await arrange(user, episode.id, saved.segments)).toMatchObject({ status: 200 });
  expect(await mergeEpisode(server, user, episode.id)).toMatchObject({ status: 'done', durationMs: 2600 });
});

describe("an operator's pack", () => {
  test('loads as Notepad saves it, with Windows paths', async () => {
    const manifest = { name: 'ours', clips: [{ ...knock, name: 'दस्तक', file: 'My Sounds\\KNOCK 1.WAV' }] };
    const saved = Buffer.from(`\uFEFF${JSON.stringify(manifest, null, 2).replaceAll('\n', '\r\n')}\r\n`);

    await loadPack(server.ctx, await writePack(server, saved, { 'My Sounds/KNOCK 1.WAV': KNOCK }));
    expect(await library()).toMatchObject([{ name: 'दस्तक', durationMs: 250 }]);
  });

  test.each([
    ['NFC', 'NFD'],
    ['NFD', 'NFC'],
  ])('finds a name typed in %s and stored in %s', async (typed, stored) => {
    await load([{ ...knock, file: 'கொடி.wav'.normalize(typed) }], { ['கொடி.wav'.normalize(stored)]: KNOCK });
    expect(await library()).toMatchObject([{ id: 'knock' }]);
  });

  test.each([
    [{ licence: undefined }, 'Clip "bad", field licence: It is missing.'],
    [{ kind: 'song' }, 'Clip "bad", field kind: Invalid option'],
    [{ looppoints: LOOP }, 'Clip "bad": Unrecognized key: "looppoints"'],
    [{ id: undefined }, 'Clip 2, field id: It is missing.'],
    [{ id: 'theme' }, 'Clip "theme", field id: Another clip has this id.'],
    [{ file: 'lost.wav' }, 'Clip "bad", file "lost.wav": This file is missing.'],
    [{ file: '../elsewhere.wav' }, `file "../elsewhere.wav": This file is outside the pack's folder.`],
    [{ file: 'notes.mp3' }, 'Clip "bad", file "notes.mp3": This file holds no audio.'],
    [{ file: 'knock.wav', loopPoints: LOOP }, 'Its loopPoints reach past the end of the audio, at 250 ms.'],
    [{ loopPoints: { startMs: 900, endMs: 100 } }, 'Clip "bad", field loopPoints: A loop must last'],
  ])('with %o is refused whole', async (fields, message) => {
    await load([knock]);

    const files = { ...FILES, 'notes.mp3': 'Remember to record the door.' };
    await expect(load([theme, clipEntry('bad', fields)], files)).rejects.toThrow(message);
    expect(await library()).toMatchObject([{ id: 'knock' }]);
  });

  test('cannot reach outside its folder by a link', async () => {
    const folder = await writePack(server, { name: 'ours', clips: [knock] });
    await writeFile(join(folder, '../elsewhere.wav'), KNOCK);
    await symlink('../elsewhere.wav', join(folder, 'knock.wav'));

    await expect(loadPack(server.ctx, folder)).rejects.toThrow("outside the pack's folder");
  });

  test('is refused with the cause if its manifest cannot be read', async () => {
    const loadBytes = async (bytes: Buffer) => loadPack(server.ctx, await writePack(server, bytes));

    await expect(loadBytes(Buffer.from('{"name": "ours",}'))).rejects.toThrow('manifest.json is not valid JSON');
    await expect(loadBytes(Buffer.from('{"name": "café"}', 'latin1'))).rejects.toThrow('must be saved as UTF-8');
    await expect(loadPack(server.ctx, server.env.DATA_DIR)).rejects.toThrow('manifest.json cannot be read');
  });
});
