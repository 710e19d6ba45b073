import { availableParallelism } from 'node:os';
import { launchOptions } from './support/chromium.js';
import { PHONE_SCREEN } from './support/phone.js';

export default {
  outputDir: '.output',
  // SKIP_BUILD=1 runs the tests on the last build.
  globalSetup: process.env.SKIP_BUILD ? undefined : './support/builds.js',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions,
    viewport: PHONE_SCREEN,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
