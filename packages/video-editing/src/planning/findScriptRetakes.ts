import { MAX_MISMATCH_WORD_COUNT, type ScriptAlignment } from '../alignment/alignScript.ts';
import type { WordMatch } from '../alignment/createMatchFinder.ts';
import { groupIntoPassages, type Passage } from '../alignment/groupIntoPassages.ts';
import { isSentenceBoundary, type ScriptWord } from '../alignment/parseScript.ts';
import {
  findPhraseEnd,
  findPhraseStart,
  isCorrection,
  isInterruption,
  type Transcript,
  type WordSpan,
} from './parseTranscript.ts';

type Context = { transcript: Transcript; scriptWords: ScriptWord[] };

/** A finished sentence is replaced only by one that repeats more than this share of it; less may be a variation. */
const MIN_REPEATED_SHARE = 0.8;
/** An unfinished sentence with a smaller share of script words is an ad-lib that happens to start like the script. */
const MIN_SCRIPTED_SHARE = 2 / 3;

/** An attempt ends where the speaker goes back, or breaks off and moves on to another sentence. */
function isSameAttempt(previous: WordMatch, match: WordMatch, { transcript, scriptWords }: Context): boolean {
  const skippedCount = match.startScriptIndex - previous.endScriptIndex;
  const unscriptedSpan = { startIndex: previous.endWordIndex, endIndex: match.startWordIndex };
  const hasMovedOn =
    skippedCount > 0 &&
    isSentenceBoundary(scriptWords, match.startScriptIndex) &&
    isInterruption(transcript, unscriptedSpan, scriptWords[previous.endScriptIndex]?.key);
  return skippedCount >= 0 && !hasMovedOn;
}

/** Includes a short lead-in, such as "okay so" or a misheard first word, but nothing before `minWordIndex`. */
function findSpokenStart(attempt: Passage, minWordIndex: number, transcript: Transcript): number {
  const startIndex = findPhraseStart(transcript, attempt.startWordIndex);
  const isLeadIn =
    startIndex >= minWordIndex &&
    attempt.startWordIndex - startIndex <= MAX_MISMATCH_WORD_COUNT &&
    !isCorrection(transcript, { startIndex, endIndex: attempt.startWordIndex });
  return isLeadIn ? startIndex : attempt.startWordIndex;
}

/** Returns the script index at which `attempt` restarts, or null if it only quotes the script inside another phrase. */
function findRestartIndex(
  attempt: Passage,
  previousEndIndex: number,
  { transcript, scriptWords }: Context,
): number | null {
  const { startWordIndex, startScriptIndex } = attempt;
  const leadInCount = startWordIndex - findPhraseStart(transcript, startWordIndex, previousEndIndex);
  const sentenceStartIndex = scriptWords[startScriptIndex]?.sentenceStartIndex ?? 0;
  if (leadInCount === 0) return startScriptIndex;
  if (leadInCount <= MAX_MISMATCH_WORD_COUNT && startScriptIndex - sentenceStartIndex <= 1) return sentenceStartIndex;
  return isCorrection(transcript, { startIndex: previousEndIndex, endIndex: startWordIndex }) ? startScriptIndex : null;
}

/** Returns the unscripted words that follow `attempt` in its phrase, or all up to `maxEndIndex` if they are a correction. */
function findTail({ endWordIndex }: Passage, maxEndIndex: number, transcript: Transcript): WordSpan {
  const span = { startIndex: endWordIndex, endIndex: maxEndIndex };
  if (isCorrection(transcript, span)) return span;
  return { ...span, endIndex: findPhraseEnd(transcript, endWordIndex, maxEndIndex) };
}

