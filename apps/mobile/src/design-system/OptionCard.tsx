import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from './layout.ts';
import { PressableScale, type PressableScaleProps } from './PressableScale.tsx';
import { useTheme } from './theme.tsx';

type OptionCardProps = PressableScaleProps & { role: 'radio' | 'checkbox'; isSelected: boolean };

/** A card that is outlined while it is selected. */
export function OptionCard({ isSelected, style, ...pressableProps }: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.textPrimary : colors.surface;
  return (
    <PressableScale
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: 14, borderWidth: 2, borderRadius: radii.card } });
