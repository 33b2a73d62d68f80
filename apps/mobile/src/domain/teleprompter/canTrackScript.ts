import type { PrompterWord } from './prompterWords.ts';

/** Thai, Lao, Burmese and Khmer, whose words the alignment cannot separate. */
const UNSEGMENTED_LETTER_PATTERN = /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]/;

/** Depends on the text and not on the locale, because a pasted script can be in any language. */
export function canTrackScript(words: readonly PrompterWord[]): boolean {
  return words.filter(({ text }) => UNSEGMENTED_LETTER_PATTERN.test(text)).length <= words.length / 2;
}
