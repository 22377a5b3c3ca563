import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { artefacts } from '../../src/database/schema/artefacts.js';
import { timelapses } from '../../src/database/schema/timelapses.js';
import { recoverTimelapsesJob } from '../../src/jobs/definitions/timelapse.jobs.js';
import { MediaStorage } from '../../src/media-storage/media-storage.js';
import { runDueJobs, runScheduledJob } from '../support/run-jobs.js';
import { ServerProcess } from '../support/server-process.js';
import { withTableLock } from '../support/table-lock.js';
import { createTestJpeg } from '../support/test-images.js';
import {
  downloadTimelapse,
  getTimelapse,
  requestTimelapse,
  uploadDailySeries,
} from '../support/test-timelapses.js';
import { useTestServer } from '../support/use-test-server.js';
import { probeVideo } from '../support/video-frames.js';

const server = useTestServer();
const jpeg = await createTestJpeg();

async function queueExport(photoCount: number) {
  const client = await server.signIn();
  const { zoneId, photos } = await uploadDailySeries(client, Array(photoCount).fill(jpeg));
  await runDueJobs(server);
  const { id } = await requestTimelapse(client, { zoneId, showDate: true });
  return { client, zoneId, photos, id };
}

/** Runs `action` just before the next call of a storage method. */
function runBeforeStorageCall(
  method: 'readFile' | 'writeFile',
  action: () => PromiseLike<unknown>,
) {
  const storage = server.app.get(MediaStorage);
  const callOriginal = storage[method].bind(storage);
  vi.spyOn(storage, method).mockImplementationOnce(async (key, content) => {
    await action();
    return callOriginal(key, content) as Promise<never>;
  });
}

async function markAsRunning(timelapseId: string, attemptCount: number) {
  await server.database
    .update(timelapses)
    .set({ state: 'running', attemptCount })
    .where(eq(timelapses.id, timelapseId));
}

/** Retry times come from the database's clock, so all are due when the injected clock is ahead. */
async function runFailingExportWithRetries() {
  server.clock.advanceTime(10 * MINUTE_MS);
  await expect(runDueJobs(server)).rejects.toThrow('job export-timelapse failed on attempt 1');
}

afterEach(() => {
  vi.restoreAllMocks();
});

describe('a running export', () => {
  it('reports its progress', async () => {
    const { client, id } = await queueExport(8);
    const readStatus = vi.fn(() => getTimelapse(client, id));
    runBeforeStorageCall('writeFile', readStatus);

    await runDueJobs(server);

    expect(readStatus).toHaveResolvedWith({
      id,
      state: 'running',
      progress: 0.5,
      artefactId: null,
    });
  });
});

describe('a deletion during an export', () => {
  it('omits the deleted photo', async () => {
    const { client, photos, id } = await queueExport(3);
    runBeforeStorageCall('readFile', () => client.http.delete(`/photos/${photos[2].id}`));

    await runDueJobs(server);

    const { artefact } = await downloadTimelapse(client, id);
    expect(artefact).toMatchObject({ durationSeconds: 0.4, toDate: '2026-06-02' });
  });

  it('fails the export when one photo is left', async () => {
    const { client, photos, id } = await queueExport(2);
    runBeforeStorageCall('readFile', () => client.http.delete(`/photos/${photos[1].id}`));

    await runDueJobs(server);

    expect(await getTimelapse(client, id)).toMatchObject({ state: 'failed', artefactId: null });
  });

  it.each(['readFile', 'writeFile'] as const)(
    'of the zone, just before %s, leaves no job',
    async (method) => {
      const { client, zoneId } = await queueExport(3);
      runBeforeStorageCall(method, () => client.http.delete(`/zones/${zoneId}`));

      await runDueJobs(server);

      const { rows } = await server.database.execute(
        `select from graphile_worker.jobs where task_identifier = 'export-timelapse'`,
      );
      expect(rows).toEqual([]);
    },
  );
});

describe('a storage failure', () => {
  it.each(['readFile', 'writeFile'] as const)('in one %s call is retried', async (method) => {
    const { client, id } = await queueExport(3);
    vi.spyOn(server.app.get(MediaStorage), method).mockRejectedValueOnce(new Error('EIO'));

    await runFailingExportWithRetries();

    expect(probeVideo((await downloadTimelapse(client, id)).video).nb_frames).toBe('3');
  });

  it('fails the export after three attempts', async () => {
    const { client, id } = await queueExport(2);
    vi.spyOn(server.app.get(MediaStorage), 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await runFailingExportWithRetries();

    expect(await getTimelapse(client, id)).toMatchObject({ state: 'failed' });
  });
});

describe('recovery', () => {
  it('completes an export whose server was killed', async () => {
    const { client, id } = await queueExport(2);
    await withTableLock(server.database, artefacts, async (waitForBlockedWrite) => {
      const worker = new ServerProcess(server.getSettings());
      await waitForBlockedWrite().finally(() => worker.kill());
    });

    server.clock.advanceTime(3 * MINUTE_MS);
    await runScheduledJob(server, recoverTimelapsesJob);

    expect(await getTimelapse(client, id)).toMatchObject({ state: 'done' });
  });

  it('fails an export whose last attempt was killed', async () => {
    const { client, id } = await queueExport(2);
    await markAsRunning(id, 3);

    server.clock.advanceTime(3 * MINUTE_MS);
    await runScheduledJob(server, recoverTimelapsesJob);

    expect(await getTimelapse(client, id)).toMatchObject({ state: 'failed' });
  });

  it('leaves an export with a recent heartbeat running', async () => {
    const { client, id } = await queueExport(2);
    await markAsRunning(id, 1);

    server.clock.advanceTime(MINUTE_MS);
    await runScheduledJob(server, recoverTimelapsesJob);

    expect(await getTimelapse(client, id)).toMatchObject({ state: 'running' });
  });
});
