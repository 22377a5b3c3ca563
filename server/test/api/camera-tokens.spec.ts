import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { TokenCipher } from '../../src/camera/accounts/token-cipher.js';
import { DAY_MS } from '../../src/clock/durations.js';
import { cameraAccounts } from '../../src/database/schema/camera.js';
import { maintainCameraAccountsJob } from '../../src/jobs/definitions/camera.jobs.js';
import { runScheduledJob } from '../support/run-jobs.js';
import {
  findLink,
  getLinkPage,
  listZonePhotos,
  runCapturesAt,
  useCameraTestServer,
} from '../support/use-camera-test-server.js';

const server = useCameraTestServer();

describe('token refresh', () => {
  it('repeats a request whose access token Ring rejects', async () => {
    const { client, ringAccount } = await server.createConnectedUser();
    ringAccount.revokeAccessToken();

    await client.http.get('/camera/devices').expect(200);

    expect(ringAccount.refreshCount).toBe(1);
  });

  it('happens once for concurrent requests to two servers', async () => {
    const { client, ringAccount } = await server.createConnectedUser();
    const replica = await server.startReplica();
    onTestFinished(() => replica.close());
    const urls = [server.url, await replica.getUrl()];
    server.clock.advanceTime(DAY_MS);

    await Promise.all(
      [...urls, ...urls].map((url) =>
        supertest(url).get('/camera/devices').auth(client.token, { type: 'bearer' }).expect(200),
      ),
    );

    expect(ringAccount.refreshCount).toBe(1);
  });

  it('is kept when the download that follows it fails', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 500;
    await runCapturesAt(server, '2027-06-01T12:00Z');

    await camera.client.http.get('/camera/devices').expect(200);

    expect(camera.ringAccount.refreshCount).toBe(1);
  });

  it('keeps an account without a link connected beyond 30 days', async () => {
    const { client } = await server.createConnectedUser();
    server.clock.advanceTime(20 * DAY_MS);

    await runScheduledJob(server, maintainCameraAccountsJob);

    server.clock.advanceTime(20 * DAY_MS);
    expect(await client.listItems('/camera/devices')).toHaveLength(4);
  });

  it.each([
    ['2027-06-02T07:59Z', 0],
    ['2027-06-02T08:00Z', 1],
  ])('by the hourly job at %s happens %i times', async (time, expectedCount) => {
    const { ringAccount } = await server.createConnectedUser();
    server.clock.setTime(time);

    await runScheduledJob(server, maintainCameraAccountsJob);

    expect(ringAccount.refreshCount).toBe(expectedCount);
  });

  it('does not expire the account when Ring is down', async () => {
    const { client } = await server.createConnectedUser();
    server.clock.advanceTime(DAY_MS);
    server.ring.queuedHandlers.push((_request, response) => response.sendStatus(500));

    await expect(runScheduledJob(server, maintainCameraAccountsJob)).rejects.toThrow(
      'refresh-camera-tokens',
    );

    expect(await client.listItems('/camera/devices')).toHaveLength(4);
  });
});

describe('revoked tokens', () => {
  async function createExpiredCamera() {
    const camera = await server.linkCamera({ captureTime: '10:15' });
    camera.ringAccount.revokeTokens();
    await runCapturesAt(server, '2027-06-01T10:15Z');
    return camera;
  }

  it('make the daily capture set expired', async () => {
    const { client } = await createExpiredCamera();

    expect(await getLinkPage(client)).toMatchObject({
      account: { status: 'expired' },
      items: [{ status: 'expired', nextCaptureAt: null }],
    });
  });

  it('are assumed after a second 401', async () => {
    const camera = await server.linkCamera();
    camera.device.downloadStatus = 401;

    await runCapturesAt(server, '2027-06-01T12:00Z');

    expect(await findLink(camera)).toMatchObject({ status: 'expired' });
  });

  it('give the app 409, not 401', async () => {
    const { client, ringAccount } = await server.createConnectedUser();
    ringAccount.revokeTokens();

    const response = await client.http.get('/camera/devices');

    expect(response.body).toMatchObject({ statusCode: 409, code: 'camera_expired' });
  });

  it('are not sent to Ring again', async () => {
    const { ringAccount } = await createExpiredCamera();

    await runCapturesAt(server, '2027-06-03T10:15Z');
    await runScheduledJob(server, maintainCameraAccountsJob);

    expect(ringAccount.refreshCount).toBe(1);
  });

  it('are replaced by reconnecting, which keeps the zone, time and tokenRef', async () => {
    const camera = await createExpiredCamera();

    await server.connectAccount(camera);

    expect(await findLink(camera)).toMatchObject({
      status: 'active',
      lastFailure: null,
      zoneId: camera.zone.id,
      captureTime: '10:15',
      tokenRef: camera.link.tokenRef,
    });
  });

  it('stop the captures until the day of reconnection', async () => {
    const camera = await createExpiredCamera();
    server.clock.setTime('2027-06-09T08:00Z');
    await server.connectAccount(camera);

    await runCapturesAt(server, '2027-06-09T10:15Z');

    expect(await listZonePhotos(camera)).toMatchObject([
      { takenAt: '2027-06-09T10:15:00.000+00:00' },
    ]);
  });
});

describe('stored tokens', () => {
  it('are encrypted', async () => {
    await server.createConnectedUser();

    const [row] = await server.database.select().from(cameraAccounts);

    const tokens = server.app
      .get(TokenCipher)
      .decryptTokens(row.encryptedTokens, row.ringAccountId);
    expect(JSON.stringify(row)).not.toContain(tokens.refreshToken);
  });

  it.each([
    ['the last link', ({ link }) => `/camera/link/${link.id}`],
    ['the Ring account', () => '/camera/account'],
    ['the user', () => '/me'],
  ])('are removed with %s', async (_description, getPath) => {
    const camera = await server.linkCamera();

    await camera.client.http.delete(getPath(camera)).expect(204);

    expect(await server.database.$count(cameraAccounts)).toBe(0);
  });

  it('are kept while another link remains', async () => {
    const camera = await server.linkCamera();
    await server.linkCamera({ deviceId: 'vegetable-patch' }, camera);

    await camera.client.http.delete(`/camera/link/${camera.link.id}`).expect(204);

    expect(await getLinkPage(camera.client)).toMatchObject({
      account: { status: 'active' },
      items: [{ deviceId: 'vegetable-patch' }],
    });
  });
});
