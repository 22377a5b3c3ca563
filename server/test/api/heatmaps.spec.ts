import { describe, expect, it, vi } from 'vitest';
import { MediaStorage } from '../../src/media-storage/media-storage.js';
import { computeHeatmaps, createSampledZone } from '../support/test-heatmaps.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant, tagPhoto } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const LONDON = { lat: 51.5, lon: 0 };
const CAPE_TOWN = { lat: -33.9, lon: 18.4 };
const FIVE_TIMES = ['08:00', '10:00', '12:00', '14:00', '16:00'];

const server = useTestServer();

function createUploads(times = FIVE_TIMES, date = '2026-07-01') {
  return times.map((time) => ({ takenAt: `${date}T${time}:00+01:00` }));
}

function createSnapshots(dates) {
  return dates.map((date) => ({ takenAt: `${date}T12:00:00+01:00`, source: 'camera' }));
}

async function computeHeatmapsOf(uploads, location) {
  return computeHeatmaps(server, await createSampledZone(server, uploads, location));
}

async function createComputedZone() {
  const sampledZone = await createSampledZone(server, createUploads(), LONDON);
  await computeHeatmaps(server, sampledZone);
  return sampledZone;
}

describe('GET /zones/:id/heatmaps', () => {
  it.each([
    ['no photo', []],
    ['four manual photos', createUploads(FIVE_TIMES.slice(1))],
    ['five manual photos of one instant', createUploads(Array(5).fill('12:00'))],
    ['two camera days', createSnapshots(['2026-07-01', '2026-07-01', '2026-07-02'])],
  ])('has no heatmap for %s', async (_description, uploads) => {
    expect(await computeHeatmapsOf(uploads, LONDON)).toEqual({
      items: [],
      latestSeason: null,
      hasLocation: true,
      isProcessing: false,
    });
  });

  it('gives a rough 8 x 6 grid for five unrelated photos taken minutes apart', async () => {
    const uploads = createUploads(['12:00', '12:02', '12:04', '12:06', '12:08']);

    const { items } = await computeHeatmapsOf(uploads, LONDON);

    expect(items).toMatchObject([
      {
        cols: 8,
        rows: 6,
        sunHours: Array(48).fill(0),
        sampleCount: 5,
        isRoughEstimate: true,
        roughEstimateReason: 'mixed_viewpoints',
      },
    ]);
  });

  it('flags no plant on a rough estimate', async () => {
    const sampledZone = await createSampledZone(server, createUploads(), LONDON);
    const { client, zone, photos } = sampledZone;
    await tagPhoto(
      client,
      await createPlant(client, { zoneId: zone.id, speciesId: 'rosa' }),
      photos[4],
    );

    const { items } = await computeHeatmaps(server, sampledZone);

    expect(items[0].plants).toMatchObject([
      { lightNeed: 'full', category: 'shade', isInWrongLight: false },
    ]);
  });

  it('falls back to photos taken after sunset when there are no others', async () => {
    const uploads = createUploads(['23:00', '23:02', '23:04', '23:06', '23:08']);

    const { items } = await computeHeatmapsOf(uploads, LONDON);

    expect(items).toMatchObject([{ roughEstimateReason: 'outside_daylight' }]);
  });

  it('does not count a dark photo', async () => {
    const darkUpload = { file: await createTestJpeg({ color: '#101010' }) };

    const { items } = await computeHeatmapsOf(
      [...createUploads(FIVE_TIMES.slice(1)), darkUpload],
      LONDON,
    );

    expect(items).toEqual([]);
  });

  it('uses a 12-hour day without a location', async () => {
    expect(await computeHeatmapsOf(createUploads())).toMatchObject({
      hasLocation: false,
      items: [{ dayLengthHours: 12 }],
    });
  });

  it('calls January summer in the southern hemisphere', async () => {
    const { latestSeason } = await computeHeatmapsOf(
      createUploads(FIVE_TIMES, '2026-01-15'),
      CAPE_TOWN,
    );

    expect(latestSeason).toBe('summer');
  });

  it('counts the threshold over the whole zone and reports the latest season', async () => {
    const uploads = [
      ...createUploads(FIVE_TIMES.slice(1), '2025-10-01'),
      ...createUploads(['12:00'], '2026-04-01'),
    ];

    expect(await computeHeatmapsOf(uploads, LONDON)).toMatchObject({
      latestSeason: 'spring',
      items: [
        { season: 'spring', sampleCount: 1 },
        { season: 'autumn', sampleCount: 4 },
      ],
    });
  });

  it('reports the covered local hours and suggests a missing one', async () => {
    const { items } = await computeHeatmapsOf(createUploads(), LONDON);

    expect(items).toMatchObject([{ coveredHours: [8, 10, 12, 14, 16], suggestedHour: 19 }]);
  });

  it('is processing while an upload awaits its jobs', async () => {
    const { client, zone } = await createSampledZone(server, createUploads(['12:00']));

    const response = await client.http.get(`/zones/${zone.id}/heatmaps`);

    expect(response.body.isProcessing).toBe(true);
  });

  it('is processing while a deletion awaits its job', async () => {
    const { client, zone, photos } = await createComputedZone();
    await client.http.delete(`/photos/${photos[0].id}`);

    const response = await client.http.get(`/zones/${zone.id}/heatmaps`);

    expect(response.body.isProcessing).toBe(true);
  });

  it("hides another user's zone", async () => {
    const { zone } = await createComputedZone();
    const otherClient = await server.signIn();

    const response = await otherClient.http.get(`/zones/${zone.id}/heatmaps`);

    expect(response.status).toBe(404);
  });
});

describe('heatmap recomputation', () => {
  it('includes a new photo', async () => {
    const sampledZone = await createComputedZone();

    await sampledZone.client.uploadPhoto({
      zoneId: sampledZone.zone.id,
      ...createUploads(['18:00'])[0],
    });

    expect((await computeHeatmaps(server, sampledZone)).items).toMatchObject([{ sampleCount: 6 }]);
  });

  it('removes the heatmap when a deletion leaves too few photos', async () => {
    const sampledZone = await createComputedZone();

    await sampledZone.client.http.delete(`/photos/${sampledZone.photos[0].id}`);

    expect((await computeHeatmaps(server, sampledZone)).items).toEqual([]);
  });

  it('moves a re-dated photo to its new season', async () => {
    const sampledZone = await createComputedZone();

    await sampledZone.client.http
      .patch(`/photos/${sampledZone.photos[0].id}`)
      .send({ takenAt: '2026-10-01T12:00:00+01:00' });

    expect((await computeHeatmaps(server, sampledZone)).latestSeason).toBe('autumn');
  });

  it('follows a change of location', async () => {
    const sampledZone = await createComputedZone();

    await sampledZone.client.http.patch(`/zones/${sampledZone.zone.id}`).send(CAPE_TOWN);

    expect((await computeHeatmaps(server, sampledZone)).items).toMatchObject([
      { season: 'winter', dayLengthHours: 10.2 },
    ]);
  });

  it('reads no file of a photo that is already measured', async () => {
    const sampledZone = await createComputedZone();
    const readFile = vi.spyOn(server.app.get(MediaStorage), 'readFile');

    await sampledZone.client.http.patch(`/zones/${sampledZone.zone.id}`).send(CAPE_TOWN);
    await computeHeatmaps(server, sampledZone);

    expect(readFile).not.toHaveBeenCalled();
  });
});
