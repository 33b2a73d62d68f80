import type { AlignedWord, TimeRange } from '../types.ts';
import type { Clip } from './Clip.ts';
import { findPartitionIndex } from './findPartitionIndex.ts';

export type ClipWord = AlignedWord & {
  /** The index in the take's words. */
  wordIndex: number;
  /** The index in `removedRanges` of the range that removes the word; null for a word that is heard. */
  rangeIndex: number | null;
};

/** Recognizers stretch a word over the silence beside it, so a pause removes a word only when nothing of it remains. */
function findRemovingRangeIndex({ removedRanges }: Clip, word: TimeRange): number | null {
  const startIndex = findPartitionIndex(removedRanges, (range) => range.endMs <= word.startMs);
  const endIndex = findPartitionIndex(removedRanges, (range) => range.startMs < word.endMs);
  let keptMs = word.endMs - word.startMs;
  let removedSpeechMs = 0;
  let rangeIndex: number | null = null;
  let longestOverlapMs = -1;

  for (const [offset, range] of removedRanges.slice(startIndex, endIndex).entries()) {
    if (range.isRestored) continue;
    const overlapMs = Math.min(range.endMs, word.endMs) - Math.max(range.startMs, word.startMs);
    const speechOverlapMs = range.reason === 'pause' ? 0 : overlapMs;
    keptMs -= overlapMs;
    removedSpeechMs += speechOverlapMs;
    if (speechOverlapMs > longestOverlapMs) {
      longestOverlapMs = speechOverlapMs;
      rangeIndex = startIndex + offset;
    }
  }
  return keptMs > removedSpeechMs ? null : rangeIndex;
}

/** The take's words that are inside the clip, whether heard or removed. */
export function listClipWords(clip: Clip, takeWords: readonly AlignedWord[]): ClipWord[] {
  return takeWords.flatMap((word, wordIndex) => {
    const middleMs = (word.startMs + word.endMs) / 2;
    const isInClip = middleMs >= clip.sourceRange.startMs && middleMs < clip.sourceRange.endMs;
    return isInClip ? [{ ...word, wordIndex, rangeIndex: findRemovingRangeIndex(clip, word) }] : [];
  });
}
