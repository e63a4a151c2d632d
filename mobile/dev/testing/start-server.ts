import { startTestServer } from '@sootline/test-support';

/** Jest's global setup: one real server for all acceptance tests of both platforms. */
export default async function startServer() {
  globalThis.testServer = await startTestServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
}
