import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { CalendarDay } from '../../domain/buildCalendarDays.ts';
import { REMINDER_LEAD_MINUTES } from '../../domain/listReminders.ts';
import { useAppState } from '../../store/useAppState.ts';
import { DayAgenda } from './DayAgenda.tsx';
import { MonthGrid } from './MonthGrid.tsx';
import { MonthLegend } from './MonthLegend.tsx';

type MonthViewProps = {
  days: CalendarDay[];
  today: string;
  selectedDate: string;
  isReadOnly: boolean;
  onSelect: (date: string) => void;
};

export function MonthView({ days, today, selectedDate, isReadOnly, onSelect }: MonthViewProps): ReactNode {
  const selectedDay = days.find(({ date }) => date === selectedDate);
  return (
    <>
      <MonthGrid days={days} today={today} selectedDate={selectedDate} onSelect={onSelect} />
      <MonthLegend days={days} />
      <Row justify="space-between" style={styles.dayHeading}>
        <Text role="heading" variant="title2">
          {dayjs(selectedDate).format('dddd D')}
        </Text>
        {selectedDate >= today && <ReminderLink />}
      </Row>
      {selectedDay && <DayAgenda day={selectedDay} today={today} isReadOnly={isReadOnly} />}
    </>
  );
}

function ReminderLink(): ReactNode {
  const navigation = useNavigation();
  const hasReminders = useAppState((state) => Object.values(state.notificationSettings).includes(true));
  return (
    <PressableScale
      accessibilityHint="Opens reminder settings"
      onPress={() => navigation.navigate('NotificationSettings')}
      style={styles.reminderLink}
    >
      <Icon icon={hasReminders ? Bell : BellOff} size={14} color="textSecondary" />
      <Text variant="footnote" color="textSecondary">
        {hasReminders ? `${REMINDER_LEAD_MINUTES} min before` : 'Reminders off'}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  dayHeading: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    marginBottom: 2,
  },
  reminderLink: { flexDirection: 'row', alignItems: 'center', gap: 5, minHeight: MIN_TOUCH_SIZE },
});
