import { combineUnsubscribes } from '../device/combineUnsubscribes.ts';
import type { Unsubscribe } from '../device/Unsubscribe.ts';
import type { AppState } from './storeSchema.ts';

type Subscribe = (listener: () => void) => Unsubscribe;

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
  const listeners = new Set<() => void>();
  let state = store.getState();
  let unsubscribe: Unsubscribe | undefined;

  function notifyListeners(): void {
    for (const listener of listeners) listener();
  }

  function subscribeToChanges(): Unsubscribe {
    return combineUnsubscribes([
      subscribeToFocus(notifyListeners),
      store.subscribe(() => {
        if (isVisible()) notifyListeners();
      }),
    ]);
  }

  return {
    getState: () => {
      if (isVisible()) state = store.getState();
      return state;
    },
    // The listeners share one subscription, so a write costs a hidden screen one call of `isVisible`.
    subscribe: (listener) => {
      if (listeners.size === 0) unsubscribe = subscribeToChanges();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) unsubscribe?.();
      };
    },
  };
}
