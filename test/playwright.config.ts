import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../dev/scripts/chromium';

// The last `--disable-features` replaces Playwright's own, so this list repeats what tests need of it.
const DISABLED_CHROMIUM_FEATURES = [
  // Each test's window would load the address bar's pages, which takes a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // These change how a page navigates.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'HttpsUpgrades',
  'PaintHolding',
  // These send requests in the background.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const launchOptions = getLaunchOptions();
launchOptions.args?.push(`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`);

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../test-results',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a test that needed a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: Math.max(2, Math.min(3, availableParallelism() - 1)),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e' },
    { name: 'corpus', testDir: './corpus', timeout: 600_000 },
    { name: 'interop', testDir: './interop', timeout: 300_000 },
  ],
});
