import { describe, expect, it } from 'vitest';
import { unclaimedCameraAccounts } from '../../src/database/schema/camera.js';
import { findLink, useCameraTestServer } from '../support/use-camera-test-server.js';

const server = useCameraTestServer();

const INTEGRATION_REMOVED = { type: 'app_integration_removed' };
const DEVICE_REMOVED = { type: 'device_removed', deviceId: 'back-garden' };

describe('POST /camera/ring/webhook', () => {
  it('expires the link, and keeps its zone, when the integration is removed', async () => {
    const camera = await server.linkCamera();

    await server.ring.sendWebhook(server.url, camera.ringAccount, INTEGRATION_REMOVED);

    expect(await findLink(camera)).toMatchObject({ status: 'expired', zoneId: camera.zone.id });
  });

  it('deletes unclaimed tokens when the integration is removed', async () => {
    const ringAccount = server.ring.findOrCreateAccount();
    await server.ring.enableIntegration(server.url, ringAccount);

    await server.ring.sendWebhook(server.url, ringAccount, INTEGRATION_REMOVED);

    expect(await server.database.$count(unclaimedCameraAccounts)).toBe(0);
  });

  it('marks only the removed camera', async () => {
    const camera = await server.linkCamera();
    const otherCamera = await server.linkCamera({ deviceId: 'vegetable-patch' }, camera);

    await server.ring.sendWebhook(server.url, camera.ringAccount, DEVICE_REMOVED);

    expect(await findLink(camera)).toMatchObject({ status: 'error', lastFailure: 'removed' });
    expect(await findLink(otherCamera)).toEqual(otherCamera.link);
  });

  it.each([INTEGRATION_REMOVED, DEVICE_REMOVED])(
    'does not apply $type to another account',
    async (event) => {
      const camera = await server.linkCamera();
      const otherCamera = await server.linkCamera();

      await server.ring.sendWebhook(server.url, otherCamera.ringAccount, event);

      expect(await findLink(camera)).toEqual(camera.link);
    },
  );

  it('ignores a removal that is delivered again after reconnection', async () => {
    const camera = await server.linkCamera();
    const event = { ...INTEGRATION_REMOVED, requestId: 'request-1' };
    await server.ring.sendWebhook(server.url, camera.ringAccount, event);
    await server.connectAccount(camera);

    await server.ring.sendWebhook(server.url, camera.ringAccount, event);

    expect(await findLink(camera)).toMatchObject({ status: 'active' });
  });

  it.each([
    ['a motion event', 200, { type: 'motion_detected', deviceId: 'back-garden' }],
    [
      'an integration removal with a bad signature',
      401,
      { ...INTEGRATION_REMOVED, hmacKey: 'wrong' },
    ],
    ['a device removal with a bad signature', 401, { ...DEVICE_REMOVED, hmacKey: 'wrong' }],
  ])('answers %s with %i and changes nothing', async (_description, expectedStatus, event) => {
    const camera = await server.linkCamera();

    const response = await server.ring.sendWebhook(server.url, camera.ringAccount, event);

    expect(response.status).toBe(expectedStatus);
    expect(await findLink(camera)).toEqual(camera.link);
  });

  it('refuses a request with no signature or body', async () => {
    const response = await fetch(`${server.url}/camera/ring/webhook`, { method: 'POST' });

    expect(await response.json()).toMatchObject({ statusCode: 401, code: 'invalid_signature' });
  });
});
