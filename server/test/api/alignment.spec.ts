import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createHandheldOffset, renderScene, SCENE_LAYOUTS } from '../../dev/scene/index.js';
import { AlignmentService } from '../../src/alignment/alignment.service.js';
import { IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { backfillAlignmentsJob } from '../../src/jobs/definitions/sunlight.jobs.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { measureMisalignment } from '../support/misalignment.js';
import { runDueJobs, runScheduledJob } from '../support/run-jobs.js';
import { createTestJpeg } from '../support/test-images.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

function renderYard({ takenAt = '2026-07-01T12:00:00Z', ...options } = {}) {
  return renderScene({
    layout: SCENE_LAYOUTS.backyard,
    location: { lat: 51.5, lon: 0 },
    size: { width: 800, height: 600 },
    takenAt: new Date(takenAt),
    ...options,
  });
}

async function uploadToNewZone(files, source = 'manual') {
  const client = await server.signIn();
  const zone = await client.createZone();
  const photos = await Promise.all(
    files.map(async (file) => client.uploadPhoto({ zoneId: zone.id, file: await file, source })),
  );
  return { client, photoIds: photos.map((photo) => photo.id) };
}

function getTransform(sourcePhotoId, targetPhotoId) {
  return server.app.get(AlignmentService).getTransformBetween(sourcePhotoId, targetPhotoId);
}

async function countViewpoints(photoIds) {
  const alignments = await server.app.get(AlignmentService).getAlignments(photoIds);
  return new Set([...alignments.values()].map((alignment) => alignment.viewpointId)).size;
}

function requestAlignment(client, [beforePhotoId, afterPhotoId]) {
  return client.http.get('/comparisons/alignment').query({ beforePhotoId, afterPhotoId });
}

describe('photo alignment', () => {
  it('groups uploads by viewpoint', async () => {
    const { photoIds } = await uploadToNewZone([
      renderYard(),
      renderYard({ layout: SCENE_LAYOUTS.patio }),
      renderYard({ cameraOffset: createHandheldOffset(1) }),
    ]);

    await runDueJobs(server);

    expect(await countViewpoints(photoIds)).toBe(2);
  });

  it('recovers the motion of a handheld camera across a change of season', async () => {
    const cameraOffset = createHandheldOffset(2);
    const { photoIds } = await uploadToNewZone([
      renderYard({ takenAt: '2026-04-01T10:00:00Z' }),
      renderYard({ takenAt: '2026-07-01T15:00:00Z', cameraOffset }),
    ]);

    const transform = await getTransform(...photoIds);

    expect(measureMisalignment(transform, cameraOffset)).toBeLessThan(0.002);
  });

  it('gives a fixed camera exactly no motion', async () => {
    const { photoIds } = await uploadToNewZone([
      renderYard(),
      renderYard({ takenAt: '2026-07-08T09:00:00Z' }),
    ]);

    const transform = await getTransform(...photoIds);

    expect(measureMisalignment(transform, IDENTITY_TRANSFORM)).toBe(0);
  });

  it('leaves a close-up out of the viewpoint', async () => {
    const { photoIds } = await uploadToNewZone([
      renderYard(),
      renderYard({ cameraOffset: { ...IDENTITY_TRANSFORM, scale: 1.7 } }),
    ]);

    expect(await getTransform(...photoIds)).toBeNull();
  });

  it('joins two viewpoints when a later photo matches both', async () => {
    const closeOffset = { scale: 1.7, rotationDeg: 4, translateX: 0.05, translateY: -0.02 };
    const { photoIds } = await uploadToNewZone([
      renderYard(),
      renderYard({ cameraOffset: { ...closeOffset, rotationDeg: 2, translateX: 0 } }),
      renderYard({ cameraOffset: closeOffset }),
      renderYard({ cameraOffset: createHandheldOffset(3) }),
      renderYard({ cameraOffset: { ...IDENTITY_TRANSFORM, scale: 1.3 } }),
    ]);
    await getTransform(photoIds[3], photoIds[1]);
    await getTransform(photoIds[0], photoIds[2]);

    await server.app.get(AlignmentService).ensureAligned(photoIds[4]);

    const transform = await getTransform(photoIds[0], photoIds[2]);
    expect(measureMisalignment(transform, closeOffset)).toBeLessThan(0.004);
  });

  it('gives one viewpoint to photos that two replicas align at once', async () => {
    const { photoIds } = await uploadToNewZone(
      [1, 2, 3].map((seed) => renderYard({ cameraOffset: createHandheldOffset(seed) })),
    );
    const replica = await server.startReplica();

    await Promise.all(
      [server.app, replica].flatMap((app) =>
        photoIds.map((id) => app.get(AlignmentService).ensureAligned(id)),
      ),
    ).finally(() => replica.close());

    expect(await countViewpoints(photoIds)).toBe(1);
  });

  it('does not match different views by the overlay that they share', async () => {
    const overlay = await sharp(await renderYard({ layout: SCENE_LAYOUTS.frontBorder }))
      .extract({ left: 0, top: 300, width: 800, height: 60 })
      .toBuffer();
    const addOverlay = async (image) =>
      sharp(await image)
        .composite([{ input: overlay, gravity: 'north' }])
        .toBuffer();
    const { photoIds } = await uploadToNewZone(
      [renderYard(), renderYard({ layout: SCENE_LAYOUTS.patio })].map(addOverlay),
      'camera',
    );

    expect(await getTransform(...photoIds)).toBeNull();
  });

  it.each([
    [320, 240],
    [1, 1],
    [2048, 1],
    [3, 2048],
  ])('leaves featureless photos of %i x %i pixels unmatched', async (width, height) => {
    const file = createTestJpeg({ width, height });
    const { photoIds } = await uploadToNewZone([file, file]);

    expect(await getTransform(...photoIds)).toBeNull();
  });

  it('backfills a photo whose job was lost', async () => {
    const { client, photoIds } = await uploadToNewZone([createTestJpeg()]);
    await server.app.get(JobQueue).removeUserJobs(server.database, client.user.id);

    await runScheduledJob(server, backfillAlignmentsJob);

    expect(await countViewpoints(photoIds)).toBe(1);
  });

  it('skips a photo that was deleted before its job ran', async () => {
    const { client, photoIds } = await uploadToNewZone([createTestJpeg()]);
    await client.http.delete(`/photos/${photoIds[0]}`);

    await runDueJobs(server);

    expect(await countViewpoints(photoIds)).toBe(0);
  });
});

describe('GET /comparisons/alignment', () => {
  it('offsets two shifted photos so that they line up', async () => {
    const { client, photoIds } = await uploadToNewZone([
      renderYard(),
      renderYard({ cameraOffset: { ...IDENTITY_TRANSFORM, translateX: 0.1 } }),
    ]);

    const response = await requestAlignment(client, photoIds);

    expect(response.body).toMatchObject({
      isAligned: true,
      before: { centerX: expect.closeTo(0.556), width: expect.closeTo(1.111) },
      after: { centerX: expect.closeTo(0.444), width: expect.closeTo(1.111) },
    });
  });

  it("covers the later photo's canvas with photos that do not match", async () => {
    const { client, photoIds } = await uploadToNewZone([
      createTestJpeg({ width: 400, height: 200 }),
      createTestJpeg({ width: 300, height: 300 }),
    ]);

    const response = await requestAlignment(client, photoIds);

    expect(response.body).toEqual({
      isAligned: false,
      aspectRatio: 1,
      before: { centerX: 0.5, centerY: 0.5, width: 2, rotationDeg: 0 },
      after: { centerX: 0.5, centerY: 0.5, width: 1, rotationDeg: 0 },
    });
  });

  it('refuses the same photo twice', async () => {
    const { client, photoIds } = await uploadToNewZone([createTestJpeg()]);

    const response = await requestAlignment(client, [photoIds[0], photoIds[0]]);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'same_photo' });
  });

  it('refuses photos of two zones', async () => {
    const { client, photoIds } = await uploadToNewZone([createTestJpeg()]);
    const otherPhoto = await client.uploadPhoto({ zoneId: (await client.createZone()).id });

    const response = await requestAlignment(client, [photoIds[0], otherPhoto.id]);

    expect(response.body).toMatchObject({ statusCode: 422, code: 'different_zones' });
  });

  it('refuses a malformed ID', async () => {
    const response = await requestAlignment(await server.signIn(), ['first', '']);

    expect(response.status).toBe(400);
  });

  it("hides another user's photos", async () => {
    const { photoIds } = await uploadToNewZone([createTestJpeg(), createTestJpeg()]);

    const response = await requestAlignment(await server.signIn(), photoIds);

    expect(response.status).toBe(404);
  });
});
