import { getSpeechLanguageName } from './speechLanguages.ts';

it.each([
  ['en-GB', 'English (UK)'],
  ['en-DE', 'English'],
  ['zh-Hans-CN', 'Chinese'],
  ['fi-FI', 'fi-FI'],
])('names %s "%s"', (locale, expectedName) => {
  expect(getSpeechLanguageName(locale)).toBe(expectedName);
});
