import { useMemo } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { usePermission } from '../../device/system/usePermission.ts';
import { listReminders, type Reminder } from '../../domain/listReminders.ts';
import { useAppState } from '../../store/useAppState.ts';
import { selectReminderSources } from './selectReminderSources.ts';

/** The reminders that are due and that iOS has no permission to show. */
export function useDueReminders(): Reminder[] {
  const now = useCurrentTime();
  const { status } = usePermission('notifications');
  const lacksPermission = status === 'denied' || status === 'undetermined';
  const sources = useAppState(selectReminderSources);
  return useMemo(
    () => (lacksPermission ? listReminders(sources, now).filter(({ firesAt }) => new Date(firesAt) <= now) : []),
    [lacksPermission, sources, now],
  );
}
