import { formatDuration } from '../../domain/formatDuration.ts';

/** Rounds down, as the review page does. */
export function formatCommentTime(outputMs: number): string {
  return formatDuration(outputMs - (outputMs % 1000));
}
