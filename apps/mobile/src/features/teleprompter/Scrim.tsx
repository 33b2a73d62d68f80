import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { useTheme } from '../../design-system/theme.tsx';

type ScrimProps = Pick<ViewStyle, 'top' | 'bottom' | 'height'> & { topOpacity: number; bottomOpacity: number };

/** Darkens the camera picture across its parent's width. */
export function Scrim({ topOpacity, bottomOpacity, ...position }: ScrimProps): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[applyOpacity(colors.background, topOpacity), applyOpacity(colors.background, bottomOpacity)]}
      style={[styles.scrim, position]}
    />
  );
}

const styles = StyleSheet.create({ scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' } });
