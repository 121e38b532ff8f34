import { join } from 'node:path';
import type { Settings } from '../../config/settings';
import { OperatorError } from '../../errors';
import { folderStorage } from './folder';
import { s3Storage } from './s3';
import type { Storage } from './storage';

export function createStorage(settings: Settings): Storage {
  const { s3Bucket: bucket, s3Endpoint: endpoint, s3Region: region } = settings;
  const { s3AccessKeyId: accessKeyId, s3SecretAccessKey: secretAccessKey } = settings;
  if (bucket && accessKeyId && secretAccessKey) {
    return s3Storage({ bucket, endpoint, region, accessKeyId, secretAccessKey });
  }
  if (bucket ?? endpoint ?? accessKeyId ?? secretAccessKey) {
    throw new OperatorError('To keep media in S3, set all of S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  return folderStorage(join(settings.dataDir, 'storage'));
}
