import { findPartitionIndex } from '../timeline/findPartitionIndex.ts';
import type { TimeRange } from '../types.ts';

export const getDurationMs = ({ startMs, endMs }: TimeRange): number => endMs - startMs;

export const sumDurationsMs = (ranges: readonly TimeRange[]): number =>
  ranges.reduce((sum, range) => sum + getDurationMs(range), 0);

/** Returns the union of `ranges` in order, joining those at most `maxGapMs` apart. */
export function mergeRanges(ranges: readonly TimeRange[], maxGapMs = 0): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort((left, right) => left.startMs - right.startMs)) {
    const previous = mergedRanges.at(-1);
    if (previous && startMs - previous.endMs <= maxGapMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}

/** Returns those of `ranges`, which are ordered and disjoint, that overlap `bounds`. */
export function findOverlappingRanges<Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange): Range[] {
  if (bounds.endMs <= bounds.startMs) return [];
  return ranges.slice(
    findPartitionIndex(ranges, ({ endMs }) => endMs <= bounds.startMs),
    findPartitionIndex(ranges, ({ startMs }) => startMs < bounds.endMs),
  );
}

/** Returns the parts of `ranges`, which are ordered and disjoint, that lie inside `bounds`. */
export function intersectRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  return findOverlappingRanges(ranges, bounds).map(({ startMs, endMs }) => ({
    startMs: Math.max(startMs, bounds.startMs),
    endMs: Math.min(endMs, bounds.endMs),
  }));
}

/** Returns the parts of `bounds` that `ranges`, which are ordered and disjoint, do not cover. */
export function findGaps(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  const gaps: TimeRange[] = [];
  let startMs = bounds.startMs;
  for (const range of findOverlappingRanges(ranges, bounds)) {
    if (range.startMs > startMs) gaps.push({ startMs, endMs: range.startMs });
    startMs = range.endMs;
  }
  if (startMs < bounds.endMs) gaps.push({ startMs, endMs: bounds.endMs });
  return gaps;
}
