import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { joinClips, replaceBeats } from './replaceBeats.ts';

/** One word in the middle of each second. */
const buildWords = (beatIndexes) =>
  beatIndexes.map((beatIndex, index) => ({
    text: 'word',
    beatIndex,
    startMs: index * 1000 + 200,
    endMs: index * 1000 + 800,
  }));

const buildClip = (takeId, endMs, removedRanges = []) => ({
  takeId,
  sourceRange: { startMs: 0, endMs },
  removedRanges,
});
const buildRange = (startMs, endMs, reason = 'pause') => ({ startMs, endMs, reason, isRestored: false });

const buildReplacement = (beatIndex, shouldReplaceUnscripted = false) => ({
  beatIndex,
  clip: buildClip(`beat${beatIndex}`, 500),
  shouldReplaceUnscripted,
});

/** Returns the order of the clips, with each part of the original as its range. */
function describeClips(beatIndexes, replacements, removedRanges) {
  const original = buildClip('original', beatIndexes.length * 1000, removedRanges);
  return replaceBeats(original, buildWords(beatIndexes), replacements)
    .clips.map(({ takeId, sourceRange }) =>
      takeId === 'original' ? `${sourceRange.startMs}-${sourceRange.endMs}` : takeId,
    )
    .join(' ');
}

it.each([
  ['replaces a beat in the middle', [0, 1, 1, 2], [1], '0-1000 beat1 3000-4000'],
  ['replaces the first beat', [0, 1], [0], 'beat0 1000-2000'],
  ['replaces every beat', [0, 1], [1, 0], 'beat0 beat1'],
  ['inserts a skipped beat', [0, 2], [1], '0-1000 beat1 1000-2000'],
  ['appends beats that the take never reached, in order', [0], [2, 1], '0-1000 beat1 beat2'],
  ['keeps the ad-libs around a beat', [0, null, 1, null, 2], [1], '0-2000 beat1 3000-5000'],
])('%s', (_description, beatIndexes, replacedIndexes, expected) => {
  const replacements = replacedIndexes.map((beatIndex) => buildReplacement(beatIndex));
  expect(describeClips(beatIndexes, replacements)).toBe(expected);
});

it('replaces the unscripted words of a failed attempt', () => {
  expect(describeClips([0, null, 1, null, 2], [buildReplacement(1, true)])).toBe('0-1000 beat1 4000-5000');
});

it('replaces the attempt that is heard, not a removed one', () => {
  const retake = buildRange(0, 2000, 'retake');
  expect(describeClips([0, 1, 0, 1, 2], [buildReplacement(1)], [retake])).toBe('0-3000 beat1 4000-5000');
});

it('joins inside a removed pause', () => {
  expect(describeClips([0, 1], [buildReplacement(1)], [buildRange(820, 900)])).toBe('0-860 beat1');
});

it('can reassemble the original after any replacements', () => {
  const beatIndexes = fc.array(fc.option(fc.nat(3)), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(beatIndexes, fc.uniqueArray(fc.nat(3)), fc.boolean(), (indexes, replacedIndexes, isFailedAttempt) => {
      const pauses = indexes.slice(1).map((_, index) => buildRange(index * 1000 + 900, index * 1000 + 1100));
      const original = buildClip('original', indexes.length * 1000, pauses);
      const replacements = replacedIndexes.map((beatIndex) => buildReplacement(beatIndex, isFailedAttempt));
      const { clips, replacedClips } = replaceBeats(original, buildWords(indexes), replacements);
      expect(joinClips([...clips.filter(({ takeId }) => takeId === 'original'), ...replacedClips])).toEqual(original);
    }),
    { seed: 20_270_108 },
  );
});
