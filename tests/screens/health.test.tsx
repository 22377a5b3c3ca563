import { screen, waitFor } from '@testing-library/react-native';
import { listSentBodies, mockApi, toPage } from '../support/mockApi';
import { createAlert, createScore, createTask, listDailyTimes, ZONE } from '../support/records';
import { createServices, openTab, pressControls, renderApp } from '../support/renderApp';

function launchFromNotification(services = createServices()) {
  services.notifications.subscribeToTaps.mockImplementationOnce((listener) => {
    listener('plant-1');
    return jest.fn();
  });
  return renderApp(services);
}

it('opens the plant when a notification launches the app', async () => {
  launchFromNotification();

  expect(await screen.findByText('Ocimum basilicum')).toBeOnTheScreen();
});

it('explains how to get a first score', async () => {
  launchFromNotification();

  expect(await screen.findByText(/^No score yet\. A close/)).toBeOnTheScreen();
});

it.each([
  [1, /^Chart of 1 health score,/],
  [365, /^Chart of 365 health scores,/],
])('charts %i scores', async (scoreCount, expectedLabel) => {
  mockApi
    .onGet('/plants/plant-1/scores')
    .reply(200, toPage(listDailyTimes(scoreCount).map((takenAt) => createScore({ takenAt }))));

  launchFromNotification();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

describe('notification permission', () => {
  function createUnaskedServices() {
    const services = createServices();
    services.notifications.getPermission.mockResolvedValue('undetermined');
    return services;
  }

  it('is not requested at start', async () => {
    const { notifications } = renderApp(createUnaskedServices());

    await screen.findByText('Herb bed');

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  it("is requested on a plant's screen, which registers the push token", async () => {
    const services = createUnaskedServices();
    services.notifications.getPushToken.mockResolvedValue('ExponentPushToken[1]');

    launchFromNotification(services);

    await waitFor(() =>
      expect(listSentBodies('put', '/me/push-token')).toEqual([{ token: 'ExponentPushToken[1]' }]),
    );
  });
});

it('reopens a dismissed alert on Undo', async () => {
  mockApi.onGet('/alerts').reply(200, toPage([createAlert()], { openCount: 1 }));
  mockApi.onPatch('/alerts/alert-1').reply(200, {});
  renderApp();

  await pressControls('Alerts, 1 open', 'Dismiss', 'Undo');

  await waitFor(() =>
    expect(listSentBodies('patch', '/alerts/alert-1')).toEqual([
      { state: 'dismissed' },
      { state: 'open' },
    ]),
  );
});

it("marks only the chosen zone's due watering as done", async () => {
  mockApi.onGet('/zones').reply(200, toPage([ZONE, { ...ZONE, id: 'zone-2', name: 'Patio' }]));
  mockApi
    .onGet('/care-tasks')
    .reply(
      200,
      toPage([
        createTask({ id: 'due' }),
        createTask({ id: 'upcoming', dueStatus: 'upcoming' }),
        createTask({ id: 'pruning', kind: 'prune' }),
        createTask({ id: 'other-zone', zoneId: 'zone-2' }),
      ]),
    );
  mockApi.onPatch(/care-tasks/).reply(200, {});
  renderApp();
  await openTab('Care');

  await pressControls('Herb bed', 'Mark 1 plant as watered');

  await waitFor(() =>
    expect(mockApi.history.patch.map(({ url }) => url)).toEqual(['/care-tasks/due']),
  );
});
