import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { ArtefactDto } from '../../src/artefacts/artefacts.dto.js';
import { runDueJobs } from '../support/run-jobs.js';
import { readBody, type TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { uploadDailySeries } from '../support/test-timelapses.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const jpeg = await createTestJpeg({ width: 1024, height: 768 });
const DATES = { fromDate: '2026-03-01', toDate: '2026-09-01' };

function sendComparison(client: TestClient, fields: Record<string, string>, file = jpeg) {
  return client.http.post('/artefacts').field(fields).attach('file', file, 'comparison.jpg');
}

async function createZoneWithPhotos(client: TestClient) {
  const photo = await createTestJpeg();
  const { zoneId, photos } = await uploadDailySeries(client, [photo, photo]);
  return { zoneId, photoIds: { beforePhotoId: photos[0].id, afterPhotoId: photos[1].id } };
}

async function createComparison() {
  const client = await server.signIn();
  const { id: zoneId } = await client.createZone();
  const artefact = await readBody<ArtefactDto>(sendComparison(client, { zoneId, ...DATES }));
  return { client, zoneId, artefact, contentPath: `/artefacts/${artefact.id}/content` };
}

describe('POST /artefacts', () => {
  it("lists a comparison in its photos' zone, with their dates", async () => {
    const client = await server.signIn();
    const { zoneId, photoIds } = await createZoneWithPhotos(client);

    await sendComparison(client, photoIds).expect(201);

    expect(await client.listItems(`/zones/${zoneId}/artefacts`)).toEqual([
      {
        id: expect.any(String),
        zoneId,
        plantId: null,
        kind: 'comparison',
        fromDate: '2026-06-01',
        toDate: '2026-06-02',
        width: 1024,
        height: 768,
        durationSeconds: null,
        createdAt: expect.any(String),
      },
    ]);
  });

  it('orders the dates when the before photo is the later one', async () => {
    const client = await server.signIn();
    const { photoIds } = await createZoneWithPhotos(client);

    const response = await sendComparison(client, {
      beforePhotoId: photoIds.afterPhotoId,
      afterPhotoId: photoIds.beforePhotoId,
    });

    expect(response.body).toMatchObject({ fromDate: '2026-06-01', toDate: '2026-06-02' });
  });

  it('accepts a zone and dates in place of photo IDs', async () => {
    const client = await server.signIn();
    const { id: zoneId } = await client.createZone();

    const response = await sendComparison(client, { zoneId, kind: 'comparison', ...DATES });

    expect(response.body).toMatchObject({ zoneId, fromDate: '2026-03-01', toDate: '2026-09-01' });
  });

  it('stores one artefact for concurrent uploads with one ID', async () => {
    const client = await server.signIn();
    const { id: zoneId } = await client.createZone();
    const fields = { id: randomUUID(), zoneId, ...DATES };

    await Promise.all([
      sendComparison(client, fields).expect(201),
      sendComparison(client, fields).expect(201),
    ]);

    expect(await client.listItems(`/zones/${zoneId}/artefacts`)).toMatchObject([{ id: fields.id }]);
  });

  it('refuses to compare a photo with itself', async () => {
    const client = await server.signIn();
    const { photoIds } = await createZoneWithPhotos(client);

    const response = await sendComparison(client, {
      ...photoIds,
      afterPhotoId: photoIds.beforePhotoId,
    });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'invalid_comparison' });
  });

  it('refuses photos of different zones', async () => {
    const client = await server.signIn();
    const first = await createZoneWithPhotos(client);
    const second = await createZoneWithPhotos(client);

    const response = await sendComparison(client, {
      ...first.photoIds,
      afterPhotoId: second.photoIds.afterPhotoId,
    });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'invalid_comparison' });
  });

  it.each<[string, Record<string, string>]>([
    ['no dates', {}],
    ['one photo ID', { ...DATES, beforePhotoId: randomUUID() }],
    ['reversed dates', { fromDate: '2026-09-01', toDate: '2026-03-01' }],
    ['year 0', { ...DATES, fromDate: '0000-01-01' }],
    ['the kind timelapse', { ...DATES, kind: 'timelapse' }],
  ])('refuses a request with %s', async (_description, fields) => {
    const client = await server.signIn();
    const { id: zoneId } = await client.createZone();

    const response = await sendComparison(client, { zoneId, ...fields });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });

  it('refuses a file that is not an image', async () => {
    const client = await server.signIn();
    const { id: zoneId } = await client.createZone();

    const response = await sendComparison(
      client,
      { zoneId, ...DATES },
      Buffer.from('<html></html>'),
    );

    expect(response.body).toMatchObject({ statusCode: 415, code: 'unsupported_image_type' });
  });
});

