import type { PaidTier } from '@creator/contracts/tiers';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DueReminderBanner } from '../../components/DueReminderBanner.tsx';
import { NotificationPermissionBanner } from '../../components/NotificationPermissionBanner.tsx';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { RelinkBanners } from '../../components/RelinkBanners.tsx';
import { LargeTitleHeader } from '../../design-system/LargeTitleHeader.tsx';
import { spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import { SegmentedControl, type Segment } from '../../design-system/SegmentedControl.tsx';
import { useServices } from '../../device/useServices.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import { isSchedulableDate } from '../../domain/postTime.ts';
import { useDueReminders } from '../../operations/notifications/useDueReminders.ts';
import { describeProgress, formatMonthTitle, formatPeriod, getPeriodRange, type PeriodUnit } from './calendarPeriod.ts';
import { MonthView } from './MonthView.tsx';
import { PeriodPager } from './PeriodPager.tsx';
import { PeriodToolbar } from './PeriodToolbar.tsx';
import { useCalendarDays } from './useCalendarDays.ts';
import { WeekView } from './WeekView.tsx';

const UNIT_SEGMENTS: Segment<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

type CalendarViewProps = {
  today: string;
  /** The tier that the user lacks for editing. The calendar is read-only unless it is null. */
  missingTier: PaidTier | null;
};

export function CalendarView({ today, missingTier }: CalendarViewProps): ReactNode {
  const navigation = useNavigation();
  const { playHaptic } = useServices();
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

  function addItem(): void {
    navigation.navigate('AddCalendarItem', { date: isSchedulableDate(selectedDate, today) ? selectedDate : today });
  }

  return (
    <Screen
      header={
        <>
          <LargeTitleHeader
            title={formatMonthTitle(selectedDate)}
            trailing={<SegmentedControl segments={UNIT_SEGMENTS} selectedValue={unit} onSelect={setUnit} />}
          />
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
      contentStyle={styles.content}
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
          <WeekView days={days} today={today} isReadOnly={isReadOnly} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, paddingTop: spacing.xs } });
