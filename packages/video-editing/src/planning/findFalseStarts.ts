import type { ScriptAlignment } from '../alignment/alignScript.ts';
import { isCorrection, isInterruption, isPhraseBoundary, type Transcript, type WordSpan } from './parseTranscript.ts';

const MIN_REPEATED_WORD_COUNT = 3;
/** A shorter phrase that is said twice in full is emphasis: "Never give up. Never give up." */
const MIN_DUPLICATE_WORD_COUNT = 5;
const MAX_ATTEMPT_WORD_COUNT = 40;

function countRepeatedWords({ words }: Transcript, { startIndex, endIndex }: WordSpan, restartIndex: number): number {
  let count = 0;
  while (startIndex + count < endIndex && words[startIndex + count]?.key === words[restartIndex + count]?.key) count++;
  return count;
}

/** Tells whether the words from `restartIndex` on say all of `span` again, so that removing it loses nothing. */
function isFalseStart(transcript: Transcript, span: WordSpan, restartIndex: number): boolean {
  const repeatedCount = countRepeatedWords(transcript, span, restartIndex);
  if (repeatedCount < MIN_REPEATED_WORD_COUNT) return false;
  const tail = { startIndex: span.startIndex + repeatedCount, endIndex: span.endIndex };
  if (isCorrection(transcript, tail)) return true;
  const repetitionEndIndex = restartIndex + repeatedCount;
  return (
    isInterruption(transcript, tail, transcript.words[repetitionEndIndex]?.key) &&
    (repeatedCount >= MIN_DUPLICATE_WORD_COUNT || !isPhraseBoundary(transcript, repetitionEndIndex))
  );
}

/** Returns the false starts in speech that has no script: a whole take without one, or an ad-lib. */
export function findFalseStarts(transcript: Transcript, { matches }: ScriptAlignment): WordSpan[] {
  const { words } = transcript;
  const scriptedIndexes = new Set(matches.map(({ startWordIndex }) => startWordIndex));
  const falseStarts: WordSpan[] = [];
  // Going backward, each false start of a series is compared with the attempt that is kept.
  const restartIndexesByStartIndex = new Map<number, number>();
  for (let startIndex = words.length - 1; startIndex >= 0; startIndex--) {
    if (!isPhraseBoundary(transcript, startIndex) || scriptedIndexes.has(startIndex)) continue;
    for (let endIndex = startIndex + 1; endIndex <= startIndex + MAX_ATTEMPT_WORD_COUNT; endIndex++) {
      if (words[endIndex]?.key !== words[startIndex]?.key) continue;
      const restartIndex = restartIndexesByStartIndex.get(endIndex) ?? endIndex;
      if (isFalseStart(transcript, { startIndex, endIndex }, restartIndex)) {
        falseStarts.push({ startIndex, endIndex });
        restartIndexesByStartIndex.set(startIndex, restartIndex);
        break;
      }
    }
  }
  return falseStarts.reverse();
}
