import type { WordMatch } from './createMatchFinder.ts';
import { isSentenceBoundary, type ScriptWord } from './parseScript.ts';

/** A linked list of matches, last first. */
type Path = { match: WordMatch; score: number; previous: Path | undefined };

type PathSearch = {
  /** Call it for each spoken word in order, with the matches that start at that word. */
  addWord: (matches: readonly WordMatch[]) => void;
  /** The script index after the last match of the best sequence so far. */
  getScriptIndex: () => number;
  /** The best sequence of matches for the words so far, in spoken order. */
  listBestMatches: () => WordMatch[];
};

/** How many words may be skipped, added or misheard between two matches of one passage. */
export const MAX_MISMATCH_WORD_COUNT = 2;

// A matched script word scores 1, so two words justify a jump to the start of a sentence and back.
const SKIPPED_WORD_COST = 0.3;
const SENTENCE_JUMP_COST = 0.8;
const MID_SENTENCE_JUMP_COST = 1.8;
/** Breaks ties in favor of the nearest occurrence of a repeated phrase. */
const JUMP_COST_PER_WORD = 0.001;
const INTERRUPTION_COST = 0.01;

/** Prefers `candidate` in a tie. */
const selectBetterPath = (current: Path | undefined, candidate: Path): Path =>
  current && current.score > candidate.score ? current : candidate;

/**
 * Dynamic programming over the matches alone, so the work grows with their number and not with words times words.
 * The speaker is expected to begin at `startScriptIndex`.
 */
export function createPathSearch(scriptWords: readonly ScriptWord[], startScriptIndex: number): PathSearch {
  const pathsByEndScriptIndex = new Map<number, Path>();
  let bestPath: Path | undefined;
  let openPaths: Path[] = [];
  let wordCount = 0;

  function extendPath(previous: Path | undefined, match: WordMatch): Path {
    const skippedCount = match.startScriptIndex - (previous?.match.endScriptIndex ?? startScriptIndex);
    const jumpCost =
      (isSentenceBoundary(scriptWords, match.startScriptIndex) ? SENTENCE_JUMP_COST : MID_SENTENCE_JUMP_COST) +
      Math.abs(skippedCount) * JUMP_COST_PER_WORD;
    const scriptCost = skippedCount < 0 ? jumpCost : Math.min(jumpCost, skippedCount * SKIPPED_WORD_COST);
    const spokenCost = previous?.match.endWordIndex === match.startWordIndex ? 0 : INTERRUPTION_COST;
    const matchScore = match.endScriptIndex - match.startScriptIndex;
    return { match, previous, score: (previous?.score ?? 0) + matchScore - scriptCost - spokenCost };
  }

  function findBestPathTo(match: WordMatch): Path {
    let path = extendPath(bestPath, match);
    for (let skippedCount = 0; skippedCount <= MAX_MISMATCH_WORD_COUNT; skippedCount++) {
      const previous = pathsByEndScriptIndex.get(match.startScriptIndex - skippedCount);
      path = selectBetterPath(path, extendPath(previous, match));
    }
    return path;
  }

  return {
    addWord: (matches) => {
      openPaths.push(...matches.map(findBestPathTo));
      wordCount++;
      // A path can be extended only after the last spoken word of its match.
      for (const path of openPaths.filter(({ match }) => match.endWordIndex === wordCount)) {
        const { endScriptIndex } = path.match;
        pathsByEndScriptIndex.set(endScriptIndex, selectBetterPath(pathsByEndScriptIndex.get(endScriptIndex), path));
        bestPath = selectBetterPath(bestPath, path);
      }
      openPaths = openPaths.filter(({ match }) => match.endWordIndex > wordCount);
    },
    getScriptIndex: () => bestPath?.match.endScriptIndex ?? startScriptIndex,
    listBestMatches: () => {
      const matches: WordMatch[] = [];
      for (let path = bestPath; path; path = path.previous) matches.push(path.match);
      return matches.reverse();
    },
  };
}
