import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { calculateSpokenDurationMs } from '../../../domain/calculateSpokenDurationMs.ts';
import type { Beat } from '../../../domain/script.ts';

type DurationMeterProps = { beats: readonly Beat[]; wordsPerMinute: number; targetMs: number; activeIndex: number };

/** A segment for each beat, as wide as its share of the time, with a mark at the target. */
export function DurationMeter({ beats, wordsPerMinute, targetMs, activeIndex }: DurationMeterProps): ReactNode {
  const { colors } = useTheme();
  const durationMs = calculateSpokenDurationMs(beats, wordsPerMinute);
  const toPercentage = (timeMs: number): `${number}%` => `${(timeMs / Math.max(durationMs, targetMs)) * 100}%`;
  return (
    <Row gap={0} style={styles.meter}>
      {beats.map((beat, index) => (
        <View key={beat.id} style={{ width: toPercentage(calculateSpokenDurationMs([beat], wordsPerMinute)) }}>
          <View
            style={[styles.segment, { backgroundColor: index === activeIndex ? colors.textPrimary : colors.separator }]}
          />
        </View>
      ))}
      <View style={[styles.remainder, { backgroundColor: colors.separator }]} />
      {durationMs > targetMs && (
        <View style={[styles.excess, { left: toPercentage(targetMs), backgroundColor: colors.warning }]} />
      )}
      <View style={[styles.targetMark, { left: toPercentage(targetMs), backgroundColor: colors.textPrimary }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { height: 18 },
  segment: { height: 8, marginRight: 3, borderRadius: radii.full },
  remainder: { flex: 1, height: 1 },
  excess: { position: 'absolute', right: 0, height: 8, borderTopRightRadius: 4, borderBottomRightRadius: 4 },
  targetMark: { position: 'absolute', width: 2, height: 18, marginLeft: -2, borderRadius: 1 },
});
