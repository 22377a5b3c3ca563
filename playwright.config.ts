import { defineConfig } from '@playwright/test';
import which from 'which';
import { getServerUrl, SERVER_PORTS } from './e2e/support/servers';

const { fakeModel, emailSignIn, realModel } = SERVER_PORTS;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    timezoneId: 'UTC',
    permissions: ['camera', 'geolocation'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH || which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', use: { baseURL: getServerUrl('fakeModel') } },
    { name: 'samples', testDir: 'e2e/samples', use: { baseURL: getServerUrl('realModel') } },
  ],
  webServer: {
    command: `npm run --silent ts -- test/support/browser-test-server.ts ../dev/dist ${fakeModel} ${emailSignIn} ${realModel}`,
    cwd: 'server',
    url: `${getServerUrl('fakeModel')}/health`,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
  },
});
