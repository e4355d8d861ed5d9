import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

export default defineConfig({
  projects: ['browser', 'screenshots'].map((name) => ({ name, testDir: `test/${name}` })),
  globalSetup: './test/browser/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
