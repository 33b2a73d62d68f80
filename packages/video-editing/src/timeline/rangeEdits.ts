import type { RemovalReason, TimeRange } from '../types.ts';
import type { Clip, ClipRange } from './Clip.ts';
import type { ClipWord } from './listClipWords.ts';

const MIN_RANGE_DURATION_MS = 100;
/** How much of the silence on each side of a word is removed with it. */
const WORD_PADDING_MS = 200;

export type RangeEdge = keyof TimeRange;

export function setRangeRestored(clip: Clip, rangeIndex: number, isRestored: boolean): Clip {
  const removedRanges = clip.removedRanges.map((range, index) =>
    index === rangeIndex ? { ...range, isRestored } : range,
  );
  return { ...clip, removedRanges };
}

export function setReasonRestored(clip: Clip, reason: RemovalReason, isRestored: boolean): Clip {
  const removedRanges = clip.removedRanges.map((range) => (range.reason === reason ? { ...range, isRestored } : range));
  return { ...clip, removedRanges };
}

/** Moves one edge as near to `sourceMs` as the clip, the adjacent ranges and the minimum duration allow. */
export function moveRangeEdge(clip: Clip, rangeIndex: number, edge: RangeEdge, sourceMs: number): Clip {
  const removedRanges = clip.removedRanges.map((range, index, ranges) => {
    if (index !== rangeIndex) return range;
    const minDurationMs = Math.min(MIN_RANGE_DURATION_MS, range.endMs - range.startMs);
    const [minMs, maxMs] =
      edge === 'startMs'
        ? [ranges[index - 1]?.endMs ?? clip.sourceRange.startMs, range.endMs - minDurationMs]
        : [range.startMs + minDurationMs, ranges[index + 1]?.startMs ?? clip.sourceRange.endMs];
    return { ...range, [edge]: Math.min(maxMs, Math.max(minMs, Math.round(sourceMs))) };
  });
  return { ...clip, removedRanges };
}

function subtractRange(range: ClipRange, subtrahend: TimeRange): ClipRange[] {
  return [
    { ...range, endMs: Math.min(range.endMs, subtrahend.startMs) },
    { ...range, startMs: Math.max(range.startMs, subtrahend.endMs) },
  ].filter(({ startMs, endMs }) => startMs < endMs);
}

/** Adds a manual removal. It replaces the restored ranges under it, and leaves existing removals as they are. */
function removeSourceRange(clip: Clip, sourceRange: TimeRange): Clip {
  const startMs = Math.max(sourceRange.startMs, clip.sourceRange.startMs);
  const endMs = Math.min(sourceRange.endMs, clip.sourceRange.endMs);
  if (startMs >= endMs) return clip;

  let addedRanges: ClipRange[] = [{ startMs, endMs, reason: 'manual', isRestored: false }];
  for (const range of clip.removedRanges) {
    if (!range.isRestored) addedRanges = addedRanges.flatMap((addedRange) => subtractRange(addedRange, range));
  }
  const existingRanges = clip.removedRanges.flatMap((range) =>
    range.isRestored ? subtractRange(range, sourceRange) : [range],
  );
  return {
    ...clip,
    removedRanges: [...existingRanges, ...addedRanges].sort((left, right) => left.startMs - right.startMs),
  };
}

/** A word with up to half of the gap on each side, so that removing adjacent words leaves nothing between them. */
function getPaddedWordRange(words: readonly TimeRange[], wordIndex: number): TimeRange {
  const word = words[wordIndex];
  if (!word) throw new RangeError(`wordIndex (${wordIndex}) must be less than words.length (${words.length})`);
  const previousEndMs = words[wordIndex - 1]?.endMs ?? -Infinity;
  const nextStartMs = words[wordIndex + 1]?.startMs ?? Infinity;
  return {
    startMs: Math.max(word.startMs - WORD_PADDING_MS, Math.round((previousEndMs + word.startMs) / 2)),
    endMs: Math.min(word.endMs + WORD_PADDING_MS, Math.round((word.endMs + nextStartMs) / 2)),
  };
}

export function removeWord(clip: Clip, words: readonly TimeRange[], wordIndex: number): Clip {
  return removeSourceRange(clip, getPaddedWordRange(words, wordIndex));
}

/** Takes one word out of the range that removes it. The rest of that range stays removed. */
export function restoreWord(clip: Clip, words: readonly TimeRange[], { wordIndex, rangeIndex }: ClipWord): Clip {
  const wordRange = getPaddedWordRange(words, wordIndex);
  const removedRanges = clip.removedRanges.flatMap((range, index) =>
    index === rangeIndex ? subtractRange(range, wordRange) : [range],
  );
  return { ...clip, removedRanges };
}
