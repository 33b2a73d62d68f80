import { findScheduleProblem, formatPostTime, suggestPostTime } from './postTime.ts';

const now = new Date('2027-01-21T16:41');
const toInstant = (localTime) => new Date(localTime).toISOString();
const buildWeekPlans = (slot) => [
  { startDate: '2027-01-18', postSlots: [{ ideaId: 'idea', isSkipped: false, ...slot }] },
];

it.each([
  ['2027-01-20T23:59', 'Yesterday, 11:59 PM'],
  ['2027-01-21T18:00', 'Today, 6:00 PM'],
  ['2027-01-22T00:05', 'Tomorrow, 12:05 AM'],
  ['2027-01-27T14:55', 'Wed, 2:55 PM'],
  ['2027-03-29T09:00', 'Mar 29, 9:00 AM'],
])('formats local time %s as %j', (localTime, expectedText) => {
  expect(formatPostTime(toInstant(localTime), now)).toBe(expectedText);
});

it("suggests the time of the idea's slot", () => {
  const scheduledAt = toInstant('2027-01-23T09:30');
  expect(suggestPostTime(buildWeekPlans({ scheduledAt }), 'idea', now)).toBe(scheduledAt);
});

it.each([
  ['has passed', { scheduledAt: toInstant('2027-01-21T09:30') }],
  ['is skipped', { scheduledAt: toInstant('2027-01-23T09:30'), isSkipped: true }],
  ['has another idea', { scheduledAt: toInstant('2027-01-23T09:30'), ideaId: 'other' }],
])('suggests a full hour when the slot %s', (_condition, slot) => {
  expect(suggestPostTime(buildWeekPlans(slot), 'idea', now)).toBe(toInstant('2027-01-21T18:00'));
});

it.each([
  ['2027-01-21T16:41', 'That time has passed. Pick a later one.'],
  ['2027-04-21T16:41', null],
  ['2027-04-21T16:42', 'You can schedule up to 90 days ahead.'],
])('finds for local time %s the problem %j', (localTime, expectedProblem) => {
  expect(findScheduleProblem(toInstant(localTime), now)).toBe(expectedProblem);
});
