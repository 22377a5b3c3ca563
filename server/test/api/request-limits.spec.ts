import { range } from 'es-toolkit';
import { once } from 'node:events';
import { request } from 'node:http';
import pLimit from 'p-limit';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { rateLimits } from '../../src/database/schema/rate-limits.js';
import { startPartialUpload } from '../support/partial-upload.js';
import type { TestClient } from '../support/test-client.js';
import { createTestJpeg } from '../support/test-images.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();
const file = await createTestJpeg({ width: 16, height: 12 });
let client: TestClient;
let zoneId: string;

beforeEach(async () => {
  client = await server.signIn();
  zoneId = (await client.createZone()).id;
});

describe('uploads', () => {
  it('of a 500-photo import all pass', async () => {
    await pLimit(8).map(range(500), () => client.uploadPhoto({ zoneId, file }));

    expect(await client.listItems(`/zones/${zoneId}/photos?limit=500`)).toHaveLength(500);
  });

  it.each([
    [4999, 201],
    [5000, 429],
  ])('after %i in an hour get %i', async (uploadCount, expectedStatus) => {
    await client.uploadPhoto({ zoneId, file });
    await server.database.update(rateLimits).set({ points: uploadCount });

    expect((await client.sendPhoto({ zoneId, file })).status).toBe(expectedStatus);
  });

  it('with too large a Content-Length are refused before the body is sent', async () => {
    const upload = request(`${server.url}/photos`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${client.token}`,
        'content-type': 'multipart/form-data; boundary=x',
        'content-length': 1e9,
      },
    });
    onTestFinished(() => void upload.destroy());

    upload.flushHeaders();

    const [response] = await once(upload, 'response');
    expect(response.statusCode).toBe(413);
  });

  it('that stall do not delay those of another user', async () => {
    const stalledUploads = await Promise.all(
      range(40).map(() => startPartialUpload(client, zoneId)),
    );
    onTestFinished(() => stalledUploads.forEach((upload) => upload.abort()));
    const otherClient = await server.signIn();

    const response = await otherClient.sendPhoto({
      zoneId: (await otherClient.createZone()).id,
      file,
    });

    expect(response.status).toBe(201);
  });

  it('that lose their connection free their slots', async () => {
    const lostUploads = await Promise.all(range(10).map(() => startPartialUpload(client, zoneId)));

    lostUploads.forEach((upload) => upload.abort());

    expect((await client.sendPhoto({ zoneId, file })).status).toBe(201);
  });
});

describe('a malformed request', () => {
  const multipart = 'multipart/form-data; boundary=x';

  it.each([
    ['invalid JSON', '/zones', 'application/json', '{"name":', 400],
    [
      'deeply nested JSON',
      '/zones',
      'application/json',
      '['.repeat(40_000) + ']'.repeat(40_000),
      400,
    ],
    [
      'JSON over 100 kB',
      '/zones',
      'application/json',
      JSON.stringify({ name: 'a'.repeat(102_400) }),
      413,
    ],
    ['an unknown charset', '/zones', 'application/json; charset=koi8-r', '{}', 415],
    ['plain text', '/zones', 'text/plain', 'Lawn', 400],
    ['JSON in place of a form', '/photos', 'application/json', '{}', 400],
    ['a form without a boundary', '/photos', 'multipart/form-data', 'x', 400],
    ['an unterminated form', '/photos', multipart, '--x\r\n', 400],
    ['an unknown path', '/unknown', 'application/json', '{}', 404],
  ])('with %s gets an error body', async (_description, path, contentType, body, statusCode) => {
    const response = await client.http.post(path).type(contentType).send(body);

    expect(response.body).toEqual({
      statusCode,
      code: expect.any(String),
      message: expect.any(String),
    });
  });

  it.each(['/zones/1', '/zones/%00', '/zones/%E0%A4%A'])('for %s gets 400', async (path) => {
    expect((await client.http.get(path)).body.statusCode).toBe(400);
  });

  it('without a file part names it', async () => {
    const response = await client.http.post('/photos').field({ zoneId });

    expect(response.body).toMatchObject({ statusCode: 400, message: 'file is required' });
  });
});
