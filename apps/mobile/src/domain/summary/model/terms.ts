const LEADING_PUNCTUATION_PATTERN = /^(?:[(["“”'‘’«¿¡*_•…—–]|[-.](?!\d))+/;
/** A quotation mark after a digit means inches, and a parenthesis can belong to the word, as in "401(k)". */
const TRAILING_PUNCTUATION_PATTERN = /(?:[.,;:!?\]'’»*_…—–-]|(?<!\d)["”]|(?<!\w\(\w{1,3})\)){1,8}$/;

export function trimPunctuation(text: string): string {
  return text.replace(LEADING_PUNCTUATION_PATTERN, '').replace(TRAILING_PUNCTUATION_PATTERN, '');
}

/** A word in lowercase without the punctuation around it. Unlike a token, it keeps numbers and symbols. */
export function getTerm(text: string): string {
  return trimPunctuation(text).toLowerCase().replaceAll('’', "'");
}
