import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  DATABASE_NAME,
  PORT_VARIABLES,
  PREVIEW_URL,
  SERVER_URL,
  TIME_ZONE,
} from './e2e/support/environment.ts';
import { getDatabaseUrl } from './server/dev/localDatabases.ts';

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.ts',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
    },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  webServer: [
    {
      command:
        'node --import @swc-node/register/esm-register server/dev/main.ts --reset-database',
      url: `${SERVER_URL}/health`,
      env: {
        ...PORT_VARIABLES,
        DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
        TZ: TIME_ZONE,
      },
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: 'npm run preview --workspace app -- --production',
      url: PREVIEW_URL,
      env: PORT_VARIABLES,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
