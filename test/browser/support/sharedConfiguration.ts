import path from 'node:path';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser', { nothrow: true });

/** The Playwright settings of both the browser tests and the screenshots. */
export const sharedConfiguration = {
  globalSetup: path.join(import.meta.dirname, 'globalSetup.ts'),
  outputDir: path.join(import.meta.dirname, '../../../test-results'),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 393, height: 852 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    ...(executablePath ? { launchOptions: { executablePath } } : { channel: 'chrome' }),
  },
};
