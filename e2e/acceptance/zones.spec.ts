import { expect, test } from '../support/fixtures';

test('check 2: a new zone is listed with 0 plants', async ({ app, page }) => {
  await app.signIn();
  await app.pressButton('Create your first zone');

  await page.getByLabel('Name').fill('Backyard');
  await page.getByRole('radio', { name: 'Backyard' }).click();
  await app.pressButton('Save');

  await expect(app.getButton(/^Backyard, 0 plants/)).toBeVisible();
});

test('check 3: an empty name shows an error and is not saved', async ({ app, api }) => {
  await app.signIn();
  await app.pressButton('Add zone');

  await app.pressButton('Save');

  await expect(app.getText('Give the zone a name.')).toBeVisible();
  expect(await api.listItems('/zones')).toEqual([]);
});

test("a zone takes the phone's location", async ({ app, api, context }) => {
  await context.setGeolocation({ latitude: -33.8688, longitude: 151.2093 });
  await api.createZone();
  await app.signInToZone();
  await app.pressButton('Edit zone');

  await app.pressButton('Use my location');
  await expect(app.page.getByLabel('Latitude')).not.toBeEmpty();
  await app.pressButton('Save');

  await expect
    .poll(() => api.listItems('/zones'))
    .toMatchObject([{ lat: -33.8688, lon: 151.2093 }]);
});

test('deleting a zone asks first and returns to Zones', async ({ app, api, confirmations }) => {
  await api.uploadPhoto(await api.createZone());
  await app.signInToZone();
  await app.pressButton('Edit zone');

  await app.pressButton('Delete zone');

  await expect(app.getButton('Create your first zone')).toBeVisible();
  expect(confirmations).toEqual([expect.stringContaining('1 photo and 0 plants')]);
});

test('deleting a zone warns that a moved plant loses photos', async ({
  app,
  api,
  confirmations,
}) => {
  const plant = await api.createPlant(await api.createZone());
  await api.recordScore(plant, 80);
  const patio = await api.createZone({ name: 'Patio' });
  await api.sendRequest('PATCH', `/plants/${plant.id}`, { data: { zoneId: patio.id } });
  await app.signInToZone();
  await app.pressButton('Edit zone');

  await app.pressButton('Delete zone');

  await expect
    .poll(() => confirmations)
    .toEqual([expect.stringContaining('1 plant that you moved')]);
});
