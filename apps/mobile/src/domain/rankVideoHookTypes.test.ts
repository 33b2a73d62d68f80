import { rankVideoHookTypes } from './rankVideoHookTypes.ts';

const defaultOrder = ['question', 'stat', 'story'];

function rankTypes(viewCountsByType, keepRates = {}) {
  const postViewCounts = Object.entries(viewCountsByType).flatMap(([videoHookType, viewCounts]) =>
    viewCounts.map((viewCount) => ({ videoHookType, viewCount })),
  );
  return rankVideoHookTypes({ defaultOrder, keepRates, postViewCounts });
}

it('uses the default order with fewer than three posts', () => {
  expect(rankTypes({ story: [900], question: [1] }, { story: 1, question: 0 })).toEqual(defaultOrder);
});

it('ranks by the median view count, so one outlier does not win', () => {
  expect(rankTypes({ question: [10, 20, 90_000], stat: [100, 300], story: [150] })).toEqual([
    'stat',
    'story',
    'question',
  ]);
});

it('weights the keep rate and the normalized view count equally', () => {
  const viewCounts = { question: [1000], stat: [500], story: [500] };
  expect(rankTypes(viewCounts, { question: 0, stat: 0.49, story: 0.51 })).toEqual(['story', 'question', 'stat']);
});

it('gives a type without data the average of the others', () => {
  expect(rankTypes({ question: [10, 10], story: [100] }, { question: 0, story: 1 })).toEqual([
    'story',
    'stat',
    'question',
  ]);
});

it('ranks by keep rate when no post has views', () => {
  expect(rankTypes({ question: [0, 0, 0] }, { question: 0, stat: 1, story: 0 })).toEqual(['stat', 'question', 'story']);
});
