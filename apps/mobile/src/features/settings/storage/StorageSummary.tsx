import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import type { ColorName } from '../../../design-system/colors.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { formatByteCount } from '../../../domain/formatByteCount.ts';
import { listMediaPaths, sumFileSizes } from '../../../domain/storageUsage.ts';
import type { StorageReport } from '../../../operations/storage/cleanUpStorage.ts';
import { useAppState } from '../../../store/useAppState.ts';

type Segment = { label: string; color: ColorName; byteCount: number };

export function StorageSummary({ report: { fileSizes, availableByteCount } }: { report: StorageReport }): ReactNode {
  const { colors } = useTheme();
  const ideas = useAppState((state) => [...state.ideas.values()]);
  const { takes, exports: cutExports, memos } = listMediaPaths(ideas);
  const totalByteCount = sumFileSizes(fileSizes, fileSizes.keys());
  const segments: Segment[] = [
    { label: 'Takes', color: 'cutPause', byteCount: sumFileSizes(fileSizes, takes) },
    { label: 'Exports', color: 'cutRetake', byteCount: sumFileSizes(fileSizes, cutExports) },
    { label: 'Memos', color: 'cutFiller', byteCount: sumFileSizes(fileSizes, memos) },
    {
      label: 'Other',
      color: 'textTertiary',
      byteCount: totalByteCount - sumFileSizes(fileSizes, [...takes, ...cutExports, ...memos]),
    },
  ];

  return (
    <Card>
      <Row align="baseline" justify="space-between" style={styles.wrappingRow}>
        <Text variant="largeTitle" aria-label={`${formatByteCount(totalByteCount)} used`}>
          {formatByteCount(totalByteCount)}
        </Text>
        <Text variant="callout" color="textSecondary">
          {formatByteCount(availableByteCount)} free
        </Text>
      </Row>
      <Row
        aria-hidden
        gap={3}
        align="stretch"
        style={[styles.bar, totalByteCount === 0 && { backgroundColor: colors.separator }]}
      >
        {segments.map(
          ({ label, color, byteCount }) =>
            byteCount > 0 && (
              <View
                key={label}
                style={[styles.segment, { flexGrow: byteCount / totalByteCount, backgroundColor: colors[color] }]}
              />
            ),
        )}
      </Row>
      <Row justify="space-between" gap={spacing.md} style={styles.wrappingRow}>
        {segments.map(({ label, color, byteCount }) => (
          <View key={label} accessible>
            <Row gap={6}>
              <View style={[styles.dot, { backgroundColor: colors[color] }]} />
              <Text variant="footnote" color="textSecondary">
                {label}
              </Text>
            </Row>
            <Text variant="calloutStrong">{formatByteCount(byteCount)}</Text>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexWrap: 'wrap' },
  bar: { height: 26, borderRadius: 6 },
  segment: { minWidth: 6, borderRadius: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
