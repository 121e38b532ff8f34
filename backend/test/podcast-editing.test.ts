import { LIMITS } from '@mynah/core/limits';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { mediaKey } from '../src/services/media/media';
import { DAY, HOUR, later } from '../src/time';
import { refusal, type Client } from './support/client';
import { addMedia, arrange, createUpload, segmentOf, toneWav, upload } from './support/media';
import { addMergedEpisode, addPublishedEpisode } from './support/publishing';
import { useServer } from './support/server';
import { addEpisode, addPodcast } from './support/shows';

const server = useServer();

const picture = (width: number, height: number, background = 'blue') =>
  sharp({ create: { width, height, channels: 4, background } });

async function addCover(user: Client, file: Buffer) {
  const id = await upload(user, file, { kind: 'cover' });
  await server.runJob('takeInUpload', { id });
  return (await user.get(`/media/${id}`)).body;
}

test('an edit changes what it names and nothing else', async () => {
  const creator = await server.signIn();
  const podcast = await addPodcast(creator, { description: 'Kept', visibility: 'private' });
  const change = { category: 'Arts', language: 'ta', explicit: true, trackingPrefix: 'https://example.org/e' };
  expect((await creator.patch(`/podcasts/${podcast.id}`, change)).body).toEqual({ ...podcast, ...change });
  expect((await creator.patch(`/podcasts/${podcast.id}`, { trackingPrefix: ' ' })).body.trackingPrefix).toBeNull();

  const faults = [
    ...['http://example.org/', 'example.org', 'https://', 'https://a.org/b c'].map((text) => ['trackingPrefix', text]),
    ...['javascript:alert(1)', 'my site'].map((text) => ['websiteUrl', text]),
  ];
  for (const [field, text] of faults) {
    const { body } = await creator.patch(`/podcasts/${podcast.id}`, { [field]: text });
    expect(body.error.message, text).toMatch(new RegExp(`^${field}: Give a web address`));
  }
});

