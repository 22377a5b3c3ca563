import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

function defineDirectoryProject(name: string, globalSetup: string): TestProjectConfiguration {
  return { extends: true, test: { name, include: [`test/${name}/**/*.spec.ts`], globalSetup } };
}

export default defineConfig({
  test: {
    // Worker threads load their TypeScript files outside Vite.
    execArgv: ['--import', '@swc-node/register/esm-register'],
    // Each file opens its own connection pools; PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(3, availableParallelism()),
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'rules', include: ['{src,dev,scripts}/**/*.spec.ts'] } },
      defineDirectoryProject('api', 'test/support/global-setup.ts'),
      defineDirectoryProject('samples', 'test/support/global-setup.ts'),
      defineDirectoryProject('deployment', 'test/support/production-build.ts'),
    ],
  },
});
