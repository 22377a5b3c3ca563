import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../support/run-jobs.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant, updatePlant, uploadTaggedPhoto } from '../support/test-plants.js';
import {
  getFrames,
  getTimelapse,
  requestTimelapse,
  uploadDailySeries,
} from '../support/test-timelapses.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const litJpeg = await createTestJpeg();
const darkJpeg = await createTestJpeg({ color: '#101010' });

async function createSeries(files = [litJpeg, litJpeg]) {
  const client = await server.signIn();
  return { client, ...(await uploadDailySeries(client, files)) };
}

describe('GET /timelapses/frames', () => {
  it('describes the only photo of a zone', async () => {
    const { client, zoneId, photos } = await createSeries([litJpeg]);

    const { items } = await getFrames(client, { zoneId });

    expect(items).toEqual([
      {
        photoId: photos[0].id,
        date: '2026-06-01',
        width: 320,
        height: 240,
        placement: { centerX: 0.5, centerY: 0.5, width: 1, rotationDeg: 0 },
        brightnessGain: expect.closeTo(1),
      },
    ]);
  });

  it('answers an empty zone with no frames and no dates', async () => {
    const { client, zoneId } = await createSeries([]);

    const frames = await getFrames(client, { zoneId });

    expect(frames).toMatchObject({
      items: [],
      nextCursor: null,
      firstPhotoDate: null,
      lastPhotoDate: null,
    });
  });

  it.each([
    [true, ['2026-06-01', '2026-06-03']],
    [false, ['2026-06-01', '2026-06-02', '2026-06-03']],
  ])('with excludeDarkFrames %s lists %j', async (excludeDarkFrames, expectedDates) => {
    const { client, zoneId } = await createSeries([litJpeg, darkJpeg, litJpeg]);

    const frames = await getFrames(client, { zoneId, excludeDarkFrames });

    expect(frames).toMatchObject({
      items: expectedDates.map((date) => ({ date })),
      darkFrameCount: 1,
    });
  });

  it('reports the available dates whatever the range', async () => {
    const { client, zoneId } = await createSeries([litJpeg, litJpeg, litJpeg]);

    const frames = await getFrames(client, {
      zoneId,
      fromDate: '2026-06-02',
      toDate: '2026-06-02',
    });

    expect(frames).toMatchObject({
      items: [{ date: '2026-06-02' }],
      firstPhotoDate: '2026-06-01',
      lastPhotoDate: '2026-06-03',
    });
  });

  it('filters by the date where the photo was taken', async () => {
    const { client, zoneId } = await createSeries([]);
    await client.uploadPhoto({ zoneId, takenAt: '2026-12-01T08:00:00+11:00' });

    const { items } = await getFrames(client, { zoneId, fromDate: '2026-12-01' });

    expect(items).toMatchObject([{ date: '2026-12-01' }]);
  });

  it('reports alignment as pending until its jobs have run', async () => {
    const { client, zoneId } = await createSeries();

    const beforeJobs = await getFrames(client, { zoneId });
    await runDueJobs(server);
    const afterJobs = await getFrames(client, { zoneId });

    expect([beforeJobs.isAligning, afterJobs.isAligning]).toEqual([true, false]);
  });

  it("follows a plant's photos across zones and ignores untagged ones", async () => {
    const { client, zoneId } = await createSeries();
    const plant = await createPlant(client, { zoneId });
    await uploadTaggedPhoto(client, plant, { takenAt: '2026-03-01T12:00:00Z' });
    const movedPlant = await updatePlant(client, plant, { zoneId: (await client.createZone()).id });
    await uploadTaggedPhoto(client, movedPlant, { takenAt: '2026-07-01T12:00:00Z' });

    const { items } = await getFrames(client, { zoneId: movedPlant.zoneId, plantId: plant.id });

    expect(items).toMatchObject([{ date: '2026-03-01' }, { date: '2026-07-01' }]);
  });

  it.each([
    { fromDate: '2026-06-02', toDate: '2026-06-01' },
    { fromDate: '2026-02-30' },
    { stabilize: 'yes' },
    { plantId: 'a\0b' },
  ])('refuses the query %j', async (query) => {
    const { client, zoneId } = await createSeries([]);

    const response = await client.http.get('/timelapses/frames').query({ zoneId, ...query });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });
});

