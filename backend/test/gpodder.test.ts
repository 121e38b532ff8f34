import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { toneWav } from './support/media';
import { addPublishedEpisode } from './support/publishing';
import { useServer } from './support/server';
import { addPodcast } from './support/shows';

const server = useServer();
const isInstalled = spawnSync('sh', ['-c', 'command -v gpo']).status === 0;

/** With new settings and no extensions, gPodder contacts nothing but the feeds that it is given. */
async function newGpodder() {
  const home = await mkdtemp(join(tmpdir(), 'mynah-gpodder-'));
  onTestFinished(() => rm(home, { recursive: true, force: true }));
  const env = {
    PATH: process.env.PATH,
    LANG: 'C.UTF-8',
    HOME: home,
    GPODDER_HOME: home,
    GPODDER_DISABLE_EXTENSIONS: 'yes',
  };
  return {
    run: async (...args: string[]) => (await promisify(execFile)('gpo', args, { env })).stdout,
    async downloads() {
      const names = (await readdir(home, { recursive: true })).filter((name) => name.endsWith('.mp3'));
      return Promise.all(names.map((name) => readFile(join(home, name))));
    },
  };
}

test.runIf(isInstalled).each(['public', 'private'])(
  'gPodder subscribes to a %s show and downloads it',
  async (visibility) => {
    const creator = await server.signIn();
    const podcast = await addPodcast(creator, { title: 'Chai & कहानी', visibility });
    const episode = await addPublishedEpisode(server, creator, { podcastId: podcast.id, audio: toneWav() });
    const invite = () => creator.post(`/podcasts/${podcast.id}/listeners`, { email: 'mina@example.com' });
    const { rssUrl } = visibility === 'private' ? (await invite()).body : podcast;

    const gpodder = await newGpodder();
    await gpodder.run('subscribe', rssUrl);
    expect(await gpodder.run('info', rssUrl)).toMatch(/Title: Chai & कहानी.*The Lighthouse/s);
    await gpodder.run('download', rssUrl, episode.id);

    const { body: audio } = await server.guest.get(episode.audioUrl);
    expect((await gpodder.downloads()).map((file) => file.equals(audio))).toEqual([true]);
  },
);
