import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/support/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: 'output/e2e',
  globalSetup: './test/e2e/start-server.ts',
  // WebGL runs on the CPU, where parallel pages only slow each other down.
  workers: 1,
  timeout: 600_000,
  expect: { timeout: 120_000 },
  reporter: 'list',
  use: { launchOptions: getChromiumLaunchOptions(), viewport: { width: 390, height: 844 } },
});
