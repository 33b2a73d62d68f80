import { expect, it } from '@jest/globals';
import { listClipWords } from './listClipWords.ts';
import { moveRangeEdge, removeWord, restoreWord, setReasonRestored } from './rangeEdits.ts';

const WORDS = ['one', 'two', 'three'].map((text, index) => ({
  text,
  startMs: 1000 + index * 500,
  endMs: 1400 + index * 500,
  beatIndex: 0,
}));
const buildRange = (startMs, endMs, reason) => ({ startMs, endMs, reason, isRestored: false });
const buildClip = (...removedRanges) => ({ takeId: 'take', sourceRange: { startMs: 0, endMs: 4000 }, removedRanges });
const listHeardTexts = (clip) =>
  listClipWords(clip, WORDS).flatMap(({ text, rangeIndex }) => (rangeIndex === null ? [text] : []));

it('removes a word with half of the gap on each side', () => {
  expect(removeWord(buildClip(), WORDS, 1).removedRanges).toEqual([buildRange(1450, 1950, 'manual')]);
});

it('returns to the same clip when a removed word is restored', () => {
  const originalClip = buildClip(buildRange(0, 900, 'pause'));
  const clip = removeWord(originalClip, WORDS, 0);
  expect(restoreWord(clip, WORDS, listClipWords(clip, WORDS)[0])).toEqual(originalClip);
});

it('restores one word of a retake', () => {
  const clip = buildClip(buildRange(950, 2450, 'retake'));
  expect(listHeardTexts(restoreWord(clip, WORDS, listClipWords(clip, WORDS)[1]))).toEqual(['two']);
});

it('removes one word of a restored retake', () => {
  const clip = setReasonRestored(buildClip(buildRange(950, 2450, 'retake')), 'retake', true);
  expect(listHeardTexts(removeWord(clip, WORDS, 1))).toEqual(['one', 'three']);
});

it('keeps a word whose recognized range extends into a removed pause', () => {
  expect(listHeardTexts(buildClip(buildRange(2100, 4000, 'pause')))).toEqual(['one', 'two', 'three']);
});

it('stops an edge at the adjacent range', () => {
  const clip = buildClip(buildRange(0, 900, 'pause'), buildRange(2500, 3000, 'pause'));
  expect(moveRangeEdge(clip, 0, 'endMs', 3500).removedRanges[0].endMs).toBe(2500);
});
