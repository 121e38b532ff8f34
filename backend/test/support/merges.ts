import { expect } from 'vitest';
import type { Client } from './client';
import type { TestServer } from './server';

export const mergeOf = async (user: Client, episodeId: string) => (await user.get(`/episodes/${episodeId}`)).body.merge;

/** Merges an episode as it is arranged, and returns its `merge`. */
export async function mergeEpisode(server: TestServer, user: Client, episodeId: string) {
  expect(await user.post(`/episodes/${episodeId}/merge`)).toMatchObject({ status: 202 });
  await server.runJobs();
  return mergeOf(user, episodeId);
}
