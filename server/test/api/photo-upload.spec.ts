import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/clock/durations.js';
import { deletePendingFilesJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { listReferencedFiles } from '../support/database-contents.js';
import { runScheduledJob } from '../support/run-jobs.js';
import { readBody, type TestClient } from '../support/test-client.js';
import { createTestJpeg, readImageFixture } from '../support/test-images.js';
import { useTestServer } from '../support/use-test-server.js';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

const server = useTestServer();
const jpeg = await createTestJpeg();
/** 128 by 96 pixels of sRGB (74, 143, 60), encoded in Display P3. */
const heic = await readImageFixture('green-display-p3.heic');
let client: TestClient;
let zoneId: string;

async function storeImage(file: Buffer) {
  const photo = await client.uploadPhoto({ zoneId, file });
  return sharp(await readBody<Buffer>(client.http.get(`/photos/${photo.id}/content`)));
}

function padJpeg(byteCount: number) {
  return Buffer.concat([jpeg], byteCount);
}

function declareJpegSize(width: number, height: number) {
  const file = Buffer.from(jpeg);
  const frameHeaderOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(height, frameHeaderOffset + 5);
  file.writeUInt16BE(width, frameHeaderOffset + 7);
  return file;
}

beforeEach(async () => {
  client = await server.signIn();
  zoneId = (await client.createZone()).id;
});

describe('a stored photo', () => {
  it.each([
    ['full', { width: 2048, height: 1024 }],
    ['thumbnail', { width: 512, height: 256 }],
  ])('has a %s rendition of %j', async (size, expectedSize) => {
    const photo = await client.uploadPhoto({
      zoneId,
      file: await createTestJpeg({ width: 3000, height: 1500 }),
    });

    const response = await client.http.get(`/photos/${photo.id}/content`).query({ size });

    expect(await sharp(response.body).metadata()).toMatchObject(expectedSize);
  });

  it('is upright', async () => {
    const file = await sharp(jpeg).withMetadata({ orientation: 6 }).toBuffer();

    const { width, height, orientation } = await (await storeImage(file)).metadata();

    expect({ width, height, orientation }).toEqual({ width: 240, height: 320 });
  });

  it('has no GPS position', async () => {
    const file = await sharp(jpeg)
      .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
      .toBuffer();

    const { exif } = await (await storeImage(file)).metadata();

    expect(exif).toBeUndefined();
  });

  it.each([
    ['#000000', 0],
    ['#808080', 0.5],
    ['#ffffff', 1],
  ])(
    'of colour %s has brightness %d, whatever the request claims',
    async (color, expectedBrightness) => {
      const file = await createTestJpeg({ color });

      const response = await client.sendPhoto({ zoneId, file }).field('brightness', '0.2');

      expect(response.body.brightness).toBeCloseTo(expectedBrightness);
    },
  );

  it.each([
    ['HEIC', () => heic],
    ['JPEG', () => sharp(jpeg).withIccProfile('p3').toBuffer()],
  ])('is converted to sRGB from a Display P3 %s file', async (_format, createFile) => {
    const image = await storeImage(await createFile());

    const [red, green, blue] = await image.raw().toBuffer();

    expect(Math.hypot(red - 74, green - 143, blue - 60)).toBeLessThan(6);
  });
});

describe('an accepted upload', () => {
  it('can be a HEIC file named .jpeg', async () => {
    const response = await client.sendPhoto({ zoneId, file: heic }, 'IMG_0001.jpeg');

    expect(response.body).toMatchObject({
      width: 128,
      height: 96,
      takenAt: '2026-05-04T18:39:11.000-04:00',
    });
  });

  it.each([
    ['exactly 20 MB', () => padJpeg(MAX_FILE_BYTES)],
    ['one pixel', () => createTestJpeg({ width: 1, height: 1 })],
    ['9000 by 1 pixels', () => createTestJpeg({ width: 9000, height: 1 })],
    ['one channel', () => sharp(jpeg).toColourspace('b-w').toBuffer()],
  ])('can have %s', async (_description, createFile) => {
    const response = await client.sendPhoto({ zoneId, file: await createFile() });

    expect(response.status).toBe(201);
  });
});

describe.each([
  ['a PNG file named .jpg', await sharp(jpeg).png().toBuffer(), 415, 'unsupported_image_type'],
  ['text', Buffer.from('not a photo'), 415, 'unsupported_image_type'],
  ['an empty file', Buffer.alloc(0), 422, 'corrupt_image'],
  ['a truncated JPEG file', jpeg.subarray(0, -200), 422, 'corrupt_image'],
  ['a truncated HEIC file', heic.subarray(0, -10), 422, 'corrupt_image'],
  ['20 MB and one byte', padJpeg(MAX_FILE_BYTES + 1), 413, 'payload_too_large'],
  ['40 MB', padJpeg(2 * MAX_FILE_BYTES), 413, 'payload_too_large'],
  ['over 100 megapixels', declareJpegSize(10_001, 10_000), 413, 'too_many_pixels'],
])('an upload of %s', (_description, file, statusCode, code) => {
  it(`is refused with ${code}`, async () => {
    const response = await client.sendPhoto({ zoneId, file });

    expect(response.body).toMatchObject({ statusCode, code });
  });

  it('leaves no row and no file', async () => {
    const expectedFiles = await server.listMediaFiles();

    await client.sendPhoto({ zoneId, file });

    expect(await client.listItems(`/zones/${zoneId}/photos`)).toEqual([]);
    expect(await server.listMediaFiles()).toEqual(expectedFiles);
  });
});

describe('a repeated upload', () => {
  it('leaves one photo after a lost response', async () => {
    const id = randomUUID();
    await client.uploadPhoto({ id, zoneId });

    const repeatedPhoto = await client.uploadPhoto({ id, zoneId });

    expect(await client.listItems(`/zones/${zoneId}/photos`)).toEqual([repeatedPhoto]);
  });

  it('gives concurrent requests the same photo', async () => {
    const id = randomUUID();

    const photos = await Promise.all(range(6).map(() => client.uploadPhoto({ id, zoneId })));

    expect(photos).toEqual(Array(6).fill(photos[0]));
  });

  it('leaves no lasting files from the concurrent requests that lost', async () => {
    const id = randomUUID();
    await Promise.all(range(6).map(() => client.uploadPhoto({ id, zoneId })));

    server.clock.advanceTime(HOUR_MS);
    await runScheduledJob(server, deletePendingFilesJob);

    expect(await server.listMediaFiles()).toEqual(await listReferencedFiles(server.database));
  });
});
