/** One of everything that users can make, for tests that go through all routes or all tables. */
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import sharp from 'sharp';
import { DAY, later } from '../../src/time';
import { ok } from './client';
import { addMedia, arrange, createUpload, segmentOf, sendChunk, toneWav, upload } from './media';
import { addMergedEpisode, addPublishedEpisode, signInPro } from './publishing';
import type { SignedIn, TestServer } from './server';
import { addEpisode, addPodcast } from './shows';
import { signInAs } from './social';
import { addTeamMember } from './team';
import { addTranscript } from './transcripts';

export const TAKE = toneWav(3, 440, 8000);

/** A Pro creator with the uploads that cost ffmpeg's time, which any number of shows can then use. */
export async function addCreator(server: TestServer) {
  const creator = await signInPro(server);
  await ok(creator.patch('/me', { displayName: 'கயல்விழி', locale: 'ta' }));
  const picture = sharp({ create: { width: 300, height: 300, channels: 3, background: 'teal' } });
  const coverId = await upload(creator, await picture.png().toBuffer(), { kind: 'cover' });
  const colleague = await signInPro(server);
  const { id: sharedId } = await addPodcast(colleague);
  await addTeamMember(server, colleague, sharedId, 'viewer', creator.user.email);
  return { creator, coverId, sharedId, take: await addMedia(server, creator, TAKE) };
}

type Creator = Awaited<ReturnType<typeof addCreator>>;

async function addStudioWork({ creator, take }: Creator, podcastId: string) {
  const draft = await addEpisode(creator, { podcastId, title: 'अगली कड़ी' });
  const voice = segmentOf(take, { name: 'Opening', cuts: [{ startMs: 500, endMs: 1000 }], fadeInMs: 100, marks: [40] });
  const segments = [
    voice,
    segmentOf(take, { kind: 'sfx', trimEndMs: 1000, under: { segmentId: voice.id, atMs: 1200 } }),
    segmentOf(take, { kind: 'music', volume: 0.5, bed: { segmentIds: 'all' } }),
  ];
  const spare = randomUUID();
  const emptied = await addEpisode(creator, { podcastId });
  await ok(arrange(creator, emptied.id, [segmentOf(take, { label: 'Removed' })]));
  await ok(arrange(creator, emptied.id, []));
  const { revision } = await ok(arrange(creator, draft.id, segments));
  await ok(createUpload(creator, TAKE.length, { id: spare }));
  await ok(sendChunk(creator, spare, 0, TAKE.subarray(0, 1000)));
  const sound = await ok(creator.post('/sounds', { sourceId: take.id, name: 'My bell', kind: 'sfx' }));
  const { pathname, searchParams } = new URL(take.audioUrl);
  const signed = { holder: undefined, ...Object.fromEntries(searchParams), name: basename(pathname) };
  return {
    ids: { draft: draft.id, emptied: emptied.id, upload: spare, sound: sound.id },
    fields: { ...signed, revision, segments, sourceId: take.id },
  };
}

async function addAudience(server: TestServer, creator: SignedIn, { id, podcastId }: any) {
  const [listener, heckler] = [await signInAs(server, 'मीरा'), await signInAs(server, 'Heckler')];
  await ok(listener.put(`/shows/${podcastId}/subscription`, {}));
  await ok(listener.post('/devices', { token: randomUUID(), platform: 'android' }));
  await ok(listener.post(`/episodes/${id}/love`));
  await ok(
    listener.post(`/episodes/${id}/plays`, { id: randomUUID(), startedAt: server.clock.now(), secondsPlayed: 2 }),
  );
  const comment = await ok(listener.post(`/episodes/${id}/comments`, { text: 'Lovely 🌊' }));
  const thread = await ok(listener.post('/threads', { podcastId }));
  const message = await ok(listener.post(`/threads/${thread.id}/messages`, { text: "When's the next one?" }));
  await ok(heckler.post('/reports', { kind: 'comment', subjectId: comment.id, reason: 'spam' }));
  await ok(creator.put(`/blocks/${heckler.user.id}`));
  const playlist = await ok(creator.post('/playlists', { name: 'For the train' }));
  await ok(creator.put(`/playlists/${playlist.id}/episodes/${id}`));
  return {
    ids: { comment: comment.id, thread: thread.id, playlist: playlist.id, person: heckler.user.id },
    fields: { subjectId: comment.id, upToId: message.id },
  };
}

async function addReach(creator: SignedIn, show: string) {
  const platform = 'spotify';
  await ok(creator.put(`${show}/distribution/${platform}`, { status: 'submitted' }));
  await ok(creator.put(`${show}/player-colors`, { background: '#000000', accent: '#ffffff' }));
  const { links } = await ok(creator.post(`${show}/links`, { url: 'https://example.org/night-tales' }));
  return { ids: {}, fields: { platform, linkId: links[0].id } };
}

/** Returns the ids of what it made, and values that fit the fields of requests about them. */
export async function addEverything(server: TestServer, owner: Creator) {
  const { creator, coverId, sharedId, take } = owner;
  const { id: podcastId, title } = await addPodcast(creator);
  await ok(creator.patch(`/podcasts/${podcastId}`, { coverId }));
  const chapters = [{ title: 'Opening', startMs: 0, endMs: 2000 }];
  const episode = await addPublishedEpisode(server, creator, { podcastId, chapters, description: 'Fish & <chips>' });
  const scheduled = await addMergedEpisode(server, creator, { podcastId });
  await ok(creator.post(`/episodes/${scheduled.id}/schedule`, { scheduledAt: later(server.clock.now(), DAY) }));
  const transcript = await addTranscript(server, episode.id, ['The lamb went out.']);
  const edits = [{ index: 0, text: 'The lamp went out.' }];
  await ok(creator.patch(transcript, { edits }));

  const members = await addPodcast(creator, { visibility: 'private' });
  await addPublishedEpisode(server, creator, { podcastId: members.id });
  const invited = await ok(creator.post(`/podcasts/${members.id}/listeners`, { email: 'member@example.com' }));
  const { memberId } = await addTeamMember(server, creator, podcastId, 'editor');

  const parts = [
    {
      ids: {
        podcast: podcastId,
        episode: episode.id,
        scheduled: scheduled.id,
        members: members.id,
        take: take.id,
        shared: sharedId,
      },
      fields: {
        ...{ title, coverId, memberId, listenerId: invited.id, transcriptId: basename(transcript), edits },
        ...{ podcastId, podcast: podcastId, episodeId: episode.id, episode: episode.id },
        ...{ pass: 'public', audioId: basename(episode.audioUrl, '.mp3') },
      },
    },
    await addStudioWork(owner, podcastId),
    await addAudience(server, creator, episode),
    await addReach(creator, `/podcasts/${podcastId}`),
  ];
  const all = (key: 'ids' | 'fields') => Object.assign({}, ...parts.map((part) => part[key]));
  return { ids: all('ids') as Record<string, string>, fields: all('fields') };
}
