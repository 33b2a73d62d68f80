import { defineConfig } from '@playwright/test';
import { sharedConfiguration } from '../browser/support/sharedConfiguration.ts';

export default defineConfig({
  ...sharedConfiguration,
  use: { ...sharedConfiguration.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'dark' },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'small', use: { viewport: { width: 375, height: 667 } } },
  ],
});
