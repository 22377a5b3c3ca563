import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import {
  findLink,
  getLinkPage,
  listZonePhotos,
  useCameraTestServer,
} from '../support/use-camera-test-server.js';

const server = useCameraTestServer();

describe('GET /camera/links', () => {
  it('has no account for a new user', async () => {
    const client = await server.signIn();

    expect(await getLinkPage(client)).toEqual({
      items: [],
      nextCursor: null,
      isAvailable: true,
      account: null,
    });
  });

  it('returns exactly the documented fields, with 12:00 as the default time', async () => {
    const { client, zone, link } = await server.linkCamera();

    const { items, account } = await getLinkPage(client);

    expect(items).toEqual([
      {
        id: link.id,
        userId: client.user.id,
        deviceId: 'back-garden',
        deviceName: 'Back garden',
        zoneId: zone.id,
        zoneName: 'Backyard',
        captureTime: '12:00',
        timeZone: 'UTC',
        tokenRef: account?.tokenRef,
        status: 'active',
        lastFailure: null,
        lastCaptureAt: null,
        lastPhotoId: null,
        nextCaptureAt: '2027-06-01T12:00:00.000Z',
      },
    ]);
  });

  it('makes no request to Ring', async () => {
    const { client } = await server.linkCamera();
    server.ring.requestCount = 0;

    await getLinkPage(client);

    expect(server.ring.requestCount).toBe(0);
  });

  it('shows a camera as unassigned after its zone is deleted', async () => {
    const camera = await server.linkCamera();

    await camera.client.http.delete(`/zones/${camera.zone.id}`).expect(204);

    expect(await findLink(camera)).toMatchObject({
      zoneId: null,
      zoneName: null,
      nextCaptureAt: null,
    });
  });
});

describe('GET /camera/devices', () => {
  it('lists cameras with their state and link, and omits other devices', async () => {
    const { client, link } = await server.linkCamera();

    expect(await client.listItems('/camera/devices')).toMatchObject([
      { name: 'Back garden', isOnline: true, isEncrypted: false, linkId: link.id },
      { name: 'Vegetable patch', isOnline: true, isEncrypted: false, linkId: null },
      { name: 'Side gate', isOnline: false, isEncrypted: false, linkId: null },
      { name: 'Front door', isOnline: true, isEncrypted: true, linkId: null },
    ]);
  });
});

describe('GET /camera/devices/:deviceId/image', () => {
  it.each(['2027-06-01T08:01Z', '2027-06-05T08:00Z'])(
    'returns an uncached JPEG at %s',
    async (time) => {
      const { client } = await server.createConnectedUser();
      server.clock.setTime(time);

      const response = await client.http.get('/camera/devices/back-garden/image');

      expect(response.headers['cache-control']).toBe('no-store');
      expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
    },
  );

  it('stores no photo', async () => {
    const camera = await server.linkCamera();
    server.clock.advanceTime(MINUTE_MS);

    await camera.client.http.get('/camera/devices/back-garden/image').expect(200);

    expect(await listZonePhotos(camera)).toEqual([]);
  });

  it.each([
    ['camera_offline', { isOffline: true }],
    ['camera_encrypted', { isEncrypted: true }],
    ['camera_no_recent_image', { downloadStatus: 416 }],
    ['camera_removed', { id: 'another-camera' }],
    ['camera_invalid_image', { image: Buffer.from('<html></html>') }],
  ])('answers %s', async (expectedCode, behaviour) => {
    const { client, device } = await server.linkCamera();
    Object.assign(device, behaviour);
    server.clock.advanceTime(MINUTE_MS);

    const response = await client.http.get('/camera/devices/back-garden/image');

    expect(response.body).toMatchObject({ statusCode: 409, code: expectedCode });
  });
});

