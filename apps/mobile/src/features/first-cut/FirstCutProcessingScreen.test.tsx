import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildFilmedIdea } from '../../../../../dev/fakes/records/buildTake.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { openFirstCut } from '../../operations/first-cut/openFirstCut.ts';

async function setUpTake({ hasAudio = true, firstCutCount = 0, ...seed } = {}) {
  const { idea, take } = buildFilmedIdea();
  take.hasAudio = hasAudio;
  const context = createTestRuntime({
    seed: { ideas: [idea], lifetimeCounts: { ideaCount: 1, firstCutCount }, ...seed },
  });
  context.device.disk.files.set(take.videoPath, new Uint8Array(1));
  await renderApp(context.runtime);
  return { ...context, startFirstCut: () => void openFirstCut(context.runtime, idea.id, take.id) };
}

it('processes a take and opens its cut', async () => {
  const { startFirstCut } = await setUpTake();
  startFirstCut();
  expect(await screen.findByRole('checkbox', { name: 'Cut 3 pauses' })).toBeChecked();
});

it('shows the paywall before processing when the free First Cut is spent', async () => {
  const { runtime, startFirstCut } = await setUpTake({ firstCutCount: 1 });
  startFirstCut();
  await waitFor(() =>
    expect(runtime.navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'Paywall']),
  );
});

it('says at once that a take has no sound', async () => {
  const { startFirstCut } = await setUpTake({ hasAudio: false });
  startFirstCut();
  expect(await screen.findByText('This take has no sound')).toBeOnTheScreen();
});

it('says that the video of a take was removed', async () => {
  const { device, startFirstCut } = await setUpTake();
  device.disk.files.clear();
  startFirstCut();
  expect(await screen.findByText('This video was removed')).toBeOnTheScreen();
});

it('succeeds on a retry after a failure', async () => {
  const { runtime, startFirstCut } = await setUpTake();
  jest.spyOn(runtime.services.mediaReader, 'extractAudio').mockRejectedValueOnce(new Error('reader failed'));
  startFirstCut();
  await pressButton('Try again');
  expect(await screen.findByRole('button', { name: 'Export' })).toBeOnTheScreen();
});

it.each([
  ['free', 1],
  ['pro', 0],
])('mentions the free First Cut after a failure on the %s tier %i times', async (tier, expectedCount) => {
  const { device, startFirstCut } = await setUpTake({ account: buildAccount({ tier }) });
  device.disk.availableByteCount = 100_000;
  startFirstCut();
  await screen.findByText('Your iPhone is full');
  expect(screen.queryAllByText(/free First Cut/)).toHaveLength(expectedCount);
});
