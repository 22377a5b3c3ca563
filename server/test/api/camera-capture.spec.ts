import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { CapturesRepository } from '../../src/camera/capture/captures.repository.js';
import { CapturesService } from '../../src/camera/capture/captures.service.js';
import { addMilliseconds, MINUTE_MS } from '../../src/clock/durations.js';
import { cameraLinks } from '../../src/database/schema/camera.js';
import { MediaStorage } from '../../src/media-storage/media-storage.js';
import { createTestJpeg } from '../support/test-images.js';
import {
  findLink,
  listZonePhotos,
  runCapturesAt,
  useCameraTestServer,
} from '../support/use-camera-test-server.js';

const server = useCameraTestServer();

const NOON = '2027-06-01T12:00Z';
const FIRST_RETRY = '2027-06-01T12:30Z';
const SECOND_RETRY = '2027-06-01T13:30Z';
const NEXT_NOON = '2027-06-02T12:00Z';

function listHalfHoursOfDay(midnight: string) {
  return range(48).map((index) => addMilliseconds(new Date(midnight), index * 30 * MINUTE_MS));
}

/** Delays Ring's next response until `action` has finished. */
function runDuringNextRingRequest(action: () => PromiseLike<unknown>) {
  server.ring.queuedHandlers.push(async (_request, _response, next) => {
    await action();
    next();
  });
}

describe('the daily capture', () => {
  it('stores nothing before the capture time', async () => {
    const camera = await server.linkCamera();

    await runCapturesAt(server, '2027-06-01T11:59Z');

    expect(await listZonePhotos(camera)).toEqual([]);
  });

  it("stores a camera photo with the image's own time, in the link's time zone", async () => {
    const camera = await server.linkCamera({ timeZone: 'Europe/London' });
    camera.device.imageTime = new Date('2027-06-01T10:42Z');

    await runCapturesAt(server, '2027-06-01T11:00Z');

    expect(await listZonePhotos(camera)).toMatchObject([
      { source: 'camera', takenAt: '2027-06-01T11:42:00.000+01:00' },
    ]);
  });

  it('reports the photo and the next capture on the link', async () => {
    const camera = await server.linkCamera();

    await runCapturesAt(server, NOON);

    const [photo] = await listZonePhotos(camera);
    expect(await findLink(camera)).toMatchObject({
      lastPhotoId: photo.id,
      lastCaptureAt: '2027-06-01T12:00:00.000Z',
      nextCaptureAt: '2027-06-02T12:00:00.000Z',
    });
  });

  it('reports the previous snapshot after the latest is deleted', async () => {
    const camera = await server.linkCamera();
    await runCapturesAt(server, NOON, NEXT_NOON);
    const [firstPhoto, secondPhoto] = await listZonePhotos(camera);

    await camera.client.http.delete(`/photos/${secondPhoto.id}`).expect(204);

    expect(await findLink(camera)).toMatchObject({ lastPhotoId: firstPhoto.id });
  });

  it('serves two zones from two cameras of one account', async () => {
    const firstCamera = await server.linkCamera();
    const secondCamera = await server.linkCamera({ deviceId: 'vegetable-patch' }, firstCamera);
    firstCamera.device.image = await createTestJpeg({ width: 400 });
    secondCamera.device.image = await createTestJpeg({ width: 500 });

    await runCapturesAt(server, NOON);

    expect(await listZonePhotos(firstCamera)).toMatchObject([{ width: 400 }]);
    expect(await listZonePhotos(secondCamera)).toMatchObject([{ width: 500 }]);
  });

  it('fetches the days that an outage missed, each at its capture time', async () => {
    const camera = await server.linkCamera();

    await runCapturesAt(server, '2027-06-02T20:00Z', '2027-06-02T20:01Z', '2027-06-02T20:02Z');

    expect(await listZonePhotos(camera)).toMatchObject([
      { takenAt: '2027-06-01T12:00:00.000+00:00' },
      { takenAt: '2027-06-02T12:00:00.000+00:00' },
    ]);
  });
});

