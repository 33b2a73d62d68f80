import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/Button.tsx';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useCurrentTime } from '../device/system/useCurrentTime.ts';
import { useServices } from '../device/useServices.ts';
import { combineDateAndTime, DAYS_PER_WEEK, getLocalDate, listLocalDates } from '../domain/localDate.ts';
import { DayButton } from './DayButton.tsx';

type FutureTimeFormProps = {
  initialTime: Date;
  /** The last local date that can be chosen. It must be at least six days after today. */
  lastDate: string;
  onSave: (time: Date) => void;
  /** Shown before the save button. */
  secondaryButton?: ReactNode;
};

/** The content of a sheet that chooses a day and a time after now. */
export function FutureTimeForm({ initialTime, lastDate, onSave, secondaryButton }: FutureTimeFormProps): ReactNode {
  const { DateTimePicker, playHaptic } = useServices();
  const { colors, colorScheme } = useTheme();
  const now = useCurrentTime();
  const [time, setTime] = useState(initialTime);
  const selectedDate = getLocalDate(time);
  const errorMessage = getErrorMessage(time, now, lastDate);
  const pickerProps = { colorScheme, accentColor: colors.accentText, value: time };

  function selectDate(date: string): void {
    setTime(combineDateAndTime(date, time));
  }

  function saveTime(): void {
    onSave(time);
    playHaptic('success');
  }

  return (
    <>
      <Row role="radiogroup" gap={0} justify="space-between">
        {listLocalDates(getLocalDate(now), DAYS_PER_WEEK).map((date) => (
          <DayButton
            key={date}
            date={date}
            kind="date"
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </Row>
      <View style={commonStyles.centered}>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel="Time"
          mode="time"
          display="spinner"
          onChange={(pickedTime) => setTime(combineDateAndTime(selectedDate, pickedTime))}
        />
      </View>
      <Row gap={spacing.md} style={styles.dateRow}>
        <Icon icon={CalendarDays} color="textSecondary" />
        <Text style={commonStyles.fill}>Date</Text>
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel="Date"
          mode="date"
          display="compact"
          minimumDate={dayjs(now).startOf('day').toDate()}
          maximumDate={dayjs(lastDate).endOf('day').toDate()}
          onChange={(pickedDate) => selectDate(getLocalDate(pickedDate))}
        />
      </Row>
      {errorMessage !== null && (
        <Text role="alert" variant="footnote" color="danger" align="center">
          {errorMessage}
        </Text>
      )}
      <Row>
        {secondaryButton}
        <Button label="Save time" isDisabled={errorMessage !== null} onPress={saveTime} style={commonStyles.fill} />
      </Row>
    </>
  );
}

function getErrorMessage(time: Date, now: Date, lastDate: string): string | null {
  if (time <= now) return 'That time has passed. Pick a later one.';
  return getLocalDate(time) > lastDate ? `Pick a day up to ${dayjs(lastDate).format('MMMM D')}.` : null;
}

const styles = StyleSheet.create({ dateRow: { minHeight: MIN_TOUCH_SIZE } });
