import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { careTasks } from '../../src/database/schema/care-tasks.js';
import { photos } from '../../src/database/schema/photos.js';
import { recoverStaleJobsJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { runScheduledJob } from '../support/run-jobs.js';
import { ServerProcess } from '../support/server-process.js';
import { withTableLock } from '../support/table-lock.js';
import { TcpProxy } from '../support/tcp-proxy.js';
import { listTasks } from '../support/test-care.js';
import type { TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

// `server` reaches PostgreSQL directly, and the process under test through the proxy.
const server = useTestServer();
let proxy: TcpProxy;
let serverProcess: ServerProcess;
let client: TestClient;
let zoneId: string;

async function restartDatabase() {
  await proxy.stop();
  await client.http.get('/health').expect(503);
  await proxy.start();
}

beforeAll(async () => {
  const databaseUrl = new URL(server.databaseUrl);
  proxy = await new TcpProxy({
    host: databaseUrl.hostname,
    port: Number(databaseUrl.port || 5432),
  }).start();
  databaseUrl.host = `127.0.0.1:${proxy.port}`;
  serverProcess = new ServerProcess({ ...server.getSettings(), DATABASE_URL: databaseUrl.href });
});

beforeEach(async () => {
  client = (await server.signIn()).connectTo(await serverProcess.waitForUrl());
  zoneId = (await client.createZone()).id;
});

afterAll(async () => {
  await serverProcess.kill();
  await proxy.stop();
});

describe('while PostgreSQL is down', () => {
  beforeEach(async () => {
    await proxy.stop();
    return () => proxy.start();
  });

  it.each([
    ['get', '/health'],
    ['get', '/zones'],
    ['post', '/auth/codes'],
  ])('%s %s reports the outage', async (method, path) => {
    const response = await client.http[method](path).send({ email: 'ann@example.com' });

    expect(response.body).toMatchObject({ statusCode: 503, code: 'database_unavailable' });
  });
});

describe('after PostgreSQL restarts', () => {
  it('the same process serves the same session', async () => {
    await restartDatabase();

    expect(await client.listItems('/zones')).toMatchObject([{ id: zoneId }]);
  });

  it('the workers run new jobs', async () => {
    await restartDatabase();

    await createPlant(client, { zoneId, speciesId: 'ocimum-basilicum' });

    await expect.poll(() => listTasks(client), { timeout: 60_000 }).not.toEqual([]);
  });

  it('an interrupted upload can be repeated', async () => {
    const upload = { id: crypto.randomUUID(), zoneId, file: await createTestJpeg() };
    await withTableLock(server.database, photos, (waitForBlockedWrite) =>
      Promise.all([
        client.sendPhoto(upload).expect(503),
        waitForBlockedWrite().then(restartDatabase),
      ]),
    );

    await client.uploadPhoto(upload);

    expect(await client.listItems(`/zones/${zoneId}/photos`)).toMatchObject([{ id: upload.id }]);
  });

  it('an interrupted job runs again', async () => {
    await withTableLock(server.database, careTasks, async (waitForBlockedWrite) => {
      await createPlant(client, { zoneId, speciesId: 'ocimum-basilicum' });
      await waitForBlockedWrite();
      await restartDatabase();
    });

    server.clock.advanceTime(5 * MINUTE_MS);
    await runScheduledJob(server, recoverStaleJobsJob);

    expect(await listTasks(client)).not.toEqual([]);
  });
});
