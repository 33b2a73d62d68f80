import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from './layout.ts';
import { useTheme } from './theme.tsx';

/** `progress` runs from 0 to 1. */
export function ProgressBar({
  progress,
  accessibilityLabel,
}: {
  progress: number;
  accessibilityLabel: string;
}): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.separator }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' } });
