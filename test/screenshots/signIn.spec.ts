import { expect } from '@playwright/test';
import { test } from '../browser/support/previewTest.ts';
import { setOnline } from './previewState.ts';

test('sign-in sheet', async ({ page, preview }) => {
  await preview.openApp({ seed: {}, screenName: 'SignIn', params: { reason: 'videoHooks' } });
  await expect(page.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
  await preview.saveScreenshot('sign-in');

  await setOnline(page, false);
  await preview.pressButton('Sign in with Apple');
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await preview.saveScreenshot('sign-in-offline');
});

test('sign-in sheet while the server is slow, then failing', async ({ page, preview, server }) => {
  await preview.openApp({ seed: {} });
  const heldRoute = Promise.withResolvers();
  await page.route(`${server.url}/**`, heldRoute.resolve, { times: 1 });
  await preview.openScreen('SignIn', { reason: 'purchase' });
  await preview.saveScreenshot('sign-in-loading');

  await (await heldRoute.promise).fulfill({ status: 400, json: { code: 'invalidRequest', message: 'Refused' } });
  await expect(page.getByText('Couldn’t sign you in')).toBeVisible();
  await preview.saveScreenshot('sign-in-failed');
});
