import { screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { mockApi, toPage } from '../support/mockApi';
import { createPhoto, ZONE } from '../support/records';
import { pressControls, renderApp } from '../support/renderApp';

const PICKED_PHOTO = {
  uri: 'file:///picked',
  fileName: 'IMG_1.jpg',
  width: 800,
  height: 600,
  mimeType: 'image/jpeg',
  sizeBytes: 1000,
};

async function importPhoto(services, fields = {}) {
  services.photoSource.pickPhotos.mockResolvedValue([{ ...PICKED_PHOTO, ...fields }]);
  await pressControls(/^Herb bed/, 'Add photo', 'Choose from library');
}

it('files a photo from 1 December at 08:00 +11:00 under December', async () => {
  mockApi
    .onGet('/zones/zone-1/photos')
    .reply(200, toPage([createPhoto({ takenAt: '2026-12-01T08:00:00.000+11:00' })]));
  renderApp();

  await pressControls(/^Herb bed/);

  expect(await screen.findByText('December 2026')).toBeOnTheScreen();
});

it('names the type of a file that cannot be imported', async () => {
  await importPhoto(renderApp(), { fileName: 'chart.png', mimeType: 'image/png' });

  expect(await screen.findByText(/^chart\.png: PNG files can't be added/)).toBeOnTheScreen();
});

it("says so when the phone's storage is full", async () => {
  const services = renderApp();
  services.documentStore.isFull = true;

  await importPhoto(services);

  expect(await screen.findByText(/^IMG_1\.jpg: .*Free up some space/)).toBeOnTheScreen();
});

it('uploads to another zone when its own was deleted elsewhere', async () => {
  mockApi.onGet('/zones').reply(200, toPage([ZONE, { ...ZONE, id: 'zone-2', name: 'Patio' }]));
  mockApi
    .onPost('/photos')
    .replyOnce(404, { code: 'zone_not_found' })
    .onPost('/photos')
    .reply(201, {});
  await importPhoto(renderApp());

  await pressControls('Review', 'Choose another zone', 'Patio');

  await waitFor(() =>
    expect(mockApi.history.post.map(({ data }) => data.get('zoneId'))).toEqual([
      'zone-1',
      'zone-2',
    ]),
  );
});

describe('without camera permission', () => {
  async function openCapture() {
    jest.mocked(useCameraPermissions).mockReturnValue([{ granted: false }, jest.fn(), jest.fn()]);
    const services = renderApp();
    await pressControls(/^Herb bed/, 'Add photo', 'Take a photo');
    return services;
  }

  it("opens the system's settings", async () => {
    const { system } = await openCapture();

    await pressControls('Open Settings');

    expect(system.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still imports from the library', async () => {
    const { photoSource } = await openCapture();

    await pressControls('Choose from library');

    await waitFor(() => expect(photoSource.pickPhotos).toHaveBeenCalledTimes(1));
  });
});
