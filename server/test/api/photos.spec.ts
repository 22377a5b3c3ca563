import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { runDueJobs } from '../support/run-jobs.js';
import type { TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant, tagPhoto } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
let client: TestClient;
let zoneId: string;

beforeEach(async () => {
  client = await server.signIn({ timeZone: 'America/New_York' });
  zoneId = (await client.createZone()).id;
});

describe('capture time', () => {
  const sydneyExif = { DateTimeOriginal: '2026:12:01 08:00:00', OffsetTimeOriginal: '+11:00' };

  it.each([
    ['EXIF with its offset', sydneyExif, undefined, '2026-12-01T08:00:00.000+11:00'],
    [
      "EXIF in the user's time zone",
      { DateTimeOriginal: '2026:07:01 08:00:00' },
      undefined,
      '2026-07-01T08:00:00.000-04:00',
    ],
    [
      'the request rather than EXIF',
      sydneyExif,
      '2025-03-02T09:30:00+05:45',
      '2025-03-02T09:30:00.000+05:45',
    ],
    [
      "a UTC request time in the user's time zone",
      undefined,
      '2026-01-01T02:00:00Z',
      '2025-12-31T21:00:00.000-05:00',
    ],
  ])('comes from %s', async (_description, exif, takenAt, expectedTime) => {
    const photo = await client.uploadPhoto({
      zoneId,
      takenAt,
      file: await createTestJpeg({ exif }),
    });

    expect(photo).toMatchObject({ takenAt: expectedTime, isDateEstimated: false });
  });

  it.each([undefined, { DateTimeOriginal: '0000:00:00 00:00:00' }])(
    'is the upload time, marked as estimated, with EXIF %j',
    async (exif) => {
      server.clock.setTime('2026-06-01T12:00Z');

      const photo = await client.uploadPhoto({ zoneId, file: await createTestJpeg({ exif }) });

      expect(photo).toMatchObject({
        takenAt: '2026-06-01T08:00:00.000-04:00',
        isDateEstimated: true,
      });
    },
  );

  it('of 1 December 08:00 +11:00 has the date 1 December', async () => {
    await client.uploadPhoto({ zoneId, file: await createTestJpeg({ exif: sydneyExif }) });

    const response = await client.http.get(`/zones/${zoneId}`);

    expect(response.body.latestPhotoDate).toBe('2026-12-01');
  });

  it('can be corrected', async () => {
    const photo = await client.uploadPhoto({ zoneId });

    const response = await client.http
      .patch(`/photos/${photo.id}`)
      .send({ takenAt: '2019-04-05T10:00:00+02:00' });

    expect(response.body).toMatchObject({
      takenAt: '2019-04-05T10:00:00.000+02:00',
      isDateEstimated: false,
    });
  });

  it.each(['yesterday', '2026-02-30T10:00:00Z', '0000-01-01T00:00:00Z', '9999-01-01T00:00:00Z'])(
    'cannot be %s',
    async (takenAt) => {
      const response = await client.sendPhoto({ zoneId, takenAt, file: await createTestJpeg() });

      expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
    },
  );

  it("does not depend on the database's time zone", async () => {
    const databaseName = new URL(server.databaseUrl).pathname.slice(1);
    await server.database.execute(
      `alter database ${databaseName} set timezone = 'Africa/Monrovia'`,
    );
    await server.restart();

    const photo = await client
      .connectTo(server.url)
      .uploadPhoto({ zoneId, takenAt: '1970-01-01T12:00:00+00:00' });

    expect(photo.takenAt).toBe('1970-01-01T12:00:00.000+00:00');
  });
});

describe('GET /zones/:id/photos', () => {
  async function listIdsByPage(query: object): Promise<string[][]> {
    const { body } = await client.http.get(`/zones/${zoneId}/photos`).query(query);
    const laterPages = body.nextCursor
      ? await listIdsByPage({ ...query, cursor: body.nextCursor })
      : [];
    return [body.items.map(({ id }) => id), ...laterPages];
  }

  async function uploadOnDates(...dates: string[]) {
    const photos = await Promise.all(
      dates.map((date) => client.uploadPhoto({ zoneId, takenAt: `${date}T12:00:00Z` })),
    );
    return photos.map(({ id }) => id);
  }

  it('pages from the newest photo', async () => {
    const [may, june, april] = await uploadOnDates('2026-05-01', '2026-06-01', '2026-04-01');

    expect(await listIdsByPage({ limit: 2 })).toEqual([[june, may], [april]]);
  });

  it('pages from the oldest photo on request, across 1970', async () => {
    const [recent, oldest, old] = await uploadOnDates('2026-05-01', '1955-06-01', '1969-04-01');

    expect(await listIdsByPage({ limit: 1, order: 'asc' })).toEqual([[oldest], [old], [recent]]);
  });

  it('lists each of several photos of the same instant once', async () => {
    const ids = await uploadOnDates(...range(5).map(() => '2026-05-01'));

    const pages = await listIdsByPage({ limit: 2, order: 'asc' });

    expect(pages.flat()).toEqual(ids.sort());
  });

  it("continues after the cursor's photo is deleted", async () => {
    const [may, june] = await uploadOnDates('2026-05-01', '2026-06-01');
    const { body: firstPage } = await client.http.get(`/zones/${zoneId}/photos?limit=1`);

    await client.http.delete(`/photos/${june}`);

    expect(await listIdsByPage({ cursor: firstPage.nextCursor })).toEqual([[may]]);
  });

  it.each(['limit=0', 'limit=501', 'limit=', 'limit=1&limit=2', 'cursor=abc', 'order=random'])(
    'refuses %s',
    async (query) => {
      const response = await client.http.get(`/zones/${zoneId}/photos?${query}`);

      expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
    },
  );
});

describe('GET /photos/:id', () => {
  it('lists the tagged plants with their boxes', async () => {
    const photo = await client.uploadPhoto({ zoneId });
    const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };
    await tagPhoto(client, await createPlant(client, { zoneId, commonName: 'Fern' }), photo, box);

    const response = await client.http.get(`/photos/${photo.id}`);

    expect(response.body.plants).toMatchObject([{ commonName: 'Fern', box }]);
  });
});

describe('GET /photos/:id/content', () => {
  it('may be cached by the phone alone', async () => {
    const photo = await client.uploadPhoto({ zoneId });

    const response = await client.http.get(`/photos/${photo.id}/content`);

    expect(response.get('Cache-Control')).toBe('private, max-age=31536000, immutable');
  });

  it('may not be cached for a photo that has yet to be uploaded', async () => {
    const response = await client.http.get(`/photos/${crypto.randomUUID()}/content`).expect(404);

    expect(response.get('Cache-Control')).toBe('no-store');
  });
});

describe('DELETE /photos/:id', () => {
  it('removes the files', async () => {
    await runDueJobs(server);
    const expectedFiles = await server.listMediaFiles();
    const photo = await client.uploadPhoto({ zoneId });

    await client.http.delete(`/photos/${photo.id}`).expect(204);
    await runDueJobs(server);

    expect(await server.listMediaFiles()).toEqual(expectedFiles);
  });

  it('keeps the plants that were tagged in the photo', async () => {
    const photo = await client.uploadPhoto({ zoneId });
    const plant = await createPlant(client, { zoneId });
    await tagPhoto(client, plant, photo);

    await client.http.delete(`/photos/${photo.id}`).expect(204);

    expect(await client.listItems(`/zones/${zoneId}/plants`)).toMatchObject([{ id: plant.id }]);
  });
});
