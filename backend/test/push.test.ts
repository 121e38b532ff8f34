import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/config/settings';
import { createPushSenders } from '../src/integrations/push/create-senders';
import { DAY, HOUR, later, MINUTE } from '../src/time';
import { refusal } from './support/client';
import { TEST_ENVIRONMENT } from './support/environment';
import { createAppleKey, createServiceAccount } from './support/keys';
import { addMergedEpisode, addPublishedEpisode } from './support/publishing';
import { fcmError, startApns, startFcm } from './support/push-services';
import { useServer, type SignedIn } from './support/server';
import { addPodcast } from './support/shows';

const apns = await startApns();
const fcm = await startFcm();
const server = useServer({ env: { ...apns.env, ...fcm.env } });
let creator: SignedIn;
let show: any;

afterAll(() => [apns, fcm].forEach(({ close }) => close()));

beforeEach(async () => {
  apns.delivered.length = fcm.delivered.length = 0;
  creator = await server.signIn();
  show = await addPodcast(creator);
});

async function subscriber(platform = 'ios', { notify = true, email = undefined as string | undefined } = {}) {
  const listener = await server.signIn(email);
  const token = randomBytes(32).toString('hex');
  expect(await listener.put(`/shows/${show.id}/subscription`, { notify })).toMatchObject({ status: 200 });
  expect(await listener.post('/devices', { token, platform })).toMatchObject({ status: 204 });
  return { ...listener, token };
}

async function publish(details = {}) {
  const episode = await addPublishedEpisode(server, creator, { podcastId: show.id, ...details });
  await server.runJobs();
  return episode;
}

function retryAfter(ms: number) {
  server.clock.advance(ms);
  return server.runJob('sendPushes');
}

const tokensOf = (...holders: { token: string }[]) => holders.map(({ token }) => token).sort();
const notified = () => tokensOf(...apns.delivered, ...fcm.delivered);
const sendersWith = (env: object) => createPushSenders(readSettings({ ...TEST_ENVIRONMENT, ...env }));

describe('a new episode', () => {
  test('reaches each platform in the form that its phone opens, with the longest titles', async () => {
    show = await addPodcast(creator, { title: 'க'.repeat(120) });
    const [iphone, android] = [await subscriber('ios'), await subscriber('android')];
    const { id: episodeId, title: body } = await publish({ title: '"ह'.repeat(100) });

    expect(apns.delivered).toMatchObject([
      {
        token: iphone.token,
        headers: { 'apns-push-type': 'alert', 'apns-collapse-id': episodeId },
        payload: { aps: { alert: { title: show.title, body } }, body: { episodeId } },
      },
    ]);
    expect(fcm.delivered).toMatchObject([
      {
        token: android.token,
        notification: { title: show.title, body },
        data: { episodeId },
        android: { notification: { tag: episodeId, channel_id: 'new-episodes' } },
      },
    ]);
  });

  test('notifies only subscribers with the bell on, at its time, and not when it is published again', async () => {
    const wanting = await subscriber();
    await subscriber('ios', { notify: false });
    await (await subscriber()).delete(`/shows/${show.id}/subscription`);
    const { id } = await addMergedEpisode(server, creator, { podcastId: show.id });
    await creator.post(`/episodes/${id}/schedule`, { scheduledAt: later(server.clock.now(), HOUR) });
    await server.runJobs();
    expect(notified()).toEqual([]);

    server.clock.advance(HOUR);
    await server.runJobs();
    await creator.post(`/episodes/${id}/draft`);
    expect(await creator.post(`/episodes/${id}/publish`)).toMatchObject({ status: 200 });
    await server.runJobs();
    await retryAfter(DAY);
    expect(notified()).toEqual(tokensOf(wanting));
  });

  test('of a private show passes over a revoked listener', async () => {
    show = await addPodcast(creator, { visibility: 'private' });
    const invite = async (email: string) => (await creator.post(`/podcasts/${show.id}/listeners`, { email })).body;
    const [kept, revoked] = [await invite('kept@example.com'), await invite('revoked@example.com')];
    const member = await subscriber('ios', kept);
    await subscriber('ios', revoked);
    await creator.delete(`/podcasts/${show.id}/listeners/${revoked.id}`);
    await publish();
    expect(notified()).toEqual(tokensOf(member));
  });

  test('goes to thousands in batches, once each, though its jobs repeat and overlap', async () => {
    const sent: string[] = [];
    const { integrations, db } = server.ctx;
    const { push } = integrations;
    onTestFinished(() => void (integrations.push = push));
    integrations.push = { ios: async (token) => (sent.push(token), { outcome: 'sent' }) };
    await sql`
      with crowd as (insert into users (email) select n || '@crowd.test' from generate_series(1, 2300) n returning id),
        signed_in as (insert into sessions select id, id, 'infinity' from crowd),
        subscribed as (insert into subscriptions select id, ${show.id}, true, now() from crowd)
      insert into devices (token, platform, session_hash) select id, 'ios', id from crowd`.execute(db);

    const { id } = await addPublishedEpisode(server, creator, { podcastId: show.id });
    for (const job of ['continueAnnouncement', 'sendPushes'] as const) {
      await Promise.all([server.runJob(job, { id }), server.runJob(job, { id })]);
    }
    await server.runJobs();
    expect([sent.length, new Set(sent).size]).toEqual([2300, 2300]);
  });
});

