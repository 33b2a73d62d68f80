import { expect, it } from '@jest/globals';
import { buildSegments } from './buildSegments.ts';
import { mapSourceToOutput } from './timeMapping.ts';

const buildRange = (startMs, endMs, isRestored = false) => ({ startMs, endMs, reason: 'pause', isRestored });
const buildClip = (removedRanges, takeId = 'take') => ({
  takeId,
  sourceRange: { startMs: 0, endMs: 4000 },
  removedRanges,
});

it('rounds the kept parts to whole frames', () => {
  expect(buildSegments([buildClip([buildRange(1010, 1990)])])).toMatchObject([
    { sourceStartFrame: 0, frameCount: 30, outputStartFrame: 0 },
    { sourceStartFrame: 60, frameCount: 60, outputStartFrame: 30 },
  ]);
});

it('plays a restored range', () => {
  expect(buildSegments([buildClip([buildRange(1000, 2000, true)])])).toMatchObject([{ frameCount: 120 }]);
});

it('drops a single frame between two removals', () => {
  expect(buildSegments([buildClip([buildRange(1000, 2000), buildRange(2030, 3000)])])).toHaveLength(2);
});

it('joins the clips of several takes in order', () => {
  expect(buildSegments([buildClip([], 'first'), buildClip([], 'second')])).toMatchObject([
    { takeId: 'first', outputStartFrame: 0 },
    { takeId: 'second', outputStartFrame: 120 },
  ]);
});

it('keeps the whole take when everything is removed', () => {
  expect(buildSegments([buildClip([buildRange(0, 4000)])])).toMatchObject([{ frameCount: 120 }]);
});

it('maps a removed time to its join', () => {
  const segments = buildSegments([buildClip([buildRange(1000, 2000)])]);
  expect(mapSourceToOutput(segments, { clipIndex: 0, sourceMs: 1700 })).toBe(1000);
});
