import { combineUnsubscribes } from '../device/combineUnsubscribes.ts';
import type { AppState } from './storeSchema.ts';

type Subscribe = (listener: () => void) => () => void;

export type ReadableStore = { getState: () => AppState; subscribe: Subscribe };

type ScreenVisibility = { isVisible: () => boolean; subscribeToFocus: Subscribe };

/**
 * `store` as one screen reads it. While the screen is hidden, it keeps the last state that it read and its
 * listeners are not called, so a keystroke on one screen does not make the others scan the library.
 */
export function createScreenStore(
  store: ReadableStore,
  { isVisible, subscribeToFocus }: ScreenVisibility,
): ReadableStore {
  let state = store.getState();
  return {
    getState: () => {
      if (isVisible()) state = store.getState();
      return state;
    },
    subscribe: (listener) =>
      combineUnsubscribes([
        subscribeToFocus(listener),
        store.subscribe(() => {
          if (isVisible()) listener();
        }),
      ]),
  };
}
