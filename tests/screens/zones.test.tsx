import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppError } from '@/service/AppError';
import { listSentBodies, mockApi, toPage } from '../support/mockApi';
import { ZONE } from '../support/records';
import { createServices, enterText, pressControls, renderApp } from '../support/renderApp';

it('loads the zones on Retry after an error', async () => {
  mockApi.onGet('/zones').reply(400);
  renderApp();
  await screen.findByText("Couldn't load this");
  mockApi.onGet('/zones').reply(200, toPage([ZONE]));

  await pressControls('Retry');

  expect(await screen.findByText('Herb bed')).toBeOnTheScreen();
});

it('saves coordinates as people type them', async () => {
  mockApi.onPost('/zones').reply(201, ZONE);
  renderApp();
  await pressControls('Add zone');
  await enterText('Name', ' Lawn ');
  await enterText('Latitude', ' −33,9 ');
  await enterText('Longitude', '151.2° E');

  await pressControls('Save');

  await waitFor(() =>
    expect(listSentBodies('post', '/zones')).toMatchObject([
      { name: 'Lawn', lat: -33.9, lon: 151.2, facingDeg: null },
    ]),
  );
});

it('offers a keyboard with a minus sign for coordinates', async () => {
  renderApp();

  await pressControls('Add zone');

  expect(await screen.findByLabelText('Latitude')).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  );
});

it('keeps the typed name when saving fails', async () => {
  mockApi.onPost('/zones').networkError();
  renderApp();
  await pressControls('Add zone');
  await enterText('Name', 'Lawn');

  await pressControls('Save');
  await screen.findByText(/Can't reach Yardlapse/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lawn');
});

it('explains a denied location permission', async () => {
  const { location } = renderApp();
  location.getPosition.mockRejectedValue(new AppError('location_denied', 'denied'));

  await pressControls('Add zone', 'Use my location');

  expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  mockApi
    .onGet('/zones/zone-1/deletion-impact')
    .reply(200, { photoCount: 2, plantCount: 1, movedPlantCount: 0 });
  const { system } = renderApp();
  system.confirmAction.mockResolvedValue(false);

  await pressControls(/^Herb bed/, 'Edit zone', 'Delete zone');
  await waitFor(() => expect(system.confirmAction).toHaveBeenCalled());

  expect(mockApi.history.delete.map(({ url }) => url)).not.toContain('/zones/zone-1');
});

it('shows the reconnect banner for an expired camera account', async () => {
  renderApp(createServices({ cameraStatus: 'expired' }));

  expect(await screen.findByLabelText('Reconnect')).toBeOnTheScreen();
});

it('keeps only the reference to the camera token', async () => {
  const { secureStore } = renderApp(createServices({ cameraStatus: 'active' }));

  await waitFor(() =>
    expect([...secureStore.valueByKey].slice(1)).toEqual([['cameraTokenRef', 'fake-token-ref']]),
  );
});
