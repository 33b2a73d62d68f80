import type { ScriptAlignment } from '../alignment/alignScript.ts';
import { MAX_MISMATCH_WORD_COUNT } from '../alignment/createPathSearch.ts';
import { groupIntoPassages, type Passage } from '../alignment/groupIntoPassages.ts';
import { isSentenceBoundary, type ScriptWord } from '../alignment/parseScript.ts';
import {
  findPhraseEnd,
  findPhraseStart,
  isCorrection,
  isInterruption,
  MAX_CORRECTION_WORD_COUNT,
  type Transcript,
  type WordSpan,
} from './parseTranscript.ts';

type Tail = WordSpan & { hasCorrection: boolean };

/** One reading of a sentence of the script, or of a part of one. */
export type Attempt = Passage & {
  sentenceStartIndex: number;
  /** The unscripted words before the first match in its phrase: "okay so", or a misheard first word. */
  leadIn: WordSpan;
  /** The unscripted words after the last match in its phrase, and any correction that follows them. */
  tail: Tail;
  /** Whether the tail is empty, a cut-off word or a correction. */
  isInterrupted: boolean;
  /** `endScriptIndex`, advanced over misheard last words. */
  reachedScriptIndex: number;
  /** Whether it reaches the end of its sentence. */
  isComplete: boolean;
};

function findLeadIn({ startWordIndex }: Passage, minIndex: number, transcript: Transcript): WordSpan {
  const leadIn = { startIndex: findPhraseStart(transcript, startWordIndex, minIndex), endIndex: startWordIndex };
  // A correction belongs to the tail of the previous attempt.
  return isCorrection(transcript, leadIn) ? { ...leadIn, startIndex: startWordIndex } : leadIn;
}

function findTail({ endWordIndex }: Passage, maxIndex: number, transcript: Transcript): Tail {
  const restOfPhrase = { startIndex: endWordIndex, endIndex: findPhraseEnd(transcript, endWordIndex, maxIndex) };
  let tail = { ...restOfPhrase, hasCorrection: isCorrection(transcript, restOfPhrase) };
  let startIndex = tail.endIndex;
  while (startIndex < Math.min(maxIndex, endWordIndex + MAX_CORRECTION_WORD_COUNT)) {
    const endIndex = findPhraseEnd(transcript, startIndex + 1, maxIndex);
    if (isCorrection(transcript, { startIndex, endIndex })) tail = { ...tail, endIndex, hasCorrection: true };
    startIndex = endIndex;
  }
  return tail;
}

function skipMisheardWords(scriptIndex: number, wordCount: number, scriptWords: ScriptWord[]): number {
  if (wordCount > MAX_MISMATCH_WORD_COUNT) return scriptIndex;
  let index = scriptIndex;
  while (index < scriptIndex + wordCount && !isSentenceBoundary(scriptWords, index)) index++;
  return index;
}

/** An attempt ends where the speaker goes back, or goes on to another sentence. */
export function listAttempts(transcript: Transcript, { matches, scriptWords }: ScriptAlignment): Attempt[] {
  const getSentenceStart = (scriptIndex: number): number => scriptWords[scriptIndex]?.sentenceStartIndex ?? 0;
  const passages = groupIntoPassages(
    matches,
    (previous, { startScriptIndex }) =>
      startScriptIndex >= previous.endScriptIndex &&
      getSentenceStart(startScriptIndex) === getSentenceStart(previous.startScriptIndex),
  );
  return passages.map((passage, index) => {
    const tail = findTail(passage, passages[index + 1]?.startWordIndex ?? transcript.words.length, transcript);
    const isInterrupted =
      tail.hasCorrection || isInterruption(transcript, tail, scriptWords[passage.endScriptIndex]?.key);
    const misheardCount = isInterrupted ? 0 : tail.endIndex - tail.startIndex;
    const reachedScriptIndex = skipMisheardWords(passage.endScriptIndex, misheardCount, scriptWords);
    return {
      ...passage,
      sentenceStartIndex: getSentenceStart(passage.startScriptIndex),
      leadIn: findLeadIn(passage, passages[index - 1]?.endWordIndex ?? 0, transcript),
      tail,
      isInterrupted,
      reachedScriptIndex,
      isComplete: isSentenceBoundary(scriptWords, reachedScriptIndex),
    };
  });
}
