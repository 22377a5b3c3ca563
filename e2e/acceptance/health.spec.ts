import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { createImageWithScore } from '../support/images';

let zone;
let plant;

test.beforeEach(async ({ api }) => {
  zone = await api.createZone();
  plant = await api.createPlant(zone);
});

test.describe('check 6: a score of 35', () => {
  let localNotifications;

  test.beforeEach(({ page }) => {
    localNotifications = [];
    page.on(
      'console',
      (message) =>
        message.text().startsWith('Notification:') && localNotifications.push(message.text()),
    );
  });

  async function tagLowScoringPhoto({ app, api }, { pushToken = '' } = {}) {
    await api.uploadPhoto(zone, undefined, createImageWithScore(35));
    await app.page.addInitScript(
      (token) => token && localStorage.setItem('pushToken', token),
      pushToken,
    );
    await app.page.addInitScript(() => localStorage.setItem('notificationPermission', 'granted'));
    await app.signInToZone();
    await app.getPhotoCells().click();
    await app.pressButton('Identify plant');
    await app.pressButton('I know this plant');
    await app.pressButton('Add to Tomato');
    await app.getText('Low health score').waitFor();
  }

  test('opens a low-score alert', async ({ app, api, page }) => {
    await tagLowScoringPhoto({ app, api });

    await page.goto('/');
    await app.openTab('Alerts');

    await expect(app.getButton(/^Tomato: Low health score.* 35 /)).toBeVisible();
  });

  test('sends a push, and no local notification, to a phone with a push token', async ({
    app,
    api,
    request,
  }) => {
    const pushToken = `ExponentPushToken[${randomUUID()}]`;

    await tagLowScoringPhoto({ app, api }, { pushToken });

    await expect
      .poll(async () =>
        (await request.get(`/mock-push/messages/${encodeURIComponent(pushToken)}`)).json(),
      )
      .toMatchObject([{ data: { plantId: plant.id } }]);
    expect(localNotifications).toEqual([]);
  });

  test('shows a local notification on a phone without a push token', async ({ app, api }) => {
    await tagLowScoringPhoto({ app, api });

    await expect
      .poll(() => localNotifications)
      .toEqual([expect.stringContaining('Tomato needs attention')]);
  });

  test('shows no notification when notifications are off', async ({ app, api }) => {
    await api.sendRequest('PATCH', '/me', { data: { notificationsOn: false } });

    await tagLowScoringPhoto({ app, api });

    expect(localNotifications).toEqual([]);
  });
});

test('check 7: a further drop replaces the score-drop alert', async ({ app, api, page }) => {
  await api.recordScore(plant, 80);
  await api.recordScore(plant, 60);
  await app.signIn();
  await app.openTab('Alerts');
  await expect(app.getButton(/^Tomato: /)).toHaveText([/from 80 to 60/]);

  await api.recordScore(plant, 42);
  await page.goto('/');
  await app.openTab('Alerts');

  await expect(app.getButton(/^Tomato: /)).toHaveText([/from 80 to 42/]);
});

test('an alert opens its plant', async ({ app, api }) => {
  await api.recordScore(plant, 35);
  await app.signIn();
  await app.openTab('Alerts');

  await app.pressButton(/^Tomato: /);

  await expect(app.getText('35 · Struggling').first()).toBeVisible();
});

test('a resolved alert leaves the list', async ({ app, api }) => {
  await api.recordScore(plant, 35);
  await app.signIn();
  await app.openTab('Alerts');

  await app.pressButton('Resolve');

  await expect(app.getText('All clear')).toBeVisible();
});

test('a task marked done offline reaches the care history', async ({ app, api, context }) => {
  await api.recordScore(plant, 35);
  await app.signIn();
  await app.openTab('Care');
  await app.getButton('Mark done: Check Tomato').waitFor();
  await context.setOffline(true);

  await app.pressButton('Mark done: Check Tomato');
  await expect(app.getButton('Mark done: Check Tomato')).toBeHidden();
  await context.setOffline(false);

  await expect
    .poll(() => api.listItems('/care-tasks?state=done'))
    .toMatchObject([{ kind: 'inspect' }]);
});
