import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../design-system/colors.ts';
import { radii } from '../../design-system/layout.ts';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { VideoOverlaySurface } from '../../design-system/VideoOverlaySurface.tsx';

type OverlayLabelProps = { label: string; color?: ColorName; hasRecordDot?: boolean };

export function OverlayLabel({ label, color, hasRecordDot }: OverlayLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <VideoOverlaySurface style={styles.surface}>
      {hasRecordDot && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      <Text variant="calloutStrong" color={color} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </VideoOverlaySurface>
  );
}

const styles = StyleSheet.create({
  surface: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 36, paddingHorizontal: 14 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  label: { fontVariant: ['tabular-nums'] },
});
