import type { Clip, RemovalReason } from '@creator/video-editing';

const REMOVAL_REASONS: RemovalReason[] = ['pause', 'filler', 'retake', 'manual'];

export type RemovalSummary = {
  reason: RemovalReason;
  /** Includes restored ranges. */
  rangeCount: number;
  removedCount: number;
  removedDurationMs: number;
};

/** One entry for each reason that has a range. */
export function summarizeRemovals(clips: readonly Pick<Clip, 'removedRanges'>[]): RemovalSummary[] {
  const allRanges = clips.flatMap((clip) => clip.removedRanges);
  return REMOVAL_REASONS.map((reason) => {
    const ranges = allRanges.filter((range) => range.reason === reason);
    const removedRanges = ranges.filter((range) => !range.isRestored);
    const removedDurationMs = removedRanges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
    return { reason, rangeCount: ranges.length, removedCount: removedRanges.length, removedDurationMs };
  }).filter(({ rangeCount }) => rangeCount > 0);
}
