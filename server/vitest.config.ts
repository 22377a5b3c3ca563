import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

function defineDatabaseProject(name: string): TestProjectConfiguration {
  return {
    extends: true,
    test: {
      name,
      include: [`test/${name}/**/*.spec.ts`],
      globalSetup: 'test/support/global-setup.ts',
    },
  };
}

export default defineConfig({
  test: {
    // Worker threads load their TypeScript files outside Vite.
    execArgv: ['--import', '@swc-node/register/esm-register'],
    // Each file opens its own connection pools; PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'rules', include: ['{src,dev,scripts}/**/*.spec.ts'] } },
      defineDatabaseProject('api'),
      defineDatabaseProject('samples'),
      defineDatabaseProject('deployment'),
    ],
  },
});
