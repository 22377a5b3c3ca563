import { expect, test } from '../support/fixtures';
import { createLibraryFile } from '../support/images';

test('an oversized import keeps its local date after downscaling', async ({ app, api }) => {
  const zone = await api.createZone();
  const exif = { DateTimeOriginal: '2026:12:01 08:00:00', OffsetTimeOriginal: '+11:00' };
  await app.signInToZone();

  await app.importFiles([
    await createLibraryFile('large.jpg', { width: 4000, height: 3000, exif }),
  ]);

  await expect(app.getButton('Photo from 1 Dec 2026, 08:00')).toBeVisible();
  expect(await api.listItems(`/zones/${zone.id}/photos`)).toMatchObject([
    { width: 2048, takenAt: '2026-12-01T08:00:00.000+11:00' },
  ]);
});

test('an import names the photos that had no date', async ({ app, api }) => {
  await api.createZone();
  await app.signInToZone();

  await app.importFiles([await createLibraryFile('scan.jpg')]);

  await expect(app.getText(/^scan\.jpg: No date was found/)).toBeVisible();
});

test('a PNG named .jpg fails with its reason', async ({ app, api }) => {
  await api.createZone();
  await app.signInToZone();

  await app.importFiles([await createLibraryFile('screenshot.jpg', { format: 'png' })]);
  await app.pressButton(/^Photo from .*Failed$/);

  await expect(app.getText("This file isn't a JPEG or HEIC photo.")).toBeVisible();
});

test('a corrected date moves the photo to that month', async ({ app, api, page }) => {
  await api.uploadPhoto(await api.createZone(), '2026-06-10T09:30:00Z');
  await app.signInToZone();
  await app.getPhotoCells().click();

  await app.pressButton('Change date');
  await page.getByLabel('Date', { exact: true }).fill('2025-04-02');
  await app.pressButton('Save date');
  await app.navigateBack();

  await expect(app.getText('April 2025')).toBeVisible();
});

test('a photo becomes the zone cover', async ({ app, api }) => {
  const zone = await api.createZone();
  const earliest = await api.uploadPhoto(zone, '2026-06-01T09:00:00Z');
  await api.uploadPhoto(zone, '2026-06-02T09:00:00Z');
  await app.signInToZone();
  await app.pressButton(/^Photo from 1 Jun/);

  await app.pressButton('Set as zone cover');

  await expect.poll(() => api.listItems('/zones')).toMatchObject([{ coverPhotoId: earliest.id }]);
});

test('a deleted photo leaves the grid and the server', async ({ app, api }) => {
  const zone = await api.createZone();
  await api.uploadPhoto(zone);
  await app.signInToZone();
  await app.getPhotoCells().click();

  await app.pressButton('Delete photo');

  await expect(app.getText('No photos yet').first()).toBeVisible();
  await expect.poll(() => api.listItems(`/zones/${zone.id}/photos`)).toEqual([]);
});

test('the camera shows the previous photo as a translucent guide', async ({ app, api, page }) => {
  await api.uploadPhoto(await api.createZone());
  await app.signInToZone();

  await app.pressButton('Add photo');
  await app.pressButton('Take a photo');

  await expect(page.getByTestId('guide-photo')).toHaveCSS('opacity', '0.4');
});