describe('a failed capture', () => {
  it('stays active, with its reason, while a retry is pending', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 416;

    await runCapturesAt(server, NOON);

    expect(await findLink(camera)).toMatchObject({
      status: 'active',
      lastFailure: 'no_recent_image',
      nextCaptureAt: '2027-06-01T12:30:00.000Z',
    });
  });

  it('gives one photo at 13:30 after two failures and a server restart', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 416;
    await runCapturesAt(server, NOON, FIRST_RETRY);
    await server.restart();
    camera.client = await server.signIn({ email: camera.client.user.email });
    camera.device.downloadStatus = undefined;

    await runCapturesAt(server, '2027-06-01T13:29Z', SECOND_RETRY, '2027-06-01T13:31Z');

    expect(await listZonePhotos(camera)).toMatchObject([
      { takenAt: '2027-06-01T13:30:00.000+00:00' },
    ]);
    expect(await findLink(camera)).toMatchObject({ status: 'active', lastFailure: null });
  });

  it('sets error after three failures', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 416;

    await runCapturesAt(server, NOON, FIRST_RETRY, SECOND_RETRY);

    expect(await findLink(camera)).toMatchObject({ status: 'error' });
  });

  it('makes no fourth attempt', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 416;

    await runCapturesAt(server, NOON, FIRST_RETRY, SECOND_RETRY, '2027-06-01T23:59Z');

    expect(camera.ringAccount.downloadCount).toBe(3);
  });

  it('succeeds on the day after an error', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 416;
    await runCapturesAt(server, NOON, FIRST_RETRY, SECOND_RETRY);
    camera.device.downloadStatus = undefined;

    await runCapturesAt(server, NEXT_NOON);

    expect(await findLink(camera)).toMatchObject({
      status: 'active',
      lastCaptureAt: '2027-06-02T12:00:00.000Z',
    });
  });

  it.each([
    [
      'an image dated five days ago',
      'no_recent_image',
      { imageTime: new Date('2027-05-27T12:00Z') },
    ],
    ['an offline camera', 'offline', { isOffline: true }],
    ['an encrypted camera', 'encrypted', { isEncrypted: true }],
    ['a camera that Ring no longer lists', 'removed', { id: 'another-camera' }],
    ['a missing Ring plan', 'not_permitted', { downloadStatus: 403 }],
    ['bytes that are not an image', 'invalid_image', { image: Buffer.from('not a JPEG') }],
    ['a Ring outage', 'unavailable', { downloadStatus: 500 }],
  ])('stores nothing for %s, and reports %s', async (_description, expectedFailure, behaviour) => {
    const camera = await server.linkCamera();
    Object.assign(camera.device, behaviour);

    await runCapturesAt(server, NOON);

    expect(await listZonePhotos(camera)).toEqual([]);
    expect(await findLink(camera)).toMatchObject({ lastFailure: expectedFailure });
  });

  it('retries after a storage failure', async () => {
    const camera = await server.linkCamera();
    vi.spyOn(server.app.get(MediaStorage), 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await runCapturesAt(server, NOON, FIRST_RETRY);

    expect(await listZonePhotos(camera)).toMatchObject([
      { takenAt: '2027-06-01T12:30:00.000+00:00' },
    ]);
  });

  it('repeats the attempt of a killed process when its lease expires', async () => {
    const camera = await server.linkCamera();
    const leaseExpiresAt = new Date('2027-06-01T12:03Z');
    await server.app
      .get(CapturesRepository)
      .leaseDueLink(camera.link.id, new Date(NOON), leaseExpiresAt);

    await runCapturesAt(server, leaseExpiresAt);

    expect(await listZonePhotos(camera)).toMatchObject([
      { takenAt: '2027-06-01T12:00:00.000+00:00' },
    ]);
  });
});

describe('one photo a day', () => {
  it.each([
    ['02:30', '2027-03-14T00:00-05:00', '2027-03-14T03:30:00.000-04:00'],
    ['01:30', '2027-11-07T00:00-04:00', '2027-11-07T01:30:00.000-04:00'],
  ])('holds in New York at %s on the day from %s', async (captureTime, midnight, expectedTime) => {
    server.clock.setTime(midnight);
    const camera = await server.linkCamera({ captureTime, timeZone: 'America/New_York' });

    await runCapturesAt(server, ...listHalfHoursOfDay(midnight));

    expect(await listZonePhotos(camera)).toMatchObject([{ takenAt: expectedTime }]);
    expect(camera.ringAccount.downloadCount).toBe(1);
  });

  it('holds, with one token refresh, when two servers start the same attempt', async () => {
    const camera = await server.linkCamera();
    const replica = await server.startReplica();
    onTestFinished(() => replica.close());
    const { signal } = new AbortController();
    server.clock.setTime(NOON);

    await Promise.all(
      [server.app, replica].map((app) =>
        app.get(CapturesService).runDueAttempt(camera.link.id, signal),
      ),
    );

    expect(await listZonePhotos(camera)).toHaveLength(1);
    expect(camera.ringAccount).toMatchObject({ downloadCount: 1, refreshCount: 1 });
  });

  it('holds when the capture time moves later after the photo', async () => {
    const camera = await server.linkCamera();
    await runCapturesAt(server, NOON);
    await camera.client.http
      .put(`/camera/link/${camera.link.id}`)
      .send({ zoneId: camera.zone.id, captureTime: '15:00' })
      .expect(200);

    await runCapturesAt(server, '2027-06-01T15:00Z');

    expect(await listZonePhotos(camera)).toHaveLength(1);
  });

  it('holds when a date that has a photo is attempted again', async () => {
    const camera = await server.linkCamera();
    await runCapturesAt(server, NOON);
    await server.database
      .update(cameraLinks)
      .set({ captureDate: '2027-06-01', nextAttemptAt: new Date(FIRST_RETRY) });

    await runCapturesAt(server, FIRST_RETRY);

    expect(await listZonePhotos(camera)).toHaveLength(1);
  });
});

describe('the capture stops', () => {
  it.each([
    ['the link', ({ link }) => `/camera/link/${link.id}`],
    ['the zone', ({ zone }) => `/zones/${zone.id}`],
    ['the Ring account', () => '/camera/account'],
    ['the user', () => '/me'],
  ])('after deleting %s', async (_description, getPath) => {
    const camera = await server.linkCamera();
    await camera.client.http.delete(getPath(camera)).expect(204);

    await runCapturesAt(server, NOON);

    expect(camera.ringAccount).toMatchObject({ downloadCount: 0, refreshCount: 0 });
  });

  it('without a photo when the camera is unlinked during the attempt', async () => {
    const camera = await server.linkCamera({ captureTime: '09:00' });
    await server.linkCamera({ deviceId: 'vegetable-patch' }, camera);
    runDuringNextRingRequest(() => camera.client.http.delete(`/camera/link/${camera.link.id}`));

    await runCapturesAt(server, '2027-06-01T09:00Z');

    expect(camera.ringAccount.downloadCount).toBe(1);
    expect(await listZonePhotos(camera)).toEqual([]);
  });
});
