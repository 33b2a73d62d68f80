import { screen, waitFor } from '@testing-library/react-native';
import { syncUsage } from '../../apps/mobile/src/operations/billing/syncUsage.ts';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { buildIdea } from '../../dev/fakes/records/buildIdea.ts';
import { recordMemo } from './support/recordMemo.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const { createPhone } = setUpServerProcess();
const seed = {
  ideas: Array.from({ length: 5 }, () => buildIdea()),
  lifetimeCounts: { ideaCount: 5, firstCutCount: 0 },
};

it('shows the paywall instead of recording a free user’s sixth idea', async () => {
  const { runtime, device } = await createPhone({ seed });
  await renderApp(runtime);
  await pressButton('Record an idea');
  await screen.findByText(/You’ve used your 5 free ideas/);
  expect(device.audio.recorderStatus).toBe('idle');
});

it('shows the paywall on a second phone of the same account', async () => {
  const firstPhone = await createPhone({ seed, tier: 'free' });
  await syncUsage(firstPhone.runtime);
  const { runtime, store } = await createPhone({ tier: 'free', appleUserId: firstPhone.device.account.appleUserId });
  await renderApp(runtime);
  await waitFor(() => expect(store.getState().lifetimeCounts.ideaCount).toBe(5));
  await pressButton('Record an idea');
  expect(await screen.findByText(/You’ve used your 5 free ideas/)).toBeOnTheScreen();
});

it('saves a Pro user’s sixth idea', async () => {
  const { runtime, store, device } = await createPhone({ seed, tier: 'pro' });
  await renderApp(runtime);
  await recordMemo(device, 'Stop stretching before you lift.');
  await pressButton('Save idea');
  await waitFor(() => expect(store.getState().ideas.size).toBe(6));
});
