import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity } from '../../../design-system/colors.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { formatCompactCount } from '../../../domain/formatViewCount.ts';
import { hasEnoughPosts, type SampleSize, type ViewGroup } from '../../../domain/insights/groupViewCounts.ts';

export const TILE_SIZE = 40;

/** How a group is named and drawn. Without `fill`, its bar is neutral. */
export type GroupAppearance = { label: string; tile: ReactNode; fill?: string };

/** The tile of a group that has no colour of its own. */
export function NeutralTile({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[commonStyles.centered, styles.tile, { backgroundColor: colors.surfaceRaised }]}>{children}</View>
  );
}

function describeSample(sampleSize: SampleSize): string {
  const { postCount, videoCount } = sampleSize;
  const postText = formatCount(postCount, 'post');
  if (hasEnoughPosts(sampleSize)) return postText;
  return postCount > videoCount ? `${postText} of ${formatCount(videoCount, 'video')}` : `only ${postText}`;
}

type MedianRowProps = GroupAppearance & { group: ViewGroup<unknown>; maxViewCount: number };

export function MedianRow({ label, tile, fill, group, maxViewCount }: MedianRowProps): ReactNode {
  const { colors } = useTheme();
  const isComparable = hasEnoughPosts(group);
  const sampleText = describeSample(group);
  const barStyle = {
    width: `${(group.medianViewCount / Math.max(1, maxViewCount)) * 100}%`,
    backgroundColor: isComparable ? (fill ?? colors.textSecondary) : applyOpacity(colors.textTertiary, 0.45),
  } as const;
  return (
    <Row
      accessible
      aria-label={`${label}: a median of ${formatCount(Math.round(group.medianViewCount), 'view')} over ${sampleText}`}
      gap={spacing.md}
    >
      {tile}
      <View style={styles.details}>
        <Row align="baseline">
          <Text variant="calloutStrong" numberOfLines={2} style={commonStyles.shrink}>
            {label}
          </Text>
          <Text variant="footnote" color="textTertiary" style={styles.sampleSize}>
            {sampleText}
          </Text>
          <Text variant="title2" color={isComparable ? 'textPrimary' : 'textTertiary'}>
            {formatCompactCount(group.medianViewCount)}
          </Text>
        </Row>
        <View style={[styles.bar, { backgroundColor: colors.surface }]}>
          <View style={[styles.bar, barStyle]} />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.thumbnail },
  details: { flex: 1, gap: spacing.xs },
  sampleSize: { flexGrow: 1, flexShrink: 0 },
  bar: { height: 8, borderRadius: radii.full },
});
