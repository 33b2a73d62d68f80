import { joinTokens, splitIntoWords } from './splitIntoWords.ts';

it.each(['I’M sure that’s it, DON’T you?', 'im sure thats it dont you'])('gives "%s" the standard tokens', (text) => {
  expect(joinTokens(splitIntoWords(text))).toBe("i'm sure that's it don't you");
});
