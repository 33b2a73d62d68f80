import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { applyOpacity, SCREEN_COLORS } from './colors.ts';
import { radii } from './layout.ts';
import { ThemeProvider } from './theme.tsx';

/** The blurred surface behind controls that lie over video. It is dark in both themes. */
export function VideoOverlaySurface({ style, children, ...viewProps }: ViewProps): ReactNode {
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <BlurView tint="dark" intensity={20} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <ThemeProvider colorScheme="dark">{children}</ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: radii.full, overflow: 'hidden' },
  tint: { backgroundColor: applyOpacity(SCREEN_COLORS.dark.surfaceRaised, 0.72) },
});
