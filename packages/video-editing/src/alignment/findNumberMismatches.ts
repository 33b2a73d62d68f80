import type { ScriptAlignment } from './alignScript.ts';
import { listAlignmentGaps } from './listAlignmentGaps.ts';
import { convertNumberWord, normalizeWord } from './wordKeys.ts';

export type NumberMismatch = { beatIndex: number; scriptText: string; spokenText: string };

type ParsedNumber = { wordOffset: number; value: number; text: string };

/** Further from a match, a spoken number may have nothing to do with the script's. */
const MAX_SEARCH_WORD_COUNT = 3;
const NUMBER_PATTERN = /^\p{Sc}?\d[\d,]*(?:\.\d+)?[%\p{Sc}]?$/u;
/** "Two hundred" is not 2. */
const NUMBER_PART_PATTERN = /^(?:hundred|thousand|grand|million|billion|dozen|point)$/;

/** Returns null unless `words` hold exactly one number that is simple enough to compare. */
function parseNumber(words: readonly { text: string }[]): ParsedNumber | null {
  const keys = words.slice(0, MAX_SEARCH_WORD_COUNT).map(({ text }) => normalizeWord(text));
  if (keys.some((key) => NUMBER_PART_PATTERN.test(key))) return null;
  const isNumber = (key: string): boolean => NUMBER_PATTERN.test(convertNumberWord(key));
  const numberWords = words.filter((_, index) => isNumber(keys[index] ?? ''));
  const numberKey = keys.filter(isNumber).join('');
  // "Twenty five" is one number, and "4 10" is two.
  if (!isNumber(numberKey) || (numberWords.length > 1 && /\d/.test(numberKey))) return null;
  return {
    wordOffset: keys.findIndex(isNumber),
    value: Number(convertNumberWord(numberKey).replace(/[^\d.]/g, '')),
    text: numberWords.map(({ text }) => text.replace(/^["“‘(]+|[\s.,:;!?"”’)]+$/g, '')).join(' '),
  };
}

/** Finds the script's numbers in whose place another number was said, unless a later attempt corrects it. */
export function findNumberMismatches(words: readonly { text: string }[], alignment: ScriptAlignment): NumberMismatch[] {
  const { scriptWords, matches } = alignment;
  const mismatchesByScriptIndex = new Map<number, NumberMismatch>();
  for (const [gapIndex, gap] of listAlignmentGaps(alignment, words.length).entries()) {
    const spoken = parseNumber(words.slice(gap.startWordIndex, gap.endWordIndex));
    const expected = spoken && parseNumber(scriptWords.slice(gap.startScriptIndex, gap.endScriptIndex));
    if (!expected || expected.value === spoken.value) continue;
    const scriptIndex = gap.startScriptIndex + expected.wordOffset;
    const isCorrected = matches
      .slice(gapIndex)
      .some((match) => match.startScriptIndex <= scriptIndex && scriptIndex < match.endScriptIndex);
    if (isCorrected) continue;
    const beatIndex = scriptWords[scriptIndex]?.beatIndex ?? 0;
    mismatchesByScriptIndex.set(scriptIndex, { beatIndex, scriptText: expected.text, spokenText: spoken.text });
  }
  return [...mismatchesByScriptIndex.values()];
}
