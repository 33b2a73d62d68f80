import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildVideoHook } from '../../../../../dev/fakes/records/buildScript.ts';
import { buildVideoHookDeck } from '../../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { stubGeneration } from '../../../test/stubGeneration.ts';
import { swipeCard } from '../../../test/swipeCard.ts';

async function openDeck(ideaOverrides = { videoHooks: buildVideoHookDeck() }) {
  const idea = buildIdea(ideaOverrides);
  const context = createTestRuntime({ seed: { ideas: [idea], account: buildAccount() } });
  stubGeneration(context.api);
  await renderApp(context.runtime, 'VideoHookDeck', { ideaId: idea.id });
  return { ...context, getFirstVideoHook: () => context.store.getState().ideas.get(idea.id).videoHooks[0] };
}

it.each([
  ['kept', { translationX: 120, velocityX: 0 }],
  ['skipped', { translationX: -120, velocityX: 0 }],
  ['kept', { translationX: 40, velocityX: 900 }],
  ['new', { translationX: 100, velocityX: 0 }],
  ['new', { translationX: 130, velocityX: -900 }],
])('leaves the card %s after a swipe of %j', async (expectedState, movement) => {
  const { getFirstVideoHook } = await openDeck();
  await swipeCard(movement);
  expect(getFirstVideoHook().state).toBe(expectedState);
});

it('brings the last card back on undo', async () => {
  await openDeck({ videoHooks: buildVideoHookDeck(Array(9).fill('skipped')) });
  await pressButton('Undo');
  expect(await screen.findByText('9 of 9')).toBeOnTheScreen();
});

it('disables "Build 9 more" right after the last card', async () => {
  await openDeck({ videoHooks: buildVideoHookDeck(Array(8).fill('skipped')) });
  await pressButton('Keep');
  expect(await screen.findByRole('button', { name: 'Build 9 more' })).toBeDisabled();
});

it('leads from the first kept card straight to script setup', async () => {
  await openDeck();
  await pressButton('Keep');
  await pressButton('Script it');
  expect(await screen.findByText('Set up your script')).toBeOnTheScreen();
});

it('saves an edited video hook', async () => {
  const { getFirstVideoHook } = await openDeck();
  await pressButton('Edit hook');
  await fireEvent.changeText(await screen.findByLabelText('Hook'), ' Lift less. ');
  await pressButton('Save hook');
  expect(getFirstVideoHook().text).toBe('Lift less.');
});

it('completes a queued request when the connection returns', async () => {
  const { device } = await openDeck({});
  device.system.isOnline.setValue(false);
  await pressButton('Build hooks');
  await screen.findByText('Offline — queued');
  device.system.isOnline.setValue(true);
  expect(await screen.findByText('1 of 9')).toBeOnTheScreen();
});

it('drops a queued request on cancel', async () => {
  const { device, store } = await openDeck({});
  device.system.isOnline.setValue(false);
  await pressButton('Build hooks');
  await pressButton('Cancel');
  await waitFor(() => expect(store.getState().queuedRequests.size).toBe(0));
});

it('shows the deck after a failed request is retried', async () => {
  const { api } = await openDeck({});
  api.stubError(generateVideoHooksRoute, 'generationFailed');
  await pressButton('Build hooks');
  await screen.findByText('That didn’t use a generation.');
  stubGeneration(api);
  await pressButton('Try again');
  expect(await screen.findByText('1 of 9')).toBeOnTheScreen();
});

it('asks for a distilled idea when it is blank', async () => {
  await openDeck({ summary: ' ' });
  await pressButton('Build hooks');
  expect(await screen.findByText(/Sum up your idea first/)).toBeOnTheScreen();
});

it('renders only part of a long list of kept video hooks', async () => {
  await openDeck({ videoHooks: Array.from({ length: 90 }, () => buildVideoHook({ state: 'kept' })) });
  expect((await screen.findAllByText('Script it')).length).toBeLessThan(30);
});

it('renders only part of a long list of skipped video hooks', async () => {
  await openDeck({ videoHooks: Array.from({ length: 90 }, () => buildVideoHook({ state: 'skipped' })) });
  await pressButton('See 90 skipped');
  expect((await screen.findAllByLabelText(/^Keep “/)).length).toBeLessThan(30);
});