describe('a cover', () => {
  async function served(file: Buffer) {
    const creator = await server.signIn();
    const podcast = await addPodcast(creator);
    const { body } = await creator.patch(`/podcasts/${podcast.id}`, { coverId: (await addCover(creator, file)).id });
    expect(body.coverUrl).not.toBe(podcast.coverUrl);
    const cover = sharp((await server.guest.get(body.coverUrl)).body);
    const colourAt = async (left: number, top: number) =>
      [...(await cover.clone().extract({ left, top, width: 1, height: 1 }).raw().toBuffer())].map((value) =>
        Math.round(value / 255),
      );
    return { metadata: await cover.metadata(), colourAt };
  }

  test('from a phone is turned upright, cropped square and stripped of its location', async () => {
    const photo = await picture(1200, 800)
      .composite([{ input: await picture(600, 800, 'red').png().toBuffer(), gravity: 'west' }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '19/1 4/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { metadata, colourAt } = await served(photo);
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1400, height: 1400, space: 'srgb', channels: 3 });
    expect(metadata.exif).toBeUndefined();
    expect(await colourAt(1300, 100)).toEqual([1, 0, 0]);
    expect(await colourAt(100, 1300)).toEqual([0, 0, 1]);
  });

  test('with transparency gets a white ground, and one made for print becomes RGB', async () => {
    const clear = await served(await picture(500, 500, 'transparent').png().toBuffer());
    expect(await clear.colourAt(700, 700)).toEqual([1, 1, 1]);
    const print = await served(await picture(500, 500).toColourspace('cmyk').jpeg().toBuffer());
    expect(print.metadata).toMatchObject({ space: 'srgb', channels: 3 });
  });

  test.each<[string, () => Buffer | Promise<Buffer>]>([
    ['heic_picture', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['not_picture', () => toneWav()],
    ['not_picture', () => Buffer.alloc(0)],
    ['not_picture', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="900" height="900"/>')],
    ['damaged_picture', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000)],
    ['cover_too_small', () => picture(900, 120).png().toBuffer()],
  ])('is refused as %s', async (reasonCode, file) => {
    const creator = await server.signIn();
    const media = await addCover(creator, await file());
    expect(media).toMatchObject({ status: 'rejected', reasonCode });
    const reply = await creator.patch(`/podcasts/${(await addPodcast(creator)).id}`, { coverId: media.id });
    expect(reply).toMatchObject(refusal(400, 'unknown_cover'));
  });

  test('must be the creator’s own, and within the size limit', async () => {
    const [creator, other] = [await server.signIn(), await server.signIn()];
    const { id: coverId } = await addCover(other, await picture(400, 400).png().toBuffer());
    const reply = await creator.patch(`/podcasts/${(await addPodcast(creator)).id}`, { coverId });
    expect(reply).toMatchObject(refusal(400, 'unknown_cover'));
    const tooLarge = await createUpload(creator, LIMITS.coverBytes + 1, { kind: 'cover' });
    expect(tooLarge).toMatchObject(refusal(413, 'cover_too_large'));
  });
});

describe('deleting a podcast', () => {
  test('needs its title, and then the feed answers 410 and nothing more goes out', async () => {
    const creator = await server.signIn();
    const { id: podcastId, rssUrl, coverUrl } = await addPodcast(creator, { title: 'Asha’s Tales' });
    const { audioUrl } = await addPublishedEpisode(server, creator, { podcastId });
    const due = await addMergedEpisode(server, creator, { podcastId });
    await creator.post(`/episodes/${due.id}/schedule`, { scheduledAt: later(server.clock.now(), HOUR) });

    const path = `/podcasts/${podcastId}`;
    expect((await creator.delete(path)).status).toBe(400);
    expect(await creator.delete(path, { title: 'Asha' })).toMatchObject(refusal(400, 'wrong_title'));
    expect((await server.guest.get(rssUrl)).status).toBe(200);

    expect((await creator.delete(path, { title: "Asha's Tales " })).status).toBe(204);
    expect((await creator.get('/podcasts')).body).toEqual([]);
    for (const address of [rssUrl, coverUrl, audioUrl]) expect((await server.guest.get(address)).status).toBe(410);
    server.clock.advance(HOUR);
    await server.runJob('publishDueEpisodes');
    const { status } = await server.ctx.db
      .selectFrom('episodes')
      .selectAll()
      .where('id', '=', due.id)
      .executeTakeFirstOrThrow();
    expect(status).toBe('scheduled');
  });

  test('erases its rows and files after 30 days, but no audio that another podcast uses', async () => {
    const creator = await server.signIn();
    const cover = await addCover(creator, await picture(400, 400).png().toBuffer());
    const podcast = await addPodcast(creator, { coverId: cover.id });
    const [own, shared] = [await addMedia(server, creator), await addMedia(server, creator)];
    const draft = await addEpisode(creator, { podcastId: podcast.id });
    await arrange(creator, draft.id, [segmentOf(own), segmentOf(shared, { order: 1 })]);
    await arrange(creator, (await addEpisode(creator)).id, [segmentOf(shared)]);
    const { audioUrl } = await addPublishedEpisode(server, creator, { podcastId: podcast.id });
    await creator.delete(`/podcasts/${podcast.id}`, { title: podcast.title });

    const isStored = (id: string) =>
      server.ctx.integrations.storage.withFile(mediaKey(id), async () => true).catch(() => false);
    async function after(ms: number) {
      server.clock.advance(ms);
      await server.runJob('purgeDeletedPodcasts');
      const files = await Promise.all([cover.id, own.id, audioUrl.slice(-40, -4), shared.id].map(isStored));
      return { feed: (await server.guest.get(podcast.rssUrl)).status, files };
    }
    expect(await after(29 * DAY)).toEqual({ feed: 410, files: [true, true, true, true] });
    expect(await after(DAY)).toEqual({ feed: 404, files: [false, false, false, true] });
  });
});
