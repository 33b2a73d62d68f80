import { formatDuration } from '../../domain/formatDuration.ts';
import { formatPercentage } from './formatPercentage.ts';

/** A time such as "0:11", or a share such as "35%" for a video of unknown length. */
export function formatVideoPosition(positionRatio: number, durationMs: number | null): string {
  return durationMs === null ? formatPercentage(positionRatio) : formatDuration(positionRatio * durationMs);
}
