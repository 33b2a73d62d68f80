import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { IDEA_STATUS_LABELS, IDEA_STATUSES, type IdeaStatus } from '../../domain/ideaStatus.ts';

/** A dash for each stage with the record dot at the current one, all green once published; then the status and a date. */
export function PipelineProgress({ status, dateText }: { status: IdeaStatus; dateText: string }): ReactNode {
  const { colors } = useTheme();
  const statusIndex = IDEA_STATUSES.indexOf(status);
  const isComplete = status === IDEA_STATUSES.at(-1);
  const reachedColor = isComplete ? colors.success : colors.textSecondary;
  return (
    <Row style={styles.container}>
      <Row gap={3}>
        {IDEA_STATUSES.map((stage, index) => (
          <View
            key={stage}
            style={
              index === statusIndex && !isComplete
                ? [styles.dot, { backgroundColor: colors.accent }]
                : [styles.dash, { backgroundColor: index <= statusIndex ? reachedColor : colors.separator }]
            }
          />
        ))}
      </Row>
      <Text variant="footnote" color="textSecondary" style={styles.status}>
        {IDEA_STATUS_LABELS[status]}
      </Text>
      <Text variant="footnote" color="textTertiary">
        {dateText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { flexWrap: 'wrap', rowGap: 2 },
  dot: { width: 9, height: 9, borderRadius: radii.full },
  dash: { width: 15, height: 4, borderRadius: radii.full },
  status: { flexGrow: 1 },
});
