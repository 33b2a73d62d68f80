import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekStrip } from '../../components/WeekStrip.tsx';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import { useStreak } from '../../operations/planning/useStreak.ts';

/** The streak above the week strip. The labelled button and the strip both open the week plan. */
export function StreakSummary({ isCompact }: { isCompact: boolean }): ReactNode {
  const navigation = useNavigation();
  const { current, best } = useStreak();
  const note = best > 0 ? `Best ${best}` : 'Post to start it';
  const openWeekPlan = (): void => navigation.navigate('WeekPlan');

  return (
    <View style={styles.container}>
      <Row justify="space-between" style={styles.heading}>
        <Row accessible aria-label={`${current} day streak. ${note}`} gap={10}>
          <Text variant={isCompact ? 'display' : 'numeral'}>{current}</Text>
          <View>
            <Text variant="title2" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              day streak
            </Text>
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {note}
            </Text>
          </View>
        </Row>
        <PressableScale onPress={openWeekPlan} style={styles.planButton}>
          <Text variant="calloutStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            Week plan
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </PressableScale>
      </Row>
      {/* VoiceOver reads the days one by one, and opens the plan with the button above. */}
      <PressableScale accessible={false} role="none" onPress={openWeekPlan}>
        <WeekStrip />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  heading: { flexWrap: 'wrap' },
  planButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    marginRight: -spacing.xs,
  },
});
