import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../design-system/Button.tsx';
import { SHEET_COLORS } from '../../../design-system/colors.ts';
import { radii, SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { ThemeProvider } from '../../../design-system/theme.tsx';

/** A raised panel at the bottom edge of a `Screen` without a footer. It ends in a button that leaves the screen. */
export function BottomPanel({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <ThemeProvider colorScheme="dark" isSheet>
      <View style={[styles.panel, { marginBottom: -bottomInset, paddingBottom: bottomInset + spacing.sm }]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <Button label="Done" onPress={() => navigation.goBack()} style={styles.button} />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '68%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: SHEET_COLORS.dark.background,
  },
  content: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xl, paddingBottom: spacing.md },
  button: { marginHorizontal: SCREEN_MARGIN },
});
