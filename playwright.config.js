import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/preview';

export default defineConfig({
  testDir: 'test/e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: { viewport: { width: 360, height: 640 }, launchOptions: getChromiumLaunchOptions() },
});
