import { expect, it } from '@jest/globals';
import { createAuthorColorLookup, formatFeedbackAge, getNameInitial, getReviewLinkStatus } from './reviewRules.ts';

const NOW = new Date('2027-01-21T12:00:00.000Z');
const FIRST_COMMENT = { authorName: 'Jordan', createdAt: '2027-01-21T10:00:00.000Z' };
const SECOND_COMMENT = { authorName: 'Priya', createdAt: '2027-01-21T11:00:00.000Z' };

it.each([
  ['2027-01-21T12:00:00.001Z', null, 'active'],
  ['2027-01-21T12:00:00.000Z', null, 'expired'],
  ['2027-02-20T12:00:00.000Z', '2027-01-21T11:00:00.000Z', 'revoked'],
])('gives a link with expiresAt %s and revokedAt %s the status %s', (expiresAt, revokedAt, expectedStatus) => {
  expect(getReviewLinkStatus({ expiresAt, revokedAt }, NOW)).toBe(expectedStatus);
});

it.each([
  ['2027-01-21T12:05:00.000Z', 'Just now'],
  ['2027-01-21T11:01:00.000Z', '59m ago'],
  ['2027-01-21T11:00:00.000Z', '1h ago'],
  ['2027-01-20T12:00:00.000Z', '1d ago'],
])('formats the age of %s as "%s"', (createdAt, expectedAge) => {
  expect(formatFeedbackAge(createdAt, NOW)).toBe(expectedAge);
});

it('keeps a surrogate pair whole in an initial', () => {
  expect(getNameInitial('🦊 Fox')).toBe('🦊');
});

it('gives two authors different colors', () => {
  const getColor = createAuthorColorLookup([FIRST_COMMENT, SECOND_COMMENT]);
  expect(getColor('Priya')).not.toBe(getColor('Jordan'));
});

it('keeps an author’s color when a newer comment is listed first', () => {
  const expectedColor = createAuthorColorLookup([FIRST_COMMENT])('Jordan');
  expect(createAuthorColorLookup([SECOND_COMMENT, FIRST_COMMENT])('Jordan')).toBe(expectedColor);
});
