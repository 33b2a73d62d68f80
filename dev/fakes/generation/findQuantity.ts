import { COMMON_WORDS, NUMBER_WORDS } from './vocabulary.ts';

const NUMBER = `(?:\\d{1,9}|${NUMBER_WORDS.join('|')})`;
const QUANTITY_PATTERN = new RegExp(`(?<!\\S)(?:${NUMBER} ){1,4}(?:[a-z]{1,20}-[a-z]{1,20} )?([a-z]{2,20})`, 'gi');

/** The last number with its unit, capitalized, such as "Twenty pounds". */
export function findQuantity(text: string): string | null {
  const quantity = [...text.matchAll(QUANTITY_PATTERN)].findLast(
    ([, unit = '']) => unit.endsWith('s') && !COMMON_WORDS.has(unit),
  )?.[0];
  return quantity ? quantity.charAt(0).toUpperCase() + quantity.slice(1) : null;
}
