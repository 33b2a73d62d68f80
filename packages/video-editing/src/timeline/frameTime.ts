import { OUTPUT_FRAME_RATE } from '../RenderPlan.ts';
import { findPartitionIndex } from './findPartitionIndex.ts';

/** In output frames; `endFrame` is exclusive. */
export type OutputFrameRange = { startFrame: number; endFrame: number };

/** Rounds to the nearest frame boundary. */
export function convertMsToFrame(timeMs: number): number {
  return Math.round((timeMs * OUTPUT_FRAME_RATE) / 1000);
}

/** The result can be fractional. */
export function convertFrameToMs(frame: number): number {
  return (frame * 1000) / OUTPUT_FRAME_RATE;
}

/** `ranges` must be ordered and must not overlap. */
export function findRangeAtFrame<Range extends OutputFrameRange>(
  ranges: readonly Range[],
  frame: number,
): Range | null {
  const range = ranges[findPartitionIndex(ranges, ({ endFrame }) => endFrame <= frame)];
  return range && range.startFrame <= frame ? range : null;
}
