import { splitAtPlaceholders } from '@creator/contracts/placeholders';
import { normalizeWord } from './wordKeys.ts';

export type ScriptBeat = { spokenText: string };

export type ScriptWord = {
  /** As written, with its punctuation and the space after it. */
  text: string;
  key: string;
  beatIndex: number;
  /** The index of the first word of this word's sentence. */
  sentenceStartIndex: number;
};

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const UNSPACED_CHARACTERS = '\\u3040-\\u30ff\\u3400-\\u9fff';
const WORD_PATTERN = new RegExp(`(?:[${UNSPACED_CHARACTERS}][、。，！？]*|[^ ${UNSPACED_CHARACTERS}]+) ?`, 'gu');

export const endsSentence = (text: string): boolean => /[.!?…。！？؟।]["'”’»)]*\s*$/u.test(text);

export function splitIntoWords(spokenText: string): string[] {
  return splitAtPlaceholders(spokenText)
    .filter(({ isPlaceholder }) => !isPlaceholder)
    .flatMap(({ text }) => `${text} `.replace(/[\s[\]—]+/g, ' ').match(WORD_PATTERN) ?? []);
}

/** Returns the words that the script asks to be spoken, which leaves out placeholders, emoji and lone punctuation. */
export function parseScript(beats: readonly ScriptBeat[]): ScriptWord[] {
  const scriptWords: ScriptWord[] = [];
  for (const [beatIndex, { spokenText }] of beats.entries()) {
    let sentenceStartIndex = scriptWords.length;
    for (const text of splitIntoWords(spokenText)) {
      const key = normalizeWord(text);
      if (key !== '') scriptWords.push({ text, key, beatIndex, sentenceStartIndex });
      if (endsSentence(text)) sentenceStartIndex = scriptWords.length;
    }
  }
  return scriptWords;
}

/** Tells whether a sentence starts at `index`, or the script ends there. */
export function isSentenceBoundary(scriptWords: readonly ScriptWord[], index: number): boolean {
  return (scriptWords[index]?.sentenceStartIndex ?? index) === index;
}
