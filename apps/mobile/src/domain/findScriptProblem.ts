import { MAX_SCRIPT_WORD_COUNT } from '@creator/contracts/limits';
import { beatTextSchema, countSpokenWords, type BeatText } from '@creator/contracts/scripts';
import { formatCount } from './formatCount.ts';

const BEAT_FIELDS = beatTextSchema.keyof().options;
const FIELD_LABELS: Record<keyof BeatText, string> = {
  cueText: 'cue',
  spokenText: 'text',
  overlayText: 'on-screen text',
};

/** Tells the creator why `beats` cannot be filmed or rewritten, or returns null. */
export function findScriptProblem(beats: readonly BeatText[]): string | null {
  const wordCount = countSpokenWords(beats);
  if (wordCount === 0) return 'Write something to say first.';
  if (wordCount > MAX_SCRIPT_WORD_COUNT) {
    return `A script fits ${formatCount(MAX_SCRIPT_WORD_COUNT, 'word')}. Cut ${formatCount(wordCount - MAX_SCRIPT_WORD_COUNT, 'word')}.`;
  }
  for (const [index, beat] of beats.entries()) {
    for (const field of BEAT_FIELDS) {
      const excessLength = beat[field].length - (beatTextSchema.shape[field].maxLength ?? Infinity);
      if (excessLength > 0)
        return `Beat ${index + 1}’s ${FIELD_LABELS[field]} is ${formatCount(excessLength, 'character')} too long.`;
    }
  }
  return null;
}
