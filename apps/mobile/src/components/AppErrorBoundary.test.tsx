import { fireEvent, screen } from '@testing-library/react-native';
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

it('keeps the unsaved text of the screen below', async () => {
  const { runtime } = createTestRuntime();
  await renderApp(runtime, 'EditBrand', { brandId: null });
  await fireEvent.changeText(await screen.findByLabelText('Brand name'), 'Good Dog');
  await openFailingScreen(runtime);
  await pressButton('Keep going');
  expect(await screen.findByDisplayValue('Good Dog')).toBeOnTheScreen();
});
