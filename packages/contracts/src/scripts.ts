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

/** Chinese and Japanese have no spaces; about two of these characters take as long to say as a word. */
const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30FF\u3400-\u9FFF]/g;

export function countWords(text: string): number {
  const unspacedCharacterCount = text.match(UNSPACED_CHARACTER_PATTERN)?.length ?? 0;
  const spacedWords = text
    .replace(UNSPACED_CHARACTER_PATTERN, ' ')
    .split(/\s+/)
    .filter((token) => /[\p{L}\p{N}]/u.test(token));
  return spacedWords.length + Math.ceil(unspacedCharacterCount / 2);
}

export function countSpokenWords(beats: readonly Pick<BeatText, 'spokenText'>[]): number {
  return beats.reduce((wordCount, beat) => wordCount + countWords(beat.spokenText), 0);
}
