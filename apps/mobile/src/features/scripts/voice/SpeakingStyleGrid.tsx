import type { SpeakingStyle } from '@creator/contracts/voiceSummary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../design-system/Card.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';

function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

export function SpeakingStyleGrid({ speakingStyle }: { speakingStyle: SpeakingStyle }): ReactNode {
  const { wordsPerSentence, contractionRatio, questionRatio, firstPersonRatio, discourseMarkers } = speakingStyle;
  const measurements = [
    { value: String(wordsPerSentence), label: 'Words a sentence' },
    { value: formatPercentage(contractionRatio), label: '“Don’t” over “do not”' },
    { value: formatPercentage(questionRatio), label: 'Questions' },
    { value: formatPercentage(firstPersonRatio), label: '“I” over “you”' },
  ];
  return (
    <Row align="stretch" style={styles.grid}>
      {measurements.map(({ value, label }) => (
        <Card key={label} accessible style={styles.cell}>
          <Text variant="largeTitle">{value}</Text>
          <Text variant="footnote" color="textSecondary">
            {label}
          </Text>
        </Card>
      ))}
      {discourseMarkers.length > 0 && (
        <Card accessible style={styles.cell}>
          <Text variant="title2">
            {discourseMarkers.map((marker) => `“${marker.charAt(0).toUpperCase()}${marker.slice(1)}”`).join('  ')}
          </Text>
          <Text variant="footnote" color="textSecondary">
            Phrases you reach for
          </Text>
        </Card>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: 'wrap' }, cell: { flexGrow: 1, flexBasis: '45%', gap: 2 } });
