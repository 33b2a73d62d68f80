import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design-system/Icon.tsx';
import { calculateHitSlop, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { CalendarDay, CalendarItem } from '../../domain/buildCalendarDays.ts';
import { getWeekStartDate } from '../../domain/localDate.ts';
import { isSchedulableDate } from '../../domain/postTime.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { FilmSlotRow } from './FilmSlotRow.tsx';
import { PostGroupRow } from './PostGroupRow.tsx';
import { PostSlotRow } from './PostSlotRow.tsx';

const EMPTY_DAY_HEIGHT = 36;

type DayAgendaProps = { day: CalendarDay; today: string; isReadOnly: boolean };

/** The rows of one day. */
export function DayAgenda({ day, today, isReadOnly }: DayAgendaProps): ReactNode {
  function renderItem(item: CalendarItem): ReactNode {
    switch (item.kind) {
      case 'filmSlot':
        return <FilmSlotRow key={item.id} item={item} today={today} isReadOnly={isReadOnly} />;
      case 'postSlot':
        return <PostSlotRow key={item.id} item={item} today={today} isReadOnly={isReadOnly} />;
      case 'postGroup':
        return <PostGroupRow key={item.id} item={item} />;
    }
  }

  if (day.items.length === 0) return <EmptyDay day={day} today={today} isReadOnly={isReadOnly} />;
  return <View style={styles.list}>{day.items.map(renderItem)}</View>;
}

function EmptyDay({ day: { date }, today, isReadOnly }: DayAgendaProps): ReactNode {
  const navigation = useNavigation();
  const weekStartDate = getWeekStartDate(date);
  const hasWeekPlan = useAppState((state) =>
    selectActiveBrand(state).weekPlans.some(({ startDate }) => startDate === weekStartDate),
  );
  const text = hasWeekPlan ? 'Rest day' : 'Nothing planned';
  const label = (
    <Text variant="callout" color="textTertiary">
      {text}
    </Text>
  );

  if (isReadOnly || !isSchedulableDate(date, today)) return <View style={styles.emptyDay}>{label}</View>;
  return (
    <PressableScale
      aria-label={`${text}. Add to ${dayjs(date).format('dddd, MMMM D')}`}
      hitSlop={calculateHitSlop(EMPTY_DAY_HEIGHT)}
      onPress={() => navigation.navigate('AddCalendarItem', { date })}
      style={styles.emptyDay}
    >
      {label}
      <Icon icon={Plus} color="textTertiary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  emptyDay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: EMPTY_DAY_HEIGHT,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
