/** A fact that the model left for the creator to fill in, such as "[your number]". */
const PLACEHOLDER_PATTERN = /(\[[^[\]\n]{1,60}\])/;

export type TextSegment = { text: string; isPlaceholder: boolean };

export function splitAtPlaceholders(text: string): TextSegment[] {
  // `split` with one capture group puts the matches at the odd indexes.
  return text
    .split(PLACEHOLDER_PATTERN)
    .map((segmentText, index) => ({ text: segmentText, isPlaceholder: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

export function findPlaceholder(text: string): string | null {
  return PLACEHOLDER_PATTERN.exec(text)?.[0] ?? null;
}
