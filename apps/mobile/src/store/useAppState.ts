import { createContext, use, useRef, useSyncExternalStore } from 'react';
import { areSelectionsEqual } from './areSelectionsEqual.ts';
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
  const selectionRef = useRef<Selection>(undefined);
  return useSyncExternalStore(store.subscribe, () => {
    const selection = selector(store.getState());
    if (!areSelectionsEqual(selectionRef.current, selection)) selectionRef.current = selection;
    return selectionRef.current as Selection;
  });
}
