/** APNs and FCM as their documents describe them, on this machine. Each refuses what its key did not sign. */
import { once } from 'node:events';
import http from 'node:http';
import http2 from 'node:http2';
import { text } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { createAppleKey, createServiceAccount } from './keys';

type Answer = [status: number, body?: object] | 'hang up';

/** `answers` holds what to say to a token's next messages, in place of taking them. */
async function startService(server: any, judge: (request: any, body: string) => Promise<Answer | { token: string }>) {
  const delivered: any[] = [];
  const answers = new Map<string, Answer[]>();
  const sockets = new Set<any>();
  const hangUp = () => sockets.forEach((socket) => socket.destroy());

  server.on('connection', (socket: any) => sockets.add(socket));
  server.on('request', async (request: any, response: any) => {
    const verdict: any = await judge(request, await text(request).catch(() => '{}'));
    const answer = verdict.token ? answers.get(verdict.token)?.shift() : verdict;
    if (answer === 'hang up') return hangUp();
    if (!answer) delivered.push(verdict);
    const [status, body] = answer ?? [200, verdict.receipt];
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function close() {
    server.close();
    hangUp();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, delivered, answers, close };
}

export async function startApns() {
  const key = createAppleKey();
  const service = await startService(http2.createServer(), async ({ method, url, headers }, body) => {
    const rules = { issuer: 'TEAM123456', algorithms: ['ES256'], maxTokenAge: '1h' };
    const signed = await jwtVerify(headers.authorization.replace('bearer ', ''), key.publicKey, rules).catch(
      () => null,
    );
    if (signed?.protectedHeader.kid !== 'KEY1234567') return [403, { reason: 'InvalidProviderToken' }];
    if (headers['apns-topic'] !== 'app.mynah') return [400, { reason: 'BadTopic' }];
    if (Buffer.byteLength(body) > 4096) return [413, { reason: 'PayloadTooLarge' }];
    const token = method === 'POST' && /^\/3\/device\/([^/?]+)$/.exec(url)?.[1];
    return token ? { token, headers, payload: JSON.parse(body) } : [404, { reason: 'BadPath' }];
  });
  const env = {
    APNS_URL: service.url,
    APNS_KEY_FILE: key.file,
    APNS_KEY_ID: 'KEY1234567',
    APPLE_TEAM_ID: 'TEAM123456',
  };
  return { ...service, env };
}

export function fcmError(code: number, errorCode: string, field?: string): Answer {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...(field ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] }] : []),
  ];
  return [code, { error: { code, message: errorCode, details } }];
}

export async function startFcm() {
  const service = await startService(http.createServer(), async ({ url, headers }, body): Promise<any> => {
    if (url === '/token')
      return account.grant(body).then(
        (access) => [200, access],
        () => [400, { error: 'invalid_grant' }],
      );
    if (!account.accepts(headers.authorization))
      return [401, { error: { code: 401, message: 'Invalid credentials.' } }];
    if (url !== '/v1/projects/mynah-test/messages:send') return [404, { error: { code: 404, message: 'Not found.' } }];
    return { ...JSON.parse(body).message, receipt: { name: 'projects/mynah-test/messages/1' } };
  });
  const account = createServiceAccount(`${service.url}/token`, 'https://www.googleapis.com/auth/firebase.messaging');
  return { ...service, accessTokens: account.tokens, env: { FCM_URL: service.url, FCM_KEY_FILE: account.file } };
}
