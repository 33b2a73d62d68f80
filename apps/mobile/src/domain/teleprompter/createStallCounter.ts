/** The tracker moves this far on a word that matches nothing, which is not progress. */
const MAX_UNCONFIRMED_WORD_COUNT = 1;

/** Returns how many words have been recognized since the position last moved, in either direction. */
export type StallCounter = (recognizedWordCount: number, position: number) => number;

export function createStallCounter(): StallCounter {
  let lastMove: { recognizedWordCount: number; position: number } | null = null;
  return (recognizedWordCount, position) => {
    if (!lastMove || Math.abs(position - lastMove.position) > MAX_UNCONFIRMED_WORD_COUNT) {
      lastMove = { recognizedWordCount, position };
    }
    return recognizedWordCount - lastMove.recognizedWordCount;
  };
}
