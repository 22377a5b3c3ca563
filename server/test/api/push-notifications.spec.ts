import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createJpegWithScore } from '../../dev/fake-image-analyser.js';
import type { PushOutcome } from '../../dev/mock-push-server.js';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { pushTokens } from '../../src/database/schema/push-tokens.js';
import { runDueJobs } from '../support/run-jobs.js';
import { createTestGarden, registerPushToken, type TestGarden } from '../support/test-care.js';
import {
  createPlant,
  FAKE_ANALYSER_OVERRIDE,
  recordScore,
  recordScores,
  uploadScoredPhoto,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });
const { pushServer } = server;

async function createGardenWithToken() {
  const garden = await createTestGarden(server);
  return { ...garden, token: await registerPushToken(garden.client) };
}

async function recordLowScore({ client, plant }: TestGarden) {
  await recordScore(client, plant, 35);
  await runDueJobs(server);
}

async function runJobsAfter(minuteCount: number) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await runDueJobs(server);
}

function countTokenRows(token: string) {
  return server.database.$count(pushTokens, eq(pushTokens.token, token));
}

describe('score pushes', () => {
  it('sends a push that opens the plant', async () => {
    const garden = await createGardenWithToken();

    await recordLowScore(garden);

    expect(pushServer.listMessages(garden.token)).toMatchObject([
      {
        title: 'Health alert: Basil',
        body: expect.stringContaining('35 out of 100'),
        channelId: 'alerts',
        data: { plantId: garden.plant.id },
      },
    ]);
  });

  it('sends one push for a score that is both low and a drop', async () => {
    const { client, plant, token } = await createGardenWithToken();

    await recordScores(client, plant, [80, 35]);
    await runDueJobs(server);

    expect(pushServer.listMessages(token)).toMatchObject([
      { body: expect.stringContaining('35 out of 100') },
    ]);
  });

  it('does not repeat the push while the score stays low', async () => {
    const garden = await createGardenWithToken();
    await recordLowScore(garden);

    await recordLowScore(garden);

    expect(pushServer.listMessages(garden.token)).toHaveLength(1);
  });

  it('combines the alerts of camera photos scored in the same minute', async () => {
    const { client, plant, token } = await createGardenWithToken();
    const fern = await createPlant(client, { zoneId: plant.zoneId, commonName: 'Fern' });
    const snapshot = { file: await createJpegWithScore(35), source: 'camera' } as const;

    await uploadScoredPhoto(client, plant, snapshot);
    await runDueJobs(server);
    await uploadScoredPhoto(client, fern, snapshot);
    await runJobsAfter(1);

    expect(pushServer.listMessages(token)).toMatchObject([
      { body: 'Basil and Fern may need your attention.' },
    ]);
  });

  it('sends nothing with notifications off', async () => {
    const garden = await createGardenWithToken();
    await garden.client.http.patch('/me').send({ notificationsOn: false });

    await recordLowScore(garden);

    expect(pushServer.listMessages(garden.token)).toEqual([]);
  });
});

describe('/me/push-token', () => {
  it("pushes to each of a user's phones", async () => {
    const garden = await createGardenWithToken();
    const secondToken = await registerPushToken(
      await server.signIn({ email: garden.client.user.email }),
    );

    await recordLowScore(garden);

    expect(
      [garden.token, secondToken].map((token) => pushServer.listMessages(token).length),
    ).toEqual([1, 1]);
  });

  it("replaces the session's previous token", async () => {
    const { client, token } = await createGardenWithToken();

    await Promise.all([registerPushToken(client), registerPushToken(client)]);

    expect(await countTokenRows(token)).toBe(0);
  });

  it.each(['/me/push-token', '/auth/session', '/me'])(
    'removes the token on DELETE %s',
    async (path) => {
      const { client, token } = await createGardenWithToken();

      await client.http.delete(path).expect(204);

      expect(await countTokenRows(token)).toBe(0);
    },
  );

  it("keeps a user's token when another user removes their own", async () => {
    const { token } = await createGardenWithToken();
    const otherClient = await server.signIn();

    await otherClient.http.delete('/me/push-token').expect(204);

    expect(await countTokenRows(token)).toBe(1);
  });

  it('moves a token to the next user who signs in on that phone', async () => {
    const firstGarden = await createGardenWithToken();
    const secondGarden = await createTestGarden(server);
    await registerPushToken(secondGarden.client, firstGarden.token);

    await recordLowScore(firstGarden);
    await recordLowScore(secondGarden);

    expect(pushServer.listMessages(firstGarden.token)).toMatchObject([
      { data: { plantId: secondGarden.plant.id } },
    ]);
  });

  it.each([
    ['another format', 'not-a-token'],
    ['a NUL character', 'ExponentPushToken[\0]'],
    ['5,000 characters', `ExponentPushToken[${'x'.repeat(5000)}]`],
  ])('refuses a token with %s', async (_description, token) => {
    const client = await server.signIn();

    const response = await client.http.put('/me/push-token').send({ token });

    expect(response.status).toBe(400);
  });
});

describe('delivery', () => {
  it.each<[PushOutcome, number]>([
    ['delivered', 1],
    ['rate_limited_receipt', 1],
    ['unregistered_ticket', 0],
    ['unregistered_receipt', 0],
  ])('after the outcome %s keeps %i tokens', async (outcome, expectedCount) => {
    const garden = await createGardenWithToken();
    pushServer.setOutcome(garden.token, outcome);

    await recordLowScore(garden);
    await runJobsAfter(15);

    expect(await countTokenRows(garden.token)).toBe(expectedCount);
  });

  it('asks again for a receipt that was not ready', async () => {
    const garden = await createGardenWithToken();
    pushServer.setOutcome(garden.token, 'pending_receipt');
    await recordLowScore(garden);
    await runJobsAfter(15);

    pushServer.setOutcome(garden.token, 'unregistered_receipt');
    await runJobsAfter(15);

    expect(await countTokenRows(garden.token)).toBe(0);
  });

  it('retries a push after an outage of the push service', async () => {
    const garden = await createGardenWithToken();
    pushServer.setOutcome(garden.token, 'service_unavailable');
    await expect(recordLowScore(garden)).rejects.toThrow('job send-push failed');

    pushServer.setOutcome(garden.token, 'delivered');
    await runJobsAfter(1);

    expect(pushServer.listMessages(garden.token)).toHaveLength(1);
  });
});
