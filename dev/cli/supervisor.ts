import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 300_000;
const SHUTDOWN_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

interface ProcessOptions {
  cwd: string;
  env: Record<string, string>;
  /** Receives each line of stdout and stderr. Without it, the output is inherited. */
  handleLine?: (line: string) => void;
}

/** Owns the child processes and servers of one command, and stops them in reverse start order. */
export class Supervisor {
  private readonly cleanups: (() => Promise<unknown>)[] = [];
  private readonly controller = new AbortController();
  private failure: Error | null = null;

  addCleanup(cleanup: () => Promise<unknown>): void {
    this.cleanups.push(cleanup);
  }

  /** Resolves when the process exits with status 0, and rejects otherwise. */
  async runProcess(
    command: string,
    args: string[],
    { cwd, env, handleLine }: ProcessOptions,
  ): Promise<void> {
    this.controller.signal.throwIfAborted();
    const output = handleLine === undefined ? 'inherit' : 'pipe';
    // Its own process group receives exactly one SIGINT: a second one makes the Firebase CLI
    // exit without exporting its data.
    const subprocess = spawn(command, args, {
      cwd,
      env: { ...process.env, ...env },
      detached: true,
      stdio: ['ignore', output, output],
    });
    const exited = once(subprocess, 'exit');
    const sendSignal = (signal: NodeJS.Signals): void => {
      const { pid, exitCode, signalCode } = subprocess;
      if (pid !== undefined && exitCode === null && signalCode === null) process.kill(-pid, signal);
    };
    this.addCleanup(async () => {
      sendSignal('SIGINT');
      await Promise.race([exited, setTimeout(SHUTDOWN_TIMEOUT_MS)]);
      sendSignal('SIGKILL');
    });
    for (const input of [subprocess.stdout, subprocess.stderr]) {
      if (input !== null && handleLine !== undefined)
        createInterface({ input }).on('line', handleLine);
    }
    const [exitCode, signal] = await exited;
    if (exitCode !== 0)
      throw new Error(`"${command} ${args.join(' ')}" exited with ${exitCode ?? signal}`);
  }

  /** Starts a process whose exit stops the whole command. Resolves when it has exited. */
  startService(command: string, args: string[], options: ProcessOptions): Promise<void> {
    return this.runProcess(command, args, options).then(
      () => this.requestStop(new Error(`${command} exited unexpectedly`)),
      (error: Error) => this.requestStop(error),
    );
  }

  async waitUntil(description: string, isReady: () => boolean | Promise<boolean>): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isReady())) {
      if (Date.now() > deadline) {
        throw new Error(`Timed out after ${STARTUP_TIMEOUT_MS} ms waiting for ${description}`);
      }
      await setTimeout(POLL_INTERVAL_MS, undefined, { signal: this.controller.signal });
    }
  }

  waitForStop(): Promise<void> {
    const { signal } = this.controller;
    return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
  }

  /**
   * Runs `command` until it returns, fails or receives a signal, then cleans up and exits.
   * `signalExitCode` is the exit status after a signal.
   */
  async runCommand(command: () => Promise<void>, signalExitCode: number): Promise<never> {
    let exitCode = 0;
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => {
        exitCode = signalExitCode;
        this.requestStop(null);
      });
    }
    // A closed terminal makes writes fail, which must not interrupt the cleanup.
    process.stdout.on('error', () => this.requestStop(null));
    const stopped = this.waitForStop();
    command().then(
      () => this.requestStop(null),
      (error: Error) => this.requestStop(error),
    );
    await stopped;
    if (this.failure !== null) console.error(`\n${this.failure.message}`);
    while (this.cleanups.length > 0) await this.cleanups.pop()?.().catch(console.error);
    process.exit(this.failure === null ? exitCode : 1);
  }

  private requestStop(failure: Error | null): void {
    if (this.controller.signal.aborted) return;
    this.failure = failure;
    this.controller.abort();
  }
}
