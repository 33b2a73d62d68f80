import { screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestRuntime } from '../../test/createTestRuntime.ts';
import { pressButton } from '../../test/pressButton.ts';
import { renderApp } from '../../test/renderApp.tsx';

async function holdRecordButton({ seed, permissionStatus = 'granted' } = {}) {
  const { runtime, device } = createTestRuntime({ seed });
  Object.assign(device.system.permissionStatuses, {
    microphone: permissionStatus,
    speechRecognition: permissionStatus,
  });
  device.audio.setSpokenText('Skip the mat.');
  await renderApp(runtime);
  const gesture = createGestureController('hold-to-record');
  gesture.begin();
  gesture.activate();
  return { device, gesture, getRouteName: () => runtime.navigation.getCurrentRoute().name };
}

it('starts recording with one tap', async () => {
  const { runtime, device } = createTestRuntime();
  await renderApp(runtime);
  await pressButton('Record an idea');
  await waitFor(() => expect(device.audio.recorderStatus).toBe('recording'));
});

it('opens Capture only when the hold ends', async () => {
  const { gesture, getRouteName } = await holdRecordButton();
  await screen.findByText('Let go to finish');
  expect(getRouteName()).toBe('Today');
  gesture.end();
  await screen.findByText('Sound right?');
});

it('keeps the memo when the system cancels the hold', async () => {
  const { gesture } = await holdRecordButton();
  await screen.findByText('Let go to finish');
  gesture.cancel();
  expect(await screen.findByDisplayValue('Skip the mat.')).toBeOnTheScreen();
});

it('treats a very short hold as a tap', async () => {
  const { device, gesture } = await holdRecordButton();
  await screen.findByText('Let go to finish');
  device.audio.emitProgress(100);
  gesture.end();
  expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

it('treats a hold as a tap when a permission prompt would cancel the touch', async () => {
  await holdRecordButton({ permissionStatus: 'undetermined' });
  expect(await screen.findByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

it('shows the paywall for a hold at the free limit', async () => {
  const { getRouteName } = await holdRecordButton({ seed: { lifetimeCounts: { ideaCount: 5, firstCutCount: 0 } } });
  await waitFor(() => expect(getRouteName()).toBe('Paywall'));
});
