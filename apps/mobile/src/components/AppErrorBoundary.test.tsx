import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestRuntime } from '../../test/createTestRuntime.ts';
import { pressButton } from '../../test/pressButton.ts';
import { renderApp } from '../../test/renderApp.tsx';

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => console.error.mockRestore());

/** The screen throws while rendering, because its parameters are missing. */
function openFailingScreen(runtime) {
  runtime.navigation.navigate('ProfileAnswer');
  return screen.findByText('Something went wrong');
}

it('reports a rendering error', async () => {
  const { runtime, device } = createTestRuntime();
  await renderApp(runtime);
  await openFailingScreen(runtime);
  expect(device.system.reportedErrors).toEqual([expect.any(TypeError)]);
});

it('returns to a working screen', async () => {
  const { runtime } = createTestRuntime();
  await renderApp(runtime);
  await openFailingScreen(runtime);
  await pressButton('Keep going');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the text that was being typed', async () => {
  const { runtime } = createTestRuntime();
  await renderApp(runtime, 'Capture', { mode: 'text' });
  await fireEvent.changeText(await screen.findByLabelText('Your idea'), 'Half of a thought');
  await openFailingScreen(runtime);
  await pressButton('Keep going');
  await waitFor(() => expect(runtime.navigation.isReady()).toBe(true));
  runtime.navigation.navigate('Capture', { mode: 'text' });
  expect(await screen.findByDisplayValue('Half of a thought')).toBeOnTheScreen();
});
