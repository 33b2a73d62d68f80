import { setReasonRestored } from '@creator/video-editing';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { summarizeRemovals, type RemovalSummary } from '../../../domain/summarizeRemovals.ts';
import { REMOVAL_STYLES } from '../editor/removalStyles.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { RemovalBanner } from './RemovalBanner.tsx';

const MARK_SIZE = 16;

function RemovalChip({ reason, rangeCount, removedCount, removedDurationMs }: RemovalSummary): ReactNode {
  const { colors } = useTheme();
  const { cut, applyEdit } = useCutEditor();
  const { noun, color } = REMOVAL_STYLES[reason];
  const isRemoved = removedCount > 0;
  const countText = formatCount(rangeCount, noun);
  const label = isRemoved && removedCount < rangeCount ? `${removedCount} of ${countText}` : countText;

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isRemoved}
      aria-label={`Cut ${label}`}
      onPress={() => applyEdit({ clips: cut.clips.map((clip) => setReasonRestored(clip, reason, isRemoved)) })}
      style={[styles.chip, { backgroundColor: colors.surface }]}
    >
      <View
        style={[
          commonStyles.centered,
          styles.mark,
          { borderColor: colors[color] },
          isRemoved && { backgroundColor: colors[color] },
        ]}
      >
        {isRemoved && <Icon icon={Check} size={11} strokeWidth={3.5} color="textOnFill" />}
      </View>
      <Text variant="footnote" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant="footnote"
        color={isRemoved ? color : 'textTertiary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      >
        {isRemoved ? `${Math.max(1, Math.round(removedDurationMs / 1000))}s` : 'kept'}
      </Text>
    </PressableScale>
  );
}

/** One switch for each kind of removal: it restores all of that kind, or removes them again. */
export function RemovalChips(): ReactNode {
  const { cut } = useCutEditor();
  const summaries = summarizeRemovals(cut.clips);
  if (summaries.length === 0) return <RemovalBanner hasRemovals={false} />;
  return (
    <>
      <RemovalBanner hasRemovals />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={[styles.listContent, summaries.length > 1 && styles.stretched]}
      >
        {summaries.map((summary) => (
          <RemovalChip key={summary.reason} {...summary} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  listContent: { minWidth: '45%', gap: 6, paddingHorizontal: SCREEN_MARGIN },
  stretched: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderWidth: 1.5, borderRadius: radii.full },
});
