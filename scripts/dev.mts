/** Starts the dev server, then Metro and the browser preview. Stops all when one exits. */
import concurrently from 'concurrently';

const serverUrl = `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`;
const waitForServer = `wait-on ${serverUrl.replace('http:', 'http-get:')}/health/ready`;

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'metro', command: `${waitForServer} && npm start --silent`, cwd: 'apps/mobile' },
    {
      name: 'preview',
      command: `${waitForServer} && vite --config dev/vite.config.mts`,
      cwd: 'apps/mobile',
      env: { VITE_SERVER_URL: serverUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], raw: true }
);
await result.catch(() => (process.exitCode = 1));
