import { afterAll, expect, it } from 'vitest';
import { S3MediaStorage } from '../../src/media-storage/s3-media-storage.js';
import { testMediaStorageContract } from '../support/media-storage-contract.js';
import { TestBucket } from '../support/test-bucket.js';

const bucket = await new TestBucket().create();

afterAll(() => bucket.delete());

testMediaStorageContract(new S3MediaStorage(bucket.config));

it.each([
  [{ bucket: 'yardlapse-missing-bucket' }, 404],
  [{ secretAccessKey: 'incorrect' }, 403],
])('fails its access check with %j', async (changes, httpStatusCode) => {
  const storage = new S3MediaStorage({ ...bucket.config, ...changes });

  await expect(storage.checkAccess()).rejects.toMatchObject({ $metadata: { httpStatusCode } });
});
