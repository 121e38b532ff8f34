import { expect } from 'vitest';
import type { Client } from './client';
import type { TestServer } from './server';

/** A signed-in account that was invited to the podcast's team, and accepted. */
export async function addTeamMember(
  server: TestServer,
  owner: Client,
  podcastId: string,
  role: string,
  email?: string,
) {
  const member = await server.signIn(email);
  const { body } = await owner.post(`/podcasts/${podcastId}/team`, { email: member.user.email, role });
  expect(await member.put(`/podcasts/${podcastId}/membership`)).toMatchObject({ status: 200 });
  return { ...member, memberId: body.id as string };
}
