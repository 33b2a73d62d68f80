import { shortenText } from './shortenText.ts';

export const MAX_PROPOSED_TITLE_LENGTH = 80;
/** Punctuation, an emoji or a URL. */
const COMPLETE_END_PATTERN = /(?:[^\p{L}\p{M}\p{N}%]|(?:https?:\/\/|www\.)\S+)$/u;
const UNSPACED_END_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF]$/;
const QUOTATION_MARK_PATTERN = /["“”]/g;
const INCHES_PATTERN = /\d["”] /;

/** A URL, or a first word with a capital inside such as "iPhone", keeps its spelling. */
function capitalizeText(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{L}*(?:\p{Lu}|[.:][\p{L}/]))/u, (letter) => letter.toUpperCase());
}

export function formatSentence(sentence: string): string {
  const text = capitalizeText(sentence.replace(/[,;]$/, '.'));
  if (COMPLETE_END_PATTERN.test(text)) return text;
  return text + (UNSPACED_END_PATTERN.test(text) ? '。' : '.');
}

/** `phrase` is part of a sentence, so it can end inside a quotation or parentheses. */
export function formatTitle(phrase: string): string {
  const isQuotationOpen = (phrase.match(QUOTATION_MARK_PATTERN) ?? []).length % 2 === 1 && !INCHES_PATTERN.test(phrase);
  const text = (isQuotationOpen ? phrase.replace(QUOTATION_MARK_PATTERN, '') : phrase)
    .replace(/ \([^)]*$/, '')
    .replace(/[.,;:。]$/, '');
  return capitalizeText(shortenText(text || phrase, MAX_PROPOSED_TITLE_LENGTH));
}
