import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { formatClockTime } from '../domain/clockTime.ts';
import { getReminderTime } from '../domain/listReminders.ts';
import type { NotificationSettings } from '../domain/notificationSettings.ts';
import { useAppState } from '../store/useAppState.ts';

type ReminderRowProps = { eventTime: Date; now: Date; settingName: keyof NotificationSettings };

/** When the reminder of an event fires, or why there is none. */
export function ReminderRow({ eventTime, now, settingName }: ReminderRowProps): ReactNode {
  const isEnabled = useAppState((state) => state.notificationSettings[settingName]);
  const reminderTime = getReminderTime(eventTime);
  const timeText = reminderTime > now ? formatClockTime(reminderTime) : 'Too soon for one';
  return (
    <Row accessible gap={spacing.md} style={styles.row}>
      <Icon icon={isEnabled ? Bell : BellOff} color="textSecondary" />
      <Text style={commonStyles.fill}>Reminder</Text>
      <Text color="textSecondary">{isEnabled ? timeText : 'Off'}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MIN_TOUCH_SIZE } });
