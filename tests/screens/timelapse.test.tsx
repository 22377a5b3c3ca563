import { screen, waitFor } from '@testing-library/react-native';
import { listSentBodies, mockApi, toPage } from '../support/mockApi';
import { createPhoto } from '../support/records';
import { pressControls, renderApp } from '../support/renderApp';

const PLACEMENT = { centerX: 0.5, centerY: 0.5, width: 1, rotationDeg: 0 };
const ARTEFACT = {
  id: 'artefact-1',
  kind: 'timelapse',
  fromDate: '2026-06-01',
  toDate: '2026-06-02',
  width: 1440,
  height: 1080,
  durationSeconds: 0.4,
};

async function openBuilder() {
  const frames = ['01', '02'].map((day) => ({
    photoId: `photo-${day}`,
    date: `2026-06-${day}`,
    width: 400,
    height: 300,
    placement: PLACEMENT,
    brightnessGain: 1,
  }));
  mockApi.onGet('/zones/zone-1/photos').reply(200, toPage([createPhoto()]));
  mockApi.onGet('/timelapses/frames').reply(
    200,
    toPage(frames, {
      aspectRatio: 4 / 3,
      darkFrameCount: 0,
      firstPhotoDate: '2026-06-01',
      lastPhotoDate: '2026-06-02',
    }),
  );
  mockApi
    .onPost('/timelapses')
    .reply(201, { id: 'timelapse-1', state: 'running', progress: 0.4, artefactId: null });
  mockApi
    .onGet('/timelapses/timelapse-1')
    .reply(200, { id: 'timelapse-1', state: 'done', artefactId: 'artefact-1' });
  mockApi.onGet('/artefacts/artefact-1').reply(200, ARTEFACT);
  const services = renderApp();
  await pressControls(/^Herb bed/, 'Timelapse', 'Pause preview');
  return services;
}

it('exports steadied and without dark frames by default, at the chosen speed', async () => {
  await openBuilder();

  await pressControls('Faster', 'Export video');
  await screen.findByLabelText('Share');

  expect(listSentBodies('post', '/timelapses')).toEqual([
    { zoneId: 'zone-1', fps: 6, stabilize: true, excludeDarkFrames: true, showDate: false },
  ]);
});

it('shares the downloaded video', async () => {
  const { mediaExporter } = await openBuilder();

  await pressControls('Export video', 'Share');

  await waitFor(() =>
    expect(mediaExporter.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/artefact-1-full\.mp4$/),
    ),
  );
});

it('opens the video even when library permission is denied', async () => {
  const { mediaExporter } = await openBuilder();
  mediaExporter.saveToLibrary.mockResolvedValue(false);

  await pressControls('Export video');
  await screen.findByText(/allow Yardlapse to add photos/);

  expect(await screen.findByLabelText('Share')).toBeOnTheScreen();
});

it('reports a failed export', async () => {
  await openBuilder();
  mockApi
    .onGet('/timelapses/timelapse-1')
    .reply(200, { id: 'timelapse-1', state: 'failed', artefactId: null });

  await pressControls('Export video');

  expect(await screen.findByText(/The video couldn't be made/)).toBeOnTheScreen();
});
