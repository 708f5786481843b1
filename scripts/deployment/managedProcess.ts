import { execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import waitOn from 'wait-on';

const START_TIMEOUT_MS = 120_000;

export interface ProcessOptions extends SpawnOptions {
  /** A wait-on resource that answers once the process is ready. */
  readyResource: string;
}

/** A child process that can be stopped, frozen and started again. */
export class ManagedProcess {
  private child: ChildProcess | null = null;

  constructor(
    private readonly command: string,
    private readonly args: string[],
    private readonly options: ProcessOptions
  ) {}

  get pid(): number {
    if (this.child?.pid === undefined) throw new Error(`${this.command} is not running`);
    return this.child.pid;
  }

  async start(): Promise<void> {
    const child = spawn(this.command, this.args, { ...this.options, stdio: 'pipe' });
    this.child = child;
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => (output = `${output}${chunk}`.slice(-4_000)));
    }
    const resources = [this.options.readyResource];
    await Promise.race([waitOn({ resources, timeout: START_TIMEOUT_MS }), once(child, 'exit')]);
    if (child.exitCode !== null) {
      throw new Error(`${this.command} exited with code ${child.exitCode}:\n${output}`);
    }
  }

  sendSignal(signal: NodeJS.Signals): void {
    this.child?.kill(signal);
  }

  async stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.pid !== undefined && child.exitCode === null && child.signalCode === null) {
      child.kill(signal);
      await once(child, 'exit');
    }
  }

  getResidentMegabytes(): number {
    return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(this.pid)])) / 1024;
  }
}
