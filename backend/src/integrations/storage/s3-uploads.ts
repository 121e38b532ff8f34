import type { Readable } from 'node:stream';
import { NoSuchKey, NoSuchUpload, NotFound, type S3ClientConfig } from '@aws-sdk/client-s3';
import { sum } from '@mynah/core/numbers';
import { S3Store, type MetadataValue } from '@tus/s3-store';
import { ERRORS, Upload } from '@tus/server';

const isMissing = (error: unknown) =>
  error instanceof NoSuchKey || error instanceof NoSuchUpload || error instanceof NotFound;

/**
 * The tus store of one request. One for the whole server would remember uploads that another machine has since
 * restarted, and would let a few slow senders use up its limit of parts in flight.
 */
export class S3Uploads extends S3Store {
  private lastPart: Promise<unknown> = Promise.resolve();

  constructor(bucket: string, config: S3ClientConfig) {
    super({ s3ClientConfig: { ...config, bucket }, maxConcurrentPartUploads: 2 });
  }

  /** The offset is the sum of the stored parts, so a part must never be stored after one that failed. */
  private inOrder(send: () => Promise<string>) {
    const sent = this.lastPart.then(send);
    this.lastPart = sent;
    return sent;
  }

  protected override uploadPart(metadata: MetadataValue, body: Readable | Buffer, partNumber: number) {
    return this.inOrder(() => super.uploadPart(metadata, body, partNumber));
  }

  protected override uploadIncompletePart(id: string, body: Readable) {
    return this.inOrder(() => super.uploadIncompletePart(id, body));
  }

  private async joinedSize(id: string) {
    try {
      return (await this.client.headObject({ Bucket: this.bucket, Key: id })).ContentLength;
    } catch (error) {
      if (isMissing(error)) return undefined;
      throw error;
    }
  }

  /**
   * The library takes any fault for a lost upload, and a missing list of parts for a finished one. But a store can be
   * down, a bucket's rules can drop the parts, and some stores go on listing no parts after joining them.
   */
  override async getUpload(id: string) {
    try {
      const { file } = await this.getMetadata(id);
      const joined = await this.joinedSize(id);
      if (joined !== undefined) return new Upload({ ...file, offset: joined });
      const parts = await this.retrieveParts(id);
      const rest = (await this.getIncompletePartSize(id)) ?? 0;
      return new Upload({ ...file, offset: sum(parts.map(({ Size = 0 }) => Size)) + rest });
    } catch (error) {
      throw isMissing(error) ? Object.assign(error, ERRORS.FILE_NOT_FOUND) : error;
    }
  }

  /** Joins the parts, if the server that stored the last one did not get to it. */
  async complete(id: string) {
    if ((await this.joinedSize(id)) !== undefined) return;
    await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
  }

  /** Removes whatever there is of an upload or of the object that it became. */
  async discard(id: string) {
    try {
      const { 'upload-id': UploadId } = await this.getMetadata(id);
      await this.client.abortMultipartUpload({ Bucket: this.bucket, Key: id, UploadId });
    } catch (error) {
      if (!isMissing(error)) throw error;
    }
    const keys = [id, this.infoKey(id), this.partKey(id, true)];
    await Promise.all(keys.map((Key) => this.client.deleteObject({ Bucket: this.bucket, Key })));
  }
}
