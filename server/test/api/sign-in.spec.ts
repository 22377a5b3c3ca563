import { range } from 'es-toolkit';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { signInCodes } from '../../src/database/schema/auth.js';
import { rateLimits } from '../../src/database/schema/rate-limits.js';
import { deleteExpiredCredentialsJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { runScheduledJob } from '../support/run-jobs.js';
import { createEmailAddress } from '../support/test-client.js';
import { useTestServer } from '../support/use-test-server.js';

const WRONG_CODE = '1234567';

const server = useTestServer({
  useEmailSignIn: true,
  environment: { TRUSTED_PROXY_COUNT: '1', LOG_LEVEL: 'silent' },
});

function requestCode(email: string) {
  return supertest(server.url).post('/auth/codes').send({ email });
}

function createSession(credentials?: object) {
  return supertest(server.url).post('/auth/session').send(credentials);
}

async function receiveCode(email = createEmailAddress()) {
  await requestCode(email).expect(204);
  return { email, code: server.smtpServer.getLatestCode(email) };
}

function repeatRequest(count: number, sendRequest: (index: number) => supertest.Test) {
  return Promise.all(range(count).map(sendRequest));
}

beforeEach(async () => {
  await server.database.delete(rateLimits);
});

describe('signing in by email', () => {
  it.each([undefined, {}, { email: 'ann@example.com' }])(
    'asks for credentials when the body is %j',
    async (body) => {
      const response = await createSession(body);

      expect(response.body).toMatchObject({ statusCode: 401, code: 'credentials_required' });
    },
  );

  it('creates an account for the mailed code', async () => {
    const credentials = await receiveCode('new@example.com');

    const response = await createSession({ ...credentials, timeZone: 'Europe/London' });

    expect(response.body.user).toMatchObject({
      email: 'new@example.com',
      timeZone: 'Europe/London',
    });
  });

  it('opens the same garden for the same address', async () => {
    const firstPhone = await server.signInByEmail(server.url);
    await firstPhone.createZone({ name: 'Allotment' });

    const secondPhone = await server.signInByEmail(server.url, firstPhone.user.email);

    expect(await secondPhone.listItems('/zones')).toMatchObject([{ name: 'Allotment' }]);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const { code } = await receiveCode('mixed.case@example.com');

    const response = await createSession({ email: ' Mixed.Case@Example.COM ', code });

    expect(response.body.user.email).toBe('mixed.case@example.com');
  });

  it.each([' $1$2\n', '$1 $2', '$1-$2'])('accepts a code typed as %j', async (pattern) => {
    const { email, code } = await receiveCode();

    const response = await createSession({ email, code: code.replace(/(...)(...)/, pattern) });

    expect(response.status).toBe(201);
  });

  it.each([
    'ann',
    `${'a'.repeat(65)}@example.com`,
    'ann@example.com, bob@example.com',
    'ann@example.com\r\nBcc: bob@example.com',
  ])('refuses the address %j', async (email) => {
    const response = await requestCode(email);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });

  it('reports mail that the SMTP server refuses', async () => {
    const response = await requestCode('ann@mailbox.invalid');

    expect(response.body).toMatchObject({ statusCode: 503, code: 'mail_unavailable' });
  });

  it('answers alike for addresses with and without an account', async () => {
    const { user } = await server.signInByEmail(server.url);
    const collectResponses = async (email: string) => [
      (await createSession({ email, code: WRONG_CODE })).body,
      (await requestCode(email)).status,
      (await createSession({ email, code: WRONG_CODE })).body,
    ];

    expect(await collectResponses(user.email)).toEqual(
      await collectResponses(createEmailAddress()),
    );
  });
});

describe('a code', () => {
  it('works once, also for concurrent requests', async () => {
    const credentials = await receiveCode();

    const responses = await repeatRequest(3, () => createSession(credentials));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 401, 401]);
  });

  it("does not open another address's account", async () => {
    const { code } = await receiveCode();

    const response = await createSession({ email: createEmailAddress(), code });

    expect(response.status).toBe(401);
  });

  it('is reported as incorrect when mistyped', async () => {
    const { email } = await receiveCode();

    const response = await createSession({ email, code: WRONG_CODE });

    expect(response.body).toMatchObject({ statusCode: 401, code: 'code_incorrect' });
  });

  it.each([
    [10 * MINUTE_MS - 1, { token: expect.any(String) }],
    [10 * MINUTE_MS, { statusCode: 401, code: 'code_expired' }],
  ])('lasts ten minutes: after %i ms', async (ageMs, expectedBody) => {
    server.clock.setTime('2027-06-01T08:00Z');
    const credentials = await receiveCode();

    server.clock.advanceTime(ageMs);

    expect((await createSession(credentials)).body).toMatchObject(expectedBody);
  });

  it.each([
    [4, { token: expect.any(String) }],
    [5, { statusCode: 401, code: 'code_expired' }],
  ])('allows five attempts: after %i concurrent wrong ones', async (attemptCount, expectedBody) => {
    const { email, code } = await receiveCode();

    await repeatRequest(attemptCount, () => createSession({ email, code: WRONG_CODE }));

    expect((await createSession({ email, code })).body).toMatchObject(expectedBody);
  });

  it('replaces one whose attempts are used up', async () => {
    const { email } = await receiveCode();
    await repeatRequest(5, () => createSession({ email, code: WRONG_CODE }));

    const response = await createSession(await receiveCode(email));

    expect(response.status).toBe(201);
  });

  it('is deleted after it expires', async () => {
    await receiveCode();
    server.clock.setTime('2100-01-01T00:00Z');

    await runScheduledJob(server, deleteExpiredCredentialsJob);

    expect(await server.database.$count(signInCodes)).toBe(0);
  });
});

describe('rate limits', () => {
  function requestCodeFrom(forwardedFor: string) {
    return requestCode(createEmailAddress()).set('X-Forwarded-For', forwardedFor);
  }

  it('refuse a sixth code for one address, with the time to wait', async () => {
    const email = createEmailAddress();
    await repeatRequest(5, () => requestCode(email).expect(204));

    const response = await requestCode(email);

    expect(response.body).toMatchObject({ statusCode: 429, code: 'rate_limited' });
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(3000);
  });

  it('survive a restart', async () => {
    const email = createEmailAddress();
    await repeatRequest(5, () => requestCode(email));

    await server.restart();

    expect((await requestCode(email)).status).toBe(429);
  });

  it.each([
    ['the same client', '192.0.2.1', 429],
    ['the same client with a forged first address', '198.51.100.7, 192.0.2.1', 429],
    ['another client', '192.0.2.99', 204],
  ])(
    'after 30 codes, answer %s (%s) with %i',
    async (_description, forwardedFor, expectedStatus) => {
      await repeatRequest(30, () => requestCodeFrom('192.0.2.1').expect(204));

      expect((await requestCodeFrom(forwardedFor)).status).toBe(expectedStatus);
    },
  );

  it("refuse a client's 101st attempt", async () => {
    const guessCode = () => createSession({ email: createEmailAddress(), code: WRONG_CODE });
    await repeatRequest(100, () => guessCode().expect(401));

    expect((await guessCode()).status).toBe(429);
  });
});
