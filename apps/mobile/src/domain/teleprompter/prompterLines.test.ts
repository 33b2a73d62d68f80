import { buildScrollCurve, groupWordsIntoLines } from './prompterLines.ts';

it('groups words whose top edges differ only by rounding', () => {
  expect(groupWordsIntoLines([0, 0.33, 40, 40, 80])).toEqual([
    { startIndex: 0, endIndex: 2, top: 0 },
    { startIndex: 2, endIndex: 4, top: 40 },
    { startIndex: 4, endIndex: 5, top: 80 },
  ]);
});

it('puts a line at the reading mark when half of its words are spoken', () => {
  const lines = groupWordsIntoLines([0, 0, 40, 40, 40, 40, 80]);
  expect(buildScrollCurve(lines, 40)).toEqual({ wordPositions: [0, 4, 6.5, 7], offsets: [0, 40, 80, 100] });
});
