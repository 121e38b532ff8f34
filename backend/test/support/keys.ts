/** Keys as Apple and Google hand them out, made here and known only to the tests' own servers. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { jwtVerify } from 'jose';
import { inject } from 'vitest';

const PEM = { type: 'pkcs8', format: 'pem' } as const;

function save(text: string | Buffer) {
  const file = path.join(inject('scratchDir'), randomUUID());
  writeFileSync(file, text);
  return file;
}

export function createAppleKey() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { file: save(privateKey.export(PEM)), publicKey };
}

/** A service account whose tokens come from `tokenUrl`. The server there answers with `grant(its request's body)`. */
export function createServiceAccount(tokenUrl: string, scope: string) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const email = 'server@mynah-test.example.com';
  const key = { project_id: 'mynah-test', client_email: email, private_key: privateKey.export(PEM) };
  const tokens = new Set<string>();
  return {
    file: save(JSON.stringify({ ...key, type: 'service_account', token_uri: tokenUrl })),
    tokens,
    accepts: (authorization = '') => tokens.has(authorization.replace('Bearer ', '')),
    /** Rejects unless the account signed the request. */
    async grant(body: string) {
      const form = new URLSearchParams(body);
      const rules = { issuer: email, audience: tokenUrl, algorithms: ['RS256'], maxTokenAge: '1h' };
      const { payload } = await jwtVerify(form.get('assertion')!, publicKey, rules);
      const isProper = form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
      if (!isProper || payload.scope !== scope) throw new Error('invalid_grant');
      const token = randomUUID();
      tokens.add(token);
      return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
    },
  };
}
