import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/clock/durations.js';
import { sessions } from '../../src/database/schema/auth.js';
import { deleteExpiredCredentialsJob } from '../../src/jobs/definitions/maintenance.jobs.js';
import { readRowsByTable } from '../support/database-contents.js';
import { listRoutes } from '../support/list-routes.js';
import { runScheduledJob } from '../support/run-jobs.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

describe('authentication', () => {
  async function listRoutesThatAdmit(headers: Record<string, string>) {
    const agent = supertest.agent(server.url).set(headers);
    const routes = listRoutes(server.app);
    const responses = await Promise.all(
      routes.map((route) => {
        const [method, path] = route.split(' ');
        return agent[method.toLowerCase()](path.replace(/:\w+/g, randomUUID()));
      }),
    );
    return routes.filter((_route, index) => responses[index].body.code !== 'invalid_session');
  }

  it.each([{}, { Authorization: 'Bearer unknown' }])(
    'refuses the headers %j on every route but the public ones',
    async (headers) => {
      expect(await listRoutesThatAdmit(headers)).toEqual([
        'GET /camera/ring/link',
        'GET /camera/ring/token',
        'GET /camera/ring/webhook',
        'GET /health',
        'POST /auth/codes',
        'POST /auth/session',
        'POST /camera/ring/link',
        'POST /camera/ring/token',
        'POST /camera/ring/webhook',
      ]);
    },
  );
});

describe('a session', () => {
  it('is stored without its token', async () => {
    const { token } = await server.signIn();

    expect(JSON.stringify(await readRowsByTable(server.database))).not.toContain(token);
  });

  it('ends at sign-out', async () => {
    const client = await server.signIn();

    await client.http.delete('/auth/session').expect(204);

    expect((await client.http.get('/me')).body).toMatchObject({
      statusCode: 401,
      code: 'invalid_session',
    });
  });

  it('outlives a sign-out on another phone', async () => {
    const firstPhone = await server.signIn();
    const secondPhone = await server.signIn({ email: firstPhone.user.email });

    await firstPhone.http.delete('/auth/session');

    expect((await secondPhone.http.get('/me')).status).toBe(200);
  });

  it.each([
    [179, 200],
    [180, 401],
  ])('after %i idle days gives %i', async (dayCount, expectedStatus) => {
    const client = await server.signIn();

    server.clock.advanceTime(dayCount * DAY_MS);

    expect((await client.http.get('/me')).status).toBe(expectedStatus);
  });

  it('is extended by each use', async () => {
    const client = await server.signIn();
    server.clock.advanceTime(170 * DAY_MS);
    await client.http.get('/me');

    server.clock.advanceTime(170 * DAY_MS);

    expect((await client.http.get('/me')).status).toBe(200);
  });

  it.each([
    [179, 1],
    [180, 0],
  ])('after %i idle days and the clean-up has %i rows', async (dayCount, expectedRowCount) => {
    const { user } = await server.signIn();
    server.clock.advanceTime(dayCount * DAY_MS);

    await runScheduledJob(server, deleteExpiredCredentialsJob);

    expect(await server.database.$count(sessions, eq(sessions.userId, user.id))).toBe(
      expectedRowCount,
    );
  });
});
