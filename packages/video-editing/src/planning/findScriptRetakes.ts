import type { ScriptAlignment } from '../alignment/alignScript.ts';
import { MAX_MISMATCH_WORD_COUNT } from '../alignment/createPathSearch.ts';
import { listAttempts, type Attempt } from './listAttempts.ts';
import { isPhraseBoundary, type Transcript, type WordSpan } from './parseTranscript.ts';

/** A complete attempt is replaced only by one that repeats more than this share of it; less may be a variation. */
const MIN_REPEATED_SHARE = 0.8;
/** An unfinished attempt with no more than this share of script words is an ad-lib that starts like the script. */
const MIN_SCRIPTED_SHARE = 0.6;
const MIN_MID_SENTENCE_MATCH_COUNT = 3;

/** A long lead-in means that the attempt only quotes the script inside another phrase. */
const isQuotation = ({ leadIn }: Attempt): boolean => leadIn.endIndex - leadIn.startIndex > MAX_MISMATCH_WORD_COUNT;

/** A tie between two unfinished attempts is undecided: the recognizer may have omitted the last word of either. */
const reachesAsFarAs = (attempt: Attempt, other: Attempt): boolean =>
  attempt.isComplete || attempt.reachedScriptIndex > other.reachedScriptIndex;

/** Returns all words of `attempt`. A lead-in that may belong to the speech before it stays. */
function getWordSpan(attempt: Attempt, transcript: Transcript): WordSpan {
  const { leadIn, tail } = attempt;
  const includesLeadIn = !isQuotation(attempt) && isPhraseBoundary(transcript, leadIn.startIndex);
  return { startIndex: includesLeadIn ? leadIn.startIndex : leadIn.endIndex, endIndex: tail.endIndex };
}

/** Returns the script index from which `attempt` reads its sentence again, or null if it is no restart. */
function findRestartIndex(attempt: Attempt): number | null {
  const { leadIn, matches, sentenceStartIndex, startScriptIndex } = attempt;
  if (isQuotation(attempt)) return null;
  const hasLeadIn = leadIn.endIndex > leadIn.startIndex;
  if (startScriptIndex <= sentenceStartIndex + (hasLeadIn ? 1 : 0)) return sentenceStartIndex;
  return !hasLeadIn && matches.length >= MIN_MID_SENTENCE_MATCH_COUNT ? startScriptIndex : null;
}

/** Returns the words of `earlier` that `later` says again, or null if `later` cannot take their place. */
function findReplacedSpan(earlier: Attempt, later: Attempt, transcript: Transcript): WordSpan | null {
  const restartIndex = findRestartIndex(later);
  if (restartIndex === null || !reachesAsFarAs(later, earlier)) return null;
  const matches = earlier.matches.filter(({ startScriptIndex }) => startScriptIndex >= restartIndex);
  const [firstMatch] = matches;
  if (!firstMatch || firstMatch.startScriptIndex > restartIndex + MAX_MISMATCH_WORD_COUNT) return null;

  const laterScriptIndexes = new Set(later.matches.map(({ startScriptIndex }) => startScriptIndex));
  const repeatedShare =
    matches.filter(({ startScriptIndex }) => laterScriptIndexes.has(startScriptIndex)).length / matches.length;
  const spokenCount =
    (earlier.tail.hasCorrection ? earlier.endWordIndex : earlier.tail.endIndex) - firstMatch.startWordIndex;
  const isAdLib = matches.length / spokenCount <= MIN_SCRIPTED_SHARE;
  const isVariation = earlier.isComplete && !earlier.tail.hasCorrection && repeatedShare <= MIN_REPEATED_SHARE;
  if (isAdLib || isVariation) return null;

  const span = getWordSpan(earlier, transcript);
  return firstMatch === earlier.matches[0] ? span : { ...span, startIndex: firstMatch.startWordIndex };
}

/**
 * Going backward, compares each attempt with the next kept attempt of its sentence. Only earlier sentences may lie
 * between the two, as after a restart from the top, so a removal never reorders the script.
 */
function discardReplacedAttempts(
  attempts: Attempt[],
  transcript: Transcript,
): { keptAttempts: Attempt[]; replacedSpans: WordSpan[] } {
  const keptAttempts: Attempt[] = [];
  const replacedSpans: WordSpan[] = [];
  for (const attempt of [...attempts].reverse()) {
    const later = keptAttempts.find(({ sentenceStartIndex }) => sentenceStartIndex >= attempt.sentenceStartIndex);
    const span =
      later?.sentenceStartIndex === attempt.sentenceStartIndex ? findReplacedSpan(attempt, later, transcript) : null;
    if (!later || !span) {
      keptAttempts.unshift(attempt);
      continue;
    }
    replacedSpans.push(span);
    // After a restart in mid-sentence, the rest of `attempt` and `later` form one reading.
    later.matches.unshift(...attempt.matches.filter(({ startWordIndex }) => startWordIndex < span.startIndex));
    later.startScriptIndex = later.matches[0]?.startScriptIndex ?? later.startScriptIndex;
  }
  return { keptAttempts, replacedSpans };
}

/** Returns each rereading that breaks off, with the sentences that lead up to it, where an earlier reading is kept. */
function findAbandonedAttempts(attempts: Attempt[]): Attempt[] {
  const abandonedAttempts: Attempt[] = [];
  for (const [index, attempt] of [...attempts.entries()].reverse()) {
    const next = attempts[index + 1];
    const breaksOff = attempt.isComplete
      ? next === abandonedAttempts.at(-1) && next?.sentenceStartIndex === attempt.reachedScriptIndex
      : attempt.isInterrupted;
    const coversAttempt = (earlier: Attempt): boolean =>
      earlier.sentenceStartIndex === attempt.sentenceStartIndex &&
      earlier.startScriptIndex <= attempt.startScriptIndex + 1 &&
      reachesAsFarAs(earlier, attempt);
    if (breaksOff && findRestartIndex(attempt) !== null && attempts.slice(0, index).some(coversAttempt)) {
      abandonedAttempts.push(attempt);
    }
  }
  return abandonedAttempts;
}

/** Where a sentence of the script is read more than once, returns every attempt but the last complete one. */
export function findScriptRetakes(transcript: Transcript, alignment: ScriptAlignment): WordSpan[] {
  const { keptAttempts, replacedSpans } = discardReplacedAttempts(listAttempts(transcript, alignment), transcript);
  const abandonedAttempts = findAbandonedAttempts(keptAttempts);
  return [...replacedSpans, ...abandonedAttempts.map((attempt) => getWordSpan(attempt, transcript))];
}
