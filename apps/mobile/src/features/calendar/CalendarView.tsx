import type { PaidTier } from '@creator/contracts/tiers';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { DueReminderBanner } from '../../components/DueReminderBanner.tsx';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.tsx';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { RelinkBanners } from '../../components/RelinkBanners.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { useServices } from '../../device/useServices.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { isSchedulableDate } from '../../domain/postTime.ts';
import { useDueReminders } from '../../operations/notifications/useDueReminders.ts';
import { CalendarHeader } from './CalendarHeader.tsx';
import { describeProgress, formatPeriod, getPeriodRange, type PeriodUnit } from './calendarPeriod.ts';
import { MonthView } from './MonthView.tsx';
import { PeriodPager } from './PeriodPager.tsx';
import { PeriodToolbar } from './PeriodToolbar.tsx';
import { useCalendarDays } from './useCalendarDays.ts';
import { WeekView } from './WeekView.tsx';

/** The largest offset of today's row, as a share of the window's height, at which the week opens unscrolled. */
const MAX_TODAY_OFFSET_RATIO = 0.5;

type CalendarViewProps = {
  today: string;
  /** The tier that the user lacks for editing. The calendar is read-only unless it is null. */
  missingTier: PaidTier | null;
};

export function CalendarView({ today, missingTier }: CalendarViewProps): ReactNode {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [unit, setUnit] = useState<PeriodUnit>('week');
  // Null follows today, also past midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const range = getPeriodRange(selectedDate, unit);
  const currentStartDate = getPeriodRange(today, unit).startDate;
  const days = useCalendarDays(range, today);
  const dueReminders = useDueReminders();
  const isReadOnly = missingTier !== null;

  function stepPeriod(offset: number): void {
    const startDate = getLocalDate(dayjs(range.startDate).add(offset, unit));
    setChosenDate(startDate === currentStartDate ? null : startDate);
    playHaptic('selection');
  }

  function scrollToToday(todayOffset: number): void {
    // Scrolling would hide these banners.
    if (isReadOnly || dueReminders.length > 0) return;
    const y = Math.max(0, todayOffset - windowHeight * MAX_TODAY_OFFSET_RATIO);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function addItem(): void {
    navigation.navigate('AddCalendarItem', { date: isSchedulableDate(selectedDate, today) ? selectedDate : today });
  }

  return (
    <Screen
      header={
        <>
          <CalendarHeader date={selectedDate} unit={unit} onSelectUnit={setUnit} />
          <PeriodToolbar
            unit={unit}
            periodText={formatPeriod(range, unit)}
            progressText={describeProgress(days, unit, today)}
            onStep={stepPeriod}
            onShowToday={range.startDate === currentStartDate ? undefined : () => setChosenDate(null)}
            onAdd={isReadOnly ? undefined : addItem}
          />
        </>
      }
      isScrollable={false}
    >
      <ScrollView
        key={`${unit}/${range.startDate}`}
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {missingTier && (
          <ReadOnlyBanner requiredTier={missingTier} reason={missingTier === 'pro' ? 'calendar' : 'brands'} />
        )}
        <RelinkBanners />
        <NotificationPermissionBanner />
        {dueReminders.map((reminder) => (
          <DueReminderBanner key={reminder.id} reminder={reminder} />
        ))}
        <PeriodPager onStep={stepPeriod}>
          {unit === 'week' ? (
            <WeekView days={days} today={today} isReadOnly={isReadOnly} onTodayMeasured={scrollToToday} />
          ) : (
            <MonthView
              days={days}
              today={today}
              selectedDate={selectedDate}
              isReadOnly={isReadOnly}
              onSelect={setChosenDate}
            />
          )}
        </PeriodPager>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
