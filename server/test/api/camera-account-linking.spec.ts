import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { unclaimedCameraAccounts } from '../../src/database/schema/camera.js';
import { maintainCameraAccountsJob } from '../../src/jobs/definitions/camera.jobs.js';
import { runScheduledJob } from '../support/run-jobs.js';
import { findLink, getLinkPage, useCameraTestServer } from '../support/use-camera-test-server.js';

const server = useCameraTestServer();

async function startLinking() {
  const ringAccount = server.ring.findOrCreateAccount();
  const claim = await server.ring.enableIntegration(server.url, ringAccount);
  return { client: await server.signIn({ email: 'gardener@example.com' }), ringAccount, claim };
}

describe("Ring's developer portal", () => {
  it.each(['/camera/ring/token', '/camera/ring/webhook'])('gets 200 from %s', async (path) => {
    const response = await supertest(server.url).get(path);

    expect(response.status).toBe(200);
  });
});

describe('the token exchange', () => {
  it('refuses a code that Ring did not issue', async () => {
    const response = await supertest(server.url).post('/camera/ring/token').send('code=unknown');

    expect(response.body).toMatchObject({ statusCode: 400, code: 'invalid_code' });
  });

  it.each([
    [15, 1],
    [16, 0],
  ])('after %i minutes leaves %i unclaimed accounts', async (ageMinutes, expectedCount) => {
    await startLinking();
    server.clock.advanceTime(ageMinutes * MINUTE_MS);

    await runScheduledJob(server, maintainCameraAccountsJob);

    expect(await server.database.$count(unclaimedCameraAccounts)).toBe(expectedCount);
  });
});

describe('POST /camera/link', () => {
  it.each([undefined, {}])('returns RING_CONNECT_URL for the body %j', async (body) => {
    const client = await server.signIn();

    const response = await client.http.post('/camera/link').send(body);

    expect(response.body).toEqual({
      connectUrl: 'http://localhost:3000/mock-ring',
      tokenRef: null,
    });
  });

  it('connects the account with a nonce that is 600 seconds old', async () => {
    const { client, claim } = await startLinking();
    server.clock.advanceTime(600_000);

    const response = await client.http.post('/camera/link').send(claim).expect(200);

    const { account } = await getLinkPage(client);
    expect(account).toEqual({ tokenRef: response.body.tokenRef, status: 'active' });
  });

  it('confirms the matching account to Ring, with a masked address', async () => {
    await startLinking();
    const { client, ringAccount, claim } = await startLinking();
    await startLinking();

    await client.http.post('/camera/link').send(claim).expect(200);

    expect(ringAccount.integration).toMatchObject({
      accountIdentifier: 'g***@example.com',
      status: 'completed',
    });
  });

  it.each([
    ['a wrong nonce', { nonce: 'wrong' }, 0],
    ['a nonce with another time', { time: Date.parse('2027-06-01T07:59Z') }, 0],
    ['an expired nonce', {}, 600_001],
    ['a nonce from the future', {}, -1],
  ])('refuses %s and changes nothing', async (_description, changes, ageMs) => {
    const { client, ringAccount, claim } = await startLinking();
    server.clock.advanceTime(ageMs);

    const response = await client.http.post('/camera/link').send({ ...claim, ...changes });

    expect(response.body).toMatchObject({ statusCode: 400, code: 'invalid_nonce' });
    expect(await getLinkPage(client)).toMatchObject({ account: null });
    expect(await server.database.$count(unclaimedCameraAccounts)).toBe(1);
    expect(ringAccount.integration).toEqual({ nonce: claim.nonce });
  });

  it('refuses a nonce without a time', async () => {
    const { client, claim } = await startLinking();

    const response = await client.http.post('/camera/link').send({ nonce: claim.nonce });

    expect(response.body.code).toBe('validation_failed');
  });

  it('gives the account to only one of two users who send the same nonce', async () => {
    const { client, claim } = await startLinking();
    const clients = [client, await server.signIn()];

    const responses = await Promise.all(
      clients.map(({ http }) => http.post('/camera/link').send(claim)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('can be repeated after Ring refuses the confirmation', async () => {
    const { client, claim } = await startLinking();
    server.ring.queuedHandlers.push((_request, response) => response.sendStatus(403));
    await client.http.post('/camera/link').send(claim).expect(409);

    const response = await client.http.post('/camera/link').send(claim);

    expect(response.status).toBe(200);
  });

  it('removes the links of the previous Ring account when another is connected', async () => {
    const { client } = await server.linkCamera();

    await server.connectAccount({ client, ringAccount: server.ring.findOrCreateAccount() });

    expect(await getLinkPage(client)).toMatchObject({ items: [], account: { status: 'active' } });
  });

  it('expires the previous user of a Ring account', async () => {
    const camera = await server.linkCamera();

    await server.connectAccount({ client: await server.signIn(), ringAccount: camera.ringAccount });

    expect(await findLink(camera)).toMatchObject({ status: 'expired' });
  });
});
