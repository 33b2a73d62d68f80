import { generateVideoHooksRoute } from '@creator/contracts/generationApi';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../../../dev/fakes/records/buildAccount.ts';
import { buildBrands, buildProfile } from '../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../dev/fakes/records/buildIdea.ts';
import { buildVideoHookDeck } from '../../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { pressButton } from '../../../test/pressButton.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { swipeCard } from '../../../test/swipeCard.ts';

const STARTED_DECK = ['kept', 'skipped'];
const FINISHED_DECK = ['kept', ...Array(8).fill('skipped')];

/** Opens the deck of an idea in the second brand. */
async function openDeck(states, tier = 'pro') {
  const brands = buildBrands(2);
  const idea = buildIdea({ brandId: brands[1].id, videoHooks: buildVideoHookDeck(states) });
  const profile = buildProfile({ activeBrandId: idea.brandId });
  const context = createTestRuntime({ seed: { brands, profile, ideas: [idea], account: buildAccount({ tier }) } });
  await renderApp(context.runtime, 'VideoHookDeck', { ideaId: idea.id });
  return {
    ...context,
    idea,
    setTier: (newTier) => context.store.saveValue('account', buildAccount({ tier: newTier })),
  };
}

async function expectPaywallWithoutChange({ store, idea }) {
  await screen.findByText('More brands come with Studio.');
  expect(store.getState().ideas.get(idea.id)).toEqual(idea);
  expect(store.getState().brands.get(idea.brandId).voiceSignals).toEqual([]);
}

it.each([[STARTED_DECK], [FINISHED_DECK]])('says that the deck is read-only with the states %j', async (states) => {
  await openDeck(states);
  expect(await screen.findByText('Read-only on Pro')).toBeOnTheScreen();
});

it.each(['Keep', 'Skip', 'Undo', 'Edit hook'])('shows the paywall for %s', async (buttonName) => {
  const context = await openDeck(STARTED_DECK);
  await pressButton(buttonName);
  await expectPaywallWithoutChange(context);
});

it('shows the paywall for a swipe', async () => {
  const context = await openDeck(STARTED_DECK);
  await swipeCard({ translationX: 120, velocityX: 0 });
  await expectPaywallWithoutChange(context);
});

it.each(['Edit hook', 'Write my own script', 'Move to skipped'])(
  'shows the paywall for %s in the menu of a kept video hook',
  async (menuLabel) => {
    const context = await openDeck(FINISHED_DECK);
    context.device.system.dialogAnswers.menuLabel = menuLabel;
    await pressButton(/^More for/);
    await expectPaywallWithoutChange(context);
  },
);

it('shows the paywall for keeping a skipped video hook', async () => {
  const context = await openDeck(FINISHED_DECK);
  await pressButton('See 8 skipped');
  await pressButton('Keep “Skip the mat for one week.”');
  await expectPaywallWithoutChange(context);
});

it.each(['Script it', 'Build 9 more'])('shows the paywall for %s after the last card', async (buttonName) => {
  const context = await openDeck(FINISHED_DECK);
  await pressButton(buttonName);
  await expectPaywallWithoutChange(context);
});

it('shows the paywall for retrying a request that failed before the downgrade', async () => {
  const context = await openDeck(FINISHED_DECK, 'studio');
  context.api.stubError(generateVideoHooksRoute, 'generationFailed');
  await pressButton('Build 9 more');
  await screen.findByText('That didn’t use a generation.');
  context.setTier('pro');
  await pressButton('Try again');
  await expectPaywallWithoutChange(context);
});

it('shows the paywall for saving an edit that started before the downgrade', async () => {
  const context = await openDeck(STARTED_DECK, 'studio');
  await pressButton('Edit hook');
  await fireEvent.changeText(await screen.findByLabelText('Hook'), 'Lift less.');
  context.setTier('pro');
  await pressButton('Save hook');
  await expectPaywallWithoutChange(context);
});

it('keeps the card once the user has Studio again', async () => {
  const { setTier } = await openDeck(STARTED_DECK);
  await pressButton('Keep');
  await screen.findByText('More brands come with Studio.');
  setTier('studio');
  expect(await screen.findByText('2 kept')).toBeOnTheScreen();
});
