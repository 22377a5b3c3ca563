import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../support/run-jobs.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

describe('POST /zones', () => {
  it('lists a new zone with no plants, alerts or photos', async () => {
    const client = await server.signIn();

    await client.createZone({ name: 'Backyard' });

    expect(await client.listItems('/zones')).toMatchObject([
      {
        name: 'Backyard',
        plantCount: 0,
        openAlertCount: 0,
        coverPhotoId: null,
        latestPhotoDate: null,
      },
    ]);
  });

  it.each([
    ['surrounding spaces', '  Herbs ', 'Herbs'],
    ['40 emoji', '🌻'.repeat(40), '🌻'.repeat(40)],
    ['SQL and HTML syntax', `<b>'; drop table zones;--`, `<b>'; drop table zones;--`],
  ])('stores a name with %s', async (_description, name, expectedName) => {
    const client = await server.signIn();

    const zone = await client.createZone({ name });

    expect(zone.name).toBe(expectedName);
  });

  it('treats latitude 0 as a location', async () => {
    const client = await server.signIn();

    const zone = await client.createZone({ lat: 0, lon: 32.5 });

    expect(zone).toMatchObject({ lat: 0, lon: 32.5 });
  });

  it.each([
    { name: '   ' },
    { name: 'a'.repeat(41) },
    { name: 'a\0b' },
    { type: 'forest' },
    { facingDeg: 360 },
    { lat: 91, lon: 0 },
    { lat: 10 },
  ])('refuses %j', async (fields) => {
    const client = await server.signIn();

    const response = await client.http
      .post('/zones')
      .send({ name: 'Lawn', type: 'lawn', ...fields });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });

  it('returns the existing zone when an id is repeated', async () => {
    const client = await server.signIn();
    const id = randomUUID();
    await client.createZone({ id, name: 'First' });

    await client.createZone({ id, name: 'Second' });

    expect(await client.listItems('/zones')).toMatchObject([{ id, name: 'First' }]);
  });
});

describe('zone cover', () => {
  async function createZoneWithTwoPhotos() {
    const client = await server.signIn();
    const zone = await client.createZone();
    const latest = await client.uploadPhoto({ zoneId: zone.id, takenAt: '2026-06-02T10:00:00Z' });
    const earliest = await client.uploadPhoto({ zoneId: zone.id, takenAt: '2026-06-01T10:00:00Z' });
    return { client, zonePath: `/zones/${zone.id}`, earliest, latest };
  }

  it('is the latest photo by default', async () => {
    const { client, zonePath, latest } = await createZoneWithTwoPhotos();

    const response = await client.http.get(zonePath);

    expect(response.body).toMatchObject({ coverPhotoId: latest.id, latestPhotoDate: '2026-06-02' });
  });

  it('is the photo that the user chose', async () => {
    const { client, zonePath, earliest } = await createZoneWithTwoPhotos();

    const response = await client.http.patch(zonePath).send({ coverPhotoId: earliest.id });

    expect(response.body.coverPhotoId).toBe(earliest.id);
  });

  it('falls back to the latest photo when the chosen one is deleted', async () => {
    const { client, zonePath, earliest, latest } = await createZoneWithTwoPhotos();
    await client.http.patch(zonePath).send({ coverPhotoId: earliest.id });

    await client.http.delete(`/photos/${earliest.id}`);

    expect((await client.http.get(zonePath)).body.coverPhotoId).toBe(latest.id);
  });

  it('cannot be a photo of another zone', async () => {
    const { client, earliest } = await createZoneWithTwoPhotos();
    const otherZone = await client.createZone();

    const response = await client.http
      .patch(`/zones/${otherZone.id}`)
      .send({ coverPhotoId: earliest.id });

    expect(response.body).toMatchObject({ statusCode: 404, code: 'photo_not_found' });
  });
});

describe('zone deletion', () => {
  it('reports what it would remove', async () => {
    const client = await server.signIn();
    const zone = await client.createZone();
    await client.uploadPhoto({ zoneId: zone.id });

    const response = await client.http.get(`/zones/${zone.id}/deletion-impact`);

    expect(response.body).toEqual({
      photoCount: 1,
      plantCount: 0,
      artefactCount: 0,
      movedPlantCount: 0,
    });
  });

  it("removes the zone's photos", async () => {
    const client = await server.signIn();
    const zone = await client.createZone();
    const photo = await client.uploadPhoto({ zoneId: zone.id });

    await client.http.delete(`/zones/${zone.id}`).expect(204);

    expect((await client.http.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  it("removes the zone's files", async () => {
    const client = await server.signIn();
    const zone = await client.createZone();
    await runDueJobs(server);
    const filesBeforeUpload = await server.listMediaFiles();
    await client.uploadPhoto({ zoneId: zone.id });

    await client.http.delete(`/zones/${zone.id}`);
    await runDueJobs(server);

    expect(await server.listMediaFiles()).toEqual(filesBeforeUpload);
  });
});
