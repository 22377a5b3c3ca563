import { range } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createHandheldOffset, renderScene, SCENE_LAYOUTS } from '../../dev/scene/index.js';
import { exportTimelapse } from '../support/export-timelapse.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant, tagPhoto } from '../support/test-plants.js';
import { uploadDailySeries, type TimelapseSettings } from '../support/test-timelapses.js';
import { useTestServer } from '../support/use-test-server.js';
import {
  createMarkerJpeg,
  decodeFirstPixel,
  decodeGreyFrames,
  findWhiteBounds,
  measureMeanLuma,
  probeVideo,
} from '../support/video-frames.js';
import { measureMedianMotion } from '../support/video-motion.js';

const server = useTestServer();
const greenJpeg = await createTestJpeg({ color: '#4a8f3c' });

async function exportSeries(files: Buffer[], settings: Partial<TimelapseSettings> = {}) {
  const client = await server.signIn();
  const { zoneId } = await uploadDailySeries(client, files);
  return { client, zoneId, ...(await exportTimelapse(server, client, { zoneId, ...settings })) };
}

function createCenteredSquareJpeg(width: number, height: number) {
  return createMarkerJpeg(
    { width, height },
    { x: width / 2 - 150, y: height / 2 - 150, width: 300, height: 300 },
  );
}

describe('ten photos at 5 fps', () => {
  let result: Awaited<ReturnType<typeof exportSeries>>;
  beforeAll(async () => {
    result = await exportSeries(Array(10).fill(greenJpeg), { fps: 5 });
  });

  it('give a two-second H.264 video', () => {
    expect(probeVideo(result.video)).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      duration: '2.000000',
      nb_frames: '10',
    });
  });

  it('give a file whose index precedes its data, so playback starts during the download', () => {
    expect(result.video.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it('are listed in the zone', async () => {
    expect(await result.client.listItems(`/zones/${result.zoneId}/artefacts`)).toMatchObject([
      {
        kind: 'timelapse',
        fromDate: '2026-06-01',
        toDate: '2026-06-10',
        width: 640,
        height: 480,
        durationSeconds: 2,
      },
    ]);
  });

  it('have a JPEG thumbnail', async () => {
    const response = await result.client.http.get(
      `/artefacts/${result.artefact.id}/content?size=thumbnail`,
    );

    expect(await sharp(response.body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 512,
      height: 384,
    });
  });
});

describe('mixed sizes', () => {
  it.each([
    {
      sizes: [
        [1001, 751],
        [1920, 1080],
        [900, 1200],
      ],
      width: 1002,
      height: 752,
    },
    {
      sizes: [
        [2048, 1536],
        [800, 600],
        [1600, 1200],
      ],
      width: 1440,
      height: 1080,
    },
    {
      sizes: [
        [1152, 2048],
        [1152, 2048],
        [2048, 1536],
      ],
      width: 1080,
      height: 1920,
    },
  ])('$sizes share an unstretched $width x $height canvas', async ({ sizes, width, height }) => {
    const files = await Promise.all(
      sizes.map((size) => createCenteredSquareJpeg(size[0], size[1])),
    );

    const { video } = await exportSeries(files, { stabilize: false });

    const squares = decodeGreyFrames(video).map(findWhiteBounds);
    expect(probeVideo(video)).toMatchObject({ width, height, sample_aspect_ratio: '1:1' });
    expect(squares.map((square) => square.width / square.height)).toEqual(
      Array(3).fill(expect.closeTo(1, 1.5)),
    );
  });

  it.each([
    [1, 1],
    [2048, 1],
    [1, 2048],
  ])('accept a photo of %i x %i pixels', async (width, height) => {
    const largeJpeg = await createTestJpeg({ width: 2048, height: 1536 });

    const { video } = await exportSeries([
      largeJpeg,
      await createTestJpeg({ width, height }),
      largeJpeg,
    ]);

    expect(probeVideo(video)).toMatchObject({ width: 1440, height: 1080, nb_frames: '3' });
  });
});

describe('colour', () => {
  it.each([false, true])('is kept with showDate %s', async (showDate) => {
    const { video } = await exportSeries([greenJpeg, greenJpeg], { stabilize: false, showDate });

    expect(decodeFirstPixel(video)).toEqual(
      [0x4a, 0x8f, 0x3c].map((value) => expect.closeTo(value, -1)),
    );
  });
});

describe('showDate', () => {
  it('draws white text at the bottom left', async () => {
    const { video } = await exportSeries([greenJpeg, greenJpeg], { showDate: true });

    expect(findWhiteBounds(decodeGreyFrames(video)[0])).toMatchObject({
      x: expect.closeTo(35, -1),
      y: expect.closeTo(436, -1),
    });
  });
});

describe('stabilize', () => {
  let handheldFiles: Buffer[];
  beforeAll(async () => {
    handheldFiles = await Promise.all(
      range(6).map((seed) =>
        renderScene({
          layout: SCENE_LAYOUTS.vegetableGarden,
          takenAt: new Date('2026-07-01T12:00:00Z'),
          location: { lat: 51.5, lon: 0 },
          size: { width: 800, height: 600 },
          cameraOffset: createHandheldOffset(seed),
        }),
      ),
    );
  });

  it('reduces handheld motion at least tenfold', async () => {
    const plain = await exportSeries(handheldFiles, { stabilize: false });

    const steady = await exportTimelapse(server, plain.client, { zoneId: plain.zoneId });

    expect(measureMedianMotion(decodeGreyFrames(steady.video))).toBeLessThan(
      measureMedianMotion(decodeGreyFrames(plain.video)) / 10,
    );
  });

  it('lines up the frames on both sides of an unrelated photo', async () => {
    const { video } = await exportSeries([handheldFiles[0], greenJpeg, handheldFiles[1]]);

    const [first, , last] = decodeGreyFrames(video);
    expect(measureMedianMotion([first, last])).toBeLessThan(0.002);
  });

  it('evens out alternating exposure', async () => {
    const pair = [
      await createTestJpeg({ color: '#666666' }),
      await createTestJpeg({ color: '#8c8c8c' }),
    ];

    const { video } = await exportSeries([...pair, ...pair, ...pair, ...pair]);

    expect(decodeGreyFrames(video).map(measureMeanLuma)).toEqual(
      Array(8).fill(expect.closeTo(121, -1)),
    );
  });
});

describe("a plant's timelapse", () => {
  it('is cropped around the plant', async () => {
    const client = await server.signIn();
    const file = await createMarkerJpeg(
      { width: 2000, height: 1500 },
      { x: 200, y: 750, width: 600, height: 450 },
    );
    const { zoneId, photos } = await uploadDailySeries(client, [file, file]);
    const plant = await createPlant(client, { zoneId });
    await Promise.all(
      photos.map((photo) =>
        tagPhoto(client, plant, photo, { x: 0.1, y: 0.5, width: 0.3, height: 0.3 }),
      ),
    );

    const { artefact, video } = await exportTimelapse(server, client, {
      zoneId,
      plantId: plant.id,
    });

    expect(artefact).toMatchObject({ plantId: plant.id, width: 780 });
    expect(findWhiteBounds(decodeGreyFrames(video)[0])).toEqual({
      x: expect.closeTo(90, -1),
      y: expect.closeTo(68, -1),
      width: expect.closeTo(600, -1),
      height: expect.closeTo(450, -1),
    });
  });
});
