import { videoHookTypeSchema } from '@creator/contracts/videoHookTypes';
import type { VoiceSummary } from '@creator/contracts/voiceSummary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoHookTile } from '../../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';

/** The video hook types that have a keep rate, highest first. */
export function KeepRateChart({ keepRates }: { keepRates: VoiceSummary['keepRates'] }): ReactNode {
  const { colors } = useTheme();
  const bars = videoHookTypeSchema.options
    .flatMap((type) => {
      const keepRate = keepRates[type];
      return keepRate === undefined
        ? []
        : [{ type, percentage: Math.round(keepRate * 100), ...VIDEO_HOOK_TYPE_STYLES[type] }];
    })
    .sort((left, right) => right.percentage - left.percentage);

  return bars.map(({ type, percentage, label, fill }) => (
    <Row key={type} accessible aria-label={`${label}: ${percentage}% kept`} gap={spacing.md}>
      <VideoHookTile type={type} width={40} />
      <View style={styles.details}>
        <Row justify="space-between">
          <Text variant="calloutStrong">{label}</Text>
          <Text variant="title2">{percentage}%</Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: colors.surface }]}>
          <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: fill }]} />
        </View>
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: spacing.xs },
  bar: { height: 8, borderRadius: radii.full },
});
