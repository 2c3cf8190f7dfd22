import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from './e2e/support/browserOptions.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/servePreview.ts',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: BROWSER_OPTIONS,
});
