import { startTestServer } from '../../../../scripts/testServer';

export default async function startServer() {
  globalThis.testServer = await startTestServer();
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
}
