import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../../src/clock/durations.js';
import { deletePendingFilesJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { MediaStorage } from '../../src/media-storage/media-storage.js';
import { listReferencedFiles } from '../support/database-contents.js';
import { runScheduledJob } from '../support/run-jobs.js';
import type { TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer({ environment: { LOG_LEVEL: 'silent' } });
const file = await createTestJpeg();
let storage: MediaStorage;
let client: TestClient;
let zoneId: string;

async function runCleanUpAfter(delayMs: number) {
  server.clock.advanceTime(delayMs);
  await runScheduledJob(server, deletePendingFilesJob);
}

/** Runs `action` between the next upload's first write and its commit. */
function runAfterNextWrite(action: () => PromiseLike<unknown>) {
  const writeFile = storage.writeFile.bind(storage);
  vi.spyOn(storage, 'writeFile').mockImplementationOnce(async (key, content) => {
    await writeFile(key, content);
    await action();
  });
}

beforeEach(async () => {
  storage = server.app.get(MediaStorage);
  client = await server.signIn();
  zoneId = (await client.createZone()).id;
});

afterEach(async () => {
  vi.restoreAllMocks();
  await client.http.delete('/me');
  await runCleanUpAfter(HOUR_MS);
});

describe('an upload with a failed write', () => {
  beforeEach(() => {
    vi.spyOn(storage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  });

  it('is refused with a status that the app retries', async () => {
    const response = await client.sendPhoto({ zoneId, file });

    expect(response.body).toMatchObject({ statusCode: 503, code: 'storage_unavailable' });
  });

  it('leaves no row and no lasting file', async () => {
    await client.sendPhoto({ zoneId, file });

    await runCleanUpAfter(HOUR_MS);

    expect(await listReferencedFiles(server.database)).toEqual([]);
    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('succeeds when it is repeated', async () => {
    const id = crypto.randomUUID();
    await client.sendPhoto({ id, zoneId, file });

    await client.sendPhoto({ id, zoneId, file });

    expect((await client.http.get(`/photos/${id}/content`)).status).toBe(200);
  });
});

describe('an upload that has written its file', () => {
  it.each([
    ['zone', () => `/zones/${zoneId}`],
    ['account', () => '/me'],
  ])('leaves no lasting file when its %s is deleted', async (_name, getPath) => {
    runAfterNextWrite(() => client.http.delete(getPath()));

    await client.sendPhoto({ zoneId, file }).expect(404);
    await runCleanUpAfter(HOUR_MS);

    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('keeps the file during a clean-up', async () => {
    runAfterNextWrite(() => runCleanUpAfter(0));

    await client.uploadPhoto({ zoneId });

    expect(await server.listMediaFiles()).toHaveLength(2);
  });

  it('commits no row if it stalled until the clean-up removed the file', async () => {
    runAfterNextWrite(() => runCleanUpAfter(HOUR_MS));

    await client.sendPhoto({ zoneId, file });

    expect(await listReferencedFiles(server.database)).toEqual([]);
  });
});

describe('the clean-up', () => {
  async function deletePhotoWithOneFailure() {
    const photo = await client.uploadPhoto({ zoneId });
    vi.spyOn(storage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await client.http.delete(`/photos/${photo.id}`);
    await runCleanUpAfter(0);
  }

  it('deletes the other files when one deletion fails', async () => {
    await deletePhotoWithOneFailure();

    expect(await server.listMediaFiles()).toHaveLength(1);
  });

  it('retries a failed deletion an hour later', async () => {
    await deletePhotoWithOneFailure();

    await runCleanUpAfter(HOUR_MS);

    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('deletes more files than one batch holds', async () => {
    await Promise.all(Array.from({ length: 30 }, () => client.uploadPhoto({ zoneId, file })));
    await client.http.delete(`/zones/${zoneId}`);

    await runCleanUpAfter(0);

    expect(await server.listMediaFiles()).toEqual([]);
  });

  it('keeps a file that the database does not know, as after restoring an older dump', async ({
    onTestFinished,
  }) => {
    await storage.writeFile('ab/newer.jpg', file);
    onTestFinished(() => storage.deleteFile('ab/newer.jpg'));

    await runCleanUpAfter(1000 * HOUR_MS);

    expect(await server.listMediaFiles()).toEqual(['ab/newer.jpg']);
  });
});

it('fails the health check while storage is unreachable', async () => {
  vi.spyOn(storage, 'checkAccess').mockRejectedValue(new Error('EIO'));

  const response = await client.http.get('/health');

  expect(response.body).toMatchObject({ statusCode: 503, code: 'storage_unavailable' });
});
