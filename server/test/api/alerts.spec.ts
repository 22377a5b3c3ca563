import { describe, expect, it } from 'vitest';
import { createTestGarden, listOpenAlerts, updateAlert } from '../support/test-care.js';
import {
  createPlant,
  FAKE_ANALYSER_OVERRIDE,
  recordScore,
  updatePlant,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });

async function createGardenWithAlert() {
  const { client, plant } = await createTestGarden(server);
  await recordScore(client, plant, 35);
  const [alert] = await listOpenAlerts(client);
  return { client, plant, alert };
}

/** The first alert is for Basil, the second for Fern. */
async function createGardenWithTwoAlerts() {
  const { client, plant } = await createGardenWithAlert();
  await recordScore(
    client,
    await createPlant(client, { zoneId: plant.zoneId, commonName: 'Fern' }),
    35,
  );
  return { client, basil: plant };
}

describe('GET /alerts', () => {
  it('pages through alerts newest first', async () => {
    const { client } = await createGardenWithTwoAlerts();

    const { body: firstPage } = await client.http.get('/alerts?limit=1');
    const { body: secondPage } = await client.http.get(
      `/alerts?limit=1&cursor=${firstPage.nextCursor}`,
    );

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ plantName: 'Fern' }] },
      { items: [{ plantName: 'Basil' }], nextCursor: null },
    ]);
  });

  it('filters by plant and still counts the whole garden', async () => {
    const { client, basil } = await createGardenWithTwoAlerts();

    const { body } = await client.http.get(`/alerts?plantId=${basil.id}`);

    expect(body).toMatchObject({ items: [{ plantName: 'Basil' }], openCount: 2 });
  });

  it('names a plant by its current nickname', async () => {
    const { client, plant } = await createGardenWithAlert();

    await updatePlant(client, plant, { nickname: 'Kitchen pot' });

    expect(await listOpenAlerts(client)).toMatchObject([{ plantName: 'Kitchen pot' }]);
  });

  it("shows nothing of another user's plant", async () => {
    const { plant } = await createGardenWithAlert();
    const otherClient = await server.signIn();

    const { body } = await otherClient.http.get(`/alerts?plantId=${plant.id}`);

    expect(body).toEqual({ items: [], nextCursor: null, openCount: 0 });
  });
});

describe('PATCH /alerts/:id', () => {
  it.each(['dismissed', 'resolved'] as const)(
    'removes a %s alert from the list and the count',
    async (state) => {
      const { client, alert } = await createGardenWithAlert();

      await updateAlert(client, alert, { state });

      expect((await client.http.get('/alerts')).body).toMatchObject({ items: [], openCount: 0 });
    },
  );

  it('undoes a dismissal', async () => {
    const { client, alert } = await createGardenWithAlert();
    await updateAlert(client, alert, { state: 'dismissed' });

    await updateAlert(client, alert, { state: 'open' });

    expect(await listOpenAlerts(client)).toEqual([alert]);
  });

  it('does not reopen an alert that has been replaced', async () => {
    const { client, plant, alert } = await createGardenWithAlert();
    await recordScore(client, plant, 25);

    const updatedAlert = await updateAlert(client, alert, { state: 'open' });

    expect(updatedAlert.state).toBe('resolved');
  });

  it('refuses an unknown state', async () => {
    const { client, alert } = await createGardenWithAlert();

    const response = await client.http.patch(`/alerts/${alert.id}`).send({ state: 'snoozed' });

    expect(response.status).toBe(400);
  });

  it("answers 404 for another user's alert and leaves it open", async () => {
    const { client, alert } = await createGardenWithAlert();
    const otherClient = await server.signIn();

    await otherClient.http.patch(`/alerts/${alert.id}`).send({ state: 'dismissed' }).expect(404);

    expect(await listOpenAlerts(client)).toEqual([alert]);
  });
});
