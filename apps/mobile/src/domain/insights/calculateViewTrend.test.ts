import path from 'node:path';
import { buildMeasuredPost, buildPostMetrics } from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { callInTimeZone } from '../../../test/callInTimeZone.ts';
import { parseLocalTime } from '../../../test/parseLocalTime.ts';
import { calculateViewTrend } from './calculateViewTrend.ts';
import { listMeasuredPosts } from './measuredPost.ts';

const TODAY = '2027-01-21';

function buildPostWithTotals(publishedTime, totalsByTime) {
  const viewSnapshots = Object.entries(totalsByTime).map(([time, viewCount]) => ({
    fetchedAt: parseLocalTime(time),
    viewCount,
  }));
  return buildMeasuredPost({
    publishedAt: parseLocalTime(publishedTime),
    metrics: buildPostMetrics({ viewSnapshots }),
  });
}

/** The week from January 15 to 21. */
const calculateWeek = (...posts) => calculateViewTrend(listMeasuredPosts(posts), TODAY, 7);
const listDailyCounts = (trend) => trend.days.map(({ viewCount }) => viewCount);

function listDailyCountsIn(timeZone, post, today, dayCount) {
  const modulePath = path.join(__dirname, 'calculateViewTrend.ts');
  return listDailyCounts(
    callInTimeZone(timeZone, modulePath, 'calculateViewTrend', listMeasuredPosts([post]), today, dayCount),
  );
}

it('counts differences between running totals', () => {
  const post = buildPostWithTotals('2027-01-19T09:00', {
    '2027-01-20T00:00': 100,
    '2027-01-21T00:00': 150,
    '2027-01-21T06:00': 160,
  });
  expect(listDailyCounts(calculateWeek(post))).toEqual([0, 0, 0, 0, 100, 50, 10]);
});

it('leaves out the views that an older post had before the period', () => {
  const post = buildPostWithTotals('2027-01-01T09:00', { '2027-01-15T00:00': 9000, '2027-01-21T06:00': 9040 });
  expect(calculateWeek(post).viewCount).toBe(40);
});

it('spreads a weekly snapshot over its days, also across the start of the period', () => {
  const post = buildPostWithTotals('2026-12-01T09:00', { '2027-01-11T00:00': 5000, '2027-01-18T00:00': 5700 });
  expect(listDailyCounts(calculateWeek(post))).toEqual([100, 100, 100, 0, 0, 0, 0]);
});

it('loses no view to rounding', () => {
  const post = buildPostWithTotals('2027-01-15T00:00', { '2027-01-18T00:00': 10 });
  expect(listDailyCounts(calculateWeek(post))).toEqual([3, 4, 3, 0, 0, 0, 0]);
});

it('does not count views twice after a total dips and recovers', () => {
  const post = buildPostWithTotals('2027-01-18T09:00', {
    '2027-01-19T00:00': 1000,
    '2027-01-20T00:00': 0,
    '2027-01-21T00:00': 1100,
  });
  expect(listDailyCounts(calculateWeek(post))).toEqual([0, 0, 0, 1000, 0, 100, 0]);
});

it('follows a downward revision without a negative day', () => {
  const post = buildPostWithTotals('2027-01-18T09:00', {
    '2027-01-19T00:00': 500,
    '2027-01-20T00:00': 1000,
    '2027-01-21T00:00': 600,
  });
  expect(listDailyCounts(calculateWeek(post))).toEqual([0, 0, 0, 500, 100, 0, 0]);
});

it('counts a snapshot that has the time of publication', () => {
  expect(calculateWeek(buildPostWithTotals('2027-01-20T09:00', { '2027-01-20T09:00': 7 })).viewCount).toBe(7);
});

it('counts a snapshot that is ahead of the phone’s clock', () => {
  expect(calculateWeek(buildPostWithTotals('2027-01-21T20:00', { '2027-01-22T02:00': 60 })).viewCount).toBe(60);
});

it('reports no change for a constant rate while today is incomplete', () => {
  const post = buildPostWithTotals('2027-01-01T00:00', { '2027-01-21T06:00': 486 });
  expect(calculateWeek(post)).toMatchObject({ viewCount: 150, previousViewCount: 150 });
});

it('ranks top posts by the views gained in the period', () => {
  const oldPost = buildPostWithTotals('2027-01-01T09:00', { '2027-01-15T00:00': 9000, '2027-01-21T06:00': 9040 });
  const newPost = buildPostWithTotals('2027-01-20T09:00', { '2027-01-21T06:00': 300 });
  expect(calculateWeek(oldPost, newPost).topPosts).toEqual([
    { post: newPost, viewCount: 300 },
    { post: oldPost, viewCount: 40 },
  ]);
});

it('lists the five posts with the most views', () => {
  const posts = [3, 9, 1, 7, 5, 8, 2].map((total) =>
    buildPostWithTotals('2027-01-20T09:00', { '2027-01-21T06:00': total }),
  );
  expect(calculateWeek(...posts).topPosts.map(({ viewCount }) => viewCount)).toEqual([9, 8, 7, 5, 3]);
});

it.each([
  ['UTC', [0, 240, 0]],
  ['Asia/Kolkata', [0, 185, 55]],
  ['America/Los_Angeles', [80, 160, 0]],
])('divides one UTC day at local midnight in %s', (timeZone, expectedCounts) => {
  const post = buildPostWithTotals('2027-01-20T00:00Z', { '2027-01-21T00:00Z': 240 });
  expect(listDailyCountsIn(timeZone, post, TODAY, 3)).toEqual(expectedCounts);
});

it('gives the day on which daylight saving starts 23 hours', () => {
  const post = buildPostWithTotals('2027-03-13T05:00Z', { '2027-03-16T04:00Z': 71 });
  expect(listDailyCountsIn('America/New_York', post, '2027-03-15', 3)).toEqual([24, 23, 24]);
});

it('gives the day on which daylight saving ends 25 hours', () => {
  const post = buildPostWithTotals('2027-11-06T04:00Z', { '2027-11-09T05:00Z': 73 });
  expect(listDailyCountsIn('America/New_York', post, '2027-11-08', 3)).toEqual([24, 25, 24]);
});
