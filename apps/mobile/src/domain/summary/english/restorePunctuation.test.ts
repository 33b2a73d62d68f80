import { buildTaggedWords } from '../../../../test/buildTaggedWords.ts';
import { restorePunctuation } from './restorePunctuation.ts';

function punctuateFirstWord(wordCount, markProbabilities) {
  const [firstWord, ...otherWords] = buildTaggedWords('stir '.repeat(wordCount));
  return restorePunctuation([{ ...firstWord, markProbabilities }, ...otherWords])[0].text;
}

it.each([
  ['a likely period', { '': 0.1, ',': 0.1, '.': 0.8, '?': 0 }, 'stir.'],
  ['a comma when the kind of mark is uncertain', { '': 0.1, ',': 0.4, '.': 0.5, '?': 0 }, 'stir,'],
  ['nothing when a mark is uncertain', { '': 0.45, ',': 0, '.': 0.55, '?': 0 }, 'stir'],
])('gives a run-on sentence %s', (_description, markProbabilities, expectedText) => {
  expect(punctuateFirstWord(25, markProbabilities)).toBe(expectedText);
});

it('leaves a sentence of ordinary length as it was written', () => {
  expect(punctuateFirstWord(24, { '': 0, ',': 0, '.': 1, '?': 0 })).toBe('stir');
});
