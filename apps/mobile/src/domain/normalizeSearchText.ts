import { sanitizeText } from './sanitizeText.ts';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** For comparing text regardless of letter case, accents, apostrophes, hyphens and spacing. */
export function normalizeSearchText(text: string): string {
  return sanitizeText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|['’#-]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}
