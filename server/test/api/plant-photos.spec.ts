import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../support/run-jobs.js';
import { readBody } from '../support/test-client.js';
import {
  createGarden,
  FAKE_ANALYSER_OVERRIDE,
  listPlantPhotos,
  listScores,
  recordScore,
  tagPhoto,
  uploadTaggedPhoto,
  WHOLE_PHOTO_BOX,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

describe('PUT /plants/:id/photos/:photoId', () => {
  it('returns the photo with its box and a pending score', async () => {
    const { client, plant } = await createGarden(server);
    const box = { x: 0.1, y: 0.2, width: 0.3, height: 0.4 };

    const photo = await uploadTaggedPhoto(client, plant, { box });

    expect(photo).toMatchObject({ width: 320, box, score: null, unscoredReason: null });
  });

  it('scores the photo in a job', async () => {
    const { client, plant } = await createGarden(server);
    await uploadTaggedPhoto(client, plant);

    await runDueJobs(server);

    expect(await listPlantPhotos(client, plant)).toMatchObject([
      { score: { score: 85, band: 'healthy' } },
    ]);
  });

  it('keeps the score when the box is repeated', async () => {
    const { client, plant } = await createGarden(server);
    const score = await recordScore(client, plant, 80);

    await tagPhoto(client, plant, { id: score.photoId }, WHOLE_PHOTO_BOX);
    await runDueJobs(server);

    expect(await listScores(client, plant)).toEqual([score]);
  });

  it('completes its jobs when the plant was deleted first', async () => {
    const { client, plant } = await createGarden(server);
    const photo = await uploadTaggedPhoto(client, plant);
    await tagPhoto(client, plant, photo, { x: 0, y: 0, width: 0.5, height: 0.5 });

    await client.http.delete(`/plants/${plant.id}`).expect(204);

    await expect(runDueJobs(server)).resolves.toBeUndefined();
  });

  it.each([
    { x: 0.6, y: 0, width: 0.5, height: 1 },
    { x: 0, y: 0, width: 0, height: 1 },
    undefined,
  ])('refuses the box %j', async (box) => {
    const { client, zone, plant } = await createGarden(server);
    const photo = await client.uploadPhoto({ zoneId: zone.id });

    const response = await client.http.put(`/plants/${plant.id}/photos/${photo.id}`).send({ box });

    expect(response.body.code).toBe('validation_failed');
  });
});

describe('DELETE /plants/:id/photos/:photoId', () => {
  it('removes the score with the tag', async () => {
    const { client, plant } = await createGarden(server);
    const { photoId } = await recordScore(client, plant, 80);

    await client.http.delete(`/plants/${plant.id}/photos/${photoId}`).expect(204);

    expect(await listScores(client, plant)).toEqual([]);
  });

  it('ends the alert that the photo raised', async () => {
    const { client, plant } = await createGarden(server);
    const { photoId } = await recordScore(client, plant, 35);

    await client.http.delete(`/plants/${plant.id}/photos/${photoId}`).expect(204);
    await runDueJobs(server);

    expect(await client.listItems('/alerts')).toEqual([]);
  });

  it('succeeds for a photo that is not tagged', async () => {
    const { client, zone, plant } = await createGarden(server);
    const photo = await client.uploadPhoto({ zoneId: zone.id });

    const response = await client.http.delete(`/plants/${plant.id}/photos/${photo.id}`);

    expect(response.status).toBe(204);
  });
});

describe.each(['photos', 'scores'])('GET /plants/:id/%s', (resource) => {
  async function createHistory() {
    const { client, plant } = await createGarden(server);
    await recordScore(client, plant, 80, '2026-06-08T09:00:00+10:00');
    const older = await recordScore(client, plant, 80, '2026-06-01T09:00:00+10:00');
    return { client, olderPhotoId: older.photoId, path: `/plants/${plant.id}/${resource}` };
  }

  it('lists the newest photo first, in its local time', async () => {
    const { client, path } = await createHistory();

    expect(await client.listItems(path)).toMatchObject([
      { takenAt: '2026-06-08T09:00:00.000+10:00' },
      { takenAt: '2026-06-01T09:00:00.000+10:00' },
    ]);
  });

  it('continues from a cursor', async () => {
    const { client, path } = await createHistory();

    const { nextCursor } = await readBody<{ nextCursor: string }>(
      client.http.get(`${path}?limit=1`),
    );

    expect(await client.listItems(`${path}?cursor=${nextCursor}`)).toMatchObject([
      { takenAt: '2026-06-01T09:00:00.000+10:00' },
    ]);
  });

  it('follows a corrected date at once', async () => {
    const { client, path, olderPhotoId } = await createHistory();

    await client.http
      .patch(`/photos/${olderPhotoId}`)
      .send({ takenAt: '2026-06-15T09:00:00+10:00' })
      .expect(200);

    expect(await client.listItems(path)).toMatchObject([
      { takenAt: '2026-06-15T09:00:00.000+10:00' },
      { takenAt: '2026-06-08T09:00:00.000+10:00' },
    ]);
  });
});
