import { getDurationMs, intersectRanges } from '../speech-detection/timeRanges.ts';
import type { AlignedWord, TimeRange } from '../types.ts';
import type { Clip, ClipRange } from './Clip.ts';
import { listClipWords } from './listClipWords.ts';

export type BeatReplacement = {
  beatIndex: number;
  clip: Clip;
  /** Whether the unscripted words around the beat are a failed attempt at it. Otherwise they stay, as ad-libs. */
  shouldReplaceUnscripted: boolean;
};

/** `replacedClips` are the parts of the original that `clips` leave out. */
type SplicedClips = { clips: Clip[]; replacedClips: Clip[] };

/** Returns the indexes of the beat's first word and of the word after its last. They are equal for a skipped beat. */
function findBeatSpan(words: AlignedWord[], { beatIndex, shouldReplaceUnscripted }: BeatReplacement): [number, number] {
  const findIndexFrom = (startIndex: number, isMatch: (wordBeatIndex: number) => boolean): number => {
    const offset = words.slice(startIndex).findIndex((word) => word.beatIndex !== null && isMatch(word.beatIndex));
    return offset < 0 ? words.length : startIndex + offset;
  };
  const isHeard = words.some((word) => word.beatIndex === beatIndex);
  const firstIndex = findIndexFrom(0, (candidate) => (isHeard ? candidate === beatIndex : candidate > beatIndex));
  const nextBeatStartIndex = findIndexFrom(firstIndex, (candidate) => candidate !== beatIndex);
  const skipBackOverUnscripted = (index: number): number =>
    words.slice(0, index).findLastIndex((word) => word.beatIndex !== null) + 1;

  if (shouldReplaceUnscripted) return [skipBackOverUnscripted(firstIndex), nextBeatStartIndex];
  return [firstIndex, Math.max(firstIndex, skipBackOverUnscripted(nextBeatStartIndex))];
}

/** The middle of the longest removal before `words[index]`, where there is one: the recognizer may have omitted a word. */
function findJoinMs(clip: Clip, words: AlignedWord[], index: number): number {
  const previousWord = words[index - 1];
  const word = words[index];
  if (!word) return clip.sourceRange.endMs;
  if (!previousWord) return clip.sourceRange.startMs;
  const gap = { startMs: previousWord.endMs, endMs: word.startMs };
  const [range = gap] = intersectRanges(clip.removedRanges, gap).sort(
    (left, right) => getDurationMs(right) - getDurationMs(left),
  );
  return Math.round((range.startMs + range.endMs) / 2);
}

/** Returns no clip for an empty range. */
function sliceClip({ takeId, removedRanges }: Clip, { startMs, endMs }: TimeRange): Clip[] {
  if (startMs >= endMs) return [];
  const slicedRanges = removedRanges
    .map((range) => ({ ...range, startMs: Math.max(startMs, range.startMs), endMs: Math.min(endMs, range.endMs) }))
    .filter((range) => range.startMs < range.endMs);
  return [{ takeId, sourceRange: { startMs, endMs }, removedRanges: slicedRanges }];
}

/** Puts each replacement where its beat is heard in `originalClip`, or where it belongs if it was skipped. */
export function replaceBeats(
  originalClip: Clip,
  takeWords: readonly AlignedWord[],
  replacements: readonly BeatReplacement[],
): SplicedClips {
  const words = listClipWords(originalClip, takeWords).filter(({ rangeIndex }) => rangeIndex === null);
  const placements = replacements
    .map((replacement) => {
      const [startIndex, endIndex] = findBeatSpan(words, replacement);
      const startMs = findJoinMs(originalClip, words, startIndex);
      return { ...replacement, startMs, endMs: findJoinMs(originalClip, words, endIndex) };
    })
    .sort((left, right) => left.startMs - right.startMs || left.beatIndex - right.beatIndex);

  const clips: Clip[] = [];
  const replacedClips: Clip[] = [];
  let positionMs = originalClip.sourceRange.startMs;
  for (const { clip, startMs, endMs } of placements) {
    clips.push(...sliceClip(originalClip, { startMs: positionMs, endMs: startMs }), clip);
    replacedClips.push(...sliceClip(originalClip, { startMs: Math.max(positionMs, startMs), endMs }));
    positionMs = Math.max(positionMs, endMs);
  }
  clips.push(...sliceClip(originalClip, { startMs: positionMs, endMs: originalClip.sourceRange.endMs }));
  return { clips, replacedClips };
}

/** A range that slicing divided becomes one again. */
function concatenateRanges(earlierRanges: ClipRange[], laterRanges: ClipRange[]): ClipRange[] {
  const last = earlierRanges.at(-1);
  const [first, ...otherRanges] = laterRanges;
  const isDivided =
    first && last?.endMs === first.startMs && last.reason === first.reason && last.isRestored === first.isRestored;
  if (!isDivided) return [...earlierRanges, ...laterRanges];
  return [...earlierRanges.slice(0, -1), { ...last, endMs: first.endMs }, ...otherRanges];
}

/** Reassembles the original from its `parts` after `replaceBeats`, with the edits made to them since. */
export function joinClips(parts: readonly Clip[]): Clip {
  return [...parts]
    .sort((left, right) => left.sourceRange.startMs - right.sourceRange.startMs)
    .reduce((joinedClip, part) => ({
      takeId: joinedClip.takeId,
      sourceRange: { startMs: joinedClip.sourceRange.startMs, endMs: part.sourceRange.endMs },
      removedRanges: concatenateRanges(joinedClip.removedRanges, part.removedRanges),
    }));
}
