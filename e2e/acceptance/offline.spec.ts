import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const MONTH_MS = 31 * 24 * 3_600_000;

/** Reads the persisted query cache from the browser's file store. */
function readQueryCache(page: Page) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('documents'));
    const files = await awaitResult(database.transaction('files').objectStore('files').getAll());
    return files.find(({ name }) => name.endsWith('queries.json'))?.text() ?? '';
  });
}

test('check 4: a photo captured offline is pending until the connection returns', async ({
  app,
  api,
  context,
}) => {
  const zone = await api.createZone();
  await app.signInToZone();
  await context.setOffline(true);
  await app.capturePhoto();
  await app.navigateBack();
  await expect(app.getButton(/^Photo from .*, Pending$/)).toBeVisible();
  await expect(app.getText('Waiting for connection')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getButton(/^Photo from .*\d$/)).toBeVisible({ timeout: 60_000 });
  expect(await api.listItems(`/zones/${zone.id}/photos`)).toHaveLength(1);
});

test('an unsent photo uploads after the app restarts', async ({ app, api, page }) => {
  const zone = await api.createZone();
  await app.signInToZone();
  await page.route('/photos', (route) => route.abort());
  await app.capturePhoto();

  await page.goto('about:blank');
  await page.unroute('/photos');
  await page.goto('/');

  await expect.poll(() => api.listItems(`/zones/${zone.id}/photos`)).toHaveLength(1);
});

test('a lost upload response leaves one photo', async ({ app, api, page }) => {
  const zone = await api.createZone();
  await app.signInToZone();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Fetch.enable', {
    patterns: [{ urlPattern: `${new URL(page.url()).origin}/photos`, requestStage: 'Response' }],
  });
  const pausedResponse = new Promise((resolve) => devTools.once('Fetch.requestPaused', resolve));
  await app.capturePhoto();

  await devTools.send('Fetch.failRequest', {
    requestId: (await pausedResponse).requestId,
    errorReason: 'ConnectionReset',
  });
  const retry = page.waitForResponse('/photos');
  await devTools.send('Fetch.disable');

  expect((await retry).status()).toBe(201);
  expect(await api.listItems(`/zones/${zone.id}/photos`)).toHaveLength(1);
});

test('a visited zone and its thumbnails open offline a month later', async ({ app, api, page }) => {
  await api.uploadPhoto(await api.createZone());
  await app.signInToZone();
  await app.getPhotoCells().locator('img').waitFor();
  await expect.poll(() => readQueryCache(page)).toContain('zonePhotos');

  await page.clock.setSystemTime(Date.now() + MONTH_MS);
  await app.restartOffline();
  await app.openZone();

  await expect(app.getPhotoCells().locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('an identification queued behind an unsent photo waits on that photo', async ({
  app,
  api,
  context,
}) => {
  await api.createZone();
  await app.signInToZone();
  await context.setOffline(true);
  await app.capturePhoto();
  await app.pressButton('Identify plant');
  await app.pressButton('Identify');
  await expect(app.getText('Identifying your plant')).toBeVisible();
  await app.navigateBack();

  await context.setOffline(false);

  await expect(app.getButton('Identification ready')).toContainText('Possibly Tomato');
});
