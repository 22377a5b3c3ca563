import { expect, test } from '../support/fixtures';
import { createImage } from '../support/images';

const NEEDS_MORE_DATA = 'Needs at least 3 camera days or 5 manual photos at different times';
const CAPTURE_TIMES = ['08', '10', '12', '14', '16'].map((hour) => `2026-07-10T${hour}:00:00Z`);

async function openSunlightTab({ app, api }, captureTimes) {
  await api.uploadPhotos(await api.createZone(), captureTimes);
  await app.signInToZone();
  await app.openTab('Sunlight');
}

test('check 11: two photos are too few for a heatmap', async ({ app, api }) => {
  await openSunlightTab({ app, api }, CAPTURE_TIMES.slice(0, 2));

  await expect(app.getText(NEEDS_MORE_DATA)).toBeVisible();
});

test('check 11: five photos at different times give a grid with a legend', async ({
  app,
  api,
  page,
}) => {
  await openSunlightTab({ app, api }, CAPTURE_TIMES);

  await expect(app.getButton(/^Row \d, column \d/)).toHaveCount(48);
  await expect(page.getByLabel(/^Daily sun hours/)).toContainText('0 h3 h6 h9+ h');
});

test('check 11: five unrelated photos taken minutes apart give a rough grid', async ({
  app,
  api,
}) => {
  const zone = await api.createZone();
  await Promise.all(
    ['khaki', 'salmon', 'skyblue', 'olive', 'plum'].map((color, index) =>
      api.uploadPhoto(zone, `2026-07-10T12:0${index * 2}:00Z`, createImage({ color })),
    ),
  );
  await app.signInToZone();

  await app.openTab('Sunlight');

  await expect(app.getButton(/^Row \d, column \d/)).toHaveCount(48);
  await expect(app.getText(/^Rough estimate/)).toBeVisible();
});

test('a tapped cell shows its sun hours and what grows there', async ({ app, api }) => {
  await openSunlightTab({ app, api }, CAPTURE_TIMES);

  await app.pressButton(/^Row 2, column 3/);

  await expect(app.getText(/ h of sun a day$/)).toBeVisible();
  await expect(app.getText('What grows here')).toBeVisible();
});

test('a zone without a location warns of the 12-hour day', async ({ app, api }) => {
  await openSunlightTab({ app, api }, CAPTURE_TIMES);

  await expect(app.getText(/12-hour day/)).toBeVisible();
});

test('a season without photos asks for more', async ({ app, api, page }) => {
  await openSunlightTab({ app, api }, CAPTURE_TIMES);

  await page.getByRole('radio', { name: 'Winter' }).click();

  await expect(app.getText(NEEDS_MORE_DATA)).toBeVisible();
});
