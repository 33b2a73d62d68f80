import { findFilledText } from './findFilledText.ts';

it('returns the candidate in which the placeholder is filled', () => {
  expect(findFilledText('I lost [your number] years.', ['Save this.', 'I lost six years.'])).toBe('I lost six years.');
});

it('returns the template when no candidate has its text', () => {
  expect(findFilledText('I lost [your number] years.', ['Save this.'])).toBe('I lost [your number] years.');
});

it('returns a template without placeholders unchanged', () => {
  expect(findFilledText('Stop stretching.', ['Stop stretching. Here is why.'])).toBe('Stop stretching.');
});
