import type { S3 } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { parseS3Config, type S3StorageConfig } from '../../src/config/app-config.js';
import type { Environment } from '../../src/config/parse-settings.js';
import { createS3Client } from '../../src/media-storage/s3-media-storage.js';

/** A new bucket in the store that `S3_ENDPOINT` names. */
export class TestBucket {
  readonly settings: Environment;
  readonly config: S3StorageConfig;
  private readonly client: S3;

  constructor() {
    const { S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
    // Without an endpoint, the client would call Amazon.
    if (!S3_ENDPOINT) throw new Error('S3_ENDPOINT must be set; see docs/deployment.md');
    const S3_BUCKET = `yardlapse-test-${randomUUID()}`;
    this.settings = { S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY };
    this.config = parseS3Config(this.settings);
    this.client = createS3Client(this.config);
  }

  async create(): Promise<this> {
    await this.client.createBucket({ Bucket: this.config.bucket });
    return this;
  }

  async listKeys(): Promise<string[]> {
    const { Contents = [] } = await this.client.listObjectsV2({ Bucket: this.config.bucket });
    return Contents.flatMap(({ Key }) => Key ?? []);
  }

  async delete(): Promise<void> {
    for (const key of await this.listKeys()) {
      await this.client.deleteObject({ Bucket: this.config.bucket, Key: key });
    }
    await this.client.deleteBucket({ Bucket: this.config.bucket });
  }
}
