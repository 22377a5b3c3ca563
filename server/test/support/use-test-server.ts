import { afterAll, afterEach, beforeAll } from 'vitest';
import { TestServer, type TestServerOptions } from './test-server.js';

/** One server for the enclosing file or `describe`. Tests isolate themselves by signing in anew. */
export function useTestServer(
  options: TestServerOptions | (() => Promise<TestServerOptions>) = {},
): TestServer {
  const server = new TestServer();
  beforeAll(async () => {
    await server.start(typeof options === 'function' ? await options() : options);
  });
  afterEach(() => server.clock.resetTime());
  afterAll(() => server.stop());
  return server;
}
