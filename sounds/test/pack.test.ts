import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clipSchema } from '@mynah/core/api/library';
import { CLIP_AUDIO_NAMESPACE, manifestSchema } from '@mynah/core/library/pack';
import { sum } from '@mynah/core/numbers';
import { v5 } from 'uuid';
import { afterAll, describe, expect, it, vi } from 'vitest';
import described from '../bundled/clips.json';
import { buildPack } from '../pack/build';
import { fingerprint } from '../pack/cache';
import { select, SOUNDS_DIR } from '../pack/catalogue';
import { clipsOf } from '../pack/clips';
import { withWorkers } from '../pack/workers';

const scratch = mkdtempSync(path.join(tmpdir(), 'mynah-pack-'));
vi.stubEnv('SOUNDS_CACHE_DIR', path.join(scratch, 'cache'));
afterAll(() => rmSync(scratch, { recursive: true }));

const manifestIn = (folder: string) =>
  manifestSchema.parse(JSON.parse(readFileSync(path.join(folder, 'manifest.json'), 'utf8')));

it('builds a pack around a broken source, renders nothing twice, and drops what has left', async () => {
  const folder = path.join(scratch, 'pack');
  const entries = select(['censor-bleep', 'boing']);
  const broken = { ...entries[0], id: 'broken', file: path.join(scratch, 'broken.mts') };
  writeFileSync(broken.file, "throw new Error('No such note.');");

  const first = await withWorkers((run) => buildPack([broken, ...entries], folder, run, () => {}), 1);
  expect(first.failures).toEqual(['broken: No such note.']);
  expect(manifestIn(folder).clips).toMatchObject([
    { id: 'censor-bleep', kind: 'sfx', category: 'alerts', mutesVoice: true },
    { id: 'boing', category: 'comedy' },
  ]);

  const run = vi.fn();
  const { clips } = await buildPack(entries.slice(1), folder, run, () => {});
  expect(run).not.toHaveBeenCalled();
  expect(readdirSync(folder).sort()).toEqual([clips[0].file, 'manifest.json']);
});

it('makes one job of each family of effects, and of each other source', async () => {
  const run = vi.fn().mockRejectedValue(new Error('The worker has ended.'));
  const entries = select(['bonk', 'splat', 'cuckoo', 'soft-rain', 'open-wind']);
  const results = await Promise.allSettled(entries.map((entry) => clipsOf(entry, run)));
  const jobs = run.mock.calls.map(([, orders]) => orders.map(({ entry }) => entry.id));
  expect(jobs).toEqual([['bonk', 'splat'], ['cuckoo'], ['open-wind'], ['soft-rain']]);
  expect(results.map(({ status }) => status)).toEqual(entries.map(() => 'rejected'));
});

it('a command outlasts a worker that is slow to end', () => {
  const job = path.join(scratch, 'lingering.mjs');
  writeFileSync(job, "process.on('SIGTERM', () => {}); export default () => 'done';");
  const command = `import { withWorkers } from './pack/workers';
    console.log(await withWorkers((run) => run(${JSON.stringify(job)})));`;
  const args = ['--import', 'tsx', '--input-type=module', '--eval', command];
  expect(execFileSync(process.execPath, args, { cwd: SOUNDS_DIR, encoding: 'utf8' })).toBe('done\n');
});

it("a source's fingerprint follows what it imports, and not where it lies", () => {
  const fingerprintWith = (part: string) => {
    const folder = mkdtempSync(path.join(scratch, 'source-'));
    writeFileSync(path.join(folder, 'sound.ts'), "import { hz } from './part';");
    writeFileSync(path.join(folder, 'part.ts'), part);
    return fingerprint(path.join(folder, 'sound.ts'));
  };
  expect(fingerprintWith('export const hz = 1;')).toBe(fingerprintWith('export const hz = 1;'));
  expect(fingerprintWith('export const hz = 1;')).not.toBe(fingerprintWith('export const hz = 2;'));
});

it('renders one piece of every genre before anything else', () => {
  const genres = new Set(select(['music']).map(({ category }) => category));
  const first = select([]).slice(0, genres.size);
  expect(new Set(first.map(({ category }) => category))).toEqual(genres);
});

describe('the bundled pack', () => {
  const folder = path.join(SOUNDS_DIR, 'bundled');
  const { clips } = manifestIn(folder);

  it('holds three whole pieces and twenty effects in 4 MB', () => {
    expect(clips.filter(({ kind }) => kind === 'music').length).toBeGreaterThanOrEqual(12);
    expect(clips.filter(({ kind }) => kind === 'sfx').length).toBeGreaterThanOrEqual(20);
    expect(sum(clips.map(({ file }) => statSync(path.join(folder, file)).size))).toBeLessThan(4e6);
  });

  it('tells the app the ids that a server gives its files', () => {
    const expected = clips.map(({ file, ...details }) => ({
      ...details,
      sourceId: v5(readFileSync(path.join(folder, file)), CLIP_AUDIO_NAMESPACE),
    }));
    expect(clipSchema.omit({ url: true }).array().parse(described)).toMatchObject(expected);
  });
});
