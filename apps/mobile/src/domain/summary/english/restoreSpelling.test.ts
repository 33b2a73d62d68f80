import { joinSpokenWords } from '../../ideaText.ts';
import { restoreSpelling } from './restoreSpelling.ts';
import { splitIntoWords } from './splitIntoWords.ts';

it.each([
  ['capitalizes the names in a lowercase transcript', "i'm in china, i think", "I'm in China, I think"],
  ['adds the apostrophes to a lowercase transcript', 'im sure they dont', "I'm sure they don't"],
  ['leaves a tag as it was typed', '#china', '#china'],
  ['trusts a transcript that has capitals', 'Use the good china.', 'Use the good china.'],
])('%s', (_description, transcript, expectedText) => {
  const words = restoreSpelling(splitIntoWords(transcript), new Map([['china', 'China']]));
  expect(joinSpokenWords(words)).toBe(expectedText);
});
