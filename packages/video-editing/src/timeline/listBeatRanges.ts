import type { OutputFrameRange } from './frameTime.ts';
import type { OutputWord } from './listOutputWords.ts';

/** `beatIndex` refers to the script version that the take was filmed with. */
type OutputBeatRange = OutputFrameRange & { takeId: string; beatIndex: number };

/** When each beat is spoken, from its first heard word to its last. A beat that is not heard has no range. */
export function listBeatRanges(words: readonly OutputWord[]): OutputBeatRange[] {
  const ranges: OutputBeatRange[] = [];
  for (const { takeId, beatIndex, startFrame, endFrame } of words) {
    if (beatIndex === null) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.takeId === takeId && lastRange.beatIndex === beatIndex) lastRange.endFrame = endFrame;
    else ranges.push({ takeId, beatIndex, startFrame: Math.max(startFrame, lastRange?.endFrame ?? 0), endFrame });
  }
  return ranges.filter(({ startFrame, endFrame }) => startFrame < endFrame);
}
