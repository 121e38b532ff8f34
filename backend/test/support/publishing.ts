import { expect } from 'vitest';
import { setPlan } from '../../src/services/pro/plans';
import type { Client } from './client';
import { addMedia, arrange, segmentOf } from './media';
import { mergeEpisode } from './merges';
import type { TestServer } from './server';
import { addEpisode } from './shows';
import { attachMerge } from './silent-merge';

export async function signInPro(server: TestServer, until: Date | null = null) {
  const creator = await server.signIn();
  await setPlan(server.ctx, creator.user.id, 'pro', until);
  return creator;
}

/** A merged draft: `seconds` of silence with these `chapters`, or the `audio` file through the real engine. */
export async function addMergedEpisode(server: TestServer, creator: Client, options: Record<string, any> = {}) {
  const { seconds, chapters, audio, ...details } = options;
  const episode = await addEpisode(creator, details);
  if (audio) {
    await arrange(creator, episode.id, [segmentOf(await addMedia(server, creator, audio))]);
    await mergeEpisode(server, creator, episode.id);
  } else await attachMerge(server, episode.id, { seconds, chapters });
  return episode;
}

/** Takes the options of `addMergedEpisode`, and returns the published episode. */
export async function addPublishedEpisode(server: TestServer, creator: Client, options?: Record<string, any>) {
  const { id } = await addMergedEpisode(server, creator, options);
  const reply = await creator.post(`/episodes/${id}/publish`);
  expect(reply).toMatchObject({ status: 200 });
  return reply.body;
}
