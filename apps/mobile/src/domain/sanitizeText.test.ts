import { sanitizeText } from './sanitizeText.ts';

it('collapses line breaks and spaces', () => {
  expect(sanitizeText('  Stop\r\n stretching\t')).toBe('Stop stretching');
});

it('removes NUL characters and lone surrogates', () => {
  expect(sanitizeText('Lift\0 heavy \uD83D')).toBe('Lift heavy');
});

it('keeps emoji intact', () => {
  expect(sanitizeText('Lift 🏋️‍♀️')).toBe('Lift 🏋️‍♀️');
});
