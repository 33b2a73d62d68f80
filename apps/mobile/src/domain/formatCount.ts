/** Such as "1 beat" or "1,000 words". */
export function formatCount(count: number, singularNoun: string, pluralNoun = `${singularNoun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singularNoun : pluralNoun}`;
}
