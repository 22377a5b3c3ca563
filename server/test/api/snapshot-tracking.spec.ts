import { describe, expect, it } from 'vitest';
import { renderScene, SCENE_LAYOUTS, type SceneOptions } from '../../dev/scene/index.js';
import { IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { DAY_MS } from '../../src/clock/durations.js';
import { scoreCameraPhotoJob } from '../../src/jobs/definitions/health.jobs.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { runDueJobs } from '../support/run-jobs.js';
import { createTestJpeg } from '../support/test-images.js';
import {
  createGarden,
  FAKE_ANALYSER_OVERRIDE,
  listPlantPhotos,
  tagPhoto,
  updatePlant,
  uploadTaggedPhoto,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const FIRST_CAPTURE_TIME = new Date('2026-07-01T12:00:00Z');
const BOX = { x: 0.5, y: 0.5, width: 0.5, height: 0.25 };

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

function renderBackyard(options: Partial<SceneOptions> = {}) {
  return renderScene({
    layout: SCENE_LAYOUTS.backyard,
    takenAt: FIRST_CAPTURE_TIME,
    location: { lat: 51.5, lon: 0 },
    ...options,
  });
}

const usualView = await renderBackyard();
const shiftedView = await renderBackyard({
  cameraOffset: { ...IDENTITY_TRANSFORM, translateX: 0.1 },
});
const otherView = await renderBackyard({ layout: SCENE_LAYOUTS.patio });
const darkView = await createTestJpeg({ color: '#020202' });

/** A plant that is tagged in a first snapshot. `captureSnapshot` adds the next day's, and returns its tag. */
async function createTrackedPlant() {
  server.clock.setTime(FIRST_CAPTURE_TIME);
  const { client, zone, plant } = await createGarden(server);
  let previousPhotoId = (
    await uploadTaggedPhoto(client, plant, { file: usualView, source: 'camera', box: BOX })
  ).id;

  async function captureSnapshot(file = usualView) {
    server.clock.advanceTime(DAY_MS);
    const photo = await client.uploadPhoto({ zoneId: zone.id, file, source: 'camera' });
    const payload = { userId: client.user.id, photoId: photo.id, previousPhotoId };
    await server.app.get(JobQueue).enqueueJob(server.database, scoreCameraPhotoJob, payload);
    await runDueJobs(server);
    previousPhotoId = photo.id;
    return { photo, tag: (await listPlantPhotos(client, plant)).find(({ id }) => id === photo.id) };
  }
  return { client, plant, captureSnapshot };
}

describe('a camera snapshot', () => {
  it('is scored in the box of the previous snapshot', async () => {
    const { captureSnapshot } = await createTrackedPlant();

    const { tag } = await captureSnapshot();

    expect(tag).toMatchObject({ box: BOX, score: { score: 85 } });
  });

  it('moves the box when the camera has moved', async () => {
    const { captureSnapshot } = await createTrackedPlant();

    const { tag } = await captureSnapshot(shiftedView);

    expect(tag?.box).toMatchObject({ x: expect.closeTo(0.6), width: expect.closeTo(0.4) });
  });

  it('restores a clipped box when the camera moves back', async () => {
    const { captureSnapshot } = await createTrackedPlant();
    await captureSnapshot(shiftedView);

    const { tag } = await captureSnapshot();

    expect(tag?.box).toMatchObject({ x: expect.closeTo(0.5), width: expect.closeTo(0.5) });
  });

  it('gets no box when it shows another view', async () => {
    const { captureSnapshot } = await createTrackedPlant();

    const { tag } = await captureSnapshot(otherView);

    expect(tag).toBeUndefined();
  });

  it.each([
    ['dark', darkView],
    ['unaligned', otherView],
  ])('gets the box after two %s days', async (_description, file) => {
    const { captureSnapshot } = await createTrackedPlant();
    await captureSnapshot(file);
    await captureSnapshot(file);

    const { tag } = await captureSnapshot();

    expect(tag?.box).toEqual(BOX);
  });

  it('gets the box that the user drew last', async () => {
    const { client, plant, captureSnapshot } = await createTrackedPlant();
    const correctedBox = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
    await tagPhoto(client, plant, (await captureSnapshot()).photo, correctedBox);

    const { tag } = await captureSnapshot();

    expect(tag?.box).toEqual(correctedBox);
  });

  it('gets no box after the user untagged the previous snapshot', async () => {
    const { client, plant, captureSnapshot } = await createTrackedPlant();
    const { photo } = await captureSnapshot();
    await client.http.delete(`/plants/${plant.id}/photos/${photo.id}`).expect(204);

    const { tag } = await captureSnapshot();

    expect(tag).toBeUndefined();
  });

  it('gets the box after the user untagged an older snapshot', async () => {
    const { client, plant, captureSnapshot } = await createTrackedPlant();
    const { photo } = await captureSnapshot();
    await captureSnapshot();
    await client.http.delete(`/plants/${plant.id}/photos/${photo.id}`).expect(204);

    const { tag } = await captureSnapshot();

    expect(tag?.box).toEqual(BOX);
  });

  it('gets no box for a plant that has moved away', async () => {
    const { client, plant, captureSnapshot } = await createTrackedPlant();
    await updatePlant(client, plant, { zoneId: (await client.createZone()).id });

    const { tag } = await captureSnapshot();

    expect(tag).toBeUndefined();
  });

  it('skips a plant only while it is dormant', async () => {
    const { client, plant, captureSnapshot } = await createTrackedPlant();

    await updatePlant(client, plant, { status: 'dormant' });
    const dormantSnapshot = await captureSnapshot();
    await updatePlant(client, plant, { status: 'active' });
    const activeSnapshot = await captureSnapshot();

    expect([dormantSnapshot.tag?.box, activeSnapshot.tag?.box]).toEqual([undefined, BOX]);
  });
});
