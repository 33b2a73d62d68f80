import { trimPunctuation } from './terms.ts';

it.each(['-20°F', '.300', '65"', '401(k)', '$1,250.50', 'C++', '#vanlife', '&', '🍕'])('keeps all of %s', (word) => {
  expect(trimPunctuation(`(${word}),`)).toBe(word);
});

it('removes quotation marks and the end of a sentence', () => {
  expect(trimPunctuation('“Really?!”')).toBe('Really');
});
