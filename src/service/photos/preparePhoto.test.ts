import { getUnsupportedTypeName, preparePickedPhoto, readExifTime } from './preparePhoto';

const PHOTO = {
  uri: 'file:///original',
  width: 2048,
  height: 1536,
  sizeBytes: 1000,
  exif: { DateTimeOriginal: '2026:12:01 08:00:00' },
};
const photoSource = {
  convertToJpeg: async () => ({ uri: 'file:///converted', width: 2048, height: 1536 }),
};

it.each([
  [
    { DateTimeOriginal: '2026:12:01 08:00:00', OffsetTimeOriginal: '+11:00' },
    '2026-12-01T08:00:00+11:00',
  ],
  [{ DateTimeOriginal: '2026:12:01 08:00:00' }, '2026-12-01T08:00:00'],
  [{ DateTimeOriginal: '0000:00:00 00:00:00' }, null],
  [{ DateTimeOriginal: '2026:02:30 08:00:00' }, null],
  [{ DateTimeOriginal: '    :  :     :  :  ' }, null],
  [null, null],
])('reads EXIF %j as %s', (exif, expectedTime) => {
  expect(readExifTime(exif)).toBe(expectedTime);
});

it.each([
  ['image/jpeg', null],
  ['image/heic', null],
  [null, null],
  ['image/png', 'PNG'],
  ['image/x-adobe-dng', 'ADOBE-DNG'],
])('names the unsupported type of %s as %s', (mimeType, expectedName) => {
  expect(getUnsupportedTypeName({ mimeType })).toBe(expectedName);
});

it('leaves a 2048 px photo unchanged', async () => {
  expect(await preparePickedPhoto(PHOTO, photoSource)).toMatchObject({
    uri: 'file:///original',
    dateSource: 'file',
  });
});

it.each([{ width: 2049 }, { sizeBytes: 20 * 1024 * 1024 + 1 }])(
  'downscales a photo with %j and keeps its time',
  async (fields) => {
    expect(await preparePickedPhoto({ ...PHOTO, ...fields }, photoSource)).toMatchObject({
      uri: 'file:///converted',
      takenAt: '2026-12-01T08:00:00',
      dateSource: 'request',
    });
  },
);
