export const NO_MATCH_PATTERN = /(?!)/;
export const CLAUSE_PUNCTUATION_PATTERN = /[,;:] | [—–-] |[，、；：]/g;

const WORD_START = String.raw`(?<![\p{L}\p{N}'’-])`;
const WORD_END = String.raw`(?![\p{L}\p{N}'’-])`;

/** Joins regular expression sources as alternatives, in which an apostrophe matches both of its forms. */
function joinAlternatives(sources: string[]): string {
  return `(?:${sources.join('|').replaceAll("'", "['’]")})`;
}

/** Matches whole words at any position. */
export function createPhrasePattern(...sources: string[]): RegExp {
  return new RegExp(WORD_START + joinAlternatives(sources) + WORD_END, 'iu');
}

/** Matches whole words with the commas around them. */
export function createFillerPattern(...sources: string[]): RegExp {
  return new RegExp(`(?:, )?${createPhrasePattern(...sources).source}(?:,|…|\\.{3})?`, 'giu');
}

export function createPrefixPattern(...sources: string[]): RegExp {
  return new RegExp(`^${joinAlternatives(sources)}${WORD_END}[\\s,:;—–]*`, 'iu');
}

/** Matches before the sentence's final punctuation. */
export function createSuffixPattern(...sources: string[]): RegExp {
  return new RegExp(`,? ${joinAlternatives(sources)}(?=[.!?…]*$)`, 'iu');
}

/** Matches the space before whole words. */
export function createBoundaryPattern(...sources: string[]): RegExp {
  return new RegExp(` (?=${joinAlternatives(sources)}${WORD_END})`, 'giu');
}

/** Matches whole words with the spaces and commas around them. */
export function createSeparatorPattern(...sources: string[]): RegExp {
  return new RegExp(`,? ${joinAlternatives(sources)},? `, 'giu');
}

export function createWordSet(spaceSeparatedWords: string): ReadonlySet<string> {
  return new Set(spaceSeparatedWords.split(/\s+/));
}

/** The words of `text` in lowercase, with straight apostrophes. */
export function listWords(text: string): string[] {
  const normalizedText = text.toLowerCase().replaceAll('’', "'");
  return normalizedText.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}']*/gu) ?? [];
}
