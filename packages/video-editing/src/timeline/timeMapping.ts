import { countOutputFrames, type CutSegment } from './buildSegments.ts';
import { findPartitionIndex } from './findPartitionIndex.ts';
import { convertFrameToMs } from './frameTime.ts';

/** A time in the take of one clip. Two clips can use the same take, so the clip is part of the position. */
export type SourcePosition = { clipIndex: number; sourceMs: number };

/** An `outputMs` outside the cut maps to its start or its end. */
export function mapOutputToSource(segments: readonly CutSegment[], outputMs: number): SourcePosition {
  const nextIndex = findPartitionIndex(segments, (segment) => convertFrameToMs(segment.outputStartFrame) <= outputMs);
  const segment = segments[Math.max(0, nextIndex - 1)];
  if (!segment) throw new RangeError('segments must not be empty');
  const offsetMs = Math.max(0, outputMs - convertFrameToMs(segment.outputStartFrame));
  return {
    clipIndex: segment.clipIndex,
    sourceMs: convertFrameToMs(segment.sourceStartFrame) + Math.min(offsetMs, convertFrameToMs(segment.frameCount)),
  };
}

/** Returns output milliseconds. A removed position maps to the join that replaces it. */
export function mapSourceToOutput(segments: readonly CutSegment[], { clipIndex, sourceMs }: SourcePosition): number {
  const index = findPartitionIndex(segments, (segment) =>
    segment.clipIndex === clipIndex
      ? convertFrameToMs(segment.sourceStartFrame + segment.frameCount) <= sourceMs
      : segment.clipIndex < clipIndex,
  );
  const segment = segments[index];
  if (!segment) return convertFrameToMs(countOutputFrames(segments));
  const offsetMs = segment.clipIndex === clipIndex ? sourceMs - convertFrameToMs(segment.sourceStartFrame) : 0;
  return convertFrameToMs(segment.outputStartFrame) + Math.max(0, offsetMs);
}
