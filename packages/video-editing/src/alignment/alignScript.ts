import { createCheckpoint, type Checkpoint } from '../scheduling/createCheckpoint.ts';
import { createMatchFinder, type WordMatch } from './createMatchFinder.ts';
import { createPathSearch, MAX_MISMATCH_WORD_COUNT } from './createPathSearch.ts';
import { groupIntoPassages, type Passage } from './groupIntoPassages.ts';
import { isSentenceBoundary, parseScript, type ScriptBeat, type ScriptWord } from './parseScript.ts';
import { normalizeWord } from './wordKeys.ts';

export type ScriptAlignment = {
  scriptWords: ScriptWord[];
  /** In spoken order. Script indexes go back where the speaker restarts; an ad-lib or a misheard word has no match. */
  matches: WordMatch[];
};

/** Of each word and phrase, on each side of the speaker's position. Matching every "the" would take quadratic time. */
const MAX_OCCURRENCE_COUNT = 16;
const MIN_PASSAGE_MATCH_COUNT = 3;
/** Below this share of both the script and the take, matches are coincidences. */
const MIN_MATCHED_SHARE = 0.2;

async function findBestMatches(
  scriptWords: ScriptWord[],
  spokenKeys: string[],
  checkpoint: Checkpoint,
): Promise<WordMatch[]> {
  const findMatches = createMatchFinder(scriptWords);
  const search = createPathSearch(scriptWords, 0);
  for (let wordIndex = 0; wordIndex < spokenKeys.length; wordIndex++) {
    await checkpoint(wordIndex / spokenKeys.length);
    const vicinity = { scriptIndex: search.getScriptIndex(), maxOccurrenceCount: MAX_OCCURRENCE_COUNT };
    search.addWord(findMatches(spokenKeys, wordIndex, vicinity));
  }
  return search.listBestMatches();
}

export function areNeighbors(earlier: WordMatch, later: WordMatch): boolean {
  const skippedCount = later.startScriptIndex - earlier.endScriptIndex;
  const addedCount = later.startWordIndex - earlier.endWordIndex;
  return skippedCount >= 0 && Math.max(skippedCount, addedCount) <= MAX_MISMATCH_WORD_COUNT;
}

/** Tells a passage of the script from an "of the" inside an ad-lib. Starting or ending a sentence counts as a match. */
export function isSignificant(
  { matches, startScriptIndex, endScriptIndex }: Passage,
  scriptWords: ScriptWord[],
): boolean {
  const boundaryIndexes = [startScriptIndex, endScriptIndex].filter((index) => isSentenceBoundary(scriptWords, index));
  return matches.length + boundaryIndexes.length >= MIN_PASSAGE_MATCH_COUNT;
}

/** Matches spoken words to the script, following restarts, skips and ad-libs. It needs no word times. */
export async function alignScript(
  words: readonly { text: string }[],
  beats: readonly ScriptBeat[],
  checkpoint = createCheckpoint({}),
): Promise<ScriptAlignment> {
  const scriptWords = parseScript(beats);
  const spokenKeys = words.map(({ text }) => normalizeWord(text));
  await checkpoint(0);
  const matches = groupIntoPassages(await findBestMatches(scriptWords, spokenKeys, checkpoint), areNeighbors)
    .filter((passage) => isSignificant(passage, scriptWords))
    .flatMap((passage) => passage.matches);
  const isRelated = matches.length >= MIN_MATCHED_SHARE * Math.min(scriptWords.length, words.length);
  return { scriptWords, matches: isRelated ? matches : [] };
}