describe('GET /zones/:id/artefacts', () => {
  it('pages from the newest to the oldest', async () => {
    const { client, zoneId, artefact: older } = await createComparison();
    server.clock.advanceTime(1000);
    const newer = await readBody<ArtefactDto>(sendComparison(client, { zoneId, ...DATES }));

    const firstPage = await client.http.get(`/zones/${zoneId}/artefacts?limit=1`);
    const secondPage = await client.http.get(
      `/zones/${zoneId}/artefacts?limit=1&cursor=${firstPage.body.nextCursor}`,
    );

    expect([firstPage.body.items, secondPage.body.items]).toEqual([[newer], [older]]);
  });

  it('keeps a comparison after one of its photos is deleted', async () => {
    const client = await server.signIn();
    const { zoneId, photoIds } = await createZoneWithPhotos(client);
    await sendComparison(client, photoIds);

    await client.http.delete(`/photos/${photoIds.beforePhotoId}`).expect(204);

    expect(await client.listItems(`/zones/${zoneId}/artefacts`)).toHaveLength(1);
  });
});

describe('GET /artefacts/:id/content', () => {
  it.each([
    ['full', 1024],
    ['thumbnail', 512],
  ])('serves the %s size', async (size, expectedWidth) => {
    const { client, contentPath } = await createComparison();

    const response = await client.http
      .get(contentPath)
      .query({ size })
      .expect('Content-Type', 'image/jpeg');

    expect(await sharp(response.body).metadata()).toMatchObject({ width: expectedWidth });
  });

  it.each([
    ['bytes=0-1', 0, 2],
    ['bytes=100-', 100, undefined],
    ['bytes=-50', -50, undefined],
    ['bytes=10-99999999999999999999', 10, undefined],
  ])('serves the range %s', async (range, start, end) => {
    const { client, contentPath } = await createComparison();
    const content = await readBody<Buffer>(client.http.get(contentPath));

    const response = await client.http.get(contentPath).set('Range', range).expect(206);

    expect(response.body).toEqual(content.subarray(start, end));
  });

  it('describes a range in its headers', async () => {
    const { client, contentPath } = await createComparison();
    const content = await readBody<Buffer>(client.http.get(contentPath));

    const response = await client.http.get(contentPath).set('Range', 'bytes=0-1');

    expect(response.headers).toMatchObject({
      'accept-ranges': 'bytes',
      'content-length': '2',
      'content-range': `bytes 0-1/${content.length}`,
    });
  });

  it.each([
    ['bytes=99999999-', 416],
    ['bytes=0-1,10-11', 200],
    ['rows=0-1', 200],
    ['malformed', 200],
  ])('answers the Range header %s with %i', async (range, expectedStatus) => {
    const { client, contentPath } = await createComparison();

    const response = await client.http.get(contentPath).set('Range', range);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('DELETE /artefacts/:id', () => {
  it('removes the artefact from its zone', async () => {
    const { client, zoneId, artefact } = await createComparison();

    await client.http.delete(`/artefacts/${artefact.id}`).expect(204);

    expect(await client.listItems(`/zones/${zoneId}/artefacts`)).toEqual([]);
  });

  it('removes its files', async () => {
    await runDueJobs(server);
    const filesBefore = await server.listMediaFiles();
    const { client, artefact } = await createComparison();

    await client.http.delete(`/artefacts/${artefact.id}`);
    await runDueJobs(server);

    expect(await server.listMediaFiles()).toEqual(filesBefore);
  });
});

describe('a second user', () => {
  it.each([
    ['get', '/artefacts/:artefactId'],
    ['get', '/artefacts/:artefactId/content'],
    ['get', '/artefacts/:artefactId/content?size=thumbnail'],
    ['delete', '/artefacts/:artefactId'],
    ['get', '/zones/:zoneId/artefacts'],
  ] as const)('gets 404 from %s %s', async (method, route) => {
    const { zoneId, artefact } = await createComparison();
    const otherClient = await server.signIn();

    const response = await otherClient.http[method](
      route.replace(':artefactId', artefact.id).replace(':zoneId', zoneId),
    );

    expect(response.status).toBe(404);
  });

  it("cannot compare the first user's photos", async () => {
    const { photoIds } = await createZoneWithPhotos(await server.signIn());

    const response = await sendComparison(await server.signIn(), photoIds);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'photo_not_found' });
  });

  it("cannot upload to the first user's zone", async () => {
    const { zoneId } = await createComparison();

    const response = await sendComparison(await server.signIn(), { zoneId, ...DATES });

    expect(response.body).toMatchObject({ statusCode: 404, code: 'zone_not_found' });
  });

  it("cannot read the first user's artefact by repeating its ID", async () => {
    const { artefact } = await createComparison();
    const other = await createComparison();

    const response = await sendComparison(other.client, {
      id: artefact.id,
      zoneId: other.zoneId,
      ...DATES,
    });

    expect(response.body).toMatchObject({ statusCode: 404, code: 'artefact_not_found' });
  });
});
