import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { createAlert } from '../../../tests/support/records';
import { LocalAlertNotifier } from './LocalAlertNotifier';

/** Processes each list of alerts in turn, and returns the notifications shown. */
async function processLists(...alertLists) {
  const shown = [];
  const notifier = new LocalAlertNotifier(
    {
      documentStore: new MemoryFileStore(),
      notifications: { showNotification: (notification) => shown.push(notification) },
    },
    'seen.json',
  );
  for (const alerts of alertLists) await notifier.processAlerts(alerts, true);
  return shown;
}

it('does not announce the alerts that exist at sign-in', async () => {
  expect(await processLists([createAlert()])).toEqual([]);
});

it('announces a new alert once', async () => {
  expect(await processLists([], [createAlert()], [createAlert()])).toEqual([
    { title: 'Basil needs attention', body: 'Frost is possible.', plantId: 'plant-1' },
  ]);
});

it('announces 30 plants in one notification', async () => {
  const alerts = Array.from({ length: 30 }, (_, index) =>
    createAlert({ plantId: `plant-${index}` }),
  );

  expect(await processLists([], alerts)).toMatchObject([{ title: '30 plants need attention' }]);
});
