import { spellTitle } from './spellTitle.ts';
import { splitIntoWords } from './splitIntoWords.ts';

const DICTIONARY = { vocabulary: new Map([['cheap', 1]]), namesByToken: new Map([['tiktok', 'TikTok']]) };

it.each([
  ['lowercases an ordinary word that starts a sentence', 'Cheap pans.', { why: -1, cheap: 0 }, 'why cheap'],
  ['keeps the capital of an unknown word that starts a sentence', 'Zojirushi wins.', { zojirushi: 0 }, 'Zojirushi'],
  ['keeps the speaker’s capitals in another form of the word', 'One NPC.', { npcs: 1 }, 'NPCs'],
  ['follows a memo in capitals', 'REVIEW IT.', { reviewing: 0 }, 'REVIEWING'],
  ['capitalizes a known name', 'on tiktok', { tiktok: 1 }, 'TikTok'],
  ['keeps a comma between consecutive words', 'eggs, milk, rice', { eggs: 0, milk: 1 }, 'eggs, milk'],
])('%s', (_description, memo, wordIndexesByTerm, expectedTitle) => {
  const titleWords = Object.entries(wordIndexesByTerm).map(([term, wordIndex]) => ({ term, wordIndex }));
  expect(spellTitle(titleWords, splitIntoWords(memo), DICTIONARY)).toBe(expectedTitle);
});
