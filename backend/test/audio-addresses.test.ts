import { sourceIdOf } from '@mynah/core/arrangement/source-url';
import { beforeAll, expect, test } from 'vitest';
import { HOUR } from '../src/time';
import { addMedia, toneWav } from './support/media';
import { useServer, type SignedIn } from './support/server';

const server = useServer();
const TAKE = toneWav(1);
const LAST = TAKE.length - 1;
let user: SignedIn, media: any;

beforeAll(async () => {
  server.clock.set(new Date(new Date().setUTCHours(24, 10)));
  user = await server.signIn();
  media = await addMedia(server, user, TAKE);
});

const play = (headers?: object) => server.guest.get(media.audioUrl, headers);

test('HEAD tells a player on any page the length and type', async () => {
  const { status, headers } = await server.guest.call('HEAD', media.audioUrl);

  expect(status).toBe(200);
  expect(sourceIdOf(media.audioUrl)).toBe(media.id);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': `${TAKE.length}`,
    'content-type': 'audio/wav',
    'accept-ranges': 'bytes',
    'access-control-allow-origin': '*',
    'cache-control': expect.stringMatching(/^private, max-age=\d{5}/),
  });
});

test.each([
  ['bytes=0-0', 0, 0],
  ['bytes=100-199', 100, 199],
  ['bytes=30000-', 30_000, LAST],
  ['bytes=30000-999999', 30_000, LAST],
  ['bytes=-128', LAST - 127, LAST],
  ['bytes=-999999', 0, LAST],
])('%s gives those bytes', async (range, start, end) => {
  const { status, headers, body } = await play({ range });

  expect([status, headers.get('content-type')]).toEqual([206, 'audio/wav']);
  expect(headers.get('content-range')).toBe(`bytes ${start}-${end}/${TAKE.length}`);
  expect(TAKE.subarray(start, end + 1).equals(body)).toBe(true);
});

test.each([{ range: 'seconds=1-2' }, { range: 'bytes=0-1,9-10' }, { range: 'bytes=0-1', 'if-range': '"other"' }])(
  '%o gives the whole file',
  async (headers) => {
    const { status, body } = await play(headers);
    expect([status, body.length]).toEqual([200, TAKE.length]);
  },
);

test('a range past the end is refused with the length', async () => {
  const { status, headers } = await play({ range: `bytes=${TAKE.length}-` });
  expect([status, headers.get('content-range')]).toEqual([416, `bytes */${TAKE.length}`]);
});

test('a player that has the file is not sent it again', async () => {
  const etag = (await play()).headers.get('etag');

  expect(await play({ 'if-none-match': etag })).toMatchObject({ status: 304 });
  expect(await play({ 'if-range': etag, range: 'bytes=0-1' })).toMatchObject({ status: 206 });
});

test('an address opens its own audio only, and only as it was given', async () => {
  const other = await addMedia(server, user, TAKE);
  const changed = [
    media.audioUrl.split('?')[0],
    media.audioUrl.replace(media.id, other.id),
    media.audioUrl.replace('expires=', 'expires=9'),
    media.audioUrl.replace('.wav', '.html'),
    media.audioUrl.slice(0, -1),
  ];
  for (const address of changed) expect(await server.guest.get(address)).toMatchObject({ status: 404 });
});

test('an address stays the same for hours, works for hours more, and then expires', async () => {
  const address = async () => (await user.get(`/media/${media.id}`)).body.audioUrl;
  server.clock.advance(5 * HOUR);
  expect(await address()).toBe(media.audioUrl);

  server.clock.advance(6 * HOUR);
  expect(await play()).toMatchObject({ status: 200 });

  server.clock.advance(HOUR);
  expect(await play()).toMatchObject({ status: 403, body: { error: { code: 'address_expired' } } });
  expect(await server.guest.get(await address())).toMatchObject({ status: 200 });
});
