const SENTENCE_BOUNDARY_PATTERN = /(?<=[.!?…]["”’)]?)(?<!\b(?:Mr|Mrs|Ms|Dr|vs)\.)\s+|(?<=[。！？])|\n/;

/** Each sentence keeps its punctuation. A line break also ends a sentence. */
export function splitIntoSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
