import { NEW_EPISODES_CHANNEL } from '@mynah/core/api/devices';
import { z } from 'zod';
import type { ServiceAccount } from '../../config/key-files';
import { googleCaller } from '../google-account';
import { HOLD_SECONDS, type PushResult, type PushSender } from './sender';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const detailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});

const refusalSchema = z.object({ error: z.object({ message: z.string(), details: detailSchema.array().default([]) }) });

function outcomeOf(status: number, details: z.infer<typeof detailSchema>[]): PushResult['outcome'] {
  const code = details.find(({ errorCode }) => errorCode)?.errorCode;
  const blamesOnlyToken = details
    .flatMap((each) => each.fieldViolations)
    .every(({ field }) => field === 'message.token');
  if (code === 'UNREGISTERED' || (code === 'INVALID_ARGUMENT' && blamesOnlyToken)) return 'dead';
  return status === 401 || status === 429 || status >= 500 ? 'deferred' : 'refused';
}

export function fcmSender(account: ServiceAccount, origin: string): PushSender {
  const call = googleCaller(account, SCOPE);
  const url = new URL(`/v1/projects/${account.projectId}/messages:send`, origin).href;

  return async (token, { title, body, episodeId }) => {
    const android = { ttl: `${HOLD_SECONDS}s`, notification: { tag: episodeId, channel_id: NEW_EPISODES_CHANNEL } };
    const response = await call(url, {
      message: { token, notification: { title, body }, data: { episodeId }, android },
    });
    const reply: unknown = await response.json();
    if (response.ok) return { outcome: 'sent' };

    const { message, details } = refusalSchema.parse(reply).error;
    return { outcome: outcomeOf(response.status, details), reason: `FCM: ${message}` };
  };
}
