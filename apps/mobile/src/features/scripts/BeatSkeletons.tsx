import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Skeleton } from '../../design-system/Skeleton.tsx';
import { Text } from '../../design-system/Text.tsx';

const LAST_LINE_WIDTHS = ['62%', '80%', '48%'] as const;

export function BeatSkeletons(): ReactNode {
  return LAST_LINE_WIDTHS.map((lastLineWidth, index) => (
    <Row key={lastLineWidth} aria-hidden align="flex-start" gap={spacing.md}>
      <Text variant="title2" color="textTertiary" align="center" allowFontScaling={false} style={styles.beatNumber}>
        {index + 1}
      </Text>
      <View style={styles.lines}>
        <Skeleton width="36%" height={12} />
        <Skeleton height={18} />
        <Skeleton width={lastLineWidth} height={18} />
        <Skeleton width={112} height={24} borderRadius={radii.tag} />
      </View>
    </Row>
  ));
}

const styles = StyleSheet.create({
  beatNumber: { width: spacing.xl },
  lines: { flex: 1, gap: spacing.sm, paddingTop: 6 },
});
