/** A shorter sentence, such as "No.", is often meant twice. */
const MIN_REPEATED_WORD_COUNT = 3;
const MAX_ABANDONED_WORD_COUNT = 4;
const TRAILING_OFF_PATTERN = /(?:\.{3}|…|—)$/;
/** A word that was broken off, as in "str- stretching". */
const BROKEN_WORD_PATTERN = /(?<!\S)(\p{L}{2,})[-—] (?=\1)/giu;

function listWords(sentence: string): string[] {
  return sentence.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [sentence];
}

function isFalseStart(sentence: string, nextSentence: string): boolean {
  const words = listWords(sentence);
  const nextWords = listWords(nextSentence);
  if (TRAILING_OFF_PATTERN.test(sentence) && words.length <= MAX_ABANDONED_WORD_COUNT) return words[0] === nextWords[0];
  return words.length >= MIN_REPEATED_WORD_COUNT && words.every((word, index) => word === nextWords[index]);
}

/** Removes each sentence or word that the speaker said or started again. It works in any language. */
export function removeRepetitions(sentences: readonly string[]): string[] {
  return sentences
    .filter((sentence, index) => !isFalseStart(sentence, sentences[index + 1] ?? ''))
    .filter(
      (sentence, index, remainingSentences) =>
        remainingSentences.indexOf(sentence) === index || listWords(sentence).length < MIN_REPEATED_WORD_COUNT,
    )
    .map((sentence) => sentence.replace(BROKEN_WORD_PATTERN, ''));
}
