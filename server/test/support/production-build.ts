import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Environment } from '../../src/config/parse-settings.js';
import { SERVER_DIRECTORY, ServerProcess } from './server-process.js';

const DIRECTORY_VARIABLE = 'TEST_PRODUCTION_DIRECTORY';
/** What docs/deployment.md says to copy beside `dist`. */
const RELEASE_PATHS = ['package.json', 'package-lock.json', 'migrations', 'data', 'models'];

/** Installs a release outside the checkout. Returns the function that removes it. */
export default async function installProductionBuild(): Promise<() => Promise<void>> {
  const directory = await mkdtemp(path.join(tmpdir(), 'yardlapse-release-'));
  runNpm(SERVER_DIRECTORY, ['run', 'build', '--', '--outDir', path.join(directory, 'dist')]);
  for (const name of RELEASE_PATHS) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  runNpm(directory, ['ci', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund']);
  process.env[DIRECTORY_VARIABLE] = directory;
  return () => rm(directory, { recursive: true });
}

export function startProductionBuild(settings: Environment): ServerProcess {
  const directory = process.env[DIRECTORY_VARIABLE];
  assert(directory, 'installProductionBuild must run first');
  return new ServerProcess(settings, { directory, nodeArguments: ['dist/main.js'] });
}

function runNpm(directory: string, npmArguments: string[]): void {
  execFileSync('npm', npmArguments, { cwd: directory, stdio: 'inherit' });
}
