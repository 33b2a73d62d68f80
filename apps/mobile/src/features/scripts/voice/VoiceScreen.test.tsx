import { screen } from '@testing-library/react-native';
import { buildBrand } from '../../../../../../dev/fakes/records/buildBrand.ts';
import { buildIdea } from '../../../../../../dev/fakes/records/buildIdea.ts';
import { buildVoiceSignal } from '../../../../../../dev/fakes/records/buildVideoHookDeck.ts';
import { createTestRuntime } from '../../../../test/createTestRuntime.ts';
import { pressButton } from '../../../../test/pressButton.ts';
import { renderApp } from '../../../../test/renderApp.tsx';
import { buildGenerationContext } from '../../../operations/generation/buildGenerationContext.ts';

async function openVoice() {
  const idea = buildIdea();
  const brand = buildBrand({ voiceSignals: [buildVoiceSignal()] });
  const { runtime } = createTestRuntime({ seed: { ideas: [idea], brands: [brand] } });
  await renderApp(runtime, 'Voice');
  return { runtime, idea };
}

it('shows the same voice summary that a request contains', async () => {
  const { runtime, idea } = await openVoice();
  await pressButton('Show the exact voice summary');
  const shownSummary = JSON.parse(screen.getByText(/keepRates/).props.children);
  expect(shownSummary).toEqual(buildGenerationContext(runtime, idea, crypto.randomUUID()).voiceSummary);
});

it('forgets the signals after confirmation', async () => {
  await openVoice();
  await pressButton('Forget my choices');
  expect(await screen.findByText(/Swipe through a deck/)).toBeOnTheScreen();
});
