import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/browser/support/chromium.ts';

// The tests that `npm test` runs, by file name or title.
const CORE_TEST_PATTERN = /(browse|publish)\.test\.ts|acceptance check/;

export default defineConfig({
  testDir: 'test/browser',
  projects: [
    { name: 'core', grep: CORE_TEST_PATTERN },
    {
      name: 'features',
      grepInvert: CORE_TEST_PATTERN,
      testIgnore: 'accessibility.test.ts',
    },
    { name: 'catalog', testMatch: 'accessibility.test.ts' },
  ],
  globalSetup: './dev/vite/build-preview.ts',
  // dev/register-typescript.mjs compiles these, since Playwright's compiler emits no decorator metadata.
  build: { external: ['**/server/src/**', '**/domain/src/**', '**/dev/**'] },
  // A test often waits on an animation, so three keep two cores busy.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    // A page lives for seconds, too briefly to repay the optimizing compilers.
    launchOptions: getLaunchOptions(['--js-flags=--no-turbofan --no-maglev']),
    screenshot: 'only-on-failure',
  },
});
