import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import getPort from 'get-port';
import waitOn from 'wait-on';

const SERVER_DIRECTORY = path.resolve(__dirname, '../apps/server');
const START_TIMEOUT_MS = 120_000;

export interface TestServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the dev server on a free port, with a database that is dropped on stop. */
export async function startTestServer(): Promise<TestServer> {
  const port = await getPort();
  const child = spawn('poetry', ['run', 'python', '-m', 'dev', '--temporary-database'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      SERVER_PORT: String(port),
      LOG_LEVEL: 'warning',
      ASSISTANT_BASE_URL: undefined,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const readiness = waitOn({
    resources: [`http-get://127.0.0.1:${port}/health/ready`],
    timeout: START_TIMEOUT_MS,
  });
  await Promise.race([readiness, exit]);
  if (child.exitCode !== null) {
    throw new Error(`Test server exited with code ${child.exitCode} before it was ready.`);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
