import { buildTaggedWords } from '../../../../test/buildTaggedWords.ts';
import { joinSpokenWords } from '../../ideaText.ts';
import { removeFillers } from './removeFillers.ts';

const getRemainingText = (text) => joinSpokenWords(removeFillers(buildTaggedWords(text)));

it.each([
  ['a lead-in', '~Video ~idea, skip the mat.', 'skip the mat.'],
  ['a discourse marker', 'It took ~like ten minutes.', 'It took ten minutes.'],
  ['a restart', 'Then ~I ~was I was late.', 'Then I was late.'],
  ['a corrected number', 'It took ~eight, ~no, six hours.', 'It took six hours.'],
  ['a hesitation that the model missed', 'Skip uh the mat.', 'Skip the mat.'],
  ['the comma before a filler within a phrase', 'It is, like, heavy.', 'It is heavy.'],
])('removes %s', (_description, text, expectedText) => {
  expect(getRemainingText(text)).toBe(expectedText);
});

it.each([
  ['a negation', 'You should ~not stretch.'],
  ['the start of the subject', '~This one is long.'],
  ['a number', 'Add ~twenty pounds.'],
  ['the verb "like"', 'I ~like squats.'],
  ['a word that is meant twice', 'Split it ~fifty fifty.'],
])('keeps %s that the model took for a filler', (_description, text) => {
  expect(getRemainingText(text)).toBe(text.replace('~', ''));
});

it('keeps a subject that the model joined to a lead-in', () => {
  expect(getRemainingText('~Note, ~Jupiter is bright.')).toContain('Jupiter is bright.');
});

it('keeps the comma between list items', () => {
  expect(getRemainingText('Buy eggs, um, milk.')).toBe('Buy eggs, milk.');
});

it('keeps a retraction whose statement is not a filler', () => {
  const words = buildTaggedWords('I froze, ~or ~no, ~I ~didn’t, Danny did.');
  expect(removeFillers(words)).toEqual(words);
});
