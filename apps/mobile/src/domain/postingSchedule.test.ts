import { callInTimeZone } from '../../test/callInTimeZone.ts';
import { changePostsPerWeek, createPostingSchedule, listPostingTimes, togglePostingDay } from './postingSchedule.ts';

describe('listPostingTimes', () => {
  it.each(Array.from({ length: 14 }, (_, index) => index + 1))('lists %i distinct times', (postsPerWeek) => {
    const times = listPostingTimes(createPostingSchedule(postsPerWeek), '2027-01-18');
    expect(new Set(times.map(Number)).size).toBe(postsPerWeek);
  });

  it('spreads additional posts over the week', () => {
    const times = listPostingTimes(createPostingSchedule(9), '2027-01-18');
    expect(times.map((time) => time.getDate())).toEqual([18, 18, 19, 20, 21, 21, 22, 23, 24]);
  });

  it('spaces the posts of one day from 9:00 to 21:00', () => {
    const times = listPostingTimes({ postsPerWeek: 4, postingDays: [2] }, '2027-01-18');
    expect(times.map((time) => time.getHours())).toEqual([9, 13, 17, 21]);
  });

  it('keeps the local time across a daylight saving change', () => {
    const schedule = { postsPerWeek: 2, postingDays: [5, 6] };
    const modulePath = require.resolve('./postingSchedule.ts');
    const times = callInTimeZone('America/New_York', modulePath, 'listPostingTimes', schedule, '2027-03-08');
    expect(times).toEqual(['2027-03-13T23:00:00.000Z', '2027-03-14T22:00:00.000Z']);
  });
});

describe('togglePostingDay', () => {
  it('adds a post with the day when each day has one', () => {
    expect(togglePostingDay({ postsPerWeek: 2, postingDays: [1, 4] }, 2)).toEqual({
      postsPerWeek: 3,
      postingDays: [1, 2, 4],
    });
  });

  it('keeps the post count when some days have several', () => {
    expect(togglePostingDay({ postsPerWeek: 5, postingDays: [1, 4] }, 4)).toEqual({
      postsPerWeek: 5,
      postingDays: [1],
    });
  });

  it('keeps the last day', () => {
    expect(togglePostingDay({ postsPerWeek: 1, postingDays: [4] }, 4).postingDays).toEqual([4]);
  });
});

describe('changePostsPerWeek', () => {
  it('keeps custom days', () => {
    expect(changePostsPerWeek({ postsPerWeek: 2, postingDays: [5, 6] }, 4).postingDays).toEqual([5, 6]);
  });

  it('uses the default days when there are fewer posts than days', () => {
    expect(changePostsPerWeek({ postsPerWeek: 3, postingDays: [4, 5, 6] }, 2)).toEqual(createPostingSchedule(2));
  });
});
