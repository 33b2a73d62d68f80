/** Shortens `text` to at most `maxCodePointCount` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxCodePointCount: number): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= maxCodePointCount) return text;
  const prefix = codePoints.slice(0, maxCodePointCount - 1).join('');
  return `${prefix.trimEnd()}…`;
}
