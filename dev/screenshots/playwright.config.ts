import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS } from '../../e2e/support/browserOptions.ts';

export default defineConfig({
  testMatch: 'captureScenes.ts',
  globalSetup: '../../e2e/support/servePreview.ts',
  outputDir: 'output/failures',
  fullyParallel: true,
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...BROWSER_OPTIONS, contextOptions: { reducedMotion: 'reduce' } },
  projects: [{ name: 'ordinary' }, { name: 'extreme' }],
});
