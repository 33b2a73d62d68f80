import type { GenerationUsage } from '@creator/contracts/usageApi';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../design-system/Row.tsx';
import { useTheme } from '../design-system/theme.tsx';

const MAX_SEGMENT_COUNT = 40;

export function UsageMeter({ usage }: { usage: GenerationUsage }): ReactNode {
  const { colors } = useTheme();
  const { generationCount, generationLimit } = usage;
  const segmentCount = Math.min(generationLimit, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil((generationCount * segmentCount) / generationLimit);
  const fillColor = generationCount >= generationLimit ? colors.warning : colors.accent;
  return (
    <Row accessible role="progressbar" aria-label={`${generationCount} of ${generationLimit} generations used`} gap={3}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index < filledCount ? fillColor : colors.separator }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 26, borderRadius: 4 } });
