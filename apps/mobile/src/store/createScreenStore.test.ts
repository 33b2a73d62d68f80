import { createStore } from 'zustand/vanilla';
import { createScreenStore } from './createScreenStore.ts';

function createScreen(isScreenVisible) {
  const store = createStore(() => ({ isOnline: true }));
  const isVisible = jest.fn(() => isScreenVisible);
  const screenStore = createScreenStore(store, { isVisible, subscribeToFocus: () => () => undefined });
  return { screenStore, isVisible, changeState: () => store.setState({ isOnline: false }) };
}

it("checks a hidden screen's visibility once per write, whatever its number of listeners", () => {
  const { screenStore, isVisible, changeState } = createScreen(false);
  screenStore.subscribe(jest.fn());
  screenStore.subscribe(jest.fn());
  changeState();
  expect(isVisible).toHaveBeenCalledTimes(1);
});

it('notifies a listener after another has unsubscribed', () => {
  const { screenStore, changeState } = createScreen(true);
  const listener = jest.fn();
  const unsubscribe = screenStore.subscribe(jest.fn());
  screenStore.subscribe(listener);
  unsubscribe();
  changeState();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops following the store when its last listener unsubscribes', () => {
  const { screenStore, isVisible, changeState } = createScreen(true);
  screenStore.subscribe(jest.fn())();
  changeState();
  expect(isVisible).not.toHaveBeenCalled();
});
