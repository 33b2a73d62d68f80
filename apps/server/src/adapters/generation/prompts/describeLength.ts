import { CHINESE_JAPANESE_CHARACTERS_PER_WORD, SOUTHEAST_ASIAN_LETTERS_PER_WORD } from '@creator/contracts/scripts';
import { getLanguageCode } from './buildPrompt.ts';

const CHINESE_JAPANESE_CODES = new Set(['zh', 'yue', 'wuu', 'ja']);
const SOUTHEAST_ASIAN_CODES = new Set(['th', 'lo', 'my', 'km']);

/** `wordCount` in the unit that `countWords` measures for `language`, so that the prompt and the validation agree. */
export function describeLength(wordCount: number, language: string): string {
  const languageCode = getLanguageCode(language);
  if (CHINESE_JAPANESE_CODES.has(languageCode)) return `${wordCount * CHINESE_JAPANESE_CHARACTERS_PER_WORD} characters`;
  if (SOUTHEAST_ASIAN_CODES.has(languageCode))
    return `${wordCount * SOUTHEAST_ASIAN_LETTERS_PER_WORD} letters, not counting combining marks`;
  return `${wordCount} words`;
}