describe('POST /timelapses', () => {
  it('queues an export', async () => {
    const { client, zoneId } = await createSeries();

    const timelapse = await requestTimelapse(client, { zoneId });

    expect(timelapse).toEqual({
      id: expect.any(String),
      state: 'queued',
      progress: 0,
      artefactId: null,
    });
  });

  it('reports the artefact when the export is done', async () => {
    const { client, zoneId } = await createSeries();
    const { id } = await requestTimelapse(client, { zoneId });

    await runDueJobs(server);

    expect(await getTimelapse(client, id)).toEqual({
      id,
      state: 'done',
      progress: 1,
      artefactId: expect.any(String),
    });
  });

  it('exports once when a request is repeated after the export', async () => {
    const { client, zoneId } = await createSeries();
    const { id } = await requestTimelapse(client, { zoneId, id: randomUUID() });
    await runDueJobs(server);

    await requestTimelapse(client, { zoneId, id });
    await runDueJobs(server);

    expect(await client.listItems(`/zones/${zoneId}/artefacts`)).toHaveLength(1);
  });

  it.each([
    ['one photo', [litJpeg]],
    ['one lit photo and one dark photo', [litJpeg, darkJpeg]],
  ])('refuses a zone with %s', async (_description, files) => {
    const { client, zoneId } = await createSeries(files);

    const response = await client.http.post('/timelapses').send({ zoneId, fps: 5 });

    expect(response.body).toMatchObject({ statusCode: 422, code: 'too_few_frames' });
  });

  it.each([
    { fps: 1 },
    { fps: 16 },
    { fps: 2.5 },
    { fps: '5 -an' },
    { fromDate: '0000-01-01' },
    { fromDate: '2026-06-02', toDate: '2026-06-01' },
  ])('refuses %j', async (fields) => {
    const { client, zoneId } = await createSeries([]);

    const response = await client.http.post('/timelapses').send({ zoneId, fps: 5, ...fields });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });
});

describe('a second user', () => {
  it("cannot list the frames of the first user's zone", async () => {
    const { zoneId } = await createSeries();

    await expect(getFrames(await server.signIn(), { zoneId })).rejects.toThrow('zone_not_found');
  });

  it("cannot export the first user's zone", async () => {
    const { zoneId } = await createSeries();

    await expect(requestTimelapse(await server.signIn(), { zoneId })).rejects.toThrow(
      'zone_not_found',
    );
  });

  it.each([
    ['list the frames of', getFrames],
    ['export', requestTimelapse],
  ])("cannot %s the first user's plant", async (_description, sendRequest) => {
    const { client, zoneId } = await createSeries([]);
    const plant = await createPlant(client, { zoneId });
    const other = await createSeries([]);

    const request = sendRequest(other.client, { zoneId: other.zoneId, plantId: plant.id });

    await expect(request).rejects.toThrow('plant_not_found');
  });

  it("cannot read the first user's timelapse", async () => {
    const { client, zoneId } = await createSeries();
    const { id } = await requestTimelapse(client, { zoneId });

    await expect(getTimelapse(await server.signIn(), id)).rejects.toThrow('timelapse_not_found');
  });

  it("cannot read the first user's timelapse by repeating its ID", async () => {
    const { client, zoneId } = await createSeries();
    const { id } = await requestTimelapse(client, { zoneId });
    const other = await createSeries();

    const request = requestTimelapse(other.client, { zoneId: other.zoneId, id });

    await expect(request).rejects.toThrow('timelapse_not_found');
  });
});
