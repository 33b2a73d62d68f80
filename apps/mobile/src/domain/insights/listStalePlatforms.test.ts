import { buildMeasuredPost, buildPostMetrics } from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { listStalePlatforms } from './listStalePlatforms.ts';
import { listMeasuredPosts } from './measuredPost.ts';

const NOW = new Date('2027-01-21T12:00:00.000Z');
const STALE_METRICS = buildPostMetrics({ fetchedAt: '2027-01-20T06:00:00.000Z' });

const listPlatforms = (...posts) => listStalePlatforms(listMeasuredPosts(posts), NOW).map(({ platform }) => platform);

it('lists a platform without an update for a day while another is current', () => {
  expect(listPlatforms(buildMeasuredPost(), buildMeasuredPost({ platform: 'x', metrics: STALE_METRICS }))).toEqual([
    'x',
  ]);
});

it('does not list a platform on which another post is current', () => {
  expect(listPlatforms(buildMeasuredPost(), buildMeasuredPost({ metrics: STALE_METRICS }))).toEqual([]);
});

it('ignores a post that is old enough to be fetched weekly', () => {
  expect(listPlatforms(buildMeasuredPost({ publishedAt: '2026-12-01T18:00:00.000Z', metrics: STALE_METRICS }))).toEqual(
    [],
  );
});
