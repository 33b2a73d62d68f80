import {
  listClipWords,
  type Clip,
  type ClipWord,
  type SourcePosition,
  type TimeRange,
  type WordsByTakeId,
} from '@creator/video-editing';
import type { RangeEntry } from '../timeline/rangeSelection.ts';

/** A paragraph ends at the first sentence end after the minimum, or at the maximum. */
const PARAGRAPH_TOKEN_COUNTS = { min: 16, max: 60 };
const SENTENCE_END_PATTERN = /[.!?。！？؟]$/;

/** A word, or a range that has no word, such as a pause. */
export type TranscriptToken = TimeRange & {
  key: string;
  clip: Clip;
  clipIndex: number;
  word: ClipWord | null;
  /** The range that removes the word, or the wordless range itself. */
  entry: RangeEntry | null;
};

function listClipTokens(clip: Clip, clipIndex: number, wordsByTakeId: WordsByTakeId): TranscriptToken[] {
  const words = listClipWords(clip, wordsByTakeId.get(clip.takeId) ?? []);
  const entries = clip.removedRanges.map((range, rangeIndex) => ({ clip, clipIndex, range, rangeIndex }));
  const removingRangeIndexes = new Set(words.map(({ rangeIndex }) => rangeIndex));

  function isShownAsWords({ range, rangeIndex }: RangeEntry): boolean {
    if (!range.isRestored || range.reason === 'pause') return removingRangeIndexes.has(rangeIndex);
    return words.some(({ startMs, endMs }) => startMs < range.endMs && endMs > range.startMs);
  }

  const wordTokens = words.map((word) => ({
    key: `word-${clipIndex}-${word.wordIndex}`,
    startMs: word.startMs,
    endMs: word.endMs,
    word,
    entry: word.rangeIndex === null ? null : (entries[word.rangeIndex] ?? null),
  }));
  const rangeTokens = entries
    .filter((entry) => !isShownAsWords(entry))
    .map((entry) => ({
      key: `range-${clipIndex}-${entry.range.startMs}`,
      startMs: entry.range.startMs,
      endMs: entry.range.endMs,
      word: null,
      entry,
    }));
  return [...wordTokens, ...rangeTokens]
    .map((token) => ({ ...token, clip, clipIndex }))
    .sort((left, right) => left.startMs - right.startMs);
}

export function buildTranscriptParagraphs(clips: Clip[], wordsByTakeId: WordsByTakeId): TranscriptToken[][] {
  const paragraphs: TranscriptToken[][] = [];
  let hasSentenceEnded = false;
  for (const token of clips.flatMap((clip, clipIndex) => listClipTokens(clip, clipIndex, wordsByTakeId))) {
    const paragraph = paragraphs.at(-1);
    const maxTokenCount = hasSentenceEnded && token.word ? PARAGRAPH_TOKEN_COUNTS.min : PARAGRAPH_TOKEN_COUNTS.max;
    if (paragraph && paragraph.length < maxTokenCount) paragraph.push(token);
    else paragraphs.push([token]);
    if (token.word) hasSentenceEnded = SENTENCE_END_PATTERN.test(token.word.text);
  }
  return paragraphs;
}

/** Returns -1 after the last token. */
export function findParagraphIndex(paragraphs: TranscriptToken[][], { clipIndex, sourceMs }: SourcePosition): number {
  return paragraphs.findIndex((tokens) => {
    const lastToken = tokens.at(-1);
    if (!lastToken) return false;
    return lastToken.clipIndex === clipIndex ? lastToken.endMs > sourceMs : lastToken.clipIndex > clipIndex;
  });
}
