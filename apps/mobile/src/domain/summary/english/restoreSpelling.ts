import type { Word } from './splitIntoWords.ts';

/** A shorter one can be a contraction without its apostrophe, such as "id". */
const MIN_NAME_LENGTH = 3;

/** Capitalizes "I". A transcript without any capital also gets its apostrophes and the capitals of known names. */
export function restoreSpelling(words: readonly Word[], namesByToken: ReadonlyMap<string, string>): Word[] {
  const isLowercase = words.every(({ text }) => text === text.toLowerCase());
  return words.map((word) => {
    const { token } = word;
    const spelling = token.length < MIN_NAME_LENGTH ? token : (namesByToken.get(token) ?? token);
    const isBareWord = word.text.replace(/[,.?]$/, '').replaceAll("'", '') === token.replaceAll("'", '');
    const text = isLowercase && isBareWord ? word.text.replace(/^.*[^,.?]/, () => spelling) : word.text;
    return { ...word, text: text.replace(/^i(?=['’]|[,.?]?$)/, 'I') };
  });
}
