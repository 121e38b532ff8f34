import { expect } from 'vitest';
import type { Client } from './client';
import type { TestServer } from './server';

export async function addPodcast(creator: Client, details: object = {}) {
  const reply = await creator.post('/podcasts', {
    title: 'Night Tales',
    category: 'Fiction',
    language: 'en',
    ...details,
  });
  expect(reply).toMatchObject({ status: 201 });
  return reply.body;
}

/** A draft, in a new podcast unless `podcastId` names one. */
export async function addEpisode(creator: Client, { podcastId, ...details }: Record<string, unknown> = {}) {
  podcastId ??= (await addPodcast(creator)).id;
  const reply = await creator.post(`/podcasts/${podcastId}/episodes`, { title: 'The Lighthouse', ...details });
  expect(reply).toMatchObject({ status: 201 });
  return reply.body;
}

export const setWeeklyListens = ({ ctx }: TestServer, id: string, weeklyListens: number) =>
  ctx.db.updateTable('podcasts').set({ weeklyListens }).where('id', '=', id).execute();
