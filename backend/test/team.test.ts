import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { setPlan } from '../src/services/pro/plans';
import { DAY, later } from '../src/time';
import { refusal } from './support/client';
import { addMedia, arrange, segmentOf } from './support/media';
import { mergeEpisode } from './support/merges';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './support/publishing';
import { useServer, type SignedIn } from './support/server';
import { addEpisode, addPodcast } from './support/shows';
import { addTeamMember } from './support/team';

const server = useServer();
let owner: SignedIn;
let podcast: any;
let team: string;
let membership: string;

beforeEach(async () => {
  owner = await signInPro(server);
  podcast = await addPodcast(owner, { visibility: 'private' });
  team = `/podcasts/${podcast.id}/team`;
  membership = `/podcasts/${podcast.id}/membership`;
});

const join = (role: string) => addTeamMember(server, owner, podcast.id, role);

test('someone with no account is mailed, signs in, and has access only after accepting', async () => {
  const email = `${randomUUID()}@example.com`;
  const invited = await owner.post(team, { email: ` ${email.toUpperCase()} `, role: 'editor' });
  expect(invited).toMatchObject({ status: 201, body: { invitedEmail: email, status: 'invited', userId: null } });
  await server.runJobs();
  expect(server.inbox.latestTo(email)!.text).toContain(`${server.url}/invitations`);
  expect(await (await server.signIn()).put(membership)).toMatchObject(refusal(404, 'not_found'));

  const member = await server.signIn(email);
  expect((await member.get('/team-invitations')).body).toEqual([
    { podcastId: podcast.id, title: podcast.title, role: 'editor', host: '' },
  ]);
  expect((await member.get(`/podcasts/${podcast.id}`)).status).toBe(404);
  expect((await member.put(membership)).body).toMatchObject({ id: podcast.id, role: 'editor', plan: 'pro' });
  expect((await member.get('/podcasts')).body).toMatchObject([{ id: podcast.id, role: 'editor' }]);
  expect((await member.get('/team-invitations')).body).toEqual([]);
  expect((await owner.get(team)).body).toMatchObject([{ status: 'active', userId: member.user.id }]);
  for (const taken of [email, owner.user.email]) {
    expect(await owner.post(team, { email: taken, role: 'viewer' })).toMatchObject(refusal(409, 'already_member'));
  }
});

test('declining and leaving both end it for good', async () => {
  const [member, invitee] = [await join('viewer'), await server.signIn()];
  await owner.post(team, { email: invitee.user.email, role: 'editor' });
  for (const person of [member, invitee]) {
    expect((await person.delete(membership)).status).toBe(204);
    expect((await person.put(membership)).status).toBe(404);
  }
  expect((await owner.get(team)).body).toEqual([]);
});

test("an editor works under the owner's plan, and the team outlasts Pro", async () => {
  const editor = await join('editor');
  async function schedule() {
    const { id } = await addMergedEpisode(server, editor, { podcastId: podcast.id });
    return editor.post(`/episodes/${id}/schedule`, { scheduledAt: later(server.clock.now(), DAY) });
  }
  for (let count = 0; count < 4; count++) expect((await schedule()).status).toBe(200);

  await setPlan(server.ctx, owner.user.id, 'free');
  await setPlan(server.ctx, editor.user.id, 'pro');
  expect(await schedule()).toMatchObject(refusal(402, 'owners_plan_scheduled_episodes'));
  const { id } = await addMergedEpisode(server, editor, { podcastId: podcast.id });
  expect(await editor.post(`/episodes/${id}/transcribe`)).toMatchObject(refusal(402, 'owners_plan_ai'));
  expect(await owner.post(team, { email: 'new@example.com', role: 'viewer' })).toMatchObject(refusal(402, 'plan_team'));
  expect((await owner.delete(`${team}/${editor.memberId}`)).status).toBe(204);
});

test('a viewer sees analytics and no drafts, until the role changes', async () => {
  const viewer = await join('viewer');
  const { id, title } = await addPublishedEpisode(server, owner, { podcastId: podcast.id });
  const draft = await addEpisode(owner, { podcastId: podcast.id });
  const { url } = (await viewer.get(`/analytics/export?podcast=${podcast.id}`)).body;
  const statuses = async () =>
    (
      await Promise.all([
        viewer.get(`/analytics?podcast=${podcast.id}&range=90d`),
        server.guest.get(url),
        viewer.get(`/episodes/${draft.id}`),
      ])
    ).map(({ status }) => status);
  expect(await statuses()).toEqual([200, 200, 404]);
  expect((await viewer.get(`/analytics/episodes?podcast=${podcast.id}`)).body).toEqual([{ id, title }]);
  expect((await viewer.get('/podcasts')).body).toMatchObject([{ role: 'viewer', publishedCount: 1, draftCount: 0 }]);

  expect((await owner.patch(`${team}/${viewer.memberId}`, { role: 'editor' })).body.role).toBe('editor');
  expect(await statuses()).toEqual([403, 403, 200]);
});

test('an editor records, merges and publishes, and removal ends every address that they were given', async () => {
  const editor = await join('editor');
  const { id } = await addEpisode(editor, { podcastId: podcast.id });
  const [ownersTake, editorsTake] = [await addMedia(server, owner), await addMedia(server, editor)];
  const first = segmentOf(ownersTake);
  await arrange(owner, id, [first]);
  await arrange(editor, id, [first, segmentOf(editorsTake, { order: 1 })]);
  await mergeEpisode(server, editor, id);
  const published = (await editor.post(`/episodes/${id}/publish`)).body;
  expect(published.status).toBe('published');

  const seen = (await editor.get(`/podcasts/${podcast.id}`)).body;
  const sourcesFor = async (person: SignedIn) =>
    (await person.get(`/episodes/${id}/segments`)).body.segments.map(({ sourceUrl }: any) => sourceUrl);
  const { audioUrl } = (await editor.get(`/media/${ownersTake.id}`)).body;
  const given = [
    seen.rssUrl,
    seen.coverUrl,
    published.audioUrl,
    published.merge.downloadUrl,
    audioUrl,
    (await sourcesFor(editor))[0],
  ];
  const owners = [podcast.rssUrl, ...(await sourcesFor(owner))];
  const statusesOf = async (urls: string[]) =>
    new Set(await Promise.all(urls.map(async (url) => (await server.guest.get(url)).status)));
  expect(await statusesOf(given)).toEqual(new Set([200]));
  const ownersToken = new URL(podcast.rssUrl).searchParams.get('token')!;
  expect(JSON.stringify([seen, (await server.guest.get(seen.rssUrl)).body])).not.toContain(ownersToken);

  await owner.delete(`${team}/${editor.memberId}`);
  expect(await statusesOf([...given, audioUrl.replace(/&holder=.*/, '')])).toEqual(new Set([404]));
  expect(await statusesOf(owners)).toEqual(new Set([200]));
  expect((await editor.get(`/episodes/${id}`)).status).toBe(404);
  expect((await editor.get('/podcasts')).body).toEqual([]);
});
