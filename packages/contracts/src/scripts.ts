import { z } from 'zod';
import { createTextSchema } from './primitives.ts';

export const toneSchema = z.enum(['straightUp', 'spicy', 'controversial', 'teacher', 'storyteller', 'hype']);
export type Tone = z.infer<typeof toneSchema>;

export const SCRIPT_LENGTHS_SECONDS = [15, 30, 60, 90] as const;
export const scriptLengthSchema = z.literal(SCRIPT_LENGTHS_SECONDS);
export type ScriptLengthSeconds = z.infer<typeof scriptLengthSchema>;

export const DEFAULT_WORDS_PER_MINUTE = 150;

export const beatTextSchema = z.strictObject({
  cueText: createTextSchema(200),
  spokenText: createTextSchema(10_000),
  overlayText: createTextSchema(200),
});
export type BeatText = z.infer<typeof beatTextSchema>;

export function calculateTargetWordCount(lengthSeconds: ScriptLengthSeconds): number {
  return Math.round((lengthSeconds * DEFAULT_WORDS_PER_MINUTE) / 60);
}

// These languages put no spaces between words, so a word is the number of characters that take as long to say.
export const CHINESE_JAPANESE_CHARACTERS_PER_WORD = 2;
export const SOUTHEAST_ASIAN_LETTERS_PER_WORD = 4;
const CHINESE_JAPANESE_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF]/g;
/** Thai, Lao, Burmese and Khmer letters, without their combining marks. */
const SOUTHEAST_ASIAN_PATTERN = /(?=\p{L})[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]/gu;

export function countWords(text: string): number {
  const unspacedWordCount =
    (text.match(CHINESE_JAPANESE_PATTERN)?.length ?? 0) / CHINESE_JAPANESE_CHARACTERS_PER_WORD +
    (text.match(SOUTHEAST_ASIAN_PATTERN)?.length ?? 0) / SOUTHEAST_ASIAN_LETTERS_PER_WORD;
  const spacedWords = text
    .replace(CHINESE_JAPANESE_PATTERN, ' ')
    .replace(SOUTHEAST_ASIAN_PATTERN, ' ')
    .split(/\s+/)
    .filter((token) => /[\p{L}\p{N}]/u.test(token));
  return spacedWords.length + Math.ceil(unspacedWordCount);
}

export function countSpokenWords(beats: readonly Pick<BeatText, 'spokenText'>[]): number {
  return beats.reduce((wordCount, beat) => wordCount + countWords(beat.spokenText), 0);
}

const LENGTH_TOLERANCE = 0.2;

/** Whether the spoken text is within 20% of the target word count. */
export function fitsTargetLength(
  beats: readonly Pick<BeatText, 'spokenText'>[],
  lengthSeconds: ScriptLengthSeconds,
): boolean {
  const targetWordCount = calculateTargetWordCount(lengthSeconds);
  return Math.abs(countSpokenWords(beats) - targetWordCount) <= targetWordCount * LENGTH_TOLERANCE;
}
