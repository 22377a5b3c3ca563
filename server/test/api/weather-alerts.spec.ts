import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { plants } from '../../src/database/schema/plants.js';
import { pushAlertsJob, refreshGardenCareJob } from '../../src/jobs/definitions/care.jobs.js';
import { JobQueue } from '../../src/jobs/job-queue.js';
import { runDueJobs } from '../support/run-jobs.js';
import {
  createTestGarden,
  listOpenAlerts,
  LOCATIONS,
  registerPushToken,
  runDailyCare,
  updateAlert,
  type GardenOptions,
  type TestGarden,
} from '../support/test-care.js';
import { updatePlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const MINNEAPOLIS_IN_JANUARY = {
  location: LOCATIONS.minneapolis,
  time: '2027-01-15T09:00:00-06:00',
};
const PHOENIX_IN_JULY = { location: LOCATIONS.phoenix, time: '2027-07-25T09:00:00-07:00' };
const SACRAMENTO_IN_JULY = { location: LOCATIONS.sacramento, time: '2027-07-25T09:00:00-07:00' };

async function createRefreshedGarden(options: GardenOptions) {
  const garden = await createTestGarden(server, options);
  await runDailyCare(server);
  return garden;
}

async function insertBasilPlants({ client, plant }: TestGarden, plantCount: number) {
  const row = {
    userId: client.user.id,
    zoneId: plant.zoneId,
    speciesId: 'ocimum-basilicum',
    commonName: 'Basil',
    createdAt: server.clock.now(),
  };
  await server.database.insert(plants).values(range(plantCount).map(() => row));
}

describe('triggers', () => {
  it.each<[string, string[], GardenOptions]>([
    ['basil in Phoenix in July', ['heat'], PHOENIX_IN_JULY],
    ['basil in Sacramento in July', ['dry_spell', 'heat'], SACRAMENTO_IN_JULY],
    ['basil in Minneapolis in January', ['frost'], MINNEAPOLIS_IN_JANUARY],
    ['an oak in Minneapolis in January', [], { ...MINNEAPOLIS_IN_JANUARY, speciesId: 'quercus' }],
    [
      'a houseplant in a planter in January',
      [],
      { ...MINNEAPOLIS_IN_JANUARY, speciesId: 'monstera', zoneType: 'planter' },
    ],
    [
      'a houseplant left in the yard in January',
      ['frost'],
      { ...MINNEAPOLIS_IN_JANUARY, speciesId: 'monstera' },
    ],
    ['a weed in Phoenix in July', [], { ...PHOENIX_IN_JULY, speciesId: 'taraxacum' }],
    ['basil in a zone without a location', [], { time: '2027-01-15T09:00:00Z' }],
    [
      'basil in a zone at sea',
      [],
      { location: LOCATIONS.southernOcean, time: '2027-07-15T09:00:00Z' },
    ],
  ])('raises for %s the alerts %j', async (_description, expectedReasons, options) => {
    const { client } = await createRefreshedGarden(options);

    const reasons = (await listOpenAlerts(client)).map(({ reason }) => reason);

    expect(reasons.sort()).toEqual(expectedReasons);
  });

  it.each(range(1, 13))('raises nothing in Singapore in month %i', async (month) => {
    const time = `2027-${String(month).padStart(2, '0')}-15T09:00:00+08:00`;

    const { client } = await createRefreshedGarden({ location: LOCATIONS.singapore, time });

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it('words frost as uncertain for a species of unknown hardiness', async () => {
    const { client } = await createRefreshedGarden({
      ...MINNEAPOLIS_IN_JANUARY,
      speciesId: 'amborella-trichopoda',
    });

    expect(await listOpenAlerts(client)).toMatchObject([
      {
        reason: 'frost',
        message: expect.stringContaining('we do not know whether it is frost-hardy'),
      },
    ]);
  });

  it("words an existing alert in the user's new units", async () => {
    const { client } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);

    await client.http.patch('/me').send({ units: 'imperial' });

    expect(await listOpenAlerts(client)).toMatchObject([
      { message: expect.stringContaining('°F') },
    ]);
  });

  it('reaches every plant of a garden that spans several batches', async () => {
    const garden = await createTestGarden(server, MINNEAPOLIS_IN_JANUARY);
    await insertBasilPlants(garden, 400);

    await runDailyCare(server);

    expect((await garden.client.http.get('/alerts')).body.openCount).toBe(401);
  });
});

describe('ending', () => {
  it('resolves a frost alert when the frosts end', async () => {
    const { client } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);

    await runDailyCare(server, '2027-06-01T09:00:00-05:00');

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it('holds a dismissal while the frosts last', async () => {
    const { client } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);
    const [alert] = await listOpenAlerts(client);
    await updateAlert(client, alert, { state: 'dismissed' });

    await runDailyCare(server, '2027-02-15T09:00:00-06:00');

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it("alerts again in autumn after spring's dismissal", async () => {
    const { client } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);
    const [alert] = await listOpenAlerts(client);
    await updateAlert(client, alert, { state: 'dismissed' });

    await runDailyCare(server, '2027-06-01T09:00:00-05:00');
    await runDailyCare(server, '2027-11-01T09:00:00-05:00');

    const renewedClient = await server.signIn({ email: client.user.email });
    expect(await listOpenAlerts(renewedClient)).toMatchObject([{ reason: 'frost' }]);
  });

  it('resolves a frost alert when the user marks the plant as hardy', async () => {
    const { client, plant } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);

    await updatePlant(client, plant, { frostHardy: true });
    await runDueJobs(server);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it("resolves a frost alert when the zone's location is corrected to the tropics", async () => {
    const { client, plant } = await createRefreshedGarden(MINNEAPOLIS_IN_JANUARY);

    await client.http.patch(`/zones/${plant.zoneId}`).send({ lat: 1.35, lon: 103.82 });
    await runDueJobs(server);

    expect(await listOpenAlerts(client)).toEqual([]);
  });
});

describe('pushes', () => {
  const AT_NIGHT = { location: LOCATIONS.minneapolis, time: '2027-01-15T03:00:00-06:00' };
  const MORNING = '2027-01-15T08:05:00-06:00';

  it('sends one push for 30 tender plants, over several runs and days', async () => {
    const garden = await createTestGarden(server, AT_NIGHT);
    await insertBasilPlants(garden, 29);
    const token = await registerPushToken(garden.client);

    await runDailyCare(server, MORNING);
    await runDailyCare(server, '2027-01-15T09:05:00-06:00');
    await runDailyCare(server, '2027-01-16T08:05:00-06:00');

    expect(server.pushServer.listMessages(token)).toEqual([
      expect.objectContaining({
        title: 'Frost risk: 30 plants',
        body: 'Basil and 29 more may need your attention.',
        data: {},
      }),
    ]);
  });

  it("sends nothing during the user's night", async () => {
    const { client } = await createTestGarden(server, AT_NIGHT);
    const token = await registerPushToken(client);

    await runDailyCare(server);

    expect(server.pushServer.listMessages(token)).toEqual([]);
  });

  it('sends no second push on the day that another plant is added', async () => {
    const garden = await createTestGarden(server, AT_NIGHT);
    const token = await registerPushToken(garden.client);
    await runDailyCare(server, MORNING);

    await insertBasilPlants(garden, 1);
    await runDailyCare(server, '2027-01-15T15:05:00-06:00');

    expect(server.pushServer.listMessages(token)).toHaveLength(1);
  });

  it('holds the push until morning when its jobs were delayed into the night', async () => {
    const { client } = await createTestGarden(server, AT_NIGHT);
    const token = await registerPushToken(client);
    const jobQueue = server.app.get(JobQueue);
    await jobQueue.enqueueJob(server.database, refreshGardenCareJob, { userId: client.user.id });
    await jobQueue.enqueueJob(server.database, pushAlertsJob, {
      userId: client.user.id,
      source: 'weather',
    });

    await runDueJobs(server);
    const nightCount = server.pushServer.listMessages(token).length;
    await runDailyCare(server, MORNING);
    const morningCount = server.pushServer.listMessages(token).length;

    expect({ nightCount, morningCount }).toEqual({ nightCount: 0, morningCount: 1 });
  });

  it('sends one push for each reason', async () => {
    const { client } = await createTestGarden(server, SACRAMENTO_IN_JULY);
    const token = await registerPushToken(client);

    await runDailyCare(server);

    const titles = server.pushServer.listMessages(token).map(({ title }) => title);
    expect(titles.sort()).toEqual(['Dry spell: Basil', 'Heat risk: Basil']);
  });
});
