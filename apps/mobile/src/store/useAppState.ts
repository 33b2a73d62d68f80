import { createContext, use, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { ReadableStore } from './createScreenStore.ts';
import type { AppState } from './storeSchema.ts';

export const StoreContext = createContext<ReadableStore | null>(null);

/**
 * Re-renders when the selection changes, compared shallowly. `selector` may build one array or object
 * of stored values; derive anything deeper from the selection with `useMemo`.
 */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppState requires a StoreContext provider');
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(store.subscribe, () => selectStableValue(store.getState()));
}
