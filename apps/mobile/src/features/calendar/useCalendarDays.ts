import { useMemo } from 'react';
import { buildCalendarDays, type CalendarDay, type DateRange } from '../../domain/buildCalendarDays.ts';
import { useAppState } from '../../store/useAppState.ts';
import { selectCalendarSources } from './selectCalendarSources.ts';

/** The active brand's days. */
export function useCalendarDays({ startDate, dayCount }: DateRange, today: string): CalendarDay[] {
  const appState = useAppState((state) => state);
  return useMemo(
    () => buildCalendarDays(selectCalendarSources(appState, today), { startDate, dayCount }),
    [appState, today, startDate, dayCount],
  );
}
