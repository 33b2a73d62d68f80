import type { Clip } from './Clip.ts';
import { convertFrameToMs, convertMsToFrame } from './frameTime.ts';

/** Anything shorter between two removals would show as a flash. */
const MIN_SEGMENT_FRAME_COUNT = 3;

/** An uninterrupted run of a take's frames in the output. */
export type CutSegment = {
  clipIndex: number;
  takeId: string;
  sourceStartFrame: number;
  outputStartFrame: number;
  frameCount: number;
};

function buildKeptSegments(clips: readonly Clip[], minFrameCount: number): CutSegment[] {
  const segments: CutSegment[] = [];
  for (const [clipIndex, { takeId, sourceRange, removedRanges }] of clips.entries()) {
    const clipEnd = { startMs: sourceRange.endMs, endMs: sourceRange.endMs };
    let sourceStartFrame = convertMsToFrame(sourceRange.startMs);
    for (const range of [...removedRanges.filter(({ isRestored }) => !isRestored), clipEnd]) {
      const frameCount = convertMsToFrame(range.startMs) - sourceStartFrame;
      if (frameCount >= minFrameCount) {
        segments.push({
          clipIndex,
          takeId,
          sourceStartFrame,
          frameCount,
          outputStartFrame: countOutputFrames(segments),
        });
      }
      sourceStartFrame = convertMsToFrame(range.endMs);
    }
  }
  return segments;
}

/** The clips back to back, with nothing removed. */
export function buildOriginalSegments(clips: readonly Clip[]): CutSegment[] {
  return buildKeptSegments(
    clips.map((clip) => ({ ...clip, removedRanges: [] })),
    1,
  );
}

export function isEverythingRemoved(clips: readonly Clip[]): boolean {
  return buildKeptSegments(clips, MIN_SEGMENT_FRAME_COUNT).length === 0;
}

/** What remains of the clips, in whole frames. Removals that would leave nothing are ignored. */
export function buildSegments(clips: readonly Clip[]): CutSegment[] {
  const segments = buildKeptSegments(clips, MIN_SEGMENT_FRAME_COUNT);
  return segments.length > 0 ? segments : buildOriginalSegments(clips);
}

export function countOutputFrames(segments: readonly CutSegment[]): number {
  const lastSegment = segments.at(-1);
  return lastSegment ? lastSegment.outputStartFrame + lastSegment.frameCount : 0;
}

export function calculateOutputDurationMs(segments: readonly CutSegment[]): number {
  return Math.round(convertFrameToMs(countOutputFrames(segments)));
}
