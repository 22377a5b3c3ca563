import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createJpegWithScore } from '../../dev/fake-image-analyser.js';
import { alerts } from '../../src/database/schema/alerts.js';
import { runDueJobs } from '../support/run-jobs.js';
import { createTestGarden, listOpenAlerts } from '../support/test-care.js';
import {
  FAKE_ANALYSER_OVERRIDE,
  recordScore,
  recordScores,
  scorePhoto,
  updatePlant,
  uploadTaggedPhoto,
} from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ overrides: [FAKE_ANALYSER_OVERRIDE] });
const YESTERDAY = '2027-07-14T12:00:00Z';
const LAST_YEAR = '2026-07-15T12:00:00Z';

beforeEach(() => server.clock.setTime('2027-07-15T12:00:00Z'));

describe('raising', () => {
  it('opens a low_score alert for a score of 35', async () => {
    const { client, plant } = await createTestGarden(server);

    await recordScore(client, plant, 35);

    expect(await listOpenAlerts(client)).toEqual([
      {
        id: expect.any(String),
        plantId: plant.id,
        plantName: 'Basil',
        zoneName: 'Backyard',
        reason: 'low_score',
        severity: 'critical',
        message:
          'Health score is low, at 35 out of 100. Check the soil, and look under the leaves for pests.',
        state: 'open',
        createdAt: '2027-07-15T12:00:00.000Z',
      },
    ]);
  });

  it.each([
    [[80, 60], 'from 80 to 60'],
    [[80, 60, 42], 'from 80 to 42'],
    [[80, 60, 59], 'from 80 to 59'],
  ])('has one score_drop alert after the scores %j', async (scores, expectedText) => {
    const { client, plant } = await createTestGarden(server);

    await recordScores(client, plant, scores);

    expect(await listOpenAlerts(client)).toMatchObject([
      { reason: 'score_drop', message: expect.stringContaining(expectedText) },
    ]);
  });

  it('raises nothing for a weed', async () => {
    const { client, plant } = await createTestGarden(server, { speciesId: 'taraxacum' });

    await recordScores(client, plant, [80, 25]);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it('leaves one open alert after two concurrent scores', async () => {
    const { client, plant } = await createTestGarden(server);
    const earlierPhoto = await uploadTaggedPhoto(client, plant, {
      file: await createJpegWithScore(36),
      takenAt: YESTERDAY,
    });
    const laterPhoto = await uploadTaggedPhoto(client, plant, {
      file: await createJpegWithScore(30),
    });

    await Promise.all([
      scorePhoto(client, plant, earlierPhoto),
      scorePhoto(client, plant, laterPhoto),
    ]);

    expect(await listOpenAlerts(client)).toMatchObject([
      { message: expect.stringContaining('at 30 out of 100') },
    ]);
  });

  it('has the database refuse a second open alert for one plant and reason', async () => {
    const { client, plant } = await createTestGarden(server);
    await recordScore(client, plant, 35);
    const [alert] = await server.database.select().from(alerts).where(eq(alerts.plantId, plant.id));

    const insertion = server.database.insert(alerts).values({ ...alert, id: randomUUID() });

    await expect(insertion).rejects.toMatchObject({
      cause: { constraint: 'alerts_open_reason_index' },
    });
  });
});

describe('imported photos', () => {
  it("raises no alert when last year's photo is the plant's only one", async () => {
    const { client, plant } = await createTestGarden(server);

    await recordScore(client, plant, 25, LAST_YEAR);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it.each([
    [25, LAST_YEAR],
    [90, LAST_YEAR],
    [25, YESTERDAY],
  ])(
    "raises no alert for a score of %i from %s, imported after today's 70",
    async (score, takenAt) => {
      const { client, plant } = await createTestGarden(server);
      await recordScore(client, plant, 70);

      await recordScore(client, plant, score, takenAt);
      await runDueJobs(server);

      expect(await listOpenAlerts(client)).toEqual([]);
    },
  );
});

describe('ending', () => {
  it('resolves both alerts when the score recovers', async () => {
    const { client, plant } = await createTestGarden(server);

    await recordScores(client, plant, [80, 35, 75]);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it('resolves the alerts of a photo that is deleted', async () => {
    const { client, plant } = await createTestGarden(server);
    const [, lowScore] = await recordScores(client, plant, [80, 35]);

    await client.http.delete(`/photos/${lowScore.photoId}`).expect(204);
    await runDueJobs(server);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it('resolves the alert of a photo whose date is corrected to last year', async () => {
    const { client, plant } = await createTestGarden(server);
    const { photoId } = await recordScore(client, plant, 35);

    await client.http.patch(`/photos/${photoId}`).send({ takenAt: LAST_YEAR }).expect(200);
    await runDueJobs(server);

    expect(await listOpenAlerts(client)).toEqual([]);
  });

  it.each(['dormant', 'archived'] as const)(
    'resolves the alerts of a plant marked %s',
    async (status) => {
      const { client, plant } = await createTestGarden(server);
      await recordScores(client, plant, [80, 35]);

      await updatePlant(client, plant, { status });
      await runDueJobs(server);

      expect(await listOpenAlerts(client)).toEqual([]);
    },
  );

  it('keeps the alert of a plant that moves to another zone', async () => {
    const { client, plant } = await createTestGarden(server);
    const patio = await client.createZone({ name: 'Patio' });
    await recordScore(client, plant, 35);

    await updatePlant(client, plant, { zoneId: patio.id });
    await runDueJobs(server);

    expect(await listOpenAlerts(client)).toMatchObject([
      { reason: 'low_score', zoneName: 'Patio' },
    ]);
  });
});
