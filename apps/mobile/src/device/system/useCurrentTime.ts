import { useEffect, useState } from 'react';
import { useServices } from '../useServices.ts';

const REFRESH_INTERVAL_MS = 60_000;

/** The time for rendering. It advances every minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(clock.getCurrentTime);

  useEffect(() => {
    const refreshTime = (): void => {
      setNow(clock.getCurrentTime());
    };
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribeToForeground(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, appState]);

  return now;
}
