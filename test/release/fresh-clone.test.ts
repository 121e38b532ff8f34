import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseEnv, promisify } from 'node:util';
import { MINUTE } from '@mynah/backend/time';
import { cachePath } from '@mynah/sounds/pack/cache';
import { expect, test } from 'vitest';
import { ok } from '../../backend/test/support/client';
import { arrange, segmentOf } from '../../backend/test/support/media';
import { addEpisode, addPodcast } from '../../backend/test/support/shows';
import { createSite, launch, ROOT, type Scope, type Site } from '../support/built-server';
import { addTake, enclosuresOf, expectTone, merge } from './support/creator';
import { testScope } from './support/site';

/** Only caches are shared with this checkout: npm's, and that of the rendered sounds. */
const BUILD_ENVIRONMENT = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|VITEST|NODE_ENV$)/.test(name))),
  PATH: process.env.PATH!.replace(/[^:]*node_modules[^:]*:/g, ''),
  npm_config_registry: process.env.npm_config_registry,
  npm_config_prefer_offline: 'true',
  SOUNDS_CACHE_DIR: cachePath(''),
};

const run = (cwd: string, command: string, ...args: string[]) =>
  promisify(execFile)(command, args, { cwd, env: BUILD_ENVIRONMENT, maxBuffer: Infinity });

async function expectMainJob({ url, guest, signIn }: Site) {
  const [, script] = /<script src="(\/_expo.*?)"/.exec(await ok(guest.get(`${url}/`)))!;
  expect((await guest.get(url + script)).headers.get('content-type')).toContain('javascript');
  await ok(guest.get(`${url}/api/docs/json`));

  const creator = await signIn();
  const podcast = await addPodcast(creator);
  const { id } = await addEpisode(creator, { podcastId: podcast.id });
  const [{ sourceId, durationMs }] = await ok(guest.get('/library?kind=music'));
  const music = segmentOf({ id: sourceId, durationMs }, { kind: 'music', trimEndMs: 1000 });
  await ok(arrange(creator, id, [music, segmentOf(await addTake(creator, 4), { order: 1 })]));
  await merge(creator, id);
  await ok(creator.post(`/episodes/${id}/publish`));

  const [enclosure] = await enclosuresOf(creator, podcast.id);
  await expectTone(enclosure, 5);
  expect((await guest.get(podcast.coverUrl)).headers.get('content-type')).toBe('image/jpeg');
}

/** Fills in the settings that the example file names, and no others. */
async function expectRuns(scope: Scope, folder: string, command: string[]) {
  const site = await createSite(scope);
  const example = parseEnv(await readFile(join(ROOT, '.env.example'), 'utf8'));
  const values = { ...example, ...site.env, DATA_DIR: `${folder}-data` };
  const lines = Object.keys(example).map((name) => `${name}="${values[name]}"\n`);
  await writeFile(join(folder, '.env'), lines);

  const server = await launch(scope, command, folder);
  await expectMainJob(site);
  expect(server.log.filter(({ level }) => level > 40)).toEqual([]);
  expect(await server.stop()).toBe(0);
}

test(
  'a fresh clone builds and publishes an episode, and so do the files that the Dockerfile keeps of it',
  async () => {
    const scope = await testScope();
    const [clone, image] = ['clone', 'image'].map((name) => join(scope.folder, name));
    await run(scope.folder, 'git', 'clone', '--depth=1', pathToFileURL(ROOT).href, clone);
    await run(clone, 'sh', '-c', 'npm ci && npm run build');
    await expectRuns(scope, clone, ['npm', 'start', '--silent']);

    const dockerfile = await readFile(join(clone, 'Dockerfile'), 'utf8');
    await run(clone, 'sh', '-c', /^RUN (.*--omit=dev.*)/m.exec(dockerfile)![1]);
    for (const [, from, to] of dockerfile.matchAll(/^COPY --from=build \/app\/(\S+) (\S+)/gm)) {
      await mkdir(dirname(join(image, to)), { recursive: true });
      await rename(join(clone, from), join(image, to));
    }
    await rm(clone, { recursive: true });
    const tools = ['eslint', 'tsx', 'vitest', 'expo', 'smtp-server', 'oidc-provider', 'spessasynth_core'];
    expect(tools.filter((name) => existsSync(join(image, 'node_modules', name)))).toEqual([]);
    await expectRuns(scope, image, JSON.parse(/^ENTRYPOINT (.*)/m.exec(dockerfile)![1]));
  },
  20 * MINUTE,
);
