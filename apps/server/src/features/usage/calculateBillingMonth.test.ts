import { expect, it } from '@jest/globals';
import { calculateBillingMonth } from './calculateBillingMonth.ts';

const ANNUAL_SUBSCRIPTION = { purchasedAt: new Date('2027-01-31T10:00Z'), expiresAt: new Date('2028-01-31T17:00Z') };

it.each([
  ['starts at the purchase', '2027-01-31T10:00Z', '2027-01-31', '2027-02-28'],
  ['lasts until a shorter month’s last day', '2027-02-28T09:59Z', '2027-01-31', '2027-02-28'],
  ['returns to the purchase day after a shorter month', '2027-02-28T10:00Z', '2027-02-28', '2027-03-31'],
  ['does not restart in the hours after the last whole month', '2028-01-31T12:00Z', '2027-12-31', '2028-01-31'],
])('%s', (_description, now, expectedStartDate, expectedEndDate) => {
  expect(calculateBillingMonth(ANNUAL_SUBSCRIPTION, new Date(now))).toEqual({
    startsAt: new Date(`${expectedStartDate}T10:00Z`),
    endsAt: new Date(`${expectedEndDate}T10:00Z`),
  });
});
