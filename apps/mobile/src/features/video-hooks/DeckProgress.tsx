import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { useTheme } from '../../design-system/theme.tsx';

type DeckProgressProps = {
  /** One for each card; null draws an empty segment. */
  segmentColors: (string | null)[];
  currentIndex?: number;
};

export function DeckProgress({ segmentColors, currentIndex }: DeckProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.xs} style={styles.track}>
      {segmentColors.map((color, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index === currentIndex && styles.currentSegment,
            { backgroundColor: color ?? colors.separator },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, marginTop: 6, marginHorizontal: SCREEN_MARGIN },
  segment: { flex: 1, height: 5, borderRadius: radii.full },
  currentSegment: { height: 10 },
});
