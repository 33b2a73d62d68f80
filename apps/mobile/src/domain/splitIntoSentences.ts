/** A title such as "Dr." ends no sentence, and neither does "a.m." or "e.g." before a lowercase word. */
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.!?…]["”’)]?)(?<!\b(?:Mr|Mrs|Ms|Dr|vs)\.)(?!(?<=\b[a-z]\.[a-z]\.)\s+[a-z])\s+|(?<=[。！？])|\n/;

/** Each sentence keeps its punctuation. A line break also ends a sentence. */
export function splitIntoSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
