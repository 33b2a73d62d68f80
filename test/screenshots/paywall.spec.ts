import { expect } from '@playwright/test';
import { test } from '../browser/support/previewTest.ts';

const setAccountControls = (page, controls) =>
  page.evaluate((values) => void Object.assign(window.preview.device.account, values), controls);

test('paywall', async ({ page, preview, server }) => {
  await preview.openApp({ seed: {} });
  await preview.signIn();
  await setAccountControls(page, { isStoreAvailable: false });
  await preview.openScreen('Paywall', { tier: 'pro', reason: 'ideaLimit' });
  await preview.saveScreenshot('paywall-store-unavailable');

  await setAccountControls(page, { isStoreAvailable: true, purchaseStatus: 'pending' });
  await preview.pressButton('Try again');
  await preview.saveScreenshot('paywall');

  await page.getByRole('tab', { name: 'Studio' }).click();
  await preview.saveScreenshot('paywall-studio');

  await preview.pressButton('Get Studio yearly');
  await preview.saveScreenshot('paywall-pending');

  await setAccountControls(page, { purchaseStatus: 'purchased' });
  await page.route(`${server.url}/**`, (route) => route.abort());
  await preview.pressButton('Get Studio yearly');
  await expect(page.getByText('Paid, but not active yet')).toBeVisible();
  await preview.saveScreenshot('paywall-unverified');
});
