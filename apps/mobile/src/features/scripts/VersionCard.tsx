import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../design-system/Badge.tsx';
import { spacing } from '../../design-system/layout.ts';
import { OptionCard } from '../../design-system/OptionCard.tsx';
import { Row } from '../../design-system/Row.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import { calculateSpokenDurationMs } from '../../domain/calculateSpokenDurationMs.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { ScriptVersion } from '../../domain/script.ts';
import { TONE_STYLES } from './toneStyles.ts';

const ORIGIN_LABELS: Record<ScriptVersion['origin'], string> = {
  generated: 'First draft',
  written: 'Written by you',
  edited: 'Your edits',
  reshape: 'Reshaped',
  revoice: 'Revoiced',
  rebuild: 'Rebuilt',
};

type VersionCardProps = {
  version: ScriptVersion;
  wordsPerMinute: number;
  takeCount: number;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: Action;
};

/** Shows the start of the version's text, and all of it while selected. */
export function VersionCard({
  version,
  wordsPerMinute,
  takeCount,
  isCurrent,
  isSelected,
  onSelect,
}: VersionCardProps): ReactNode {
  const details = [
    `${dayjs(version.createdAt).format('MMM D')}, ${formatClockTime(version.createdAt)}`,
    TONE_STYLES[version.tone].label,
    formatDuration(calculateSpokenDurationMs(version.beats, wordsPerMinute)),
  ];
  return (
    <OptionCard role="radio" isSelected={isSelected} onPress={onSelect} style={styles.card}>
      <Row>
        <View style={styles.labels}>
          <Row style={styles.title}>
            <Text variant="headline">{ORIGIN_LABELS[version.origin]}</Text>
            {isCurrent && <Badge label="Current" tint="success" />}
            {takeCount > 0 && <Badge label={formatCount(takeCount, 'take')} tint="textSecondary" />}
          </Row>
          <Text variant="footnote" color="textTertiary">
            {details.join(' · ')}
          </Text>
        </View>
        <SelectionMark isSelected={isSelected} />
      </Row>
      <Text
        variant="callout"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={isSelected ? undefined : 2}
      >
        {version.beats.map((beat) => beat.spokenText).join(' ')}
      </Text>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
  title: { flexWrap: 'wrap' },
});
