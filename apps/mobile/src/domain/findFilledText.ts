import { splitAtPlaceholders, type TextSegment } from '@creator/contracts/placeholders';

function containsInOrder(candidate: string, segments: readonly TextSegment[]): boolean {
  let searchIndex = 0;
  for (const { text } of segments) {
    const matchIndex = candidate.indexOf(text, searchIndex);
    if (matchIndex === -1) return false;
    searchIndex = matchIndex + text.length;
  }
  return true;
}

/** The first of `candidates` that has all of the text around `template`'s placeholders; otherwise `template`. */
export function findFilledText(template: string, candidates: readonly string[]): string {
  const segments = splitAtPlaceholders(template);
  const fixedSegments = segments.filter((segment) => !segment.isPlaceholder);
  if (fixedSegments.length === segments.length) return template;
  return candidates.find((candidate) => containsInOrder(candidate, fixedSegments)) ?? template;
}
