import type { TimedWord } from '@creator/video-editing';
import type { TextRun } from '../../../modules/speech-transcriber/index.ts';

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const OPENING_PUNCTUATION_PATTERN = /^[¿¡“‘«([「$£]+$/;

/** Splits each run into words that share its time equally, and attaches punctuation to its word. */
export function convertRunsToWords(runs: readonly TextRun[]): TimedWord[] {
  const words: TimedWord[] = [];
  let prefix = '';
  for (const run of runs) {
    const tokens = run.text.split(/\s+/).filter((token) => token !== '');
    const startMs = run.startMs ?? words.at(-1)?.endMs ?? 0;
    const tokenDurationMs = ((run.endMs ?? startMs) - startMs) / tokens.length;
    for (const [index, token] of tokens.entries()) {
      const previousWord = words.at(-1);
      if (LETTER_OR_DIGIT_PATTERN.test(token)) {
        words.push({
          text: prefix + token,
          startMs: Math.round(startMs + index * tokenDurationMs),
          endMs: Math.round(startMs + (index + 1) * tokenDurationMs),
        });
        prefix = '';
      } else if (OPENING_PUNCTUATION_PATTERN.test(token)) {
        prefix += token;
      } else if (previousWord) {
        previousWord.text += token;
      }
    }
  }
  return words;
}
