import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { MemoryKeyValueStore } from '../../../dev/fakes/MemoryKeyValueStore';
import { mockApi } from '../../../tests/support/mockApi';
import { HttpClient } from '../api/HttpClient';
import { SyncEngine } from './SyncEngine';

const BOX = { x: 0, y: 0, width: 1, height: 1 };
const TEN_MINUTES_MS = 600_000;

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = { keyValueStore: new MemoryKeyValueStore(), documentStore: new MemoryFileStore() };
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function startEngine(userId = 'user-1') {
  const engine = new SyncEngine(storage, new HttpClient('http://localhost'), userId);
  await engine.outbox.recoverOrphanedFiles();
  return engine;
}

async function addPhotos(engine, photoIds, zoneId = 'zone-1') {
  for (const photoId of photoIds) {
    await engine.outbox.addPhoto(`file:///${photoId}`, {
      kind: 'uploadPhoto',
      zoneId,
      photoId,
      takenAt: '2026-06-01T12:00:00.000+00:00',
      dateSource: 'request',
      width: 2048,
      height: 1536,
    });
  }
}

async function startWithPhotos(...photoIds) {
  const engine = await startEngine();
  await addPhotos(engine, photoIds);
  return engine;
}

async function runQueue(engine, durationMs = TEN_MINUTES_MS) {
  engine.processor.resumeSending();
  await jest.advanceTimersByTimeAsync(durationMs);
}

function listRequests() {
  return mockApi.history.map(({ method, url, data }) =>
    url === '/photos' ? `upload ${data.get('id')}` : `${method} ${url}`,
  );
}

function listStates(engine) {
  return engine.queue.getOperations().map(({ state }) => state);
}

function refusePhoto(photoId, status, body = {}) {
  mockApi
    .onAny()
    .reply(({ url, data }) =>
      url === '/photos' && data.get('id') === photoId ? [status, body] : [200, {}],
    );
}

describe('with a working server', () => {
  beforeEach(() => mockApi.onAny().reply(200, {}));

  it('uploads in the order of addition, also after a restart', async () => {
    const photoIds = [...'abcdefghijkl'];
    await startWithPhotos(...photoIds);

    await runQueue(await startEngine());

    expect(listRequests().join().replaceAll('upload ', '')).toBe('a,b,c,d,e,f,g,h,i,j,k,l');
  });

  it('leaves nothing stored after an upload', async () => {
    await runQueue(await startWithPhotos('a'));

    expect([...storage.keyValueStore.valueByKey, ...storage.documentStore.textByPath]).toEqual([]);
  });

  it("never uploads another user's photos", async () => {
    await startWithPhotos('a');

    await runQueue(await startEngine('user-2'));

    expect(listRequests()).toEqual([]);
  });

  it('cancels a deleted pending photo and what depends on it', async () => {
    const engine = await startWithPhotos('a', 'b');
    await engine.queue.enqueueRequest({
      kind: 'identifyPlant',
      zoneId: 'zone-1',
      photoId: 'a',
      identificationId: 'i',
      box: BOX,
    });

    await engine.outbox.deletePhoto('zone-1', 'a');
    await runQueue(engine);

    expect(listRequests()).toEqual(['upload b']);
  });

  it("cancels a deleted zone's photos and continues with the others", async () => {
    const engine = await startWithPhotos('a');
    await addPhotos(engine, ['b'], 'zone-2');

    await engine.outbox.cancelZone('zone-1');
    await runQueue(engine);

    expect(listRequests()).toEqual(['upload b']);
  });

  it("uploads while the phone's storage is full", async () => {
    const engine = await startWithPhotos('a', 'b');
    storage.keyValueStore.isFull = true;

    await runQueue(engine);

    expect(listRequests()).toEqual(['upload a', 'upload b']);
  });

  it('fails a photo whose file is missing without blocking the next', async () => {
    const engine = await startWithPhotos('a', 'b');
    await engine.outbox.deleteFile('a');

    await runQueue(engine);

    expect(listStates(engine)).toEqual(['failed', 'done']);
  });
});

