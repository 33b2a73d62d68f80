import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, type ColorName } from './colors.ts';
import { radii } from './layout.ts';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';

/** Without `tint`, the badge is inverted. */
export function Badge({ label, tint }: { label: string; tint?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tint ? applyOpacity(colors[tint], 0.14) : colors.textPrimary }]}>
      <Text variant="footnoteStrong" color={tint ?? 'textInverse'} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.full } });
