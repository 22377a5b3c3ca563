import { describe, expect, it } from 'vitest';
import { runDueJobs } from '../support/run-jobs.js';
import {
  createTestGarden,
  listOpenTasksOfKind,
  listTasks,
  LOCATIONS,
  runDailyCare,
  updateTask,
} from '../support/test-care.js';
import { createPlant, updatePlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const TEN_DAYS_LATER = '2027-07-25T09:00:00Z';

/** Water is due on 15 July, fertilise and prune on 22 July, and inspect on 29 July. */
async function createTomatoGarden() {
  const garden = await createTestGarden(server, {
    location: LOCATIONS.london,
    time: '2027-07-15T09:00:00Z',
    speciesId: 'solanum-lycopersicum',
  });
  const [waterTask] = await listOpenTasksOfKind(garden.client, 'water');
  return { ...garden, waterTask };
}

describe('GET /care-tasks', () => {
  it('describes a task with its plant, zone and reason', async () => {
    const { plant, waterTask } = await createTomatoGarden();

    expect(waterTask).toEqual({
      id: expect.any(String),
      plantId: plant.id,
      plantName: 'Tomato',
      zoneId: plant.zoneId,
      zoneName: 'Backyard',
      kind: 'water',
      text: 'Water at the base, keeping the leaves dry',
      reason: expect.stringMatching(/^Days typically reach \d+ °C/),
      dueAt: '2027-07-15',
      dueStatus: 'today',
      state: 'open',
      completedAt: null,
    });
  });

  it('pages through open tasks by due date', async () => {
    const { client } = await createTomatoGarden();

    const { body: firstPage } = await client.http.get('/care-tasks?limit=2');
    const secondItems = await listTasks(client, { limit: '2', cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondItems].map(({ dueAt }) => dueAt)).toEqual([
      '2027-07-15',
      '2027-07-22',
      '2027-07-22',
      '2027-07-29',
    ]);
  });

  it.each([
    ['2027-07-21T23:59:00+01:00', { overdueCount: 1, dueTodayCount: 0, upcomingCount: 3 }],
    ['2027-07-22T00:00:00+01:00', { overdueCount: 1, dueTodayCount: 2, upcomingCount: 1 }],
  ])("at %s counts tasks by the user's date", async (time, expectedSummary) => {
    const { client } = await createTomatoGarden();

    server.clock.setTime(time);

    expect((await client.http.get('/care-tasks?limit=1')).body.summary).toEqual(expectedSummary);
  });

  it('gives each task its due status', async () => {
    const { client } = await createTomatoGarden();

    server.clock.setTime('2027-07-22T00:00:00+01:00');

    expect((await listTasks(client)).map(({ dueStatus }) => dueStatus)).toEqual([
      'overdue',
      'today',
      'today',
      'upcoming',
    ]);
  });

  it.each([
    ['plantId', 'id'],
    ['zoneId', 'zoneId'],
  ] as const)('filters the list and the summary by %s', async (parameter, plantField) => {
    const { client } = await createTomatoGarden();
    const zone = await client.createZone({ type: 'lawn' });
    const lawn = await createPlant(client, { zoneId: zone.id, speciesId: 'lolium-perenne' });
    await runDueJobs(server);

    const { body } = await client.http.get(`/care-tasks?${parameter}=${lawn[plantField]}`);

    expect(body).toMatchObject({
      items: [{ plantId: lawn.id }],
      summary: { dueTodayCount: 1, upcomingCount: 0 },
    });
  });

  it('lists done tasks newest first, without skipped ones', async () => {
    const { client } = await createTomatoGarden();
    const [waterTask, secondTask, , inspectTask] = await listTasks(client);
    await updateTask(client, waterTask, { state: 'done' });
    await updateTask(client, secondTask, { state: 'skipped' });
    server.clock.setTime(TEN_DAYS_LATER);
    await updateTask(client, inspectTask, { state: 'done' });

    expect(await listTasks(client, { state: 'done' })).toMatchObject([
      { kind: 'inspect' },
      { kind: 'water' },
    ]);
  });

  it("words the history in the user's new units", async () => {
    const { client, waterTask } = await createTomatoGarden();
    await updateTask(client, waterTask, { state: 'done' });

    await client.http.patch('/me').send({ units: 'imperial' });

    expect(await listTasks(client, { state: 'done' })).toMatchObject([
      { reason: expect.stringContaining('°F') },
    ]);
  });

  it("shows nothing of another user's plant or zone", async () => {
    const { plant } = await createTomatoGarden();
    const otherClient = await server.signIn();

    const { body } = await otherClient.http.get(
      `/care-tasks?plantId=${plant.id}&zoneId=${plant.zoneId}`,
    );

    expect(body).toMatchObject({
      items: [],
      summary: { overdueCount: 0, dueTodayCount: 0, upcomingCount: 0 },
    });
  });
});

describe('PATCH /care-tasks/:id', () => {
  it('changes nothing when a completion is replayed after the next task has appeared', async () => {
    const { client, waterTask } = await createTomatoGarden();
    await updateTask(client, waterTask, { state: 'done' });
    await runDailyCare(server, TEN_DAYS_LATER);

    const replayedTask = await updateTask(client, waterTask, { state: 'done' });

    expect(replayedTask.completedAt).toBe('2027-07-15T09:00:00.000Z');
    expect(await listOpenTasksOfKind(client, 'water')).toMatchObject([{ dueAt: '2027-07-25' }]);
  });

  it('records the completion of a task that was withdrawn while the phone was offline', async () => {
    const { client, waterTask } = await createTomatoGarden();
    await runDailyCare(server, '2027-12-15T09:00:00Z');

    await updateTask(client, waterTask, { state: 'done' });

    expect(await listTasks(client, { state: 'done' })).toMatchObject([{ id: waterTask.id }]);
  });

  it.each([
    ['2027-07-16T18:00:00+01:00', '2027-07-16T17:00:00.000Z'],
    ['9999-01-01T00:00:00Z', '2027-07-25T09:00:00.000Z'],
  ])('records the reported time %s as %s', async (completedAt, expectedTime) => {
    const { client, waterTask } = await createTomatoGarden();
    server.clock.setTime(TEN_DAYS_LATER);

    const task = await updateTask(client, waterTask, { state: 'done', completedAt });

    expect(task.completedAt).toBe(expectedTime);
  });

  it('undoes a completion, in place of the task that has followed it', async () => {
    const { client, waterTask } = await createTomatoGarden();
    await updateTask(client, waterTask, { state: 'done' });
    await runDailyCare(server, TEN_DAYS_LATER);

    await updateTask(client, waterTask, { state: 'open' });

    expect(await listOpenTasksOfKind(client, 'water')).toMatchObject([
      { id: waterTask.id, dueAt: '2027-07-15', completedAt: null },
    ]);
  });

  it('gives an archived plant no open task after an undo', async () => {
    const { client, plant, waterTask } = await createTomatoGarden();
    await updateTask(client, waterTask, { state: 'done' });
    await updatePlant(client, plant, { status: 'archived' });
    await runDueJobs(server);

    await updateTask(client, waterTask, { state: 'open' });

    expect(await listTasks(client)).toEqual([]);
  });

  it.each([
    {},
    { state: 'later' },
    { state: 'done', completedAt: 'yesterday' },
    { state: 'done', completedAt: '0000-01-01T00:00:00Z' },
  ])('refuses %j', async (body) => {
    const { client, waterTask } = await createTomatoGarden();

    const response = await client.http.patch(`/care-tasks/${waterTask.id}`).send(body);

    expect(response.status).toBe(400);
  });

  it("answers 404 for another user's task and leaves it open", async () => {
    const { client, waterTask } = await createTomatoGarden();
    const otherClient = await server.signIn();

    await otherClient.http.patch(`/care-tasks/${waterTask.id}`).send({ state: 'done' }).expect(404);

    expect(await listOpenTasksOfKind(client, 'water')).toEqual([waterTask]);
  });
});
