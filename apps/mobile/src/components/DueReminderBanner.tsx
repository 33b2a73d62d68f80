import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { StatusBanner } from '../design-system/StatusBanner.tsx';
import type { Reminder } from '../domain/listReminders.ts';
import { openNotificationTarget } from '../operations/notifications/openNotificationTarget.ts';
import { useRuntime } from '../operations/useRuntime.ts';

export function DueReminderBanner({ reminder: { title, body, data } }: { reminder: Reminder }): ReactNode {
  const runtime = useRuntime();
  return (
    <StatusBanner
      severity="neutral"
      icon={BellRing}
      title={title}
      message={body}
      action={{ label: 'Open', onPress: () => openNotificationTarget(runtime, data) }}
    />
  );
}
