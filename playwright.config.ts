import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell comes first because it creates a browser context in half the time.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

// Workers inherit this, so that runs side by side keep to their own folders and databases.
process.env.BROWSER_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.BROWSER_RUN}`,
  globalSetup: './test/browser/support/prepareRun.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.PREVIEW_URL ? 1 : 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    // Already tomorrow while it is noon at the branch, which exposes any use of the phone's zone.
    timezoneId: 'Pacific/Chatham',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
