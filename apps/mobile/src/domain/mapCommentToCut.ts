import {
  buildSegments,
  convertFrameToMs,
  convertMsToFrame,
  countOutputFrames,
  listBeatRanges,
  listOutputWords,
  mapOutputToSource,
  mapSourceToOutput,
  type Clip,
  type SourcePosition,
  type WordsByTakeId,
} from '@creator/video-editing';

export type CutContent = { clips: Clip[]; wordsByTakeId: WordsByTakeId };

/** Where the moment of a comment is in the current cut. */
export type CommentLocation = {
  /** A `removed` moment is located at the join that replaces it, and a `replaced` one at the start of its beat. */
  status: 'kept' | 'removed' | 'replaced';
  position: SourcePosition;
  outputMs: number;
  /** The beat that the reviewer heard; null for a video without a transcript. */
  beatIndex: number | null;
};

/** Maps a time in the shared video through source time, which stays the same when the cut is edited afterwards. */
export function mapCommentToCut(
  sharedOutputMs: number,
  sharedCut: CutContent,
  currentCut: CutContent,
): CommentLocation {
  const sharedSegments = buildSegments(sharedCut.clips);
  const currentSegments = buildSegments(currentCut.clips);
  const sharedBeatRanges = listBeatRanges(listOutputWords(sharedCut.clips, sharedCut.wordsByTakeId));
  const currentBeatRanges = listBeatRanges(listOutputWords(currentCut.clips, currentCut.wordsByTakeId));

  const sharedFrame = Math.min(convertMsToFrame(sharedOutputMs), countOutputFrames(sharedSegments) - 1);
  const sharedPosition = mapOutputToSource(sharedSegments, convertFrameToMs(sharedFrame));
  const takeId = sharedCut.clips[sharedPosition.clipIndex]?.takeId;
  const sourceFrame = convertMsToFrame(sharedPosition.sourceMs);
  const beatRange = sharedBeatRanges.findLast(({ startFrame }) => startFrame <= sharedFrame) ?? sharedBeatRanges[0];
  const beatIndex = beatRange?.beatIndex ?? null;
  const buildLocation = (status: CommentLocation['status'], outputMs: number): CommentLocation => ({
    status,
    position: mapOutputToSource(currentSegments, outputMs),
    outputMs: Math.round(outputMs),
    beatIndex,
  });

  const keptSegment = currentSegments.find(
    ({ clipIndex, sourceStartFrame, frameCount }) =>
      currentCut.clips[clipIndex]?.takeId === takeId &&
      sourceStartFrame <= sourceFrame &&
      sourceFrame < sourceStartFrame + frameCount,
  );
  if (keptSegment) {
    const outputFrame = keptSegment.outputStartFrame + sourceFrame - keptSegment.sourceStartFrame;
    return buildLocation('kept', convertFrameToMs(outputFrame));
  }

  const replacement = currentBeatRanges.find((range) => range.beatIndex === beatIndex && range.takeId !== takeId);
  if (replacement) return buildLocation('replaced', convertFrameToMs(replacement.startFrame));

  const { sourceMs } = sharedPosition;
  const clipIndex = currentCut.clips.findLastIndex(
    (clip) => clip.takeId === takeId && clip.sourceRange.startMs <= sourceMs,
  );
  if (clipIndex >= 0) return buildLocation('removed', mapSourceToOutput(currentSegments, { clipIndex, sourceMs }));

  // The cut has neither the take nor the beat any more.
  const nextBeatRange = currentBeatRanges.find((range) => range.beatIndex > (beatIndex ?? 0));
  return buildLocation('removed', convertFrameToMs(nextBeatRange?.startFrame ?? countOutputFrames(currentSegments)));
}
