import { waitFor } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone, callServer } = setUpServerProcess();

it('restores the tier when the user signs in on a second phone', async () => {
  const { device } = await createPhone({ tier: 'pro' });
  const { runtime, store } = await createPhone({ appleUserId: device.account.appleUserId });
  await renderApp(runtime, 'SignIn', { reason: 'other' });
  await pressButton('Sign in with Apple');
  await waitFor(() => expect(store.getState().account?.entitlement?.tier).toBe('pro'));
});

it('marks the session as expired when the server refuses it', async () => {
  const { runtime, store } = await createPhone({ tier: 'free' });
  await callServer('clock.advanceTime', 91 * 86_400_000);
  await renderApp(runtime);
  await waitFor(() => expect(store.getState().account.isSessionExpired).toBe(true));
});
