import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { summarizeRemovals } from '../../../domain/summarizeRemovals.ts';
import { REMOVAL_STYLES } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

export function RemovalLegend(): ReactNode {
  const { colors } = useTheme();
  const { cut } = useCutEditor();
  return (
    <Row gap={spacing.md} style={styles.legend}>
      <Text variant="footnote" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.hint}>
        Tap a word
      </Text>
      {summarizeRemovals(cut.clips).map(({ reason }) => (
        <Row key={reason} gap={spacing.xs}>
          <View style={[styles.dot, { backgroundColor: colors[REMOVAL_STYLES[reason].color] }]} />
          <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {REMOVAL_STYLES[reason].label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', rowGap: 0, paddingHorizontal: SCREEN_MARGIN },
  hint: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
