import { sanitizeText } from '../../sanitizeText.ts';
import { splitIntoSentences } from '../../splitIntoSentences.ts';

/** The kinds of punctuation that the memo model distinguishes after a word. */
export const PUNCTUATION_MARKS = ['', ',', '.', '?'] as const;
export type PunctuationMark = (typeof PUNCTUATION_MARKS)[number];

export type Word = {
  /** As written, with its punctuation. */
  text: string;
  /** In lowercase without punctuation. Every number is "0" and every hesitation "um". */
  token: string;
  mark: PunctuationMark;
};

/** The position in "dont", "thats" or "im". */
const MISSING_APOSTROPHE_PATTERN =
  /(?<=^(?:do|does|did|is|was|have|ca|wo|could|would)n)(?=t$)|(?<=^(?:that|there|here|what|s?he))(?=s$)|(?<=^(?:you|they))(?=re$)|(?<=^i)(?=(?:m|ve)$)/;

export function isSentenceEnd({ mark }: Word): boolean {
  return mark === '.' || mark === '?';
}

export function joinTokens(words: readonly Word[]): string {
  return words.map(({ token }) => token).join(' ');
}

function getToken(text: string): string {
  const [token = ''] = /[\p{L}\p{N}](?:.*[\p{L}\p{N}])?/u.exec(text.toLowerCase().replaceAll('’', "'")) ?? [];
  if (/\d/.test(token)) return '0';
  if (!/^(?:u+[hm]+|erm+|h+m+)$/.test(token)) return token.replace(MISSING_APOSTROPHE_PATTERN, "'");
  // In capitals, as in "UM beat OSU", it is an acronym.
  return text.includes(token.toUpperCase()) ? token.toUpperCase() : 'um';
}

function getMark(text: string, isLastWord: boolean): PunctuationMark {
  if (isLastWord) return text.includes('?') ? '?' : '.';
  return /[,;:—–]$/.test(text) ? ',' : '';
}

export function splitIntoWords(transcript: string): Word[] {
  return splitIntoSentences(transcript).flatMap((sentence) =>
    (sanitizeText(sentence).match(/\S+/g) ?? []).map((text, index, texts) => ({
      text,
      token: getToken(text),
      mark: getMark(text, index === texts.length - 1),
    })),
  );
}