describe('PUT /camera/link/:id', () => {
  it("uses the user's time zone for a new link", async () => {
    const user = await server.createConnectedUser();
    await user.client.http.patch('/me').send({ timeZone: 'Europe/Paris' }).expect(200);

    const { link } = await server.linkCamera({}, user);

    expect(link).toMatchObject({
      timeZone: 'Europe/Paris',
      nextCaptureAt: '2027-06-01T10:00:00.000Z',
    });
  });

  it.each([
    [{}, { deviceId: 'back-garden', captureTime: '16:45', timeZone: 'Europe/London' }],
    [{ captureTime: ' 9:30' }, { captureTime: '09:30', nextCaptureAt: '2027-06-01T08:30:00.000Z' }],
    [{ zoneId: null }, { zoneId: null, nextCaptureAt: null }],
    [{ deviceId: 'side-gate' }, { deviceName: 'Side gate' }],
  ])('applies %j to an existing link', async (changes, expectedFields) => {
    const camera = await server.linkCamera({ captureTime: '16:45', timeZone: 'Europe/London' });

    await camera.client.http
      .put(`/camera/link/${camera.link.id}`)
      .send({ zoneId: camera.zone.id, ...changes })
      .expect(200);

    expect(await findLink(camera)).toMatchObject(expectedFields);
  });

  it.each([
    [{ captureTime: '24:00' }, 'validation_failed'],
    [{ captureTime: 'noon' }, 'validation_failed'],
    [{ timeZone: 'Mars/Olympus' }, 'validation_failed'],
    [{ deviceId: 'side\0gate' }, 'validation_failed'],
    [{ deviceId: undefined }, 'camera_link_not_found'],
    [{ deviceId: 'chime' }, 'camera_removed'],
    [{ deviceId: 'back-garden' }, 'camera_already_linked'],
  ])('refuses a new link with %o as %s', async (fields, expectedCode) => {
    const { client } = await server.linkCamera();

    const response = await client.http
      .put(`/camera/link/${randomUUID()}`)
      .send({ deviceId: 'side-gate', zoneId: null, ...fields });

    expect(response.body.code).toBe(expectedCode);
  });

  it('assigns only one of two cameras sent to a zone at once', async () => {
    const { client } = await server.createConnectedUser();
    const zone = await client.createZone();

    const responses = await Promise.all(
      ['back-garden', 'side-gate'].map((deviceId) =>
        client.http.put(`/camera/link/${randomUUID()}`).send({ deviceId, zoneId: zone.id }),
      ),
    );

    expect(responses.filter(({ ok }) => !ok).map(({ body }) => body.code)).toEqual([
      'zone_has_camera',
    ]);
  });
});

describe('a second user', () => {
  it('sees no link or account', async () => {
    await server.linkCamera();

    expect(await getLinkPage(await server.signIn())).toMatchObject({ items: [], account: null });
  });

  it.each(['/camera/devices', '/camera/devices/back-garden/image'])(
    'gets nothing from %s',
    async (path) => {
      await server.linkCamera();
      const otherClient = await server.signIn();

      const response = await otherClient.http.get(path);

      expect(response.body).toMatchObject({ statusCode: 409, code: 'camera_not_connected' });
    },
  );

  it.each(['put', 'delete'] as const)('cannot %s the link', async (method) => {
    const camera = await server.linkCamera();
    const otherUser = await server.createConnectedUser();

    await otherUser.client.http[method](`/camera/link/${camera.link.id}`)
      .send({ deviceId: 'side-gate', zoneId: null })
      .expect(404);

    expect(await findLink(camera)).toEqual(camera.link);
  });

  it('cannot assign a camera to the zone', async () => {
    const zone = await (await server.signIn()).createZone();
    const otherUser = await server.createConnectedUser();

    const response = await otherUser.client.http
      .put(`/camera/link/${randomUUID()}`)
      .send({ deviceId: 'back-garden', zoneId: zone.id });

    expect(response.body.code).toBe('zone_not_found');
  });

  it('disconnects only their own account', async () => {
    const camera = await server.linkCamera();
    const otherUser = await server.createConnectedUser();

    await otherUser.client.http.delete('/camera/account').expect(204);

    expect(await getLinkPage(otherUser.client)).toMatchObject({ account: null });
    expect(await findLink(camera)).toEqual(camera.link);
  });
});
