import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

describe('GET /me', () => {
  it('has the default settings for a new user', async () => {
    const client = await server.signIn();

    const response = await client.http.get('/me');

    expect(response.body).toMatchObject({
      displayName: null,
      units: 'metric',
      notificationsOn: true,
      timeZone: 'UTC',
    });
  });

  it('keeps the time zone when a later sign-in reports none', async () => {
    const { user } = await server.signIn({ timeZone: 'Australia/Sydney' });

    const client = await server.signIn({ email: user.email });

    expect((await client.http.get('/me')).body.timeZone).toBe('Australia/Sydney');
  });

  it('may not be cached', async () => {
    const client = await server.signIn();

    expect((await client.http.get('/me')).get('Cache-Control')).toBe('no-store');
  });
});

describe('PATCH /me', () => {
  it.each([
    { units: 'imperial' },
    { notificationsOn: false },
    { displayName: 'Ann' },
    { timeZone: 'Asia/Kolkata' },
    {},
  ])('changes only %j', async (changes) => {
    const client = await server.signIn();

    await client.http.patch('/me').send(changes).expect(200);

    expect((await client.http.get('/me')).body).toEqual({ ...client.user, ...changes });
  });

  it('ignores the fields that identify the account', async () => {
    const client = await server.signIn();

    const response = await client.http
      .patch('/me')
      .send({ email: 'bob@example.com', authSubject: 'email:bob@example.com' });

    expect(response.body).toEqual(client.user);
  });

  it.each([
    { units: 'furlongs' },
    { notificationsOn: 'no' },
    { timeZone: 'Mars/Olympus' },
    { displayName: 'a'.repeat(61) },
  ])('refuses %j', async (changes) => {
    const client = await server.signIn();

    const response = await client.http.patch('/me').send(changes);

    expect(response.body).toMatchObject({ statusCode: 400, code: 'validation_failed' });
  });
});
