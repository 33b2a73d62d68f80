import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../apps/mobile/test/pressButton.ts';
import { renderApp } from '../../apps/mobile/test/renderApp.tsx';
import { recordMemo } from './support/recordMemo.ts';
import { setUpServerProcess } from './support/setUpServerProcess.ts';

const SPOKEN_TEXT = 'Um, stop stretching before you lift. I do three ramp-up sets instead.';
const { createPhone } = setUpServerProcess();

async function completeOnboarding() {
  await pressButton('Get started');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Fitness' }));
  await pressButton('Continue with Fitness');
  await fireEvent.changeText(await screen.findByLabelText('Your topics'), 'Barbell basics');
  await pressButton('Continue');
  await screen.findByText('posts a week');
  await pressButton('Continue');
  await fireEvent.press(await screen.findByRole('radio', { name: /Before editing/ }));
  await pressButton('Build my week');
  await pressButton('Start my week');
}

it('transcribes and saves a 20-second memo in airplane mode on a fresh install', async () => {
  const { runtime, device } = await createPhone({ seed: { profile: null, brands: [] } });
  device.audio.speechModelStatus = 'downloadable';
  const { unmount } = await renderApp(runtime);
  await completeOnboarding();
  device.system.isOnline.setValue(false);
  device.audio.canDownloadSpeechModel = false;

  await recordMemo(device, SPOKEN_TEXT);
  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(SPOKEN_TEXT);
  await pressButton('Save idea');
  await waitFor(() => expect(runtime.navigation.getCurrentRoute().name).toBe('IdeaDetail'));
  await unmount();

  const { store } = await createPhone({ disk: device.disk });
  expect([...store.getState().ideas.values()]).toMatchObject([
    { title: 'Stop stretching before you lift', transcript: SPOKEN_TEXT, memo: { durationMs: 20_000 } },
  ]);
});
