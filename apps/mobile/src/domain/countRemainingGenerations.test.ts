import { buildAccount } from '../../../../dev/fakes/records/buildAccount.ts';
import { countRemainingGenerations } from './countRemainingGenerations.ts';

const NOW = new Date('2027-01-20T12:00:00.000Z');

it('subtracts the used generations from the limit', () => {
  const generationUsage = { generationCount: 7, generationLimit: 10, resetsAt: null };
  expect(countRemainingGenerations(buildAccount({ generationUsage }), NOW)).toBe(3);
});

it('returns null for usage that predates an upgrade', () => {
  const generationUsage = { generationCount: 10, generationLimit: 10, resetsAt: null };
  expect(countRemainingGenerations(buildAccount({ tier: 'pro', generationUsage }), NOW)).toBeNull();
});

it('returns null for usage of a past billing month', () => {
  const generationUsage = { generationCount: 500, generationLimit: 500, resetsAt: NOW.toISOString() };
  expect(countRemainingGenerations(buildAccount({ tier: 'pro', generationUsage }), NOW)).toBeNull();
});
