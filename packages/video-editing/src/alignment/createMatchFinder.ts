import { findPartitionIndex } from '../timeline/findPartitionIndex.ts';
import type { ScriptWord } from './parseScript.ts';
import { convertNumberWord, convertToSoundKey } from './wordKeys.ts';

/**
 * Spoken words that say the same as script words; ends are exclusive. One side is always a single word, and the other
 * has several where only the spacing differs, as in "ramp up" and "ramp-up".
 */
export type WordMatch = {
  startWordIndex: number;
  endWordIndex: number;
  startScriptIndex: number;
  endScriptIndex: number;
};

type ScriptSpan = Pick<WordMatch, 'startScriptIndex' | 'endScriptIndex'>;

/** Limits a search to the nearest `maxOccurrenceCount` occurrences on each side of `scriptIndex`. */
type Vicinity = { scriptIndex: number; maxOccurrenceCount: number };

type MatchFinder = (spokenKeys: readonly string[], startWordIndex: number, vicinity: Vicinity) => WordMatch[];

const MAX_SPAN_WORD_COUNT = 4;
/** Shorter names sound like too many other words. */
const MIN_NAME_LENGTH = 5;

/** Returns the joined keys of the spans that start at `startIndex`, shortest first. Numbers are never joined. */
function listSpanKeys(keys: readonly string[], startIndex: number): string[] {
  const spanKeys: string[] = [];
  let spanKey = '';
  for (const key of keys.slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT)) {
    if (key === '' || (/^\d/.test(key) && /\d$/.test(spanKey))) break;
    spanKey += key;
    spanKeys.push(spanKey);
  }
  return spanKeys;
}

/** A name has a capital that neither the start of a sentence nor emphasis in all capitals explains. */
function isName({ text, key, sentenceStartIndex }: ScriptWord, index: number): boolean {
  const pattern = index === sentenceStartIndex ? /\p{Ll}\p{Lu}/u : /\p{Lu}\p{Ll}|\p{Ll}\p{Lu}/u;
  return key.length >= MIN_NAME_LENGTH && pattern.test(text);
}

function addSpan(
  spansByKey: Map<string, ScriptSpan[]>,
  key: string,
  startScriptIndex: number,
  wordCount: number,
): void {
  const spans = spansByKey.get(key) ?? [];
  spans.push({ startScriptIndex, endScriptIndex: startScriptIndex + wordCount });
  spansByKey.set(key, spans);
}

function selectNearestSpans(spans: ScriptSpan[], { scriptIndex, maxOccurrenceCount }: Vicinity): ScriptSpan[] {
  const index = findPartitionIndex(spans, (span) => span.startScriptIndex < scriptIndex);
  return spans.slice(Math.max(0, index - maxOccurrenceCount), index + maxOccurrenceCount);
}

/** Returns a function that lists the matches that start at a spoken word. Only names match by their sound. */
export function createMatchFinder(scriptWords: readonly ScriptWord[]): MatchFinder {
  const scriptKeys = scriptWords.map(({ key }) => key);
  const spansByKey = new Map<string, ScriptSpan[]>();
  const namesBySoundKey = new Map<string, ScriptSpan[]>();
  for (const [index, scriptWord] of scriptWords.entries()) {
    listSpanKeys(scriptKeys, index).forEach((key, offset) =>
      addSpan(spansByKey, convertNumberWord(key), index, offset + 1),
    );
    if (isName(scriptWord, index)) addSpan(namesBySoundKey, convertToSoundKey(scriptWord.key), index, 1);
  }

  const findSpans = (key: string): ScriptSpan[] | undefined =>
    spansByKey.get(convertNumberWord(key)) ??
    (namesBySoundKey.size > 0 ? namesBySoundKey.get(convertToSoundKey(key)) : undefined);

  return (spokenKeys, startWordIndex, vicinity) => {
    const matches: WordMatch[] = [];
    const addMatch = (spokenWordCount: number, { startScriptIndex, endScriptIndex }: ScriptSpan): void => {
      matches.push({
        startWordIndex,
        endWordIndex: startWordIndex + spokenWordCount,
        startScriptIndex,
        endScriptIndex,
      });
    };
    const isUnlistedOccurrence = (scriptIndex: number): boolean =>
      scriptKeys[scriptIndex] === spokenKeys[startWordIndex] &&
      !matches.some(({ startScriptIndex }) => startScriptIndex === scriptIndex);

    listSpanKeys(spokenKeys, startWordIndex).forEach((key, offset) => {
      for (const span of selectNearestSpans(findSpans(key) ?? [], vicinity)) {
        const { startScriptIndex, endScriptIndex } = span;
        const isPhrase = offset > 0 && endScriptIndex - startScriptIndex > 1;
        if (!isPhrase) {
          addMatch(offset + 1, span);
        } else if (isUnlistedOccurrence(startScriptIndex)) {
          // A phrase is rarer than its first word, so it also finds that word at the target of a long jump.
          addMatch(1, { startScriptIndex, endScriptIndex: startScriptIndex + 1 });
        }
      }
    });
    return matches;
  };
}
