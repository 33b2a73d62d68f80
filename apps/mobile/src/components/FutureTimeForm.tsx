import dayjs from 'dayjs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/Button.tsx';
import { commonStyles } from '../design-system/commonStyles.ts';
import { ErrorText } from '../design-system/ErrorText.tsx';
import { Icon } from '../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useIsCompactHeight } from '../design-system/useIsCompactHeight.ts';
import { useCurrentTime } from '../device/system/useCurrentTime.ts';
import { useServices } from '../device/useServices.ts';
import { addDays, combineDateAndTime, DAYS_PER_WEEK, getLocalDate, listLocalDates } from '../domain/localDate.ts';
import type { NotificationSettings } from '../domain/notificationSettings.ts';
import { findScheduleProblem, getLatestScheduleTime } from '../domain/postTime.ts';
import { requestNotificationPermission } from '../operations/notifications/requestNotificationPermission.ts';
import { DayButton } from './DayButton.tsx';
import { NotificationPermissionBanner } from './NotificationPermissionBanner.tsx';
import { ReminderRow } from './ReminderRow.tsx';

type FutureTimeFormProps = {
  initialTime: Date;
  /** The setting that decides whether the chosen time gets a reminder. */
  reminderSettingName: keyof NotificationSettings;
  onSave: (time: Date) => void;
  /** Shown before the save button. */
  secondaryButton?: ReactNode;
};

/** The content of a sheet that chooses a day and a time after now. The first save asks to send notifications. */
export function FutureTimeForm({
  initialTime,
  reminderSettingName,
  onSave,
  secondaryButton,
}: FutureTimeFormProps): ReactNode {
  const services = useServices();
  const { DateTimePicker, playHaptic } = services;
  const { colors, colorScheme } = useTheme();
  // On a short screen, the wheel's 216 points would push the save button out of the sheet.
  const hasTimeWheel = !useIsCompactHeight();
  const now = useCurrentTime();
  const [time, setTime] = useState(initialTime);
  const selectedDate = getLocalDate(time);
  const lastDate = getLocalDate(getLatestScheduleTime(now));
  const errorMessage = findScheduleProblem(time.toISOString(), now);
  const pickerProps = { colorScheme, accentColor: colors.accentText, value: time };

  function selectDate(date: string): void {
    setTime(combineDateAndTime(date, time));
  }

  function saveTime(): void {
    onSave(time);
    playHaptic('success');
    requestNotificationPermission({ services });
  }

  const timePicker = (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel="Time"
      mode="time"
      display={hasTimeWheel ? 'spinner' : 'compact'}
      onChange={(pickedTime) => setTime(combineDateAndTime(selectedDate, pickedTime))}
    />
  );

  return (
    <>
      <Row role="radiogroup" gap={0} justify="space-between">
        {listNearbyDates(selectedDate, getLocalDate(now)).map((date) => (
          <DayButton
            key={date}
            date={date}
            kind="date"
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </Row>
      {hasTimeWheel && <View style={commonStyles.centered}>{timePicker}</View>}
      <View>
        {!hasTimeWheel && (
          <Row gap={spacing.md} style={styles.pickerRow}>
            <Icon icon={Clock} color="textSecondary" />
            <Text style={commonStyles.fill}>Time</Text>
            {timePicker}
          </Row>
        )}
        <Row gap={spacing.md} style={styles.pickerRow}>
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
        <ReminderRow eventTime={time} now={now} settingName={reminderSettingName} />
      </View>
      <NotificationPermissionBanner />
      {errorMessage !== null && <ErrorText align="center">{errorMessage}</ErrorText>}
      <Row>
        {secondaryButton}
        <Button label="Save time" isDisabled={errorMessage !== null} onPress={saveTime} style={commonStyles.fill} />
      </Row>
    </>
  );
}

/** Of the seven-day spans that start at `today`, the one that contains `selectedDate`. */
function listNearbyDates(selectedDate: string, today: string): string[] {
  const weekOffset = Math.max(0, dayjs(selectedDate).diff(today, 'week'));
  return listLocalDates(addDays(today, weekOffset * DAYS_PER_WEEK), DAYS_PER_WEEK);
}

const styles = StyleSheet.create({ pickerRow: { minHeight: MIN_TOUCH_SIZE } });
