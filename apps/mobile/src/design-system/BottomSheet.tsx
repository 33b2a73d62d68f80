import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SHEET_COLORS } from './colors.ts';
import { SCREEN_MARGIN, spacing } from './layout.ts';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader.tsx';
import { ThemeProvider, useTheme } from './theme.tsx';

const MAX_HEIGHT_RATIO = 0.86;

/** The root of a screen with `getBottomSheetOptions`: a native sheet as tall as its content. */
export function BottomSheet({ children, ...headerProps }: SheetHeaderProps & { children: ReactNode }): ReactNode {
  const { colorScheme } = useTheme();
  const { height } = useWindowDimensions();
  // iOS raises a sheet above the keyboard only as far as the status bar, so a tall one stays partly covered.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <ThemeProvider colorScheme={colorScheme} isSheet>
      <ScrollView
        testID="bottom-sheet"
        alwaysBounceVertical={false}
        contentInset={{ bottom: keyboardHeight }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={[
          styles.sheet,
          { maxHeight: height * MAX_HEIGHT_RATIO, backgroundColor: SHEET_COLORS[colorScheme].background },
        ]}
        contentContainerStyle={styles.content}
      >
        <SheetHeader {...headerProps} />
        {children}
      </ScrollView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  sheet: { flexGrow: 0 },
  // iOS adds the bottom safe area below the content of a sheet with a custom detent.
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xxl, paddingBottom: spacing.md },
});
