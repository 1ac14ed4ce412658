import { onTestFinished } from 'vitest';
import { createTestClock } from './testClock';
import { TestServer, type TestServerOptions } from './testServer';

/** A server that lasts for the current Vitest test. Its clock stands still until it is moved. */
export async function serverForTest(options: TestServerOptions = {}): Promise<TestServer> {
  const server = await TestServer.start({ clock: createTestClock(Date.now()), ...options });
  onTestFinished(() => server.close());
  return server;
}
