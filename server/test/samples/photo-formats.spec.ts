import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { getSamplePath } from '../support/sample-data.js';
import { useTestServer } from '../support/use-test-server.js';

const NON_STANDARD_DATE_FILES = ['date_in_makernote_only.jpg', 'non_exif_date_with_offset.jpg'];

const server = useTestServer();
const readSample = (fileName) => readFileSync(getSamplePath('photo-formats', fileName));
const references = parse(readSample('exiftool_values.csv'), { columns: true });
const hasStandardDate = ({ SourceFile, DateTimeOriginal }) =>
  /^\d/.test(DateTimeOriginal) && !NON_STANDARD_DATE_FILES.includes(SourceFile);
const storedByFileName = new Map();
let client;
let zoneId;

beforeAll(async () => {
  client = await server.signIn({ timeZone: 'Asia/Tokyo' });
  zoneId = (await client.createZone()).id;
  for (const { SourceFile } of references) {
    const photo = await client.uploadPhoto({ zoneId, file: readSample(SourceFile) });
    const { body: content } = await client.http.get(`/photos/${photo.id}/content`);
    storedByFileName.set(SourceFile, { photo, content });
  }
});

describe.each(references)('$SourceFile', ({ SourceFile, ImageWidth, ImageHeight, Orientation }) => {
  it('is stored as sRGB JPEG without a profile or metadata', async () => {
    const { format, space, icc, exif, xmp } = await sharp(
      storedByFileName.get(SourceFile).content,
    ).metadata();

    expect({ format, space, icc, exif, xmp }).toEqual({ format: 'jpeg', space: 'srgb' });
  });

  it('has the upright aspect ratio', () => {
    const { width, height } = storedByFileName.get(SourceFile).photo;
    const exponent = Orientation >= 5 ? -1 : 1;

    expect(width / height).toBeCloseTo((ImageWidth / ImageHeight) ** exponent, 2);
  });
});

it.each(references.filter(hasStandardDate))(
  'dates $SourceFile as ExifTool does',
  ({ SourceFile, DateTimeOriginal, OffsetTimeOriginal }) => {
    const localTime = DateTimeOriginal.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');

    expect(storedByFileName.get(SourceFile).photo.takenAt).toBe(
      `${localTime}.000${OffsetTimeOriginal || '+09:00'}`,
    );
  },
);

it.each(references.filter((reference) => !hasStandardDate(reference)))(
  'marks the date of $SourceFile as estimated',
  ({ SourceFile }) => {
    expect(storedByFileName.get(SourceFile).photo.isDateEstimated).toBe(true);
  },
);

it.each([2, 3, 4, 6, 8])('shows orientation %i like orientation 1', async (orientation) => {
  const readPixels = (fileName) =>
    sharp(storedByFileName.get(fileName).content)
      .resize(16, 12)
      .greyscale()
      .normalise()
      .raw()
      .toBuffer();
  const expected = await readPixels('orientation_1.jpg');

  const actual = await readPixels(`orientation_${orientation}.jpg`);

  const totalDifference = actual.reduce(
    (sum, value, index) => sum + Math.abs(value - expected[index]),
    0,
  );
  expect(totalDifference / actual.length).toBeLessThan(15);
});

it('refuses a truncated iPhone HEIC file', async () => {
  const file = readSample('iphone13_tiled_rotated.heic').subarray(0, 1_500_000);

  const response = await client.sendPhoto({ zoneId, file });

  expect(response.body).toMatchObject({ statusCode: 422, code: 'corrupt_image' });
});
