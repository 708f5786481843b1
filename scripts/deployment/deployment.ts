import { execFileSync } from 'node:child_process';
import { chmodSync, chownSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { ManagedProcess } from './managedProcess';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../apps/server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const HOLT_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/holt');
const SECRET_KEY = 'a-secret-for-loopback-processes-only';

/** PostgreSQL's "immediate shutdown": every backend exits, and the next start recovers. */
export const POSTGRES_CRASH_SIGNAL = 'SIGQUIT';

export interface Service {
  url: string;
  process: ManagedProcess;
}

function readOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getPostgresUser(): { uid: number; gid: number } {
  const name = process.getuid?.() === 0 ? 'postgres' : readOutput('id', '-un');
  return { uid: Number(readOutput('id', '-u', name)), gid: Number(readOutput('id', '-g', name)) };
}

/** PostgreSQL, Redis and Holt processes on loopback, in a temporary directory of their own. */
export class Deployment {
  readonly directory = mkdtempSync(path.join(tmpdir(), 'holt-deployment-'));
  readonly photoDirectory = path.join(this.directory, 'photos');
  private readonly cleanups: (() => Promise<void>)[] = [];

  async startProcess(child: ManagedProcess, stopSignal?: NodeJS.Signals): Promise<ManagedProcess> {
    this.cleanups.push(() => child.stop(stopSignal));
    await child.start();
    return child;
  }

  async startPostgres(): Promise<Service> {
    const binaryDirectory = readOutput('pg_config', '--bindir');
    const dataDirectory = path.join(this.directory, 'postgres');
    const user = getPostgresUser();
    chmodSync(this.directory, 0o755);
    mkdirSync(dataDirectory);
    chownSync(dataDirectory, user.uid, user.gid);
    const options = { ...user, cwd: dataDirectory };
    execFileSync(
      path.join(binaryDirectory, 'initdb'),
      ['-D', dataDirectory, '-U', 'postgres', '-A', 'trust', '--locale=C', '--no-sync'],
      options
    );
    const port = await getPort();
    const child = new ManagedProcess(
      path.join(binaryDirectory, 'postgres'),
      ['-D', dataDirectory, '-h', '127.0.0.1', '-p', String(port), '-k', dataDirectory],
      { ...options, readyResource: `tcp:127.0.0.1:${port}` }
    );
    return {
      url: `postgresql://postgres@127.0.0.1:${port}/holt`,
      process: await this.startProcess(child, POSTGRES_CRASH_SIGNAL),
    };
  }

  async startRedis(): Promise<Service> {
    const port = await getPort();
    const child = new ManagedProcess(
      'redis-server',
      ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
      { cwd: this.directory, readyResource: `tcp:127.0.0.1:${port}` }
    );
    return { url: `redis://127.0.0.1:${port}`, process: await this.startProcess(child) };
  }

  /** Creates the database, and serves the logins of `TestAccount`, which every server accepts. */
  async startDevServer(database: Service): Promise<Service> {
    const server = await this.startHolt(PYTHON_PATH, ['-m', 'dev'], {
      DATABASE_URL: database.url,
      DATA_DIRECTORY: this.directory,
    });
    process.env.TEST_SERVER_URL = server.url;
    return server;
  }

  /** Starts the production entry. SMTP and the model point at closed ports unless `env` is set. */
  async startServer(database: Service, env: NodeJS.ProcessEnv = {}): Promise<Service> {
    const settings = await this.getProductionSettings(database);
    return this.startHolt(HOLT_PATH, ['start'], { ...settings, ...env });
  }

  /** Runs an operator's command, such as `new-epoch`, to its end. */
  async runHoltCommand(database: Service, command: string): Promise<void> {
    const settings = await this.getProductionSettings(database);
    execFileSync(HOLT_PATH, [command], {
      cwd: this.directory,
      env: { ...settings, PUBLIC_URL: 'http://127.0.0.1', SECRET_KEY },
    });
  }

  async stop(): Promise<void> {
    await Promise.all(this.cleanups.splice(0).map(cleanup => cleanup()));
    rmSync(this.directory, { recursive: true, force: true });
  }

  private async getProductionSettings(database: Service): Promise<NodeJS.ProcessEnv> {
    return {
      DATABASE_URL: database.url,
      PHOTO_DIRECTORY: this.photoDirectory,
      OPERATOR_EMAIL: 'operator@example.com',
      MAIL_SENDER: 'holt@example.com',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(await getPort()),
      SMTP_SECURITY: 'none',
      ASSISTANT_BASE_URL: `http://127.0.0.1:${await getPort()}`,
      ASSISTANT_MODEL: 'none',
    };
  }

  private async startHolt(
    command: string,
    args: string[],
    env: NodeJS.ProcessEnv
  ): Promise<Service> {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const child = new ManagedProcess(command, args, {
      // Away from the server's directory, so that a developer's .env is not read.
      cwd: this.directory,
      env: {
        PYTHONPATH: SERVER_DIRECTORY,
        SERVER_PORT: String(port),
        PUBLIC_URL: url,
        SECRET_KEY,
        LOG_LEVEL: 'warning',
        ...env,
      },
      readyResource: `http-get://127.0.0.1:${port}/health/ready`,
    });
    return { url, process: await this.startProcess(child) };
  }
}

/** Stops every process that `run` started, whatever its outcome. */
export async function withDeployment<T>(run: (deployment: Deployment) => Promise<T>): Promise<T> {
  const deployment = new Deployment();
  // After an uncaught error only the synchronous part of `stop` runs, which sends the signals.
  const stopOnExit = () => void deployment.stop();
  process.once('exit', stopOnExit);
  try {
    return await run(deployment);
  } finally {
    process.off('exit', stopOnExit);
    await deployment.stop();
  }
}
