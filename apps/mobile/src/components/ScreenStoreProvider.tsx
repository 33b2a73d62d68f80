import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import type { AppRuntime } from '../operations/AppRuntime.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { createScreenStore } from '../store/createScreenStore.ts';
import { StoreContext } from '../store/useAppState.ts';

function isBottomSheetOpen({ navigation }: AppRuntime): boolean {
  if (!navigation.isReady()) return false;
  const options: NativeStackNavigationOptions | undefined = navigation.getCurrentOptions();
  return options?.presentation === 'formSheet';
}

/** Lets a screen follow the store only while it is focused, or may be showing behind a bottom sheet. */
export function ScreenStoreProvider({ children }: { children?: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const screenStore = useMemo(
    () =>
      createScreenStore(runtime.store, {
        isVisible: () => navigation.isFocused() || isBottomSheetOpen(runtime),
        subscribeToFocus: (listener) => navigation.addListener('focus', listener),
      }),
    [runtime, navigation],
  );
  return <StoreContext value={screenStore}>{children}</StoreContext>;
}
