import { S3 } from '@aws-sdk/client-s3';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SECOND_MS } from '../clock/durations.js';
import type { S3StorageConfig } from '../config/app-config.js';
import { MediaStorage, type ByteRange } from './media-storage.js';

export function createS3Client({
  endpoint,
  region,
  accessKeyId,
  secretAccessKey,
}: S3StorageConfig): S3 {
  return new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Many S3-compatible stores support neither bucket subdomains nor trailing checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5 * SECOND_MS, socketTimeout: 30 * SECOND_MS },
  });
}

export class S3MediaStorage extends MediaStorage {
  private readonly client: S3;
  private readonly bucket: string;

  constructor(config: S3StorageConfig) {
    super();
    this.bucket = config.bucket;
    this.client = createS3Client(config);
  }

  async writeFile(key: string, content: Buffer): Promise<void> {
    await this.client.putObject({ Bucket: this.bucket, Key: key, Body: content });
  }

  async readFile(key: string): Promise<Buffer> {
    return buffer(await this.openStream(key));
  }

  async openStream(key: string, range?: ByteRange): Promise<Readable> {
    const response = await this.client.getObject({
      Bucket: this.bucket,
      Key: key,
      Range: range && `bytes=${range.start}-${range.end}`,
    });
    return response.Body as Readable;
  }

  async deleteFile(key: string): Promise<void> {
    await this.client.deleteObject({ Bucket: this.bucket, Key: key });
  }

  async checkAccess(): Promise<void> {
    await this.client.headBucket({ Bucket: this.bucket });
  }
}
