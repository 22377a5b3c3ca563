import { pickBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { FakePlantClassifier } from '../../dev/fake-plant-classifier.js';
import { PlantClassifier } from '../../src/plant-model/plant-classifier.js';
import { RateLimiter } from '../../src/rate-limits/rate-limiter.js';
import { listJobNames, readRowsByTable } from '../support/database-contents.js';
import { createFullGarden, type FullGarden } from '../support/full-garden.js';
import { runDueJobs } from '../support/run-jobs.js';
import { FAKE_ANALYSER_OVERRIDE } from '../support/test-plants.js';
import { useCameraTestServer } from '../support/use-camera-test-server.js';

const server = useCameraTestServer({
  overrides: [
    FAKE_ANALYSER_OVERRIDE,
    { provide: PlantClassifier, useValue: new FakePlantClassifier() },
  ],
});

async function deleteAccount({ client }: Pick<FullGarden, 'client'>) {
  await client.http.delete('/me');
  await runDueJobs(server);
}

describe('an account that has used every feature', () => {
  let garden: FullGarden;

  beforeEach(async () => {
    garden = await createFullGarden(server);
    // This counter belongs to Ring's servers, which call from loopback here.
    await server.app.get(RateLimiter).deleteCounters(server.database, '127.0.0.1');
    return () => deleteAccount(garden);
  });

  it("has a row in every table of users' data", async () => {
    const emptyTables = pickBy(await readRowsByTable(server.database), (rows) => rows.length === 0);

    expect(Object.keys(emptyTables)).toEqual([
      'pending_file_deletions',
      'ring_webhook_requests',
      'sign_in_codes',
      'unclaimed_camera_accounts',
    ]);
  });

  it('leaves no row, file or job when it is deleted', async () => {
    await deleteAccount(garden);

    expect({
      rows: pickBy(await readRowsByTable(server.database), (rows) => rows.length > 0),
      files: await server.listMediaFiles(),
      jobs: await listJobNames(server.database),
    }).toEqual({ rows: {}, files: [], jobs: [] });
  });

  it('keeps its rows, files and jobs when another account is deleted', async () => {
    const readState = () =>
      Promise.all([
        readRowsByTable(server.database),
        server.listMediaFiles(),
        listJobNames(server.database),
      ]);
    const expectedState = await readState();
    const client = await server.signIn();
    await client.uploadPhoto({ zoneId: (await client.createZone()).id });

    await deleteAccount({ client });

    expect(await readState()).toEqual(expectedState);
  });
});
