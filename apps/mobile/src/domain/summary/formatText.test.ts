import { formatTitle } from './formatText.ts';

it.each([
  ['an open quotation', '"why you are tired', 'Why you are tired'],
  ['open parentheses', 'why you are tired (hint', 'Why you are tired'],
  ['a final comma', 'why you are tired,', 'Why you are tired'],
])('removes %s from a title', (_description, phrase, expectedTitle) => {
  expect(formatTitle(phrase)).toBe(expectedTitle);
});
