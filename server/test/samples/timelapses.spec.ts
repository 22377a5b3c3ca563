import { mean } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';
import { createRandom } from '../../dev/scene/svg.js';
import { IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { exportTimelapse } from '../support/export-timelapse.js';
import { applyCameraOffset } from '../support/handheld-photo.js';
import { readPhotoSeries } from '../support/photo-series.js';
import { uploadDailySeries } from '../support/test-timelapses.js';
import { useTestServer } from '../support/use-test-server.js';
import { decodeGreyFrames, measureMeanLuma, type GreyFrame } from '../support/video-frames.js';
import { measureMedianMotion } from '../support/video-motion.js';

const LAWN_SIZE = { width: 1280, height: 720 };
/** Keeps the photo's edges out of the frame at the largest offset. */
const BASE_ZOOM = 1.26;

const server = useTestServer();

async function exportFrames(files: Buffer[], stabilize: boolean) {
  const client = await server.signIn();
  const { zoneId } = await uploadDailySeries(client, files);
  const { video } = await exportTimelapse(server, client, { zoneId, stabilize, showDate: true });
  return decodeGreyFrames(video);
}

function measureFlicker(frames: GreyFrame[]) {
  const lumas = frames.map(measureMeanLuma);
  return mean(lumas.slice(1).map((luma, index) => Math.abs(luma - lumas[index])));
}

describe('seedlings-daily', () => {
  it('gives 30 frames, none of them black', { timeout: 300_000 }, async () => {
    const frames = await exportFrames(await readPhotoSeries('seedlings-daily'), true);

    expect(frames.map((frame) => measureMeanLuma(frame) > 38)).toEqual(Array(30).fill(true));
  });
});

describe('lawn-weekly with shifts of up to 5%, rotations of up to 3° and zooms of up to 5%', () => {
  let files: Buffer[];
  let plainFrames: GreyFrame[];
  let steadyFrames: GreyFrame[];
  let plainMotion: number;

  beforeAll(async () => {
    const random = createRandom(1);
    files = await Promise.all(
      (await readPhotoSeries('lawn-weekly')).map((file) =>
        applyCameraOffset(file, LAWN_SIZE, {
          scale: BASE_ZOOM * random(0.95, 1.05),
          rotationDeg: random(-3, 3),
          translateX: random(-0.05, 0.05),
          translateY: random(-0.05, 0.05),
        })
          .jpeg({ quality: 90 })
          .toBuffer(),
      ),
    );
    plainFrames = await exportFrames(files, false);
    steadyFrames = await exportFrames(files, true);
    plainMotion = measureMedianMotion(plainFrames);
  }, 600_000);

  it('moves at least ten times less when stabilised', async ({ annotate }) => {
    const steadyMotion = measureMedianMotion(steadyFrames);

    await annotate(`motion in frame widths: ${plainMotion} plain, ${steadyMotion} stabilised`);
    expect(steadyMotion).toBeLessThan(plainMotion / 10);
  });

  it('has less than half the flicker when stabilised', async ({ annotate }) => {
    const [plainFlicker, steadyFlicker] = [plainFrames, steadyFrames].map(measureFlicker);

    await annotate(`flicker in luma levels: ${plainFlicker} plain, ${steadyFlicker} stabilised`);
    expect(steadyFlicker).toBeLessThan(plainFlicker / 2);
  });

  describe('and a close-up as its twelfth photo', () => {
    let frames: GreyFrame[];

    beforeAll(async () => {
      const closeUp = applyCameraOffset(files[11], LAWN_SIZE, { ...IDENTITY_TRANSFORM, scale: 3 });
      frames = await exportFrames(files.toSpliced(11, 0, await closeUp.jpeg().toBuffer()), true);
    }, 300_000);

    it('keeps every frame', () => {
      expect(frames).toHaveLength(24);
    });

    it('lines up the frames on both sides of the close-up', () => {
      expect(measureMedianMotion([frames[10], frames[12]])).toBeLessThan(plainMotion / 10);
    });

    it('crops no more than without it', () => {
      expect(frames[0].width / steadyFrames[0].width).toBeCloseTo(1, 1);
    });
  });
});
