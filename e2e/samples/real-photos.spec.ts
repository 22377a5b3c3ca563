import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '../support/fixtures';
import { probeVideo } from '../support/video';

const getSamplePath = (...segments) => path.resolve(process.env.SAMPLE_DATA_DIRECTORY, ...segments);

test('check 5: the bundled model identifies a tomato, which becomes a plant', async ({
  app,
  api,
}) => {
  await api.createZone();
  await app.signInToZone();
  await app.importFiles(
    getSamplePath('plant-photos', 'tomato_ripeness/solanum_lycopersicum/a1ddc08fc94d.jpg'),
  );
  await app.getPhotoCells().click();
  await app.pressButton('Identify plant');
  await app.pressButton('Use whole photo');
  await app.pressButton('Identify');

  await app.pressButton(/% match$/);
  await app.getButton('Edit plant').waitFor();
  await app.navigateBack();
  await app.navigateBack();
  await app.openTab('Plants');

  await expect(app.getButton(/^Tomato, /)).toBeVisible();
});

test.describe('a month of seedlings, imported out of order', () => {
  test.beforeEach(async ({ app, api }) => {
    const directory = getSamplePath('photo-series', 'seedlings-daily');
    const bySeconds = (left, right) => left.slice(-6).localeCompare(right.slice(-6));
    const zone = await api.createZone();
    await app.signInToZone();
    await app.importFiles(
      readdirSync(directory)
        .sort(bySeconds)
        .map((name) => path.join(directory, name)),
    );
    await expect
      .poll(() => api.listItems(`/zones/${zone.id}/photos`), { timeout: 120_000 })
      .toHaveLength(33);
  });

  test('is listed newest first', async ({ app }) => {
    await app.getText('May 2022').waitFor();

    const times = await app.getPhotoCells().evaluateAll((cells) =>
      cells
        .map((cell) => ({
          top: cell.getBoundingClientRect().top,
          time: Date.parse(cell.ariaLabel.match(/\d+ \w+ \d+, \d+:\d+/)[0]),
        }))
        .sort((left, right) => left.top - right.top)
        .map(({ time }) => time),
    );

    expect(times.length).toBeGreaterThan(8);
    expect(times).toEqual(times.toSorted((left, right) => right - left));
  });

  test('exports without its three black frames', async ({ app }) => {
    await app.pressButton('Timelapse');

    const videoPath = await app.saveToLibrary('Export video');

    expect(probeVideo(videoPath)).toEqual({ codec: 'h264', frameCount: 30, durationSeconds: 6 });
  });

  test('gives a saved comparison of the first and last day', async ({ app }) => {
    await app.pressButton('Compare');

    await app.saveToLibrary('Save comparison');

    await expect(app.getText(/^24 Apr – \d+ May 2022$/)).toBeVisible();
  });
});
