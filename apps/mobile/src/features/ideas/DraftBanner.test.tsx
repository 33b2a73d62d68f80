import { screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../../test/createTestRuntime.ts';
import { renderApp } from '../../../test/renderApp.tsx';
import { startMemoRecording } from '../../operations/capture/startMemoRecording.ts';

it('appears only when the recording has ended', async () => {
  const { runtime, store } = createTestRuntime();
  await renderApp(runtime, 'Tabs', { screen: 'Ideas' });
  const recording = startMemoRecording(runtime, null, jest.fn());
  await waitFor(() => expect(store.getState().captureDraft).not.toBeNull());
  expect(screen.queryByText('You have an unsaved idea')).toBeNull();

  recording.requestStop('finished');
  expect(await screen.findByText('You have an unsaved idea')).toBeOnTheScreen();
});
