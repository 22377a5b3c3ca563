import { expect, test } from '../support/fixtures';

async function allowAccessInRing(app, email, buttonName) {
  const popup = app.page.context().waitForEvent('page');
  await app.pressButton(buttonName);
  const ringPage = await popup;
  await ringPage.getByLabel('Email address').fill(email);
  await ringPage.getByRole('button', { name: 'Allow and sign in' }).click();
  await ringPage.getByRole('heading', { name: 'Ring is connected' }).waitFor();
  await ringPage.close();
  // A headless page never loses visibility, so the return to the app is signalled.
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test.beforeEach(async ({ app, api, email }) => {
  await api.createZone();
  await app.signInToZone();
  await app.openTab('Camera');
  await app.pressButton('Set up a camera');
  await allowAccessInRing(app, email, 'Connect Ring');
  await app.pressButton('Start daily photos: Back garden');
  await app.getButton('Unlink Back garden').waitFor();
});

test('the daily capture adds a camera photo to the zone', async ({ app, page, request, email }) => {
  await request.post('/mock-ring/capture', { data: { email } });

  await page.goto('/');
  await app.openZone();
  await app.getPhotoCells().click();

  await expect(app.getText('Ring camera')).toBeVisible();
});

test.describe('after Ring revokes the token and the capture runs', () => {
  test.beforeEach(async ({ page, request, email }) => {
    await request.post('/mock-ring/revoke', { data: { email } });
    await request.post('/mock-ring/capture', { data: { email } });
    await page.goto('/');
  });

  test('check 12: the link is expired and Zones asks to reconnect', async ({ app, api }) => {
    await expect(app.getText(/Your Ring connection has expired/)).toBeVisible();
    expect(await api.listItems('/camera/links')).toMatchObject([{ status: 'expired' }]);
  });

  test('reconnecting keeps the zone and the time', async ({ app, api, email }) => {
    await allowAccessInRing(app, email, 'Reconnect');

    await expect(app.getButton('Reconnect')).toBeHidden();
    expect(await api.listItems('/camera/links')).toMatchObject([
      { status: 'active', zoneName: 'Backyard', captureTime: '12:00' },
    ]);
  });
});

test('the latest image is fetched on request', async ({ app, page }) => {
  await app.pressButton('Check the view of Back garden');

  await expect(page.getByAltText('Latest picture from Back garden')).toBeVisible();
});

test('an offline camera says why it gives no picture', async ({ app, api, page }) => {
  const zone = await api.createZone({ name: 'Gate' });
  const device = (await api.listItems('/camera/devices')).find(({ name }) => name === 'Side gate');
  await api.sendRequest('PUT', `/camera/link/${crypto.randomUUID()}`, {
    data: { deviceId: device.id, zoneId: zone.id },
  });
  await page.goto('/');
  await app.openZone('Gate');
  await app.openTab('Camera');

  await app.pressButton('Check the view of Side gate');

  await expect(app.getText(/^The camera is offline/)).toBeVisible();
});

test('unlinking the last camera disconnects the account', async ({ app }) => {
  await app.pressButton('Unlink Back garden');

  await expect(app.getButton('Connect Ring')).toBeVisible();
});
