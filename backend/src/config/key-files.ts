/** Settings that name a key file. It is read at start-up, so that a wrong one stops the start. */
import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const keyFile = <Key>(wanted: string, read: (text: string) => Key) =>
  z.string(wanted).transform((file, check) => {
    try {
      return read(readFileSync(file, 'utf8'));
    } catch {
      check.addIssue(wanted);
      return z.NEVER;
    }
  });

function privateKey(pem: string, type: 'ec' | 'rsa') {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== type) throw new Error(`Not an ${type} key.`);
  return key;
}

const serviceAccountSchema = z
  .object({ project_id: z.string(), client_email: z.string(), private_key: z.string(), token_uri: z.url() })
  .transform((file) => ({
    projectId: file.project_id,
    email: file.client_email,
    key: privateKey(file.private_key, 'rsa'),
    tokenUrl: file.token_uri,
  }));

export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export const googleKeyFile = keyFile("the path of a Google service account's JSON key", (text) =>
  serviceAccountSchema.parse(JSON.parse(text)),
);

export const appleKeyFile = keyFile('the path of a .p8 key from Apple', (text) => privateKey(text, 'ec'));
