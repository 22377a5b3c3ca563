import { expect, test } from '../support/fixtures';

test.describe('from a photo', () => {
  let zone;
  let photo;

  test.beforeEach(async ({ app, api }) => {
    zone = await api.createZone();
    photo = await api.uploadPhoto(zone);
    await app.signInToZone();
    await app.getPhotoCells().click();
    await app.pressButton('Identify plant');
  });

  test('check 5: choosing the first candidate adds a plant to the Plants tab', async ({ app }) => {
    await app.pressButton('Identify');
    await expect(app.getButton(/% match$/)).toHaveText([/Tomato.*62%/, /Potato.*24%/]);

    await app.pressButton(/% match$/);
    await app.getButton('Edit plant').waitFor();
    await app.navigateBack();
    await app.navigateBack();
    await app.openTab('Plants');

    await expect(app.getButton('Tomato, 85 · Healthy')).toBeVisible();
  });

  test('the server receives the box that was drawn', async ({ app, api, page }) => {
    await app.dragWithin(page.getByTestId('box-editor'), [0.05, 0.05], [0.55, 0.45]);

    await app.pressButton('Identify');

    await expect
      .poll(() => api.listItems(`/photos/${photo.id}/identifications`))
      .toMatchObject([
        {
          box: {
            x: expect.closeTo(0.05, 1),
            y: expect.closeTo(0.05, 1),
            width: expect.closeTo(0.5, 1),
            height: expect.closeTo(0.4, 1),
          },
        },
      ]);
  });

  test('a match attaches to an existing plant of that species', async ({ app, api }) => {
    await api.createPlant(zone, { nickname: 'Sungold' });
    const plantsResponse = app.page.waitForResponse('**/plants');
    await app.pressButton('Identify');
    await (await plantsResponse).finished();

    await app.pressButton(/^Tomato, 62%/);
    await app.pressButton('Add to Sungold');

    await expect
      .poll(() => api.listItems(`/zones/${zone.id}/plants`))
      .toMatchObject([{ latestPhoto: { id: photo.id } }]);
  });

  test('"None of these" leads to a species search that forgives a typo', async ({ app, page }) => {
    await app.pressButton('Identify');
    await app.pressButton('None of these');

    await page.getByLabel('Plant name').fill('lavendar');
    await app.getText('Matches').waitFor();
    await app.pressButton(/lavender, Lavandula/i);

    await expect(app.getText('85 · Healthy').first()).toBeVisible();
  });
});

test('a plant is added under a name of its own', async ({ app, api, page }) => {
  await api.createZone();
  await app.signInToZone();
  await app.openTab('Plants');
  await app.pressButton('Add plant');

  await page.getByLabel('Plant name').fill(' Gran’s <b>mystery</b> bush ');
  await app.pressButton(/^Just call it/);

  await expect(
    page.getByRole('heading', { name: 'Gran’s <b>mystery</b> bush', exact: true }),
  ).toBeVisible();
});

test.describe('in the plant editor', () => {
  test.beforeEach(async ({ app, api }) => {
    await api.createPlant(await api.createZone());
    await api.createZone({ name: 'Patio' });
    await app.signInToZone();
    await app.openTab('Plants');
    await app.pressButton(/^Tomato/);
    await app.pressButton('Edit plant');
  });

  test('a nickname becomes the title', async ({ app, page }) => {
    await page.getByLabel('Nickname').fill('Sungold');

    await app.pressButton('Save');

    await expect(page.getByRole('heading', { name: 'Sungold' })).toBeVisible();
  });

  test('a plant moves to another zone', async ({ app, api }) => {
    await app.pressButton('Zone');
    await app.pressButton('Patio');

    await app.pressButton('Save');

    await expect
      .poll(() => api.listItems('/zones'))
      .toMatchObject([{ plantCount: 0 }, { plantCount: 1 }]);
  });

  test('a dormant plant has no tasks', async ({ app, page }) => {
    await page.getByRole('radio', { name: 'Dormant' }).click();

    await app.pressButton('Save');

    await expect(app.getText('Tasks return when you mark it as growing.')).toBeVisible();
  });

  test('deleting the plant returns to an empty Plants tab', async ({ app }) => {
    await app.pressButton('Delete plant');

    await expect(app.getText('No plants yet')).toBeVisible();
  });
});
