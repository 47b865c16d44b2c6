import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_OPTIONS } from './e2e/support/browser';
import { loadEnvironment } from './scripts/lib/environment';

loadEnvironment();

// Workers inherit the value, and concurrent runs do not delete each other's output.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
