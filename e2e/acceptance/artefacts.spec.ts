import { expect, test } from '../support/fixtures';
import { createImage, readDominantChannel } from '../support/images';
import { probeVideo } from '../support/video';

test('check 8: one photo cannot be exported as a timelapse', async ({ app, api }) => {
  await api.uploadPhoto(await api.createZone());
  await app.signInToZone();

  await app.pressButton('Timelapse');

  await expect(app.getButton('Export video')).toBeDisabled();
  await expect(app.getText(/needs at least 2 photos/)).toBeVisible();
});

test.describe('with photos from 10 to 19 June', () => {
  test.beforeEach(async ({ app, api }) => {
    await api.uploadPhotos(
      await api.createZone(),
      Array.from({ length: 10 }, (_, index) => `2026-06-1${index}T12:00:00Z`),
    );
    await app.signInToZone();
    await app.pressButton('Timelapse');
  });

  test('check 9: an export at 5 fps saves and lists a 2-second video', async ({ app }) => {
    await expect(app.getText('5 photos a second')).toBeVisible();

    const videoPath = await app.saveToLibrary('Export video');
    await app.getButton('Share').waitFor();
    await app.navigateBack();

    expect(probeVideo(videoPath)).toEqual({ codec: 'h264', frameCount: 10, durationSeconds: 2 });
    await expect(app.getButton('Timelapse, 10 Jun – 19 Jun 2026')).toBeVisible();
  });

  test('an exported video plays', async ({ app, page }) => {
    await app.saveToLibrary('Export video');

    await expect
      .poll(() => page.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0);
  });

  test('the date range limits the frames', async ({ app, page }) => {
    await page.getByLabel('From', { exact: true }).fill('2026-06-15');

    await expect(app.getText('5 photos · 1 second')).toBeVisible();
  });
});

test.describe('with a red, a green and a blue photo', () => {
  test.beforeEach(async ({ app, api }) => {
    const zone = await api.createZone();
    await api.uploadPhoto(zone, '2026-04-01T12:00:00Z', createImage({ color: 'red' }));
    await api.uploadPhoto(zone, '2026-05-01T12:00:00Z', createImage({ color: 'lime' }));
    await api.uploadPhoto(zone, '2026-06-01T12:00:00Z', createImage({ color: 'blue' }));
    await app.signInToZone();
    await app.pressButton('Compare');
  });

  test('check 10: a comparison of two chosen photos shows both and is listed', async ({ app }) => {
    await app.pressButton(/^After,/);
    await app.pressButton(/^Photo from 1 May/);

    const imagePath = await app.saveToLibrary('Save comparison');
    await app.getButton('Share').waitFor();
    await app.navigateBack();

    expect(await readDominantChannel(imagePath, 0.25, 0.3)).toBe('red');
    expect(await readDominantChannel(imagePath, 0.75, 0.3)).toBe('green');
    await expect(app.getButton('Comparison, 1 Apr – 1 May 2026')).toBeVisible();
  });

  test('dragging the divider left reveals the latest photo', async ({ app, page }) => {
    const splitView = page.getByRole('slider', { name: 'Before and after divider' });

    await app.dragWithin(splitView, [0.5, 0.5], [0.1, 0.5]);

    await expect
      .poll(async () => readDominantChannel(await splitView.screenshot(), 0.25, 0.3))
      .toBe('blue');
  });
});