/** Tells whether `later` breaks off before it has repeated all of `earlier`. */
function isAbandoned(
  later: Passage,
  laterTail: WordSpan,
  earlier: Passage,
  { transcript, scriptWords }: Context,
): boolean {
  const { endScriptIndex } = later;
  const isDeliberateRepetition =
    isSentenceBoundary(scriptWords, endScriptIndex) &&
    scriptWords[endScriptIndex - 1]?.beatIndex !== scriptWords[earlier.endScriptIndex - 1]?.beatIndex;
  return (
    endScriptIndex > earlier.startScriptIndex &&
    endScriptIndex < earlier.endScriptIndex &&
    !isDeliberateRepetition &&
    isInterruption(transcript, laterTail, scriptWords[endScriptIndex]?.key)
  );
}

function isReplacedBy(
  earlier: Passage,
  earlierTail: WordSpan,
  later: Passage,
  { transcript, scriptWords }: Context,
): boolean {
  const laterScriptIndexes = new Set(later.matches.map(({ startScriptIndex }) => startScriptIndex));
  const repeatedCount = earlier.matches.filter(({ startScriptIndex }) =>
    laterScriptIndexes.has(startScriptIndex),
  ).length;
  const repeatedShare = repeatedCount / earlier.matches.length;
  const lastSentenceStartIndex = scriptWords[earlier.endScriptIndex - 1]?.sentenceStartIndex ?? 0;
  // The last word of `later` may have been misheard.
  const reachesAsFar = later.endScriptIndex > Math.max(lastSentenceStartIndex, earlier.endScriptIndex - 2);
  if (!reachesAsFar || repeatedCount === 0) return false;
  if (isCorrection(transcript, earlierTail)) return true;
  if (isSentenceBoundary(scriptWords, earlier.endScriptIndex)) return repeatedShare > MIN_REPEATED_SHARE;
  return earlier.matches.length / (earlierTail.endIndex - earlier.startWordIndex) >= MIN_SCRIPTED_SHARE;
}

/** Returns the latest forward run of `keptMatches` from `scriptIndex` on: what a restart at that index says again. */
function findEarlierAttempt(keptMatches: WordMatch[], scriptIndex: number): Passage | undefined {
  const startIndex = keptMatches.findLastIndex(({ startScriptIndex }) => startScriptIndex < scriptIndex) + 1;
  const isForward = (previous: WordMatch, match: WordMatch): boolean =>
    match.startScriptIndex >= previous.endScriptIndex;
  return groupIntoPassages(keptMatches.slice(startIndex), isForward).at(-1);
}

/** Where a part of the script is said more than once, returns every attempt but the last complete one. */
export function findScriptRetakes(transcript: Transcript, { matches, scriptWords }: ScriptAlignment): WordSpan[] {
  const context = { transcript, scriptWords };
  const attempts = groupIntoPassages(matches, (previous, match) => isSameAttempt(previous, match, context));
  const retakes: WordSpan[] = [];
  const keptMatches: WordMatch[] = [];
  let keptTail: WordSpan = { startIndex: 0, endIndex: 0 };

  for (const [index, attempt] of attempts.entries()) {
    const previousEndIndex = attempts[index - 1]?.endWordIndex ?? 0;
    const next = attempts[index + 1];
    const nextStartIndex = next ? findSpokenStart(next, attempt.endWordIndex, transcript) : transcript.words.length;
    const tail = findTail(attempt, nextStartIndex, transcript);

    const restartIndex = findRestartIndex(attempt, previousEndIndex, context);
    const earlier = restartIndex === null ? undefined : findEarlierAttempt(keptMatches, restartIndex);

    if (earlier && isAbandoned(attempt, tail, earlier, context)) {
      const startIndex = isCorrection(transcript, keptTail)
        ? keptTail.startIndex
        : findSpokenStart(attempt, previousEndIndex, transcript);
      retakes.push({ startIndex, endIndex: tail.endIndex });
      continue;
    }
    if (earlier && isReplacedBy(earlier, keptTail, attempt, context)) {
      keptMatches.splice(-earlier.matches.length);
      const startIndex = findSpokenStart(earlier, keptMatches.at(-1)?.endWordIndex ?? 0, transcript);
      retakes.push({ startIndex, endIndex: keptTail.endIndex });
    }
    keptMatches.push(...attempt.matches);
    keptTail = tail;
  }
  return retakes;
}
