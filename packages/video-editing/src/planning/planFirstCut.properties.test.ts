import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { measureRemovedMs, planTake } from '../../test/planTake.ts';
import { synthesizeTake } from '../../test/synthesizeTake.ts';
import { planFirstCut } from './planFirstCut.ts';

const PARAMETERS = { seed: 20_270_108, numRuns: 40 };
const BEATS = ['Salt the water well.', 'Do a warm-up set.'];

const pauseArbitrary = fc.integer({ min: 20, max: 1200 }).map((durationMs) => `<${durationMs}>`);
const buildNotationArbitrary = (...tokens) =>
  fc.array(fc.oneof(pauseArbitrary, fc.constantFrom(...tokens)), { maxLength: 10 }).map((parts) => parts.join(' '));
const notationArbitrary = buildNotationArbitrary(
  'salt the',
  'salt the water well',
  'do a warm up set',
  'sorry',
  'um',
  '(um)',
  '(word)',
  '(breath)',
  '(knock)',
);

function assertForEveryPlan(checkPlan, arbitrary = notationArbitrary) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (notation) =>
      checkPlan(await planTake(notation, { beats: BEATS, sampleRate: 8000 })),
    ),
    PARAMETERS,
  );
}

function expectOrderedWithin(ranges, durationMs) {
  const timesMs = [0, ...ranges.flatMap(({ startMs, endMs }) => [startMs, endMs]), durationMs];
  expect(timesMs).toEqual(timesMs.map(Math.round).sort((left, right) => left - right));
  expect(ranges.filter(({ startMs, endMs }) => startMs === endMs)).toEqual([]);
}

it('returns removed ranges that are ordered, disjoint and inside the take', () =>
  assertForEveryPlan(({ removedRanges, take }) => expectOrderedWithin(removedRanges, take.durationMs)));

it('never removes the whole take', () =>
  assertForEveryPlan(({ removedRanges, take }) => {
    expect(measureRemovedMs({ startMs: 0, endMs: take.durationMs }, removedRanges)).toBeLessThan(take.durationMs);
  }));

it('never changes the letters that were spoken', () =>
  assertForEveryPlan(({ words, take }) => {
    const joinLetters = (timedWords) => timedWords.map(({ text }) => text.toLowerCase().replace(/\W/g, '')).join('');
    expect(joinLetters(words)).toBe(joinLetters(take.words));
  }));

it('never cuts into a word as a pause or a filler', () =>
  assertForEveryPlan(({ removedRanges, take }) => {
    const cuts = removedRanges.filter(({ reason }) => reason !== 'retake');
    expect(take.words.filter((word) => word.text !== 'um' && measureRemovedMs(word, cuts) > 0)).toEqual([]);
  }));

it('keeps at least one complete attempt of a sentence', () =>
  assertForEveryPlan(
    ({ keptSounds, take }) => {
      fc.pre(take.words.some(({ text }) => text === 'well'));
      expect(keptSounds).toContain('salt the water well');
    },
    buildNotationArbitrary('salt the', 'salt the water', 'salt the water well', 'do a warm up set', 'sorry'),
  ));

it('returns ordered words and ranges for any word times', () => {
  const take = synthesizeTake('<600> one two <900> (um) <500> three four <600>', { sampleRate: 8000 });
  const timeArbitrary = fc.integer({ min: -500, max: 5000 });
  const wordArbitrary = fc.record({
    text: fc.constantFrom('salt', 'the', 'water', 'um', '?', ''),
    startMs: timeArbitrary,
    endMs: timeArbitrary,
  });
  return fc.assert(
    fc.asyncProperty(fc.array(wordArbitrary), async (words) => {
      const plan = await planFirstCut({ ...take, words, beats: [{ spokenText: BEATS[0] }], locale: 'en' });
      expectOrderedWithin(plan.words, take.durationMs);
      expectOrderedWithin(plan.removedRanges, take.durationMs);
    }),
    PARAMETERS,
  );
});
