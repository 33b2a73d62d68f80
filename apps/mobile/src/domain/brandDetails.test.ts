import { buildBrand } from '../../../../dev/fakes/records/buildBrand.ts';
import { findBrandProblem, sanitizeBrandDetails } from './brandDetails.ts';

it.each([
  [{ name: ' \n' }, 'Give this brand a name.'],
  [{ name: ' chalk  SUPPLY ' }, 'You already have a brand with this name.'],
  [{ name: 'a'.repeat(42) }, 'That’s 2 characters too long.'],
  [{ topics: ', ,' }, 'List a few topics, so we can plan this brand’s week.'],
  [{ voiceSamples: ['a'.repeat(2001)] }, 'One voice sample is too long.'],
  [{ name: 'a'.repeat(40) }, null],
])('finds the problem of details %#', (details, expectedProblem) => {
  expect(findBrandProblem(buildBrand(details), ['Chalk Supply'])).toBe(expectedProblem);
});

it('drops blank voice samples and normalizes line breaks in the others', () => {
  const brand = buildBrand({ voiceSamples: [' ', 'Real talk.\r\nShow up. '] });
  expect(sanitizeBrandDetails(brand).voiceSamples).toEqual(['Real talk.\nShow up.']);
});
