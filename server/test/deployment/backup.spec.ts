import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { startProductionBuild } from '../support/production-build.js';
import { readBody, type TestClient } from '../support/test-client.js';
import { TestEnvironment } from '../support/test-environment.js';
import { createTestJpeg } from '../support/test-images.js';
import { createPlant } from '../support/test-plants.js';
import { requestTimelapse, uploadDailySeries } from '../support/test-timelapses.js';
import { probeVideo } from '../support/video-frames.js';
import { waitForTimelapse } from '../support/wait-for-timelapse.js';

const runProgram = promisify(execFile);

async function createEnvironment() {
  const environment = await new TestEnvironment().start();
  onTestFinished(() => environment.stop());
  return environment;
}

function startServer(environment: TestEnvironment) {
  const serverProcess = startProductionBuild(environment.getSettings());
  onTestFinished(() => serverProcess.kill());
  return serverProcess.waitForUrl();
}

/** Follows docs/deployment.md, while the source's server is running. Returns the new server's URL. */
async function restoreOnNewServer(source: TestEnvironment) {
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'yardlapse-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const dumpPath = path.join(backupDirectory, 'database.dump');
  const target = await createEnvironment();
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.databaseUrl]);
  await cp(source.mediaDirectory, target.mediaDirectory, { recursive: true });
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.databaseUrl}`,
    dumpPath,
  ]);
  return startServer(target);
}

async function createGarden() {
  const environment = await createEnvironment();
  const client = await environment.signInByEmail(await startServer(environment));
  const { zoneId, photos } = await uploadDailySeries(client, Array(3).fill(await createTestJpeg()));
  await createPlant(client, { zoneId, speciesId: 'rosa' });
  return { environment, client, zoneId, photoId: photos[0].id };
}

it('serves the same records and files to the same session after a restore', async () => {
  const { environment, client, zoneId, photoId } = await createGarden();
  const paths = [
    '/zones',
    `/zones/${zoneId}/photos`,
    `/photos/${photoId}/content`,
    '/species?query=tomatoe',
  ];
  const readGarden = ({ http }: TestClient) =>
    Promise.all(paths.map((path) => readBody(http.get(path))));

  const restoredUrl = await restoreOnNewServer(environment);

  expect(await readGarden(client.connectTo(restoredUrl))).toEqual(await readGarden(client));
});

it('accepts uploads and runs jobs after a restore', async () => {
  const { environment, client, zoneId } = await createGarden();
  const restoredClient = client.connectTo(await restoreOnNewServer(environment));

  await restoredClient.uploadPhoto({ zoneId });
  const { id } = await requestTimelapse(restoredClient, { zoneId });

  const { video } = await waitForTimelapse(restoredClient, id);
  expect(probeVideo(video).nb_frames).toBe('4');
});
