import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeTabPosition } from '../../design-system/describeTabPosition.ts';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Idea } from '../../domain/idea.ts';

/** The distilled idea or the transcript. Their headings switch between them, because the two are often alike. */
export function IdeaTextSection({ idea }: { idea: Idea }): ReactNode {
  const { colors } = useTheme();
  const [selectedField, setSelectedField] = useState<'summary' | 'transcript'>('summary');
  const tabs = [
    { field: 'summary', label: 'Distilled idea' },
    { field: 'transcript', label: idea.memo ? 'What you said' : 'What you wrote' },
  ] as const;
  return (
    <View style={styles.section}>
      <Row role="tablist" gap={spacing.xl} style={styles.tabs}>
        {tabs.map(({ field, label }, index) => (
          <PressableScale
            key={field}
            role="tab"
            aria-selected={field === selectedField}
            accessibilityValue={{ text: describeTabPosition(index, tabs.length) }}
            haptic="selection"
            style={styles.tab}
            onPress={() => setSelectedField(field)}
          >
            <Text variant="title2" color={field === selectedField ? 'textPrimary' : 'textTertiary'}>
              {label}
            </Text>
            <View style={[styles.underline, field === selectedField && { backgroundColor: colors.textPrimary }]} />
          </PressableScale>
        ))}
      </Row>
      <Text selectable color={selectedField === 'summary' ? 'textPrimary' : 'textSecondary'}>
        {idea[selectedField]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tabs: { flexWrap: 'wrap', rowGap: 0, marginTop: -spacing.md },
  tab: { justifyContent: 'flex-end', minHeight: MIN_TOUCH_SIZE },
  underline: { height: 2, marginTop: spacing.xs, borderRadius: 1 },
});
