import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../device/useServices.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import { OverlayLabel } from './OverlayLabel.tsx';

const REFRESH_INTERVAL_MS = 200;
const LIMIT_WARNING_MS = 20_000;

/** The elapsed time, or the remaining time when the limit is near. */
export function RecordingTimer({ startTimeMs, limitMs }: { startTimeMs: number; limitMs: number }): ReactNode {
  const { clock } = useServices();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      setElapsedSeconds(Math.floor((clock.getCurrentTime().getTime() - startTimeMs) / 1000));
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, startTimeMs]);

  const remainingMs = Math.max(0, limitMs - elapsedSeconds * 1000);
  if (remainingMs <= LIMIT_WARNING_MS) {
    return <OverlayLabel hasRecordDot color="warning" label={`${formatDuration(remainingMs)} left`} />;
  }
  return <OverlayLabel hasRecordDot label={formatDuration(elapsedSeconds * 1000)} />;
}
