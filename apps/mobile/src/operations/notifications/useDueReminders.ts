import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { usePermission } from '../../device/system/usePermission.ts';
import type { Reminder } from '../../domain/listReminders.ts';
import { useAppState } from '../../store/useAppState.ts';
import { selectReminders } from './syncReminders.ts';

/** The reminders that are due and that iOS has no permission to show. Empty while the screen is not focused. */
export function useDueReminders(): Reminder[] {
  const now = useCurrentTime();
  const { status } = usePermission('notifications');
  const isActive = useIsFocused() && (status === 'denied' || status === 'undetermined');
  const activeState = useAppState((state) => (isActive ? state : null));
  return useMemo(
    () => (activeState ? selectReminders(activeState, now).filter(({ firesAt }) => new Date(firesAt) <= now) : []),
    [activeState, now],
  );
}
