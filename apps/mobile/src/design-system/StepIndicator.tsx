import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from './layout.ts';
import { Row } from './Row.tsx';
import { useTheme } from './theme.tsx';

type StepIndicatorProps = { stepCount: number; currentIndex: number };

/** A dash for each step, with the record dot at the current one. */
export function StepIndicator({ stepCount, currentIndex }: StepIndicatorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${currentIndex + 1} of ${stepCount}`}
      gap={spacing.xs}
      justify="center"
    >
      {Array.from({ length: stepCount }, (_, index) =>
        index === currentIndex ? (
          <View key={index} style={[styles.dot, { backgroundColor: colors.accent }]} />
        ) : (
          <View
            key={index}
            style={[styles.dash, { backgroundColor: index < currentIndex ? colors.textPrimary : colors.separator }]}
          />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, marginHorizontal: 1, borderRadius: radii.full },
  dash: { flexShrink: 1, width: 28, height: 4, borderRadius: radii.full },
});
