import type { ScriptAlignment } from './alignScript.ts';
import type { WordMatch } from './createMatchFinder.ts';

/**
 * The spoken words between two matches, and the script words that were due there. Where the speaker goes back or
 * stops, those are the rest of the script.
 */
export type AlignmentGap = WordMatch;

/** Returns the gap before each match and the one after the last, empty ones included. */
export function listAlignmentGaps({ matches, scriptWords }: ScriptAlignment, wordCount: number): AlignmentGap[] {
  return [undefined, ...matches].map((previous, index) => {
    const next = matches[index];
    const startScriptIndex = previous?.endScriptIndex ?? 0;
    return {
      startWordIndex: previous?.endWordIndex ?? 0,
      endWordIndex: next?.startWordIndex ?? wordCount,
      startScriptIndex,
      endScriptIndex: next && next.startScriptIndex >= startScriptIndex ? next.startScriptIndex : scriptWords.length,
    };
  });
}
