const ONES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const NUMBER_WORDS = ['zero', ...ONES, ...TEENS, ...TENS.flatMap((tens) => [tens, ...ONES.map((ones) => tens + ones)])];
const DIGITS_BY_NUMBER_WORD = new Map(NUMBER_WORDS.map((numberWord, value) => [numberWord, String(value)]));

/** Spellings of the same sound, applied in order. */
const SOUND_REPLACEMENTS: [RegExp, string][] = [
  [/[\u0300-\u036f']/g, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/[cq]/g, 'k'],
  [/oo|ou/g, 'u'],
  [/[ey]/g, 'i'],
  [/([aiou])h(?![aiou])/g, '$1'],
  [/(\D)\1+/g, '$1'],
];

/** Drops letter case and punctuation, except where that changes the meaning: "we're", "1.5", "-3", "50%", "C++". */
export function normalizeWord(text: string): string {
  const trimmedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/^(?:(?![-.]\d)[^\p{L}\p{N}\p{Sc}])+|[^\p{L}\p{M}\p{N}\p{Sc}%+#]+$/gu, '');
  return /\d/.test(trimmedText) ? trimmedText : trimmedText.replace(/[^\p{L}\p{M}'+#]/gu, '');
}

/** Converts an English number below one hundred, such as "twentyfive", to digits. Returns any other key unchanged. */
export function convertNumberWord(key: string): string {
  return DIGITS_BY_NUMBER_WORD.get(key) ?? key;
}

/** Gives the same result for spellings that sound alike: "lumave" and "loomavee". */
export function convertToSoundKey(key: string): string {
  return SOUND_REPLACEMENTS.reduce((text, [pattern, sound]) => text.replace(pattern, sound), key.normalize('NFD'));
}
