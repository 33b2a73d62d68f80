import { submitTransactionRoute } from '@creator/contracts/billingApi';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { requireTier } from '../../operations/billing/requireTier.ts';

const PRO_ENTITLEMENT = { tier: 'pro', highestTier: 'pro', expiresAt: '2100-01-01T00:00:00.000Z' };

async function openPaywall({ isServerReachable = true, ...accountControls } = {}) {
  const context = createTestRuntime({ seed: { account: buildAccount() } });
  Object.assign(context.device.account, accountControls);
  if (isServerReachable) context.api.stubResponse(submitTransactionRoute, PRO_ENTITLEMENT);
  await renderApp(context.runtime);
  return { ...context, tierPromise: requireTier(context.runtime, 'pro', 'ideaLimit') };
}

it('says why it appeared', async () => {
  await openPaywall();
  expect(await screen.findByText('You’ve used your 5 free ideas.')).toBeOnTheScreen();
});

it('shows the annual price per month', async () => {
  await openPaywall();
  expect(await screen.findByText('$11.99 a month')).toBeOnTheScreen();
});

it('shows the prices of the selected tier', async () => {
  await openPaywall();
  await fireEvent.press(await screen.findByRole('tab', { name: 'Studio' }));
  expect(await screen.findByText('$323.88')).toBeOnTheScreen();
});

it('names the price of the selected plan on the purchase button', async () => {
  await openPaywall();
  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  expect(await screen.findByRole('button', { name: 'Get Pro for $17.99 a month' })).toBeOnTheScreen();
});

it('continues the blocked action after a purchase', async () => {
  const { tierPromise } = await openPaywall();
  await pressButton('Get Pro for $143.88 a year');
  expect(await tierPromise).toBe(true);
});

it('says that a cancelled purchase was not charged', async () => {
  await openPaywall({ purchaseStatus: 'cancelled' });
  await pressButton('Get Pro for $143.88 a year');
  expect(await screen.findByText('Cancelled. You weren’t charged.')).toBeOnTheScreen();
});

it('continues the blocked action when a pending purchase is approved', async () => {
  const { device, store, tierPromise } = await openPaywall({ purchaseStatus: 'pending' });
  await pressButton('Get Pro for $143.88 a year');
  await screen.findByText('Waiting for approval');
  await device.account.deliverPurchase('creator_pipeline.pro.annual', store.getState().account.userId);
  expect(await tierPromise).toBe(true);
});

it('leaves a transaction unfinished while the server does not have it', async () => {
  const { device } = await openPaywall({ isServerReachable: false });
  await pressButton('Get Pro for $143.88 a year');
  await screen.findByText('Paid, but not active yet');
  expect(device.account.finishedTransactionCount).toBe(0);
});

it('verifies a paid purchase once the server is reachable', async () => {
  const { api, tierPromise } = await openPaywall({ isServerReachable: false });
  await pressButton('Get Pro for $143.88 a year');
  await screen.findByText('Paid, but not active yet');
  api.stubResponse(submitTransactionRoute, PRO_ENTITLEMENT);
  await pressButton('Check again');
  expect(await tierPromise).toBe(true);
});

it('loads the prices again after the App Store was unavailable', async () => {
  const { device } = await openPaywall({ isStoreAvailable: false });
  await screen.findByText('Can’t reach the App Store');
  device.account.isStoreAvailable = true;
  await pressButton('Try again');
  expect(await screen.findByText('$143.88')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();
  await pressButton('Restore purchases');
  expect(await screen.findByText('This Apple Account has no active plan.')).toBeOnTheScreen();
});

it('does not offer a second purchase when a restore fails after an unverified payment', async () => {
  const { device } = await openPaywall({ isServerReachable: false });
  await pressButton('Get Pro for $143.88 a year');
  await screen.findByText('Paid, but not active yet');
  device.account.isStoreAvailable = false;
  await pressButton('Restore purchases');
  expect(await screen.findByRole('button', { name: 'Check again', disabled: false })).toBeOnTheScreen();
});

it('does not deny an unverified payment when sign-in is dismissed', async () => {
  const { runtime, store } = await openPaywall({ isServerReachable: false });
  await pressButton('Get Pro for $143.88 a year');
  await screen.findByText('Paid, but not active yet');
  store.updateValue('account', (account) => void (account.isSessionExpired = true));
  await pressButton('Check again');
  await screen.findByText('Nothing posts until you say so');
  runtime.navigation.goBack();
  await screen.findByRole('button', { name: 'Restore purchases', disabled: false });
  expect(screen.getByText('Paid, but not active yet')).toBeOnTheScreen();
});

it('does not sell the tier that the user has', async () => {
  const { runtime } = createTestRuntime({ seed: { account: buildAccount({ tier: 'pro' }) } });
  await renderApp(runtime, 'Paywall', { tier: 'studio', reason: 'brands' });
  await fireEvent.press(await screen.findByRole('tab', { name: 'Pro' }));
  expect(await screen.findByRole('button', { name: 'Your current plan' })).toBeDisabled();
});
