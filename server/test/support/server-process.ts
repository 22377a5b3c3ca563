import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/config/parse-settings.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const LISTENING_PATTERN = /Listening on (http:[^"]+)"/;
const POLL_INTERVAL_MS = 50;

export interface ServerEntry {
  directory: string;
  nodeArguments: string[];
}

const SOURCE_ENTRY: ServerEntry = {
  directory: SERVER_DIRECTORY,
  nodeArguments: ['--import', '@swc-node/register/esm-register', 'src/main.ts'],
};

/** The production entry in its own process, with `settings` as its whole environment. */
export class ServerProcess {
  readonly child: ChildProcessWithoutNullStreams;
  /** Null when a signal ended the process. */
  readonly exitCode: Promise<number | null>;
  stdout = '';
  stderr = '';

  constructor(settings: Environment, { directory, nodeArguments } = SOURCE_ENTRY) {
    this.child = spawn(process.execPath, nodeArguments, {
      cwd: directory,
      env: { PATH: process.env.PATH, ...settings },
    });
    this.child.stdout.setEncoding('utf8').on('data', (text: string) => (this.stdout += text));
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => (this.stderr += text));
    this.exitCode = once(this.child, 'close').then(() => this.child.exitCode);
  }

  async waitForUrl(): Promise<string> {
    while (this.child.exitCode === null && this.child.signalCode === null) {
      const url = this.stdout.match(LISTENING_PATTERN)?.[1];
      if (url) return url;
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`server process ended:\n${this.stdout}${this.stderr}`);
  }

  /** Resolves when the process has ended. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<void> {
    this.child.kill(signal);
    await this.exitCode;
  }
}
