import { distortsMemo } from './distortsMemo.ts';
import { splitIntoWords } from './splitIntoWords.ts';

it.each([
  ['rinse pasta', 'Never rinse pasta.', true],
  ['you need protein', 'You don’t really need protein.', true],
  ['you should buy a house', 'I don’t think you should buy a house.', true],
  ['what i knew', 'What I wish I knew.', true],
  ['the internet keep it short', 'Explain the internet. Keep it short.', true],
  ['stop rinsing pasta', 'I am not rinsing pasta.', false],
  ['pasta water', 'No, pasta water.', false],
  ['pasta water', 'Pasta water is not waste.', false],
])('for "%s" from "%s" is %s', (title, memo, expectedResult) => {
  const memoWords = splitIntoWords(memo);
  const titleWords = title
    .split(' ')
    .map((term) => ({ term, wordIndex: memoWords.findIndex(({ token }) => token === term) }));
  expect(distortsMemo(titleWords, memoWords)).toBe(expectedResult);
});
