import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { SHEET_COLORS } from './colors.ts';
import { radii } from './layout.ts';

// On iOS a screen that is pushed from a modal also becomes a modal. Leave a modal with `StackActions.replace` or `goBack`.

/** For a screen whose root is `BottomSheet`. */
export function getBottomSheetOptions({ theme }: { theme: Pick<Theme, 'dark'> }): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: radii.sheet,
    contentStyle: { backgroundColor: SHEET_COLORS[theme.dark ? 'dark' : 'light'].background },
  };
}

/** For a screen whose root is `PageSheet`. */
export const pageSheetOptions: NativeStackNavigationOptions = { presentation: 'modal' };

/** For a `Screen` that covers the app and has a close button. */
export const fullScreenModalOptions: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

/** For a screen with a horizontal gesture. iOS 26 otherwise swipes back from anywhere, and competes with it. */
export const edgeSwipeBackOptions: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
