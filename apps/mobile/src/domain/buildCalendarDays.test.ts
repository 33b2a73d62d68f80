import { buildPostSlot, SAMPLE_BRAND_ID } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildExportedIdea } from '../../../../dev/fakes/records/buildCut.ts';
import { buildFilmSlot } from '../../../../dev/fakes/records/buildFilmSlot.ts';
import { buildIdea } from '../../../../dev/fakes/records/buildIdea.ts';
import { buildScheduledPost } from '../../../../dev/fakes/records/buildPost.ts';
import { parseLocalTime } from '../../test/parseLocalTime.ts';
import { buildCalendarDays, countVideos } from './buildCalendarDays.ts';
import { buildPostSource } from './exportedVideo.ts';

const WEEK = { startDate: '2027-01-18', dayCount: 7 };
const FRIDAY_EVENING = parseLocalTime('2027-01-22T18:00');
const video = buildExportedIdea();

const buildVideoPost = (overrides) =>
  buildScheduledPost({ source: buildPostSource(video), scheduledAt: FRIDAY_EVENING, ...overrides });
const buildFilmingIdea = (localTime, overrides) =>
  buildIdea({ filmSlots: [buildFilmSlot({ scheduledAt: parseLocalTime(localTime) })], ...overrides });

function buildWeek({ posts = [], postSlots = [], ideas = [video.idea], today = '2027-01-21' }) {
  const weekPlans = [{ startDate: WEEK.startDate, postSlots }];
  const ideasById = new Map(ideas.map((idea) => [idea.id, idea]));
  return buildCalendarDays({ brandId: SAMPLE_BRAND_ID, posts, weekPlans, ideas: ideasById, today }, WEEK);
}

const listItems = (sources) =>
  buildWeek(sources).flatMap(({ date, items }) => items.map((item) => ({ date, ...item })));

it('merges the posts of one video and time, in platform order', () => {
  const posts = ['x', 'tiktok'].map((platform) => buildVideoPost({ platform }));
  expect(listItems({ posts })).toMatchObject([
    { date: '2027-01-22', posts: [{ platform: 'tiktok' }, { platform: 'x' }] },
  ]);
});

it('separates the posts of one video at different times', () => {
  const posts = [buildVideoPost(), buildVideoPost({ scheduledAt: parseLocalTime('2027-01-22T12:00') })];
  expect(listItems({ posts })).toHaveLength(2);
});

it('merges posts that the platforms finished at different moments', () => {
  const posts = ['18:00', '18:09'].map((time) =>
    buildVideoPost({ state: 'published', publishedAt: parseLocalTime(`2027-01-22T${time}`) }),
  );
  expect(listItems({ posts })).toMatchObject([{ time: FRIDAY_EVENING }]);
});

it('lists a late post on the day that it was published', () => {
  const posts = [buildVideoPost({ state: 'published', publishedAt: parseLocalTime('2027-01-23T00:10') })];
  expect(listItems({ posts })).toMatchObject([{ date: '2027-01-23' }]);
});

it.each([
  ['its own slot', video.idea.id, {}],
  ['an empty slot', null, {}],
  ['an empty slot when it is from another phone', null, { source: null }],
])('shows a post instead of %s', (_description, ideaId, postOverrides) => {
  const postSlots = [buildPostSlot({ scheduledAt: FRIDAY_EVENING, ideaId })];
  expect(listItems({ posts: [buildVideoPost(postOverrides)], postSlots })).toMatchObject([{ kind: 'postGroup' }]);
});

it('keeps the second slot of a day that has one post', () => {
  const postSlots = [buildPostSlot({ scheduledAt: FRIDAY_EVENING }), buildPostSlot({ scheduledAt: FRIDAY_EVENING })];
  expect(listItems({ posts: [buildVideoPost()], postSlots }).map(({ kind }) => kind)).toEqual([
    'postGroup',
    'postSlot',
  ]);
});

it('shows the missed slots of a week that is months ago', () => {
  const postSlots = [buildPostSlot({ scheduledAt: FRIDAY_EVENING })];
  expect(listItems({ postSlots, today: '2027-06-01' })).toMatchObject([{ postSlot: { status: 'missed' } }]);
});

it('orders the items of a day by time', () => {
  const items = listItems({ posts: [buildVideoPost()], ideas: [buildFilmingIdea('2027-01-22T09:00')] });
  expect(items.map(({ kind }) => kind)).toEqual(['filmSlot', 'postGroup']);
});

it('covers the range from local midnight to local midnight', () => {
  const localTimes = ['2027-01-17T23:59', '2027-01-18T00:00', '2027-01-24T23:59', '2027-01-25T00:00'];
  const ideas = localTimes.map((localTime) => buildFilmingIdea(localTime));
  expect(listItems({ ideas }).map(({ date }) => date)).toEqual(['2027-01-18', '2027-01-24']);
});

it('excludes the film slots of another brand', () => {
  expect(listItems({ ideas: [buildFilmingIdea('2027-01-22T09:00', { brandId: crypto.randomUUID() })] })).toEqual([]);
});

it('counts a video on two platforms once, and no skipped slot', () => {
  const posts = ['x', 'tiktok'].map((platform) =>
    buildVideoPost({ platform, state: 'published', publishedAt: FRIDAY_EVENING }),
  );
  const scheduledAt = parseLocalTime('2027-01-23T18:00');
  const postSlots = [buildPostSlot({ scheduledAt }), buildPostSlot({ scheduledAt, isSkipped: true })];
  expect(countVideos(buildWeek({ posts, postSlots }))).toEqual({ publishedCount: 1, totalCount: 2 });
});
