import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHEET_COLORS } from './colors.ts';
import { commonStyles } from './commonStyles.ts';
import { SCREEN_MARGIN, spacing } from './layout.ts';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody.tsx';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader.tsx';
import { ThemeProvider, useTheme } from './theme.tsx';

/** The root of a screen with `pageSheetOptions`: a native sheet that is nearly as tall as the display. */
export function PageSheet({
  title,
  subtitle,
  headerContent,
  ...bodyProps
}: SheetHeaderProps & ScreenBodyProps): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <ThemeProvider colorScheme={colorScheme} isSheet>
      <View testID="page-sheet" style={[commonStyles.fill, { backgroundColor: SHEET_COLORS[colorScheme].background }]}>
        <View style={styles.header}>
          <SheetHeader title={title} subtitle={subtitle} headerContent={headerContent} />
        </View>
        <ScreenBody {...bodyProps} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
});