describe('a device', () => {
  test('moves to the account that signs in on it', async () => {
    const first = await subscriber();
    const second = await server.signIn();
    await second.post('/devices', { token: first.token, platform: 'ios' });
    await publish();
    expect(notified()).toEqual([]);

    await first.post('/auth/signout');
    await second.put(`/shows/${show.id}/subscription`, {});
    await publish();
    expect(notified()).toEqual(tokensOf(first));
  });

  test('ends with its session, when it asks, and when its token is replaced', async () => {
    await (await subscriber()).post('/auth/signout');
    await server.guest.delete('/devices', { token: (await subscriber()).token });
    await (await subscriber()).post('/devices', { token: 'abc123', platform: 'ios' });
    await publish();
    expect(notified()).toEqual(['abc123']);
  });

  test('needs an account, a platform and a plausible token', async () => {
    const device = { token: 'abc', platform: 'ios' };
    expect(await server.guest.post('/devices', device)).toMatchObject(refusal(401, 'unauthorized'));
    for (const fault of [{ platform: 'web' }, { token: '' }, { token: 'a b' }, { token: 'a'.repeat(1025) }]) {
      expect(await creator.post('/devices', { ...device, ...fault })).toMatchObject(refusal(400, 'invalid_input'));
    }
  });
});

describe('when a service does not take a message', () => {
  test('it is tried again later, and nobody else hears twice', async () => {
    const spared = [await subscriber('ios'), await subscriber('android')];
    const [iphone, android] = [await subscriber('ios'), await subscriber('android')];
    apns.answers.set(iphone.token, [[503, { reason: 'ServiceUnavailable' }], 'hang up']);
    fcm.answers.set(android.token, [fcmError(429, 'QUOTA_EXCEEDED'), 'hang up']);
    await publish();
    await retryAfter(2 * MINUTE);
    await retryAfter(2 * MINUTE);
    expect(notified()).toEqual(tokensOf(...spared));

    await retryAfter(2 * MINUTE);
    expect(notified()).toEqual(tokensOf(...spared, iphone, android));
  });

  test('credentials that it calls old are renewed, and otherwise reused', async () => {
    const [iphone] = [await subscriber('ios'), await subscriber('android'), await subscriber('android')];
    await publish();
    await publish();
    apns.answers.set(iphone.token, [[403, { reason: 'ExpiredProviderToken' }]]);
    fcm.accessTokens.clear();
    await publish();
    await retryAfter(2 * MINUTE);

    const [first, second, third] = apns.delivered.map(({ headers }) => headers.authorization);
    expect([first === second, second === third]).toEqual([true, false]);
    expect([notified().length, fcm.accessTokens.size]).toEqual([9, 1]);
  });

  test('dead tokens are removed, and others kept', async () => {
    const cases: [string, any, isKept: boolean][] = [
      ['ios', [410, { reason: 'Unregistered', timestamp: Date.now() }], false],
      ['ios', [400, { reason: 'BadDeviceToken' }], false],
      ['ios', [400, { reason: 'DeviceTokenNotForTopic' }], true],
      ['android', fcmError(404, 'UNREGISTERED'), false],
      ['android', fcmError(400, 'INVALID_ARGUMENT'), false],
      ['android', fcmError(400, 'INVALID_ARGUMENT', 'message.android.ttl'), true],
      ['android', fcmError(403, 'SENDER_ID_MISMATCH'), true],
    ];
    const kept = [];
    for (const [platform, answer, isKept] of cases) {
      const listener = await subscriber(platform);
      (platform === 'ios' ? apns : fcm).answers.set(listener.token, [answer]);
      if (isKept) kept.push(listener);
    }
    await publish();
    await retryAfter(HOUR);
    expect(notified()).toEqual([]);
    await publish();
    expect(notified()).toEqual(tokensOf(...kept));
  });

  test('trying ends after eight times, or when the episode is withdrawn', async () => {
    const { token } = await subscriber();
    apns.answers.set(token, Array(9).fill([500, { reason: 'InternalServerError' }]));
    await publish();
    for (let day = 0; day < 9; day++) await retryAfter(DAY);
    expect(apns.answers.get(token)).toHaveLength(1);

    await creator.post(`/episodes/${(await publish()).id}/draft`);
    await retryAfter(HOUR);
    expect(notified()).toEqual([]);
  });
});

describe('setting up', () => {
  test('the app is told which platforms have a sender', async () => {
    expect((await server.guest.get('/devices/platforms')).body).toEqual(['ios', 'android']);
    expect(sendersWith({})).toEqual({});
  });

  test('a missing setting or a wrong kind of key stops the start', () => {
    expect(() => sendersWith({ ...apns.env, APPLE_TEAM_ID: '' })).toThrow(
      'Set APPLE_TEAM_ID to go with APNS_KEY_FILE.',
    );
    expect(() => sendersWith({ ...fcm.env, FCM_KEY_FILE: apns.env.APNS_KEY_FILE })).toThrow('Set FCM_KEY_FILE to the');
  });

  test("the services refuse another's key", async () => {
    const keys = {
      APNS_KEY_FILE: createAppleKey().file,
      FCM_KEY_FILE: createServiceAccount(`${fcm.url}/token`, '').file,
    };
    const { ios, android } = sendersWith({ ...apns.env, ...fcm.env, ...keys });
    const message = { title: 'Night Tales', body: 'The Lighthouse', episodeId: show.id };
    expect(await ios!('abc', message)).toEqual({ outcome: 'deferred', reason: 'APNs: InvalidProviderToken' });
    await expect(android!('abc', message)).rejects.toThrow('invalid_grant');
  });
});