describe('after a refusal', () => {
  it('does not retry a photo that got 413, and uploads the next', async () => {
    refusePhoto('b', 413, { code: 'payload_too_large' });
    const engine = await startWithPhotos('a', 'b', 'c');

    await runQueue(engine);

    expect(listRequests()).toEqual(['upload a', 'upload b', 'upload c']);
    expect(listStates(engine)).toEqual(['done', 'failed', 'done']);
  });

  it('keeps the file and the reason across a restart', async () => {
    refusePhoto('a', 413, { code: 'payload_too_large' });
    await runQueue(await startWithPhotos('a'));

    const engine = await startEngine();

    expect(engine.queue.getOperations()).toMatchObject([
      { state: 'failed', errorCode: 'payload_too_large' },
    ]);
    expect(await engine.outbox.findUri('a')).not.toBeNull();
  });

  it('holds an identification behind its failed photo', async () => {
    refusePhoto('a', 422);
    const engine = await startWithPhotos('a');
    await engine.queue.enqueueRequest({
      kind: 'identifyPlant',
      zoneId: 'zone-1',
      photoId: 'a',
      identificationId: 'i',
      box: BOX,
    });

    await runQueue(engine);

    expect(listStates(engine)).toEqual(['failed', 'pending']);
  });

  it('gives up after five 500s in a row', async () => {
    refusePhoto('a', 500);

    await runQueue(await startWithPhotos('a', 'b'));

    expect(listRequests()).toEqual([...Array(5).fill('upload a'), 'upload b']);
  });

  it('treats the deletion of a missing photo as done', async () => {
    mockApi.onDelete('/photos/a').reply(404, {});
    const engine = await startEngine();

    await engine.outbox.deletePhoto('zone-1', 'a');
    await runQueue(engine);

    expect(listStates(engine)).toEqual(['done']);
  });
});

describe('after a transient failure', () => {
  it.each([401, 408, 429, 502, 503])('keeps a photo pending through %i', async (status) => {
    refusePhoto('a', status);
    const engine = await startWithPhotos('a', 'b');

    await runQueue(engine);

    expect(listStates(engine)).toEqual(['pending', 'pending']);
  });

  it("does not take a captive portal's page for success", async () => {
    refusePhoto('a', 200, '<html>Sign in to Wi-Fi</html>');
    const engine = await startWithPhotos('a');

    await runQueue(engine);

    expect(listStates(engine)).toEqual(['pending']);
  });

  it('retries after 1, 2, 4, 8, 16, 30 and 30 seconds', async () => {
    mockApi.onAny().networkError();

    await runQueue(await startWithPhotos('a'), 91_500);

    expect(listRequests()).toHaveLength(8);
  });

  it('retries at once on reconnection', async () => {
    mockApi.onAny().networkErrorOnce().onAny().reply(201, {});
    const engine = await startWithPhotos('a');
    await runQueue(engine, 10);

    await runQueue(engine, 10);

    expect(listStates(engine)).toEqual(['done']);
  });

  it('sends the same photo ID again after the app is killed mid-upload', async () => {
    mockApi
      .onPost()
      .replyOnce(() => new Promise(() => undefined))
      .onPost()
      .reply(201, {});
    await runQueue(await startWithPhotos('a'));

    await runQueue(await startEngine());

    expect(listRequests()).toEqual(['upload a', 'upload a']);
  });

  it('deletes an attempted photo on the server too', async () => {
    mockApi.onPost().networkError().onDelete().reply(204);
    const engine = await startWithPhotos('a');
    await runQueue(engine, 10);

    await engine.outbox.deletePhoto('zone-1', 'a');
    await runQueue(engine);

    expect(listRequests()).toEqual(['upload a', 'delete /photos/a']);
  });
});

describe('storage', () => {
  it('offers a photo whose queue entry is corrupt for another zone', async () => {
    await startWithPhotos('a');
    await storage.keyValueStore.setItem('queue/v1/user-1/0', '{"sequ');

    const engine = await startEngine();

    expect(engine.queue.getOperations()).toMatchObject([
      { request: { photoId: 'a' }, errorCode: 'zone_not_found' },
    ]);
  });

  it('opens an entry in format v1', async () => {
    await storage.keyValueStore.setItem(
      'queue/v1/user-1/7',
      '{"sequence":7,"request":{"kind":"uploadPhoto","zoneId":"z","photoId":"a","takenAt":"2026-06-01T12:00:00","dateSource":"file","width":4,"height":3},"wasAttempted":true,"errorCode":null}',
    );

    expect(listStates(await startEngine())).toEqual(['pending']);
  });

  it("holds 500 photos in under 200 kB of Android's 6 MB AsyncStorage", async () => {
    const toUuid = (index) => String(index).padStart(36, '0');

    await addPhotos(
      await startEngine(toUuid(0)),
      Array.from({ length: 500 }, (_, index) => toUuid(index)),
      toUuid(0),
    );

    expect([...storage.keyValueStore.valueByKey].flat().join('').length).toBeLessThan(200_000);
  });
});
