import { describe, expect, it } from 'vitest';
import { getLinkPage } from '../support/use-camera-test-server.js';
import { useTestServer } from '../support/use-test-server.js';

const server = useTestServer();

describe('a server without RING_* settings', () => {
  it('reports cameras as unavailable', async () => {
    expect(await getLinkPage(await server.signIn())).toMatchObject({ isAvailable: false });
  });

  it.each(['/camera/link', '/camera/ring/token', '/camera/ring/webhook'])(
    'refuses POST %s',
    async (path) => {
      const client = await server.signIn();

      const response = await client.http.post(path).send({ code: 'code' });

      expect(response.body).toMatchObject({ statusCode: 409, code: 'camera_not_configured' });
    },
  );

  it('says so on the link page', async () => {
    const response = await fetch(`${server.url}/camera/ring/link?nonce=nonce&time=1`);

    expect(await response.text()).toContain('Cameras aren’t set up');
  });
});
