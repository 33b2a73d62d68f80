import { areNeighbors, isSignificant } from './alignScript.ts';
import { createMatchFinder, type WordMatch } from './createMatchFinder.ts';
import { createPathSearch } from './createPathSearch.ts';
import { groupIntoPassages, type Passage } from './groupIntoPassages.ts';
import { isSentenceBoundary, parseScript, splitIntoWords, type ScriptBeat, type ScriptWord } from './parseScript.ts';
import { normalizeWord } from './wordKeys.ts';

/** A position is the index, among the words of `parseScript`, of the next word to say. */
export type SpeechTracker = {
  /** `recognizedWords` is everything heard so far; its last words may differ from the previous call's. */
  updatePosition: (recognizedWords: readonly string[]) => number;
  /** Continues from `position`, and ignores the words heard until now. */
  seekTo: (position: number) => void;
};

// These two bound the work of an update, whatever the length of the script and of the take.
/** Covers the words that a recognizer still revises, and the few that confirm a jump. */
const RECENT_WORD_COUNT = 12;
/** Of each recent word, on each side of the position. */
const MAX_OCCURRENCE_COUNT = 3;

/** About two sentences. A wrong jump beyond that takes the speaker's line off the screen. */
const MAX_NEAR_JUMP_WORD_COUNT = 25;
const MIN_FAR_JUMP_MATCH_COUNT = 4;

function isConfirmed(passage: Passage, position: number, scriptWords: ScriptWord[]): boolean {
  const distance = Math.abs(passage.startScriptIndex - position);
  if (distance > MAX_NEAR_JUMP_WORD_COUNT) return passage.matches.length >= MIN_FAR_JUMP_MATCH_COUNT;
  return distance === 0 || isSignificant(passage, scriptWords);
}

/** Keeps the matches that continue from `startPosition`, and the jumps that enough words confirm. */
function dropUnconfirmedJumps(matches: WordMatch[], startPosition: number, scriptWords: ScriptWord[]): WordMatch[] {
  const start = { startWordIndex: 0, endWordIndex: 0, startScriptIndex: startPosition, endScriptIndex: startPosition };
  const confirmedMatches: WordMatch[] = [];
  for (const passage of groupIntoPassages([start, ...matches], areNeighbors)) {
    const position = confirmedMatches.at(-1)?.endScriptIndex ?? startPosition;
    if (isConfirmed(passage, position, scriptWords)) confirmedMatches.push(...passage.matches);
  }
  return confirmedMatches.slice(1);
}

/** Follows a speaker through a script, by aligning the most recent words of a live transcript. */
export function createSpeechTracker(beats: readonly ScriptBeat[]): SpeechTracker {
  const scriptWords = parseScript(beats);
  const findMatches = createMatchFinder(scriptWords);
  let ignoredWordCount = 0;
  /** The position at the last seek, and then after each recognized word. */
  let positions = [0];

  function alignKeys(spokenKeys: string[], startPosition: number): WordMatch[] {
    const search = createPathSearch(scriptWords, startPosition);
    const vicinity = { scriptIndex: positions.at(-1) ?? 0, maxOccurrenceCount: MAX_OCCURRENCE_COUNT };
    for (const wordIndex of spokenKeys.keys()) search.addWord(findMatches(spokenKeys, wordIndex, vicinity));
    return dropUnconfirmedJumps(search.listBestMatches(), startPosition, scriptWords);
  }

  return {
    updatePosition: (recognizedWords) => {
      const settledWordCount = Math.max(0, recognizedWords.length - ignoredWordCount - RECENT_WORD_COUNT);
      // A Chinese or Japanese word has one key for each character.
      const keysByWord = recognizedWords
        .slice(ignoredWordCount + settledWordCount)
        .map((text) => splitIntoWords(text).map(normalizeWord));
      let position = positions[settledWordCount] ?? positions.at(-1) ?? 0;
      const matches = alignKeys(keysByWord.flat(), position);

      positions.length = settledWordCount;
      positions.push(position);
      let keyCount = 0;
      for (const keys of keysByWord) {
        keyCount += keys.length;
        position = matches.findLast(({ endWordIndex }) => endWordIndex <= keyCount)?.endScriptIndex ?? position;
        positions.push(position);
      }

      // Inside a sentence, the first word that matches nothing is more often misheard than ad-libbed.
      const hasUnmatchedTail = (matches.at(-1)?.endWordIndex ?? 0) < keyCount;
      return hasUnmatchedTail && !isSentenceBoundary(scriptWords, position) ? position + 1 : position;
    },
    seekTo: (position) => {
      ignoredWordCount += positions.length - 1;
      positions = [position];
    },
  };
}
