import { screen, waitFor } from '@testing-library/react-native';
import { signIn } from '../../apps/mobile/src/operations/account/signIn.ts';
import { signOut } from '../../apps/mobile/src/operations/account/signOut.ts';
import { getCurrentTier } from '../../apps/mobile/src/operations/billing/requireTier.ts';
import { buildVideoHooks } from '../../apps/mobile/src/operations/generation/buildVideoHooks.ts';
import { syncServerState } from '../../apps/mobile/src/operations/syncServerState.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { listGenerationRequests } from './support/listGenerationRequests.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone, callServer } = setUpServerProcess();

const HOUR_MS = 3_600_000;
const FREE_IDEAS_USED = { lifetimeCounts: { ideaCount: 5, firstCutCount: 0 } };

const waitForRoute = ({ navigation }, name) => waitFor(() => expect(navigation.getCurrentRoute().name).toBe(name));
const expireSession = (device) => device.disk.secrets.set('sessionToken', 'expired');

it('signs in, buys Pro and continues to the sixth idea', async () => {
  const { runtime } = await createPhone({ seed: FREE_IDEAS_USED });
  await renderApp(runtime);
  await pressButton('Record an idea');
  await pressButton('Get Pro for $143.88 a year');
  await pressButton('Sign in with Apple');
  await waitForRoute(runtime, 'Capture');
});

it('upgrades from Pro to Studio in Settings', async () => {
  const { runtime } = await createPhone({ tier: 'pro' });
  await renderApp(runtime, 'Tabs', { screen: 'Settings' });
  await pressButton('Manage plan');
  await pressButton('Upgrade to Studio');
  await pressButton('Switch to Studio for $323.88 a year');
  expect(await screen.findByText('of 1,000 generations')).toBeOnTheScreen();
});

it('returns to the free tier after a refund', async () => {
  const { runtime, store } = await createPhone({ tier: 'pro' });
  await callServer('outsideServices.appStore.refundPurchases', store.getState().account.userId);
  await syncServerState(runtime);
  expect(getCurrentTier(runtime)).toBe('free');
});

describe('the cached tier', () => {
  async function captureOffline(elapsedHours) {
    const phone = await createPhone({ tier: 'pro', seed: FREE_IDEAS_USED });
    phone.device.system.isOnline.setValue(false);
    phone.device.system.clock.advanceTime(elapsedHours * HOUR_MS);
    await renderApp(phone.runtime);
    await pressButton('Record an idea');
    return phone;
  }

  it('still applies just before 72 hours offline', async () => {
    const { runtime } = await captureOffline(71.9);
    await waitForRoute(runtime, 'Capture');
  });

  it('ends after 72 hours, and the paywall says why', async () => {
    await captureOffline(72.1);
    expect(await screen.findByText('We can’t confirm your Pro plan')).toBeOnTheScreen();
  });

  it('returns with the connection, and the blocked action continues', async () => {
    const { runtime, device } = await captureOffline(72.1);
    await waitForRoute(runtime, 'Paywall');
    device.system.isOnline.setValue(true);
    await waitForRoute(runtime, 'Capture');
  });
});

describe('an expired session', () => {
  it('continues a generation after sign-in', async () => {
    const idea = buildIdea();
    const { runtime, store, device } = await createPhone({ tier: 'free', seed: { ideas: [idea] } });
    await renderApp(runtime, 'IdeaDetail', { ideaId: idea.id });
    await syncServerState(runtime);
    expireSession(device);
    await pressButton('Build hooks');
    await pressButton('Sign in');
    await pressButton('Sign in with Apple');
    await waitFor(() => expect(store.getState().ideas.get(idea.id).videoHooks).toHaveLength(9));
  });

  it('verifies a paid purchase after sign-in', async () => {
    const { runtime, device } = await createPhone({ tier: 'free' });
    await renderApp(runtime, 'Paywall', { tier: 'pro', reason: 'browsing' });
    expireSession(device);
    await pressButton('Get Pro for $143.88 a year');
    await pressButton('Sign in with Apple');
    expect(await screen.findByText('You’re on Pro')).toBeOnTheScreen();
  });

  it('asks a subscriber to sign in, and not to pay, once the cached tier has ended', async () => {
    const { runtime, device } = await createPhone({ tier: 'pro', seed: FREE_IDEAS_USED });
    expireSession(device);
    await syncServerState(runtime);
    device.system.clock.advanceTime(73 * HOUR_MS);
    await renderApp(runtime);
    await pressButton('Record an idea');
    await pressButton('Sign in with Apple');
    await waitForRoute(runtime, 'Capture');
  });
});

describe('a second Apple account on the same phone', () => {
  async function switchAccount({ runtime, device }, appleUserId) {
    await signOut(runtime);
    device.account.appleUserId = appleUserId;
    await signIn(runtime);
  }

  async function queueRequestAndSwitch() {
    const idea = buildIdea();
    const phone = await createPhone({ tier: 'free', seed: { ideas: [idea] } });
    const firstAppleUserId = phone.device.account.appleUserId;
    phone.device.system.isOnline.setValue(false);
    await renderApp(phone.runtime);
    await buildVideoHooks(phone.runtime, idea.id);
    await signOut(phone.runtime);
    phone.device.system.isOnline.setValue(true);
    await switchAccount(phone, crypto.randomUUID());
    return { phone, idea, firstAppleUserId };
  }

  it('does not get the first account’s subscription', async () => {
    const phone = await createPhone({ tier: 'pro' });
    await switchAccount(phone, crypto.randomUUID());
    expect(getCurrentTier(phone.runtime)).toBe('free');
  });

  it('does not send the first account’s queued request', async () => {
    const { phone } = await queueRequestAndSwitch();
    expect(listGenerationRequests(phone)).toEqual([]);
  });

  it('leaves that request for the first account to send', async () => {
    const { phone, idea, firstAppleUserId } = await queueRequestAndSwitch();
    await switchAccount(phone, firstAppleUserId);
    await waitFor(() => expect(phone.store.getState().ideas.get(idea.id).videoHooks).toHaveLength(9));
  });
});
