import { describe, expect, it } from 'vitest';
import { heatmaps } from '../../src/database/schema/heatmaps.js';
import { runDueJobs } from '../support/run-jobs.js';
import {
  createTestGarden,
  listOpenTasksOfKind,
  listTasks,
  LOCATIONS,
  runDailyCare,
  updateTask,
  type TestGarden,
} from '../support/test-care.js';
import { FAKE_ANALYSER_OVERRIDE, recordScore, updatePlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

function createJulyGarden(speciesId = 'solanum-lycopersicum') {
  return createTestGarden(server, {
    location: LOCATIONS.london,
    time: '2027-07-15T09:00:00Z',
    speciesId,
  });
}

async function insertShadedHeatmap({ client, plant }: TestGarden) {
  const photo = await client.uploadPhoto({ zoneId: plant.zoneId });
  await runDueJobs(server);
  await server.database.insert(heatmaps).values({
    zoneId: plant.zoneId,
    season: 'summer',
    backgroundPhotoId: photo.id,
    cols: 8,
    rows: 6,
    sunHours: new Array(48).fill(1),
    sampleCount: 12,
    dayLengthHours: 16,
    daylightHours: [],
    coveredHours: [],
    latestSampleAt: server.clock.now(),
    computedAt: server.clock.now(),
  });
}

describe('advice', () => {
  it.each([
    ['phoenix', '2027-01-15', 0],
    ['sydney', '2027-07-15', 0],
    ['phoenix', '2027-04-15', 1],
    ['sydney', '2027-01-15', 1],
  ] as const)('gives a rose in %s on %s %i fertilise tasks', async (city, date, expectedCount) => {
    const { client } = await createTestGarden(server, {
      location: LOCATIONS[city],
      time: date,
      speciesId: 'rosa',
    });

    expect(await listOpenTasksOfKind(client, 'fertilise')).toHaveLength(expectedCount);
  });

  it.each([
    ['a weed', 'taraxacum'],
    ['an oak', 'quercus-robur'],
    ['an oak that is known only by its genus', 'quercus-lobata'],
  ])('suggests nothing in July for %s', async (_description, speciesId) => {
    const { client } = await createJulyGarden(speciesId);

    expect(await listTasks(client)).toEqual([]);
  });

  it('suggests a health check as soon as a poor score is recorded', async () => {
    const { client, plant } = await createJulyGarden();

    await recordScore(client, plant, 35);

    expect(await listOpenTasksOfKind(client, 'inspect')).toMatchObject([
      { reason: expect.stringContaining('latest photo') },
    ]);
  });

  it("suggests no health check for last year's photo", async () => {
    const { client, plant } = await createJulyGarden('quercus-robur');

    await recordScore(client, plant, 35, '2026-07-15T09:00:00Z');

    expect(await listTasks(client)).toEqual([]);
  });

  it('suggests a sunnier spot for a rose that the heatmap shows in shade', async () => {
    const garden = await createJulyGarden('rosa');
    await insertShadedHeatmap(garden);

    await runDailyCare(server);

    expect(await listOpenTasksOfKind(garden.client, 'move')).toMatchObject([
      { reason: 'It needs full sun, but your sunlight map shows shade here in summer.' },
    ]);
  });

  it("follows the user's override of the light need", async () => {
    const garden = await createJulyGarden('rosa');
    await insertShadedHeatmap(garden);

    await updatePlant(garden.client, garden.plant, { lightNeed: 'shade' });
    await runDailyCare(server);

    expect(await listOpenTasksOfKind(garden.client, 'move')).toEqual([]);
  });

  it("follows the user's override of the water need", async () => {
    const { client, plant } = await createJulyGarden();

    await updatePlant(client, plant, { waterNeed: 'low' });
    await runDueJobs(server);

    expect(await listOpenTasksOfKind(client, 'water')).toEqual([]);
  });
});

describe('repetition', () => {
  it('keeps the IDs of open tasks across daily refreshes', async () => {
    const { client } = await createJulyGarden();
    const expectedIds = (await listTasks(client)).map(({ id }) => id);

    await runDailyCare(server, '2027-08-20T09:00:00Z');

    expect((await listTasks(client)).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('does not recreate skipped tasks at the next score', async () => {
    const { client, plant } = await createJulyGarden();
    await recordScore(client, plant, 45);
    await Promise.all(
      (await listTasks(client)).map((task) => updateTask(client, task, { state: 'skipped' })),
    );
    server.clock.setTime('2027-07-16T09:00:00Z');

    await recordScore(client, plant, 35);

    expect(await listTasks(client)).toEqual([]);
  });

  it.each([
    ['2027-07-28T09:00:00Z', 0],
    ['2027-07-29T09:00:00Z', 1],
  ])(
    'after a fortnightly feed on 15 July, has at %s %i fertilise tasks',
    async (time, expectedCount) => {
      const { client } = await createJulyGarden();
      const [task] = await listOpenTasksOfKind(client, 'fertilise');
      await updateTask(client, task, { state: 'done' });

      await runDailyCare(server, time);

      expect(await listOpenTasksOfKind(client, 'fertilise')).toHaveLength(expectedCount);
    },
  );
});

describe.each(['dormant', 'archived'] as const)('a plant marked %s', (status) => {
  /** The plant was watered before its status changed. */
  async function createInactiveGarden() {
    const { client, plant } = await createJulyGarden();
    const [waterTask] = await listOpenTasksOfKind(client, 'water');
    await updateTask(client, waterTask, { state: 'done' });
    await updatePlant(client, plant, { status });
    await runDailyCare(server);
    return { client, plant };
  }

  it('has no open tasks', async () => {
    const { client } = await createInactiveGarden();

    expect(await listTasks(client)).toEqual([]);
  });

  it('keeps its care history', async () => {
    const { client } = await createInactiveGarden();

    expect(await listTasks(client, { state: 'done' })).toMatchObject([{ kind: 'water' }]);
  });

  it('gets its unfinished tasks back when it is made active', async () => {
    const { client, plant } = await createInactiveGarden();

    await updatePlant(client, plant, { status: 'active' });
    await runDueJobs(server);

    expect((await listTasks(client)).map(({ kind }) => kind).sort()).toEqual([
      'fertilise',
      'inspect',
      'prune',
    ]);
  });
});

describe('a plant moved to a planter', () => {
  it('takes its tasks to the new zone, with advice for a pot', async () => {
    const { client, plant } = await createJulyGarden();
    const planter = await client.createZone({ name: 'Pots', type: 'planter' });

    await updatePlant(client, plant, { zoneId: planter.id });
    await runDueJobs(server);

    expect(await listOpenTasksOfKind(client, 'water')).toMatchObject([
      { zoneName: 'Pots', text: 'Water until it drains from the pot' },
    ]);
  });
});
