import { expect } from '@playwright/test';
import { test } from '../browser/support/previewTest.ts';

test('sign-in sheet', async ({ page, preview }) => {
  await preview.openApp({ seed: {}, screenName: 'SignIn', params: { reason: 'videoHooks' } });
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  await preview.saveScreenshot('sign-in');

  await page.evaluate(() => window.preview.device.system.isOnline.setValue(false));
  await preview.pressButton('Sign in with Apple');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await preview.saveScreenshot('sign-in-offline');
});
