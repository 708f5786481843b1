import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/deployment/deployment';
import { ManagedProcess } from '../../scripts/deployment/managedProcess';
import { test as base } from './fixtures';

interface Fixtures {
  /** A server and database for this test alone, which `page` and the test helpers then use. */
  server: ManagedProcess;
  databaseUrl: string;
}

export const test = base.extend<Fixtures>({
  databaseUrl: async ({}, use) => {
    const child = spawn(PYTHON_PATH, ['-m', 'dev.temporary_database'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const [databaseUrl] = await once(createInterface(child.stdout), 'line');
    await use(databaseUrl);
    child.stdin.end();
    await once(child, 'exit');
  },
  server: async ({ context, databaseUrl }, use, testInfo) => {
    const sharedUrl = process.env.TEST_SERVER_URL;
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const server = new ManagedProcess(PYTHON_PATH, ['-m', 'dev'], {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        DATA_DIRECTORY: testInfo.outputPath('server'),
        SERVER_PORT: String(port),
        ASSISTANT_BASE_URL: undefined,
      },
      readyResource: `http-get://127.0.0.1:${port}/health/ready`,
    });
    await server.start();
    // The shared server's address is compiled into the preview.
    await context.route('**/assets/*.js', async route => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.text()).replaceAll(sharedUrl, url) });
    });
    process.env.TEST_SERVER_URL = url;
    await use(server);
    process.env.TEST_SERVER_URL = sharedUrl;
    await server.stop();
  },
});
