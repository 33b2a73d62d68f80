import { compareGroups, groupViewCounts } from './groupViewCounts.ts';

/** Each post is of its own video, unless `getVideoId` says otherwise. */
function buildGroups(viewCountsByKey, getVideoId = () => crypto.randomUUID()) {
  const samples = Object.entries(viewCountsByKey).flatMap(([key, viewCounts]) =>
    viewCounts.map((viewCount) => ({ key, viewCount, videoId: getVideoId(key) })),
  );
  return groupViewCounts(samples, ({ key }) => key);
}

describe('groupViewCounts', () => {
  it('takes the mean of the two middle values as the median of an even count', () => {
    expect(buildGroups({ story: [1000, 9, 20, 100] })).toEqual([
      { key: 'story', medianViewCount: 60, postCount: 4, videoCount: 4 },
    ]);
  });

  it('lists a group with too few posts last, whatever its median', () => {
    const groups = buildGroups({ stat: [90_000], story: [1, 2, 3], list: [4, 5, 6] });
    expect(groups.map(({ key }) => key)).toEqual(['list', 'story', 'stat']);
  });

  it('ignores a sample without a key', () => {
    expect(groupViewCounts([{ viewCount: 5, videoId: 'video' }], () => null)).toEqual([]);
  });
});

describe('compareGroups', () => {
  it('names the highest median among the groups with enough posts', () => {
    expect(compareGroups(buildGroups({ stat: [90_000], story: [1, 2, 3], list: [4, 5, 6] })).winner.key).toBe('list');
  });

  it('names no winner without a second group that has enough posts', () => {
    expect(compareGroups(buildGroups({ story: [900, 900, 900], list: [4, 5] })).status).toBe('insufficientData');
  });

  it('names no winner from one video on several platforms', () => {
    const groups = buildGroups({ story: [900, 900, 900], list: [4, 5, 6] }, (key) => key);
    expect(compareGroups(groups).status).toBe('insufficientData');
  });

  it.each([
    [105, 100],
    [0, 0],
  ])('calls medians of %d and %d a tie', (firstMedian, secondMedian) => {
    const groups = buildGroups({ story: Array(3).fill(firstMedian), list: Array(3).fill(secondMedian) });
    expect(compareGroups(groups).status).toBe('tied');
  });
});
