import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import { findChromium } from '@rotorbook/dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(6, Math.ceil(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
