import { expect } from '@playwright/test';
import { buildAccount } from '../../dev/fakes/records/buildAccount.ts';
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

  await preview.pressButton('Get Studio for $323.88 a year');
  await preview.saveScreenshot('paywall-pending');
  await expect(page.getByRole('radio', { name: /Monthly/ })).toBeInViewport({ ratio: 1 });

  await setAccountControls(page, { purchaseStatus: 'cancelled' });
  await preview.pressButton('Get Studio for $323.88 a year');
  await preview.saveScreenshot('paywall-cancelled');

  await preview.pressButton('Restore purchases');
  await preview.saveScreenshot('paywall-nothing-to-restore');

  await setAccountControls(page, { purchaseStatus: 'purchased' });
  await page.route(`${server.url}/**`, (route) => route.abort());
  await preview.pressButton('Get Studio for $323.88 a year');
  await expect(page.getByText('Paid, but not active yet')).toBeVisible();
  await preview.saveScreenshot('paywall-unverified');
});

test('paywall of a subscriber', async ({ page, preview }) => {
  const params = { tier: 'studio', reason: 'reviewLinks' };
  await preview.openApp({ seed: { account: buildAccount({ tier: 'pro' }) }, screenName: 'Paywall', params });
  await page.getByRole('tab', { name: 'Pro' }).click();
  await preview.saveScreenshot('paywall-current-plan');
  await preview.pressButton('Close');

  await page.evaluate(() => {
    window.preview.runtime.services.purchases.loadProducts = () => Promise.withResolvers().promise;
  });
  await preview.openScreen('Paywall', params);
  await preview.saveScreenshot('paywall-loading');
});
