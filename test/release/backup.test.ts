import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createClient, ok } from '../../backend/test/support/client';
import { ROOT } from '../support/built-server';
import {
  addDraft,
  addTake,
  beginUpload,
  enclosuresOf,
  expectResumes,
  expectTone,
  merge,
  merged,
  startLongMerge,
  takeOf,
} from './support/creator';
import { testSite } from './support/site';

test('the documented commands back up a busy server, and restore it on another', async () => {
  const manual = await readFile(join(ROOT, 'docs/backups.md'), 'utf8');
  const [backUp, restore] = [...manual.matchAll(/```sh\n(.*?)```/gs)].map(([, script]) => script);
  const [old, fresh] = [await testSite(), await testSite()];
  const run = (script: string, env: object) =>
    promisify(execFile)('sh', ['-ec', script], {
      env: { ...process.env, ...env, BACKUP: join(fresh.folder, 'backup') },
    });

  const server = await old.startMachine();
  const before = await old.signIn();
  const published = await addDraft(before, await addTake(before, 3));
  await merge(before, published.id);
  await ok(before.post(`/episodes/${published.id}/publish`));
  const take = takeOf(5);
  const uploadId = await beginUpload(before, take, 50_000);
  const merging = await startLongMerge(before);
  await run(backUp, server.env);
  await server.stop('SIGKILL');

  const DATA_DIR = join(fresh.folder, 'data');
  await run(restore, { ...fresh.env, DATA_DIR });
  await fresh.startMachine(undefined, { DATA_DIR });
  const after = createClient(fresh.url, before.token);
  const enclosures = await enclosuresOf(after, published.podcastId);
  expect(enclosures).toHaveLength(1);
  await expectTone(enclosures[0], 3);
  await expectResumes(after, uploadId, take, 50_000);
  await expectTone((await merged(after, merging.id)).url, merging.seconds);
});
