import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { launchOptions, OUTPUT_DIR, PHONE } from './e2e/support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  outputDir: path.join(OUTPUT_DIR, 'runs'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
