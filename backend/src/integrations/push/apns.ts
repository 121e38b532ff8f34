import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE, SECOND } from '../../time';
import { renewingToken } from '../renewing-token';
import { http2Poster } from './http2';
import { HOLD_SECONDS, type PushResult, type PushSender } from './sender';

/** Apple refuses a token that is over an hour old, and a new one within 20 minutes of the last. */
const TOKEN_LIFETIME_MS = 40 * MINUTE;

const refusalSchema = z.object({ reason: z.string() });

interface ApnsSettings {
  apnsUrl: string;
  appId: string;
  apnsKeyFile: KeyObject;
  apnsKeyId: string;
  appleTeamId: string;
}

function outcomeOf(status: number, reason: string): PushResult['outcome'] {
  if (status === 410 || reason === 'BadDeviceToken') return 'dead';
  return status === 429 || status >= 500 || /ProviderToken|IdleTimeout/.test(reason) ? 'deferred' : 'refused';
}

export function apnsSender({ apnsUrl, appId, apnsKeyFile, apnsKeyId, appleTeamId }: ApnsSettings): PushSender {
  const post = http2Poster(apnsUrl);
  const providerToken = renewingToken(async () => ({
    token: await new SignJWT({ iss: appleTeamId })
      .setProtectedHeader({ alg: 'ES256', kid: apnsKeyId })
      .setIssuedAt()
      .sign(apnsKeyFile),
    lifetimeMs: TOKEN_LIFETIME_MS,
  }));

  return async (token, { title, body, episodeId }) => {
    const bearer = await providerToken.get();
    const headers = {
      authorization: `bearer ${bearer}`,
      'apns-topic': appId,
      'apns-push-type': 'alert',
      'apns-collapse-id': episodeId,
      'apns-expiration': Math.round(Date.now() / SECOND) + HOLD_SECONDS,
    };
    // On iOS, expo-notifications hands the app what is under `body` as the notification's data.
    const payload = { aps: { alert: { title, body }, sound: 'default' }, body: { episodeId } };
    const reply = await post(`/3/device/${encodeURIComponent(token)}`, headers, payload);
    if (reply.status === 200) return { outcome: 'sent' };

    const { reason } = refusalSchema.parse(JSON.parse(reply.body));
    if (reason === 'ExpiredProviderToken') providerToken.discard(bearer);
    return { outcome: outcomeOf(reply.status, reason), reason: `APNs: ${reason}` };
  };
}
