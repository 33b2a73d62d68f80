import { createCheckpoint } from '@creator/video-editing';
import { searchTitles } from './searchTitles.ts';

/** A decoder whose prediction depends only on the last term. */
function createPrefix(probabilitiesByTerm, words = []) {
  return {
    words,
    rating: 0,
    nextTermProbabilities: new Map(Object.entries(probabilitiesByTerm[words.at(-1)?.term ?? ''] ?? { '<end>': 1 })),
    appendTerm: (term) => createPrefix(probabilitiesByTerm, [...words, { term }]),
  };
}

async function listTitles(probabilitiesByTerm, beamWidth) {
  const titles = await searchTitles(createPrefix(probabilitiesByTerm), beamWidth, createCheckpoint({}));
  return titles.map(({ words }) => words.map(({ term }) => term).join(' '));
}

it('finds the most probable title when its first word is not the most probable', async () => {
  const probabilities = { '': { cheap: 0.6, iron: 0.4 }, cheap: { pots: 0.55, lids: 0.45 }, iron: { pans: 1 } };
  expect(await listTitles(probabilities, 2)).toEqual(['iron pans', 'cheap pots']);
});

it('does not repeat a word in another form', async () => {
  expect(await listTitles({ '': { pan: 1 }, pan: { pans: 0.9, test: 0.1 } }, 1)).toEqual(['pan test']);
});

it('does not end after one word', async () => {
  expect(await listTitles({ '': { pan: 1 }, pan: { '<end>': 0.9, test: 0.1 } }, 1)).toEqual(['pan test']);
});
