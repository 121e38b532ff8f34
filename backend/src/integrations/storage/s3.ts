import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { withScratchFile } from '../../scratch';
import { S3Uploads } from './s3-uploads';
import type { ByteRange, Storage } from './storage';

export interface S3Settings {
  bucket: string;
  region: string;
  /** Left out for Amazon's own. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Media in an S3-compatible store, for several machines. */
export function s3Storage({ bucket: Bucket, region, endpoint, ...credentials }: S3Settings): Storage {
  const config: S3ClientConfig = {
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Many compatible stores refuse the checksums that the SDK adds by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  };
  // Each listener holds a connection for as long as they take to read, so the SDK's pool of 50 would run out.
  const agent = { keepAlive: true, maxSockets: Infinity };
  const client = new S3({
    ...config,
    requestHandler: {
      httpAgent: agent,
      httpsAgent: agent,
      connectionTimeout: 10_000,
      requestTimeout: 120_000,
      throwOnRequestTimeout: true,
    },
  });
  const uploads = () => new S3Uploads(Bucket, { ...config, requestHandler: client.config.requestHandler });

  async function read(Key: string, range?: ByteRange) {
    const { Body } = await client.getObject({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` });
    return Body as Readable;
  }

  return {
    read,
    uploads,

    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body } }).done();
    },

    withFile: (key, use) =>
      withScratchFile(async (path) => {
        await pipeline(await read(key), createWriteStream(path));
        return use(path);
      }),

    remove: (key) => uploads().discard(key),

    keepUpload: (key) => uploads().complete(key),
  };
}
