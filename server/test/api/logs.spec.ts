import { afterAll, beforeAll, expect, it } from 'vitest';
import { withConnection } from '../../src/database/with-connection.js';
import { ServerProcess } from '../support/server-process.js';
import { registerPushToken } from '../support/test-care.js';
import { TestEnvironment } from '../support/test-environment.js';

const LOCATION = { lat: 51.507351, lon: -0.127758 };

const environment = await new TestEnvironment().start();
const serverProcess = new ServerProcess({ ...environment.getSettings(), LOG_LEVEL: 'debug' });
let sessionToken: string;

function parseLogEntries() {
  return serverProcess.stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Sends private values in a header, a query and bodies, and makes SMTP and SQL fail on them. */
beforeAll(async () => {
  const client = await environment.signInByEmail(
    await serverProcess.waitForUrl(),
    'ann@example.com',
  );
  sessionToken = client.token;
  await registerPushToken(client, 'ExponentPushToken[private-device]');
  await client.http.get('/weather').query(LOCATION).expect(200);
  await client.http.post('/auth/codes').send({ email: 'bob@mailbox.invalid' }).expect(503);
  await withConnection(environment.databaseUrl, (connection) =>
    connection.query('alter table zones add constraint always_fails check (false)'),
  );
  await client.http
    .post('/zones')
    .send({ name: 'Lawn', type: 'lawn', ...LOCATION })
    .expect(500);
  await serverProcess.kill('SIGTERM');
});

afterAll(async () => {
  await serverProcess.kill();
  await environment.stop();
});

it('has a JSON line for a request', () => {
  expect(parseLogEntries()).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', path: '/weather' }, res: { statusCode: 200 } }),
  );
});

it.each(['violates check constraint "always_fails"', 'no mailbox for [email]'])(
  'gives the cause of a failure: %s',
  (expectedText) => {
    const causes = parseLogEntries().map((entry) => entry.err?.cause?.stack);

    expect(causes).toContainEqual(expect.stringContaining(expectedText));
  },
);

it.each(['ann@example.com', 'bob@mailbox.invalid', '51.507351', '0.127758', 'private-device'])(
  'omits %s',
  (privateValue) => {
    expect(serverProcess.stdout + serverProcess.stderr).not.toContain(privateValue);
  },
);

it('omits the session token', () => {
  expect(serverProcess.stdout + serverProcess.stderr).not.toContain(sessionToken);
});
