import type { WordMatch } from './createMatchFinder.ts';

/** Consecutive `matches`, with the bounds from the start of the first to the end of the last. */
export type Passage = WordMatch & { matches: WordMatch[] };

export function groupIntoPassages(
  matches: readonly WordMatch[],
  isContinuation: (previous: WordMatch, match: WordMatch) => boolean,
): Passage[] {
  const passages: Passage[] = [];
  for (const match of matches) {
    const passage = passages.at(-1);
    if (passage && isContinuation(passage, match)) {
      passage.matches.push(match);
      passage.endWordIndex = match.endWordIndex;
      passage.endScriptIndex = match.endScriptIndex;
    } else {
      passages.push({ ...match, matches: [match] });
    }
  }
  return passages;
}
