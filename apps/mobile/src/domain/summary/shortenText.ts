/** Shortens `text` to at most `maxLength` UTF-16 units with an ellipsis, at a space when there is one. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  return `${text.slice(0, endIndex).replace(/[,;:\uD800-\uDBFF]$/, '')}…`;
}
