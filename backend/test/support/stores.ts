import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import type { Storage } from '../../src/integrations/storage/storage';

/** TEST_S3_URL is `http://key:secret@host:port` of a throw-away store. Each call makes a new bucket in it. */
export async function s3Environment() {
  const { origin, username, password } = new URL(process.env.TEST_S3_URL!);
  const bucket = `test-${randomUUID()}`;
  const credentials = { accessKeyId: username, secretAccessKey: password };
  const client = new S3({ endpoint: origin, region: 'us-east-1', forcePathStyle: true, credentials });
  await client.createBucket({ Bucket: bucket });
  return { S3_BUCKET: bucket, S3_ENDPOINT: origin, S3_ACCESS_KEY_ID: username, S3_SECRET_ACCESS_KEY: password };
}

/** Each kind of storage at hand, with the settings that choose it. */
export const STORES = [
  { name: 'a folder', environment: async () => ({}) },
  ...(process.env.TEST_S3_URL ? [{ name: 'S3', environment: s3Environment }] : []),
];

export const isStored = (storage: Storage, key: string) => storage.withFile(key, async () => true).catch(() => false);
