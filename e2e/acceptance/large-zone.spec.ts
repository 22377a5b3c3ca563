import { expect, test } from '../support/fixtures';
import { createImage } from '../support/images';

const PHOTO_COUNT = 3650;

let requestedSizes;

// Arranges ten years of daily photos, all loaded, and scrolls to the oldest.
test.beforeEach(async ({ app, api, page }) => {
  const zone = await api.createZone();
  const image = await createImage();
  const items = Array.from({ length: PHOTO_COUNT }, (_, index) => ({
    id: `photo-${index}`,
    zoneId: zone.id,
    takenAt: new Date(Date.UTC(2026, 11, 31 - index, 12)).toISOString(),
  }));
  requestedSizes = [];
  await page.route('/zones/*/photos?*', (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.route('/photos/*/content?*', (route) => {
    requestedSizes.push(new URL(route.request().url()).searchParams.get('size'));
    return route.fulfill({ body: image, contentType: 'image/jpeg' });
  });
  await app.signInToZone();
  await app.getPhotoCells().first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(app.getButton('Photo from 3 Jan 2017, 12:00').locator('img')).toBeVisible({
      timeout: 2000,
    });
  }).toPass();
});

test('a zone of 3,650 photos mounts a bounded number of cells', async ({ app }) => {
  expect(await app.getPhotoCells().count()).toBeLessThan(100);
});

test('a zone of 3,650 photos loads only thumbnails', () => {
  expect(new Set(requestedSizes)).toEqual(new Set(['thumbnail']));
});
