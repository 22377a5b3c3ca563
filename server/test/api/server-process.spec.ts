import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { HOUR_MS } from '../../src/clock/durations.js';
import { careTasks } from '../../src/database/schema/care-tasks.js';
import { photos } from '../../src/database/schema/photos.js';
import { deletePendingFilesJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { listReferencedFiles } from '../support/database-contents.js';
import { startPartialUpload } from '../support/partial-upload.js';
import { runDueJobs, runScheduledJob } from '../support/run-jobs.js';
import { SERVER_DIRECTORY, ServerProcess } from '../support/server-process.js';
import { withTableLock } from '../support/table-lock.js';
import { TcpProxy } from '../support/tcp-proxy.js';
import { listTasks } from '../support/test-care.js';
import { createPlant } from '../support/test-plants.js';
import { useTestServer } from '../support/use-test-server.js';

// Each test's process shares the database and media directory of `server`, which outlives it.
const server = useTestServer();

function startProcess(settings = {}) {
  const serverProcess = new ServerProcess({
    ...server.getSettings(),
    RUN_JOB_WORKERS: 'false',
    ...settings,
  });
  onTestFinished(() => serverProcess.kill());
  return serverProcess;
}

async function startProcessWithZone(settings = {}) {
  const serverProcess = startProcess(settings);
  const client = (await server.signIn()).connectTo(await serverProcess.waitForUrl());
  return { serverProcess, client, zoneId: (await client.createZone()).id };
}

async function getUnreachableDatabaseUrl() {
  const proxy = await new TcpProxy({
    host: '127.0.0.1',
    port: Number(new URL(server.url).port),
  }).start();
  await proxy.stop();
  return `postgres://ann:secret@127.0.0.1:${proxy.port}/yardlapse`;
}

describe('start-up', () => {
  const databaseErrorPattern =
    /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ \(.*\)\. Start it, or set DATABASE_URL\.\n$/;

  it('fails with one line when the database is unreachable', async () => {
    const serverProcess = startProcess({ DATABASE_URL: await getUnreachableDatabaseUrl() });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.stdout + serverProcess.stderr).toMatch(databaseErrorPattern);
  });

  it('of `npm run dev` fails in the same way', async () => {
    const env = { ...process.env, DATABASE_URL: await getUnreachableDatabaseUrl() };

    const command = promisify(execFile)('npm', ['run', '--silent', 'dev'], {
      cwd: SERVER_DIRECTORY,
      env,
    });

    await expect(command).rejects.toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(databaseErrorPattern),
    });
  });

  it('fails with one line when the port is in use', async () => {
    const { port } = new URL(server.url);

    const serverProcess = startProcess({ PORT: port });

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.stderr).toBe(
      `Cannot listen on port ${port} (EADDRINUSE). Free it, or set PORT.\n`,
    );
  });

  it('without FFmpeg fails the health check', async () => {
    const url = await startProcess({ PATH: server.mediaDirectory }).waitForUrl();

    const response = await supertest(url).get('/health');

    expect(response.body).toMatchObject({ statusCode: 503, code: 'ffmpeg_unavailable' });
  });
});

describe('SIGTERM', () => {
  it('refuses new connections, and completes an upload in progress', async () => {
    const { serverProcess, client, zoneId } = await startProcessWithZone();
    const upload = await startPartialUpload(client, zoneId);

    serverProcess.child.kill('SIGTERM');
    await vi.waitFor(() => expect(client.http.get('/me')).rejects.toThrow('ECONNREFUSED'), 15_000);

    expect([await upload.finish(), await serverProcess.exitCode]).toEqual([201, 0]);
  });

  it('does not wait for ever for a stalled upload', async () => {
    const { serverProcess, client, zoneId } = await startProcessWithZone();
    await startPartialUpload(client, zoneId);

    await serverProcess.kill('SIGTERM');

    expect(await serverProcess.exitCode).toBe(0);
  });

  it('releases an unfinished job to another process', async () => {
    const { serverProcess, client, zoneId } = await startProcessWithZone({
      RUN_JOB_WORKERS: 'true',
    });
    await withTableLock(server.database, careTasks, async (waitForBlockedWrite) => {
      await createPlant(client, { zoneId, speciesId: 'ocimum-basilicum' });
      await waitForBlockedWrite();
      await serverProcess.kill('SIGTERM');
    });

    server.clock.advanceTime(HOUR_MS);
    await runDueJobs(server);

    expect(await listTasks(client.connectTo(server.url))).not.toEqual([]);
  });
});

describe("SIGKILL between an upload's files and its row", () => {
  it('leaves, after the retry, one photo and only its files', async () => {
    const { serverProcess, client, zoneId } = await startProcessWithZone();
    const upload = { id: crypto.randomUUID(), zoneId };
    await withTableLock(server.database, photos, (waitForBlockedWrite) =>
      Promise.all([
        expect(client.uploadPhoto(upload)).rejects.toMatchObject({ code: 'ECONNRESET' }),
        waitForBlockedWrite().then(() => serverProcess.kill()),
      ]),
    );

    const retryClient = client.connectTo(server.url);
    await retryClient.uploadPhoto(upload);
    server.clock.advanceTime(HOUR_MS);
    await runScheduledJob(server, deletePendingFilesJob);

    expect(await retryClient.listItems(`/zones/${zoneId}/photos`)).toMatchObject([upload]);
    expect(await server.listMediaFiles()).toEqual(await listReferencedFiles(server.database));
  });
});
