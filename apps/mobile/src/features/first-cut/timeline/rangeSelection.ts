import type { Clip, ClipRange, SourcePosition } from '@creator/video-editing';

const PREROLL_MS = 1500;

export type RangeEntry = { clip: Clip; clipIndex: number; range: ClipRange; rangeIndex: number };

/** Every removed or restored range of a cut, in timeline order. */
export function listRangeEntries(clips: Clip[]): RangeEntry[] {
  return clips.flatMap((clip, clipIndex) =>
    clip.removedRanges.map((range, rangeIndex) => ({ clip, clipIndex, range, rangeIndex })),
  );
}

/** Null when no range is within `maxDistanceMs` of `position`. */
export function findNearestEntryIndex(
  entries: RangeEntry[],
  position: SourcePosition,
  maxDistanceMs: number,
): number | null {
  const distancesMs = entries.map(({ clipIndex, range }) =>
    clipIndex === position.clipIndex
      ? Math.max(0, range.startMs - position.sourceMs, position.sourceMs - range.endMs)
      : Infinity,
  );
  const minDistanceMs = Math.min(...distancesMs);
  return entries.length > 0 && minDistanceMs <= maxDistanceMs ? distancesMs.indexOf(minDistanceMs) : null;
}

/** Where to start playing in order to hear the join that a range makes. */
export function getPrerollPosition({ clipIndex, range }: RangeEntry): SourcePosition {
  return { clipIndex, sourceMs: Math.max(0, range.startMs - PREROLL_MS) };
}
