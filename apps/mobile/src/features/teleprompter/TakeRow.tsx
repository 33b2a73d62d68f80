import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import type { ColorName } from '../../design-system/colors.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { SelectionMark } from '../../design-system/SelectionMark.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useActionRunner, type Action } from '../../design-system/useActionRunner.ts';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { Take } from '../../domain/take.ts';

type TakeRowProps = {
  take: Take;
  isSelected: boolean;
  hasCut: boolean;
  /** The script was edited after this take. */
  isOutdated: boolean;
  onSelect: Action;
  onOpenMenu: Action;
};

function describeTake({ take, hasCut, isOutdated }: TakeRowProps, now: Date): { text: string; color: ColorName } {
  if (!take.hasAudio) return { text: 'No sound', color: 'danger' };
  if (hasCut) return { text: 'First Cut ready', color: 'success' };
  if (take.wasInterrupted) return { text: 'Interrupted', color: 'warning' };
  const createdAt = dayjs(take.createdAt);
  const verb = take.source === 'photoLibrary' ? 'Imported' : 'Filmed';
  const time = createdAt.format(createdAt.isSame(now, 'day') ? 'h:mm A' : 'MMM D');
  return { text: isOutdated ? `Earlier script · ${time}` : `${verb} ${time}`, color: 'textSecondary' };
}

export function TakeRow(props: TakeRowProps): ReactNode {
  const { take, isSelected, onSelect, onOpenMenu } = props;
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const description = describeTake(props, useCurrentTime());
  const duration = formatDuration(take.durationMs);
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`Take ${take.takeNumber}, ${duration}, ${description.text}`}
      accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
      onAccessibilityAction={() => runAction(onOpenMenu)}
      haptic="selection"
      onPress={onSelect}
      onLongPress={() => runAction(onOpenMenu)}
      style={[styles.row, isSelected && { backgroundColor: colors.surface }]}
    >
      <Thumbnail path={take.thumbnailPath} width={52} height={66} />
      <View style={styles.labels}>
        <Text variant="headline">Take {take.takeNumber}</Text>
        <Text variant="footnote" color={description.color}>
          {description.text}
        </Text>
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
});
