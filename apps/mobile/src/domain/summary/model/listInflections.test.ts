import { listInflections } from './listInflections.ts';

const TOKENS = 'bake baked baking cut cuts cutting try tries tried box boxes boss ring s'.split(' ');
const VOCABULARY = new Map(TOKENS.map((token, index) => [token, index]));

it.each([
  ['baked', ['bake', 'baking']],
  ['cutting', ['cut', 'cuts']],
  ['tries', ['try', 'tried']],
  ['box', ['boxes']],
  ['boss', []],
  ['ring', []],
  ['', []],
])('lists the other known forms of "%s"', (token, expectedTokens) => {
  expect(listInflections(token, VOCABULARY).map((form) => form.token)).toEqual(expectedTokens);
});
