import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppStore } from './createAppStore.ts';
import type { AppState } from './storeSchema.ts';

export const StoreContext = createContext<AppStore | null>(null);

/**
 * Re-renders when the selection changes, compared shallowly. `selector` may build one array or object
 * of stored values; derive anything deeper from the selection with `useMemo`.
 */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppState requires a StoreContext provider');
  return useStore(store, useShallow(selector));
}
