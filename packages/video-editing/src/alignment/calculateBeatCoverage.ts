import { alignScript, type ScriptAlignment } from './alignScript.ts';
import { findNumberMismatches, type NumberMismatch } from './findNumberMismatches.ts';
import { listAlignmentGaps } from './listAlignmentGaps.ts';
import type { ScriptBeat } from './parseScript.ts';

/** `reworded`: other words were said in the beat's place. `wordless`: the script has nothing to say in it. */
export type BeatStatus = 'spoken' | 'reworded' | 'partial' | 'missing' | 'wordless';

export type BeatCoverage = {
  beatStatuses: BeatStatus[];
  numberMismatches: NumberMismatch[];
  /** From 0 to 1. It is 1 when the take is the script word for word, with nothing added or repeated. */
  similarity: number;
};

type WordStatus = 'matched' | 'substituted' | 'omitted';

// Shares of a beat's words. They leave room for the words that a recognizer drops or mishears.
const MIN_COMPLETE_SHARE = 0.75;
const MIN_MATCHED_SHARE = 0.4;

/** Each unmatched spoken word substitutes for one of the script words that were due. */
function classifyScriptWords(alignment: ScriptAlignment, wordCount: number): WordStatus[] {
  const statuses = alignment.scriptWords.map((): WordStatus => 'omitted');
  for (const gap of listAlignmentGaps(alignment, wordCount)) {
    const endIndex = Math.min(gap.endScriptIndex, gap.startScriptIndex + gap.endWordIndex - gap.startWordIndex);
    statuses.fill('substituted', gap.startScriptIndex, endIndex);
  }
  for (const match of alignment.matches) statuses.fill('matched', match.startScriptIndex, match.endScriptIndex);
  return statuses;
}

function classifyBeat(wordStatuses: WordStatus[]): BeatStatus {
  if (wordStatuses.length === 0) return 'wordless';
  const calculateShare = (status: WordStatus): number =>
    wordStatuses.filter((candidate) => candidate === status).length / wordStatuses.length;
  const matchedShare = calculateShare('matched');
  if (1 - calculateShare('omitted') < MIN_COMPLETE_SHARE) return matchedShare > 0 ? 'partial' : 'missing';
  return matchedShare >= MIN_MATCHED_SHARE ? 'spoken' : 'reworded';
}

/** Compares what a take says with its script. */
export async function calculateBeatCoverage(
  words: readonly { text: string }[],
  beats: readonly ScriptBeat[],
): Promise<BeatCoverage> {
  const alignment = await alignScript(words, beats);
  const { scriptWords } = alignment;
  const wordStatuses = classifyScriptWords(alignment, words.length);
  const matchedCount = wordStatuses.filter((status) => status === 'matched').length;
  return {
    beatStatuses: beats.map((_, beatIndex) =>
      classifyBeat(wordStatuses.filter((_status, index) => scriptWords[index]?.beatIndex === beatIndex)),
    ),
    numberMismatches: findNumberMismatches(words, alignment),
    similarity: matchedCount / Math.max(1, scriptWords.length, words.length),
  };
}
