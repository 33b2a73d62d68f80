import type { BeatCoverage } from '@creator/video-editing';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { Badge } from '../../design-system/Badge.tsx';
import type { ColorName } from '../../design-system/colors.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useActionRunner, type Action } from '../../design-system/useActionRunner.ts';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { describeBeatCoverage, describeNumberMismatch, hasIncompleteBeat } from '../../domain/beatCoverage.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { Take } from '../../domain/take.ts';

type TakeRowProps = {
  take: Take;
  isSelected: boolean;
  isBest: boolean;
  hasCut: boolean;
  hasVideo: boolean;
  coverage: BeatCoverage | null;
  /** The script was edited after this take. */
  isOutdated: boolean;
  onSelect: Action;
  onOpenMenu: Action;
};

type Note = { text: string; color: ColorName };

function describeCoverage(coverage: BeatCoverage): Note[] {
  return [
    { text: describeBeatCoverage(coverage), color: hasIncompleteBeat(coverage) ? 'warning' : 'textSecondary' },
    ...coverage.numberMismatches
      .slice(0, 1)
      .map((mismatch): Note => ({ text: describeNumberMismatch(mismatch), color: 'warning' })),
  ];
}

function describeRecording(take: Take, now: Date): Note {
  if (take.wasInterrupted) return { text: 'Interrupted', color: 'warning' };
  const createdAt = dayjs(take.createdAt);
  const verb = take.source === 'photoLibrary' ? 'Imported' : 'Filmed';
  const time = createdAt.isSame(now, 'day') ? formatClockTime(take.createdAt) : createdAt.format('MMM D');
  return { text: `${verb} ${time}`, color: 'textSecondary' };
}

function listNotes({ take, coverage, hasVideo, hasCut, isOutdated }: TakeRowProps, now: Date): Note[] {
  if (!hasVideo) return [{ text: 'Video removed', color: 'textSecondary' }];
  if (!take.hasAudio) return [{ text: 'No sound', color: 'danger' }];
  const notes = coverage ? describeCoverage(coverage) : [describeRecording(take, now)];
  if (hasCut) return [...notes, { text: 'First Cut ready', color: 'success' }];
  return isOutdated ? [...notes, { text: 'Earlier script', color: 'textSecondary' }] : notes;
}

export function TakeRow(props: TakeRowProps): ReactNode {
  const { take, isSelected, isBest, onSelect, onOpenMenu } = props;
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const notes = listNotes(props, useCurrentTime());
  const duration = formatDuration(take.durationMs);
  const details = [duration, ...notes.map(({ text }) => text), ...(isBest ? ['Best take'] : [])];
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`Take ${take.takeNumber}, ${details.join(', ')}`}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={() => runAction(onOpenMenu)}
      haptic="selection"
      onPress={onSelect}
      onLongPress={() => runAction(onOpenMenu)}
      style={[styles.row, isSelected && { backgroundColor: colors.surface }]}
    >
      <Thumbnail path={take.thumbnailPath} width={52} height={66} />
      <View style={styles.labels}>
        <Row style={styles.title}>
          <Text variant="headline">Take {take.takeNumber}</Text>
          {isBest && <Badge label="Best take" tint="success" />}
        </Row>
        {notes.map(({ text, color }) => (
          <Text key={text} variant="footnote" color={color}>
            {text}
          </Text>
        ))}
      </View>
      <Text
        variant="title2"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {duration}
      </Text>
      <SelectionMark isSelected={isSelected} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: radii.card,
  },
  labels: { flex: 1, gap: 2 },
  title: { flexWrap: 'wrap' },
});
