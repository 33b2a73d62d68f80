import { buildSegments } from './buildSegments.ts';
import type { Clip, WordsByTakeId } from './Clip.ts';
import { convertMsToFrame, type OutputFrameRange } from './frameTime.ts';
import { listClipWords } from './listClipWords.ts';
import { mapSourceToOutput } from './timeMapping.ts';

export type OutputWord = OutputFrameRange & { text: string; takeId: string; beatIndex: number | null };

/** The words that are heard in the cut, in order. */
export function listOutputWords(clips: readonly Clip[], wordsByTakeId: WordsByTakeId): OutputWord[] {
  const segments = buildSegments(clips);
  return clips.flatMap((clip, clipIndex) => {
    const mapToFrame = (sourceMs: number): number =>
      convertMsToFrame(mapSourceToOutput(segments, { clipIndex, sourceMs }));
    return listClipWords(clip, wordsByTakeId.get(clip.takeId) ?? [])
      .filter((word) => word.rangeIndex === null)
      .map(({ text, beatIndex, startMs, endMs }) => ({
        text,
        beatIndex,
        takeId: clip.takeId,
        startFrame: mapToFrame(startMs),
        endFrame: mapToFrame(endMs),
      }));
  });
}
