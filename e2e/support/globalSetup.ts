import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { startTestServer } from '../../scripts/testServer';

/** Starts the real server, then builds and serves the preview against it. Returns the teardown. */
export default async function setUp() {
  const server = await startTestServer();
  try {
    process.env.TEST_SERVER_URL = server.url;
    process.env.VITE_SERVER_URL = server.url;
    // A development build keeps React's warnings, which fail a test.
    process.env.NODE_ENV = 'development';
    const { build, preview } = await import('vite');
    // One directory per run, so that runs can overlap.
    const outDir = await mkdtemp(path.join(tmpdir(), 'holt-preview-'));
    const config = {
      configFile: path.resolve('apps/mobile/dev/vite.config.mts'),
      mode: 'development',
      logLevel: 'error' as const,
      build: { outDir, emptyOutDir: false, minify: false },
      preview: { port: await getPort() },
    };
    await build(config);
    const previewServer = await preview(config);
    process.env.TEST_PREVIEW_URL = previewServer.resolvedUrls.local[0];
    return async () => {
      await previewServer.close();
      await rm(outDir, { recursive: true });
      await server.stop();
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
