import { createCheckpoint, type Checkpoint } from '../scheduling/createCheckpoint.ts';
import { createMatchFinder, type WordMatch } from './createMatchFinder.ts';
import { groupIntoPassages, type Passage } from './groupIntoPassages.ts';
import { isSentenceBoundary, parseScript, type ScriptBeat, type ScriptWord } from './parseScript.ts';
import { normalizeWord } from './wordKeys.ts';

export type ScriptAlignment = {
  scriptWords: ScriptWord[];
  /** In spoken order. Script indexes go back where the speaker restarts; an ad-lib or a misheard word has no match. */
  matches: WordMatch[];
};

/** A linked list of matches, last first. */
type Path = { match: WordMatch; score: number; previous: Path | undefined };

/** How many words may be skipped, added or misheard between two matches of one passage. */
export const MAX_MISMATCH_WORD_COUNT = 2;

// A matched script word scores 1, so two words justify a jump to the start of a sentence and back.
const SKIPPED_WORD_COST = 0.3;
const SENTENCE_JUMP_COST = 0.8;
const MID_SENTENCE_JUMP_COST = 1.8;
/** Breaks ties in favor of the nearest occurrence of a repeated phrase. */
const JUMP_COST_PER_WORD = 0.001;
const INTERRUPTION_COST = 0.01;
const MIN_PASSAGE_MATCH_COUNT = 3;
/** Below this share of both the script and the take, matches are coincidences. */
const MIN_MATCHED_SHARE = 0.2;

function extendPath(previous: Path | undefined, match: WordMatch, scriptWords: ScriptWord[]): Path {
  const skippedCount = match.startScriptIndex - (previous?.match.endScriptIndex ?? 0);
  const jumpCost =
    (isSentenceBoundary(scriptWords, match.startScriptIndex) ? SENTENCE_JUMP_COST : MID_SENTENCE_JUMP_COST) +
    Math.abs(skippedCount) * JUMP_COST_PER_WORD;
  const scriptCost = skippedCount < 0 ? jumpCost : Math.min(jumpCost, skippedCount * SKIPPED_WORD_COST);
  const spokenCost = previous?.match.endWordIndex === match.startWordIndex ? 0 : INTERRUPTION_COST;
  const matchScore = match.endScriptIndex - match.startScriptIndex;
  return { match, previous, score: (previous?.score ?? 0) + matchScore - scriptCost - spokenCost };
}

/** Prefers `candidate` in a tie. */
const selectBetterPath = (current: Path | undefined, candidate: Path): Path =>
  current && current.score > candidate.score ? current : candidate;

/** Dynamic programming over the matches alone, so the work grows with their number and not with words times words. */
async function findBestMatches(
  scriptWords: ScriptWord[],
  spokenKeys: string[],
  checkpoint: Checkpoint,
): Promise<WordMatch[]> {
  const findMatches = createMatchFinder(scriptWords, spokenKeys);
  const pathsByEndScriptIndex = new Map<number, Path>();
  let bestPath: Path | undefined;
  let openPaths: Path[] = [];
  for (let wordIndex = 0; wordIndex < spokenKeys.length; wordIndex++) {
    await checkpoint(wordIndex / spokenKeys.length);
    for (const match of findMatches(wordIndex)) {
      let path = extendPath(bestPath, match, scriptWords);
      for (let skippedCount = 0; skippedCount <= MAX_MISMATCH_WORD_COUNT; skippedCount++) {
        const previous = pathsByEndScriptIndex.get(match.startScriptIndex - skippedCount);
        path = selectBetterPath(path, extendPath(previous, match, scriptWords));
      }
      openPaths.push(path);
    }
    // A path can be extended only after the last spoken word of its match.
    for (const path of openPaths.filter(({ match }) => match.endWordIndex === wordIndex + 1)) {
      const { endScriptIndex } = path.match;
      pathsByEndScriptIndex.set(endScriptIndex, selectBetterPath(pathsByEndScriptIndex.get(endScriptIndex), path));
      bestPath = selectBetterPath(bestPath, path);
    }
    openPaths = openPaths.filter(({ match }) => match.endWordIndex > wordIndex + 1);
  }
  const matches: WordMatch[] = [];
  for (let path = bestPath; path; path = path.previous) matches.push(path.match);
  return matches.reverse();
}

function areNeighbors(earlier: WordMatch, later: WordMatch): boolean {
  const skippedCount = later.startScriptIndex - earlier.endScriptIndex;
  const addedCount = later.startWordIndex - earlier.endWordIndex;
  return skippedCount >= 0 && Math.max(skippedCount, addedCount) <= MAX_MISMATCH_WORD_COUNT;
}

/** Tells a passage of the script from an "of the" inside an ad-lib. Starting or ending a sentence counts as a match. */
function isSignificant({ matches, startScriptIndex, endScriptIndex }: Passage, scriptWords: ScriptWord[]): boolean {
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
