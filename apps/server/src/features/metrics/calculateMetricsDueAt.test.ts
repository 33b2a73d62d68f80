import { expect, it } from '@jest/globals';
import { calculateMetricsDueAt } from './calculateMetricsDueAt.ts';

const PUBLISHED_AT = new Date('2027-03-01T09:00:00Z');
const addDays = (dayCount) => new Date(PUBLISHED_AT.getTime() + dayCount * 24 * 3_600_000);

it.each([
  [0, 0.25],
  [0.25, 0.5],
  [0.3, 0.5],
  [29.9, 30],
  [30, 37],
  [40, 44],
  [79, 86],
])('follows day %d with day %d', (currentDay, expectedDay) => {
  expect(calculateMetricsDueAt(PUBLISHED_AT, addDays(currentDay))).toEqual(addDays(expectedDay));
});

it('schedules nothing past day 90', () => {
  expect(calculateMetricsDueAt(PUBLISHED_AT, addDays(86))).toBeNull();
});
