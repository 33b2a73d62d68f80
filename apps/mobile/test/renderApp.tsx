import { act, render, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { App } from '../src/App.tsx';

// Toasts are global, so one would otherwise still show in the next test.
afterEach(() => act(async () => toast.dismiss()));

/** Renders the whole app, and opens `screenName` when it is given. */
export async function renderApp(runtime, screenName, params) {
  const { unmount } = await render(<App runtime={runtime} />);
  await waitFor(() => expect(runtime.navigation.isReady()).toBe(true));
  if (screenName) await act(async () => runtime.navigation.navigate(screenName, params));
  // The request queue, sync and timers update the store at times that no test controls, so tests wait
  // with `findBy…` and `waitFor` instead of wrapping each update in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return { unmount };
}
