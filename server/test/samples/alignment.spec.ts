import { median, sortBy } from 'es-toolkit';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { createRandom } from '../../dev/scene/svg.js';
import { AlignmentService } from '../../src/alignment/alignment.service.js';
import { composeTransforms, IDENTITY_TRANSFORM } from '../../src/alignment/similarity-transform.js';
import { applyCameraOffset } from '../support/handheld-photo.js';
import { measureMisalignment } from '../support/misalignment.js';
import { readPhotoSeries } from '../support/photo-series.js';
import { runDueJobs } from '../support/run-jobs.js';
import { createSampledZone } from '../support/test-heatmaps.js';
import { useTestServer } from '../support/use-test-server.js';

const WIDTH = 1280;
const HEIGHT = 720;

const server = useTestServer();

/** Moves the picture within its frame, and keeps its capture time. */
async function applyOffset(file, offset) {
  const offsetInFractions = { ...offset, translateY: (offset.translateY * WIDTH) / HEIGHT };
  const input = await applyCameraOffset(file, { width: WIDTH, height: HEIGHT }, offsetInFractions)
    .png()
    .toBuffer();
  return sharp(file).composite([{ input }]).keepExif().toBuffer();
}

function createOffsets(count) {
  const random = createRandom(7);
  return Array.from({ length: count }, () => ({
    scale: random(0.95, 1.05),
    rotationDeg: random(-3, 3),
    translateX: random(-0.05, 0.05),
    translateY: (random(-0.05, 0.05) * HEIGHT) / WIDTH,
  }));
}

/** Uploads the files in the order of `getSortKey`, and returns their alignments in file order. */
async function alignFiles(files, getSortKey = (index) => index) {
  const uploads = sortBy(
    files.map((file) => ({ file })),
    [({ file }) => getSortKey(files.indexOf(file))],
  );
  const { photos } = await createSampledZone(server, uploads);
  await runDueJobs(server);
  const photoIds = files.map(
    (file) => photos[uploads.findIndex((upload) => upload.file === file)].id,
  );
  const alignments = await server.app.get(AlignmentService).getAlignments(photoIds);
  return photoIds.map((photoId) => alignments.get(photoId));
}

function measureStepsPx(transforms) {
  return transforms
    .slice(1)
    .map((transform, index) => measureMisalignment(transform, transforms[index]) * WIDTH);
}

describe.each([
  ['in date order', (index) => index],
  ['out of order', (index) => (index * 11) % 24],
])('a shaken lawn series with a close-up, imported %s', (_description, getSortKey) => {
  let offsets, alignments, closeUpAlignment;

  beforeAll(async () => {
    const files = await readPhotoSeries('lawn-weekly');
    offsets = createOffsets(files.length);
    const shakenFiles = await Promise.all(
      files.map((file, index) => applyOffset(file, offsets[index])),
    );
    const closeUp = await applyOffset(files[11], { ...IDENTITY_TRANSFORM, scale: 3 });
    [closeUpAlignment, ...alignments] = await alignFiles([closeUp, ...shakenFiles], getSortKey);
  });

  it('puts June to November in one viewpoint', () => {
    expect(new Set(alignments.map((alignment) => alignment.viewpointId)).size).toBe(1);
  });

  it('reduces the median frame-to-frame misalignment at least tenfold', () => {
    const stepsBefore = measureStepsPx(offsets);
    const stepsAfter = measureStepsPx(
      offsets.map((offset, index) => composeTransforms(offset, alignments[index].transform)),
    );

    console.info('Misalignment, px:', {
      before: median(stepsBefore),
      after: median(stepsAfter),
      worst: Math.max(...stepsAfter),
    });
    expect(median(stepsBefore) / median(stepsAfter)).toBeGreaterThanOrEqual(10);
  });

  it('leaves the close-up out of that viewpoint', () => {
    expect(closeUpAlignment.viewpointId).not.toBe(alignments[0].viewpointId);
  });
});

describe('a fixed camera', () => {
  it('does not drift from dawn to dusk', async () => {
    const alignments = await alignFiles(await readPhotoSeries('lawn-summer-day'));

    expect(Math.max(...measureStepsPx(alignments.map((alignment) => alignment.transform)))).toBe(0);
  });
});
