/** A title such as "Dr." ends no sentence, and neither does "a.m." or "U.S." before a lowercase word. */
const SENTENCE_BOUNDARY_PATTERN =
  /(?<=[.!?…]["”’)]?)(?<!\b(?:Mr|Mrs|Ms|Dr|vs)\.)(?!(?<=\b[A-Za-z]\.[A-Za-z]\.)\s+[a-z])\s+|(?<=[。！？])|\n/;

/** Each sentence keeps its punctuation. A line break also ends a sentence. */
export function splitIntoSentences(text: string): string[] {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== '');
}
