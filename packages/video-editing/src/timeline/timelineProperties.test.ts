import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { renderAudio, WAV_HEADER_BYTES } from '../audio/index.ts';
import { buildCaptionCues } from './buildCaptionCues.ts';
import { buildAudioSegments } from './buildRenderPlan.ts';
import { buildSegments, countOutputFrames } from './buildSegments.ts';
import { convertFrameToMs, convertMsToFrame } from './frameTime.ts';
import { listClipWords } from './listClipWords.ts';
import { listOutputWords } from './listOutputWords.ts';
import { moveRangeEdge, removeWord, restoreWord, setRangeRestored, setReasonRestored } from './rangeEdits.ts';
import { mapOutputToSource, mapSourceToOutput } from './timeMapping.ts';

const OPTIONS = { seed: 20270108, numRuns: 300 };
const TAKE_DURATION_MS = 6000;
const WORDS = Array.from({ length: 15 }, (_, index) => ({
  text: `word${index}`,
  startMs: index * 400,
  endMs: index * 400 + 310,
  beatIndex: null,
}));

const timeArbitrary = fc.integer({ min: -500, max: TAKE_DURATION_MS + 500 });
const indexArbitrary = fc.nat(WORDS.length - 1);
const reasonArbitrary = fc.constantFrom('pause', 'filler', 'retake');

const editArbitrary = fc.oneof(
  indexArbitrary.map((wordIndex) => (clip) => removeWord(clip, WORDS, wordIndex)),
  indexArbitrary.map((index) => (clip) => {
    const word = listClipWords(clip, WORDS)[index];
    return word ? restoreWord(clip, WORDS, word) : clip;
  }),
  fc.tuple(fc.nat(4), fc.boolean()).map((values) => (clip) => setRangeRestored(clip, ...values)),
  fc.tuple(reasonArbitrary, fc.boolean()).map((values) => (clip) => setReasonRestored(clip, ...values)),
  fc
    .tuple(fc.nat(4), fc.constantFrom('startMs', 'endMs'), timeArbitrary)
    .map((values) => (clip) => moveRangeEdge(clip, ...values)),
);

const editedClipArbitrary = fc
  .record({
    takeId: fc.constantFrom('first', 'second'),
    startMs: fc.nat(2900),
    endMs: fc.integer({ min: 3000, max: TAKE_DURATION_MS }),
    boundaries: fc.uniqueArray(timeArbitrary, { maxLength: 12 }),
    reason: reasonArbitrary,
    edits: fc.array(editArbitrary, { maxLength: 30, size: 'max' }),
  })
  .map(({ takeId, startMs, endMs, boundaries, reason, edits }) => {
    const times = boundaries
      .filter((timeMs) => timeMs >= startMs && timeMs <= endMs)
      .sort((left, right) => left - right);
    const removedRanges = times.flatMap((timeMs, index) =>
      index % 2 === 1 ? [{ startMs: times[index - 1], endMs: timeMs, reason, isRestored: false }] : [],
    );
    return edits.reduce((clip, applyEdit) => applyEdit(clip), {
      takeId,
      sourceRange: { startMs, endMs },
      removedRanges,
    });
  });
const clipsArbitrary = fc.array(editedClipArbitrary, { minLength: 1, maxLength: 3 });

const assertForEditedClips = (assertion) => fc.assert(fc.property(clipsArbitrary, assertion), OPTIONS);
const sortNumbers = (numbers) => [...numbers].sort((left, right) => left - right);

it('keeps ranges ordered and in bounds after any edits', () => {
  assertForEditedClips((clips) => {
    for (const { sourceRange, removedRanges } of clips) {
      const times = [
        sourceRange.startMs,
        ...removedRanges.flatMap(({ startMs, endMs }) => [startMs, endMs]),
        sourceRange.endMs,
      ];
      expect(times).toEqual(sortNumbers(times));
    }
  });
});

it('never leaves an empty range', () => {
  assertForEditedClips((clips) => {
    expect(clips.flatMap((clip) => clip.removedRanges).filter(({ startMs, endMs }) => startMs >= endMs)).toEqual([]);
  });
});

it('never gives an empty cut', () => {
  assertForEditedClips((clips) => {
    expect(countOutputFrames(buildSegments(clips))).toBeGreaterThan(0);
  });
});

it('maps every output frame to a source time and back', () => {
  assertForEditedClips((clips) => {
    const segments = buildSegments(clips);
    const frames = Array.from({ length: countOutputFrames(segments) }, (_, frame) => frame);
    const positions = frames.map((frame) => mapOutputToSource(segments, convertFrameToMs(frame)));
    expect(positions.map((position) => convertMsToFrame(mapSourceToOutput(segments, position)))).toEqual(frames);
  });
});

it('maps a kept source time to an output time and back', () => {
  assertForEditedClips((clips) => {
    const segments = buildSegments(clips);
    for (const { clipIndex, sourceStartFrame, frameCount } of segments) {
      const sourceMs = convertFrameToMs(sourceStartFrame + frameCount / 2);
      expect(mapOutputToSource(segments, mapSourceToOutput(segments, { clipIndex, sourceMs }))).toEqual({
        clipIndex,
        sourceMs: expect.closeTo(sourceMs),
      });
    }
  });
});

it('keeps captions ordered and inside the cut', () => {
  assertForEditedClips((clips) => {
    const frameCount = countOutputFrames(buildSegments(clips));
    const cues = buildCaptionCues(
      listOutputWords(clips, new Map(clips.map(({ takeId }) => [takeId, WORDS]))),
      frameCount,
    );
    const frames = [0, ...cues.flatMap(({ startFrame, endFrame }) => [startFrame, endFrame]), frameCount];
    expect(frames).toEqual(sortNumbers(frames));
  });
});

it('gives audio and video of equal length after any edits', async () => {
  const property = fc.asyncProperty(clipsArbitrary, async (clips) => {
    const segments = buildSegments(clips);
    let byteCount = 0;
    await renderAudio({
      segments: buildAudioSegments(segments, async (_takeId, _startSample, sampleCount) => new Int16Array(sampleCount)),
      writeBytes: async (bytes) => (byteCount += bytes.length),
    });
    expect((byteCount - WAV_HEADER_BYTES) / 4 / 48_000).toBeCloseTo(countOutputFrames(segments) / 30, 6);
  });
  await fc.assert(property, { ...OPTIONS, numRuns: 20 });
}, 60_000);
