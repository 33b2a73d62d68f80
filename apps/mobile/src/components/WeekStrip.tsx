import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../design-system/Icon.tsx';
import { radii } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { calculateDayStatuses, type DayStatus } from '../domain/calculateStreak.ts';
import { DAYS_PER_WEEK, getWeekStartDate, listLocalDates } from '../domain/localDate.ts';
import { usePublishingHistory } from '../operations/planning/usePublishingHistory.ts';

const STATUS_LABELS = { published: 'posted', missed: 'missed', planned: 'post planned', unplanned: 'rest day' };

/** Monday to Sunday of the current week, with what the active brand planned and published. */
export function WeekStrip(): ReactNode {
  const history = usePublishingHistory();
  const dayStatuses = useMemo(() => calculateDayStatuses(history), [history]);

  return (
    <Row gap={0} justify="space-between" style={styles.strip}>
      {listLocalDates(getWeekStartDate(history.today), DAYS_PER_WEEK).map((date) => {
        const status = dayStatuses.get(date) ?? 'unplanned';
        const isToday = date === history.today;
        const dayName = isToday ? 'Today' : dayjs(date).format('dddd');
        return (
          <View key={date} accessible aria-label={`${dayName}, ${STATUS_LABELS[status]}`} style={styles.day}>
            <DayMark date={date} status={status} isToday={isToday} />
            <Text
              variant="caption"
              color={isToday ? 'textPrimary' : 'textTertiary'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            >
              {dayjs(date).format('ddd')}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

type DayMarkProps = { date: string; status: DayStatus | 'unplanned'; isToday: boolean };

function DayMark({ date, status, isToday }: DayMarkProps): ReactNode {
  const { colors } = useTheme();
  switch (status) {
    case 'published':
      return (
        <View style={[styles.mark, { backgroundColor: isToday ? colors.accent : colors.textPrimary }]}>
          <Icon icon={Check} color={isToday ? 'textOnFill' : 'textInverse'} strokeWidth={2.75} />
        </View>
      );
    case 'missed':
      return (
        <View style={[styles.mark, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={X} size={16} color="textTertiary" />
        </View>
      );
    case 'planned':
      return (
        <View style={[styles.mark, styles.outline, { borderColor: isToday ? colors.accent : colors.separator }]}>
          {isToday ? (
            <View style={[styles.dot, { backgroundColor: colors.accent }]} />
          ) : (
            <Text variant="calloutStrong" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
              {dayjs(date).date()}
            </Text>
          )}
        </View>
      );
    case 'unplanned':
      return (
        <View style={[styles.mark, isToday && [styles.outline, { borderColor: colors.accent }]]}>
          <Icon icon={Minus} size={16} color={isToday ? 'accentText' : 'textTertiary'} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  strip: { alignSelf: 'stretch' },
  day: { alignItems: 'center', gap: 6 },
  mark: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: radii.full },
  outline: { borderWidth: 2 },
  dot: { width: 12, height: 12, borderRadius: radii.full },
});
