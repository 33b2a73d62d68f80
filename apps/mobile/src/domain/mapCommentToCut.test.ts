import { mapCommentToCut } from './mapCommentToCut.ts';

const wordsByTakeId = new Map([
  [
    'original',
    [
      { text: 'One', startMs: 500, endMs: 2500, beatIndex: 0 },
      { text: 'Two', startMs: 3000, endMs: 5500, beatIndex: 1 },
      { text: 'Three', startMs: 6000, endMs: 9000, beatIndex: 2 },
    ],
  ],
  ['reshoot', [{ text: 'Two', startMs: 0, endMs: 1000, beatIndex: 1 }]],
]);

function buildClip(takeId, startMs, endMs, removedRanges = []) {
  return {
    takeId,
    sourceRange: { startMs, endMs },
    removedRanges: removedRanges.map((range) => ({ ...range, reason: 'manual', isRestored: false })),
  };
}

const buildContent = (...clips) => ({ clips, wordsByTakeId });
const WHOLE_TAKE = buildContent(buildClip('original', 0, 9000));
const WITHOUT_SECOND_BEAT = buildContent(buildClip('original', 0, 9000, [{ startMs: 3000, endMs: 6000 }]));
const WITH_RESHOOT = buildContent(
  buildClip('original', 0, 3000),
  buildClip('reshoot', 0, 1000),
  buildClip('original', 6000, 9000),
);

it('keeps the time in an unchanged cut', () => {
  expect(mapCommentToCut(4000, WHOLE_TAKE, WHOLE_TAKE)).toEqual({
    status: 'kept',
    position: { clipIndex: 0, sourceMs: 4000 },
    outputMs: 4000,
    beatIndex: 1,
  });
});

it('moves a comment earlier after a removal before it', () => {
  expect(mapCommentToCut(7000, WHOLE_TAKE, WITHOUT_SECOND_BEAT)).toMatchObject({ status: 'kept', outputMs: 4000 });
});

it('moves a comment later after a restoration before it', () => {
  expect(mapCommentToCut(4000, WITHOUT_SECOND_BEAT, WHOLE_TAKE)).toMatchObject({ outputMs: 7000, beatIndex: 2 });
});

it('locates a removed moment at its join', () => {
  expect(mapCommentToCut(4000, WHOLE_TAKE, WITHOUT_SECOND_BEAT)).toMatchObject({ status: 'removed', outputMs: 3000 });
});

it('locates a reshot moment at the start of the reshoot', () => {
  expect(mapCommentToCut(5000, WHOLE_TAKE, WITH_RESHOOT)).toMatchObject({
    status: 'replaced',
    position: { clipIndex: 1, sourceMs: 0 },
  });
});

it('follows a moment into the clip after a reshoot', () => {
  expect(mapCommentToCut(7000, WHOLE_TAKE, WITH_RESHOOT).position).toEqual({ clipIndex: 2, sourceMs: 7000 });
});

it('locates a moment of a discarded reshoot at the original beat', () => {
  expect(mapCommentToCut(3500, WITH_RESHOOT, WHOLE_TAKE)).toMatchObject({ status: 'replaced', outputMs: 3000 });
});

it('locates a moment of a discarded reshoot at the next beat when the original lacks its beat', () => {
  expect(mapCommentToCut(3500, WITH_RESHOOT, WITHOUT_SECOND_BEAT)).toMatchObject({ status: 'removed', outputMs: 3000 });
});

it('locates a comment at the very end on the last frame', () => {
  expect(mapCommentToCut(9000, WHOLE_TAKE, WHOLE_TAKE)).toMatchObject({ status: 'kept', outputMs: 8967 });
});

it.each([
  ['the lead-in', 0, 0],
  ['the pause after a beat', 5800, 1],
])('assigns %s to a beat', (_description, outputMs, expectedBeatIndex) => {
  expect(mapCommentToCut(outputMs, WHOLE_TAKE, WHOLE_TAKE).beatIndex).toBe(expectedBeatIndex);
});

it('names no beat without a transcript', () => {
  const content = { ...WHOLE_TAKE, wordsByTakeId: new Map() };
  expect(mapCommentToCut(4000, content, content).beatIndex).toBeNull();
});
