import { buildPostSlot } from '../../../../dev/fakes/records/buildBrand.ts';
import { buildPost } from '../../../../dev/fakes/records/buildPost.ts';
import { callInTimeZone } from '../../test/callInTimeZone.ts';
import { parseLocalTime } from '../../test/parseLocalTime.ts';
import { calculateStreak } from './calculateStreak.ts';

const buildSlotOn = (day, overrides) =>
  buildPostSlot({ scheduledAt: parseLocalTime(`2027-01-${day}T18:00`), ...overrides });
const buildPostAt = (time) => buildPost({ state: 'published', publishedAt: new Date(time).toISOString() });
const buildPostOn = (day) => buildPostAt(`2027-01-${day}T12:00`);
const buildHistory = ({ posts = [], postSlots = [], today = '2027-01-21' }) => ({
  posts,
  weekPlans: [{ startDate: '2027-01-18', postSlots }],
  today,
});
const calculateCurrentStreak = (records) => calculateStreak(buildHistory(records)).current;

it('is zero without posts', () => {
  expect(calculateStreak(buildHistory({}))).toEqual({ current: 0, best: 0 });
});

it('counts a day once however many posts it has', () => {
  expect(calculateCurrentStreak({ posts: [20, 20, 20].map(buildPostOn) })).toBe(1);
});

it('ignores unplanned days between posts', () => {
  expect(calculateCurrentStreak({ posts: [20, 11, 15].map(buildPostOn) })).toBe(3);
});

it('resets on a past planned day without a post, and keeps the best streak', () => {
  const history = buildHistory({ posts: [16, 17, 18, 20].map(buildPostOn), postSlots: [buildSlotOn(19)] });
  expect(calculateStreak(history)).toEqual({ current: 1, best: 3 });
});

it('does not reset while the planned day is today', () => {
  expect(calculateCurrentStreak({ posts: [buildPostOn(20)], postSlots: [buildSlotOn(21)] })).toBe(1);
});

it('does not reset on a skipped slot', () => {
  expect(calculateCurrentStreak({ posts: [buildPostOn(18)], postSlots: [buildSlotOn(19, { isSkipped: true })] })).toBe(
    1,
  );
});

it('needs only one post on a day with two slots', () => {
  expect(calculateCurrentStreak({ posts: [buildPostOn(19)], postSlots: [buildSlotOn(19), buildSlotOn(19)] })).toBe(1);
});

it.each(['draft', 'scheduled', 'publishing', 'failed'])('does not count a %s post', (state) => {
  expect(
    calculateCurrentStreak({ posts: [buildPost({ state, scheduledAt: parseLocalTime('2027-01-20T12:00') })] }),
  ).toBe(0);
});

describe('time zones', () => {
  const calculateStreakIn = (timeZone, records) =>
    callInTimeZone(timeZone, require.resolve('./calculateStreak.ts'), 'calculateStreak', buildHistory(records)).current;

  it('counts two days for posts on each side of local midnight', () => {
    const posts = ['2027-01-19T23:55+05:30', '2027-01-20T00:05+05:30'].map(buildPostAt);
    expect(calculateStreakIn('Asia/Kolkata', { posts })).toBe(2);
  });

  it('counts a 25-hour day once', () => {
    const posts = ['2027-11-07T00:10-04:00', '2027-11-07T23:50-05:00'].map(buildPostAt);
    expect(calculateStreakIn('America/New_York', { posts, today: '2027-11-09' })).toBe(1);
  });

  it('counts a day whose midnight daylight saving time skips', () => {
    const posts = ['2027-09-04T23:30-04:00', '2027-09-05T01:30-03:00', '2027-09-06T00:30-03:00'].map(buildPostAt);
    expect(calculateStreakIn('America/Santiago', { posts, today: '2027-09-07' })).toBe(3);
  });

  it('survives travel that puts a slot and its post on different local dates', () => {
    const posts = [buildPostAt('2027-01-18T06:00-08:00')];
    const postSlots = [
      buildPostSlot({ scheduledAt: new Date('2027-01-18T18:00-08:00').toISOString(), utcOffsetMinutes: -480 }),
    ];
    expect(calculateStreakIn('Asia/Tokyo', { posts, postSlots })).toBe(1);
  });
});
