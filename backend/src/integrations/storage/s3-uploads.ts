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
  private partCount = 0;

  constructor(bucket: string, config: S3ClientConfig) {
    super({ s3ClientConfig: { ...config, bucket }, maxConcurrentPartUploads: 2 });
  }

  /** The offset is the sum of the stored parts, so a part must never be stored after one that failed. */
  private inOrder(send: () => Promise<string>) {
    const sent = this.lastPart.then(send);
    this.lastPart = sent;
    return sent;
  }

  protected override async retrieveParts(id: string, marker?: string) {
    const parts = await super.retrieveParts(id, marker);
    this.partCount = parts.length;
    return parts;
  }

  protected override uploadPart(metadata: MetadataValue, body: Readable | Buffer, partNumber: number) {
    return this.inOrder(async () => {
      const etag = await super.uploadPart(metadata, body, partNumber);
      this.partCount = partNumber;
      await super.deleteIncompletePart(metadata.file.id);
      return etag;
    });
  }

  /**
   * Bytes too few for a part wait in an object, which the library deletes before it has stored them again. Here it
   * stays, so that a fault loses nothing acknowledged, and says which part it follows, so that it never counts twice.
   */
  protected override uploadIncompletePart(id: string, Body: Readable) {
    return this.inOrder(async () => {
      const Metadata = { follows: `${this.partCount}` };
      return (await this.client.putObject({ Bucket: this.bucket, Key: this.partKey(id, true), Body, Metadata })).ETag!;
    });
  }

  protected override async deleteIncompletePart() {}

  protected override async getIncompletePartSize(id: string) {
    const rest = await this.find(this.partKey(id, true));
    return rest?.Metadata?.follows === `${this.partCount}` ? rest.ContentLength : undefined;
  }

  protected override async getIncompletePart(id: string) {
    return (await this.getIncompletePartSize(id)) ? super.getIncompletePart(id) : undefined;
  }

  private async find(Key: string) {
    try {
      return await this.client.headObject({ Bucket: this.bucket, Key });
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
      const joined = await this.find(id);
      if (joined) return new Upload({ ...file, offset: joined.ContentLength ?? 0 });
      const parts = await this.retrieveParts(id);
      const rest = (await this.getIncompletePartSize(id)) ?? 0;
      return new Upload({ ...file, offset: sum(parts.map(({ Size = 0 }) => Size)) + rest });
    } catch (error) {
      throw isMissing(error) ? Object.assign(error, ERRORS.FILE_NOT_FOUND) : error;
    }
  }

  /** Joins the parts, if the server that stored the last one did not get to it. */
  async complete(id: string) {
    if (await this.find(id)) return;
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
