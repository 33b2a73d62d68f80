import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radii, spacing } from './layout.ts';
import { useTheme } from './theme.tsx';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
        style,
      ]}
      {...viewProps}
    />
  );
}
