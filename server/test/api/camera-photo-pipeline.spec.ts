import { describe, expect, it } from 'vitest';
import { renderMockFrame } from '../../dev/ring/mock-frames.js';
import {
  createPlant,
  FAKE_ANALYSER_OVERRIDE,
  listScores,
  tagPhoto,
} from '../support/test-plants.js';
import {
  listZonePhotos,
  runCapturesAt,
  useCameraTestServer,
} from '../support/use-camera-test-server.js';

const server = useCameraTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] }, renderMockFrame);

describe('camera snapshots', () => {
  it('give a heatmap after three days, which reports that it has seen one time of day', async () => {
    const { client, zone } = await server.linkCamera();

    await runCapturesAt(server, '2027-06-01T12:00Z', '2027-06-02T12:00Z', '2027-06-03T12:00Z');

    expect(await client.listItems(`/zones/${zone.id}/heatmaps`)).toMatchObject([
      { sampleCount: 3, coveredHours: [12], roughEstimateReason: 'one_time_of_day' },
    ]);
  });

  it('score a plant that was tagged on the previous snapshot', async () => {
    const camera = await server.linkCamera();
    const plant = await createPlant(camera.client, { zoneId: camera.zone.id });
    await runCapturesAt(server, '2027-06-01T12:00Z');
    const [firstPhoto] = await listZonePhotos(camera);
    await tagPhoto(camera.client, plant, firstPhoto, { x: 0.1, y: 0.6, width: 0.25, height: 0.35 });

    await runCapturesAt(server, '2027-06-02T12:00Z');

    const [, secondPhoto] = await listZonePhotos(camera);
    expect(await listScores(camera.client, plant)).toMatchObject([
      { photoId: secondPhoto.id },
      { photoId: firstPhoto.id },
    ]);
  });
});
