import { buildRetentionCurve } from '../../../../../dev/fakes/records/buildPostMetrics.ts';
import { findDropOffs } from './findDropOffs.ts';

const DURATION_MS = 30_000;
const STEADY_LOSS = [0, 1, 0.2];

function listRanges(curve, durationMs = DURATION_MS) {
  return findDropOffs(curve, durationMs).map(({ startRatio, endRatio }) => [startRatio, endRatio]);
}

function addToCurve(curve, calculateOffset) {
  return curve.map((point, index) => ({
    ...point,
    viewerRatio: point.viewerRatio + calculateOffset(point.positionRatio, index),
  }));
}

const buildQuartiles = (viewerRatios) =>
  viewerRatios.map((viewerRatio, index) => ({ positionRatio: index / 4, viewerRatio }));
const calculateLongOpening = (positionRatio) => 0.5 * (Math.exp(-positionRatio / 0.12) - 1);

it('reports the range and the share of viewers of a drop-off', () => {
  const curve = buildRetentionCurve([STEADY_LOSS, [0.4, 0.5, 0.2]]);
  expect(findDropOffs(curve, DURATION_MS)).toEqual([
    { startRatio: 0.4, endRatio: 0.5, lossRatio: expect.closeTo(0.22) },
  ]);
});

it('finds none in a steady decline, however steep', () => {
  expect(listRanges(buildRetentionCurve([[0, 1, 0.9]]))).toEqual([]);
});

it('ignores an opening decline that lasts beyond the first seconds', () => {
  expect(listRanges(addToCurve(buildRetentionCurve([STEADY_LOSS]), calculateLongOpening))).toEqual([]);
});

it('finds a drop-off within a long opening decline', () => {
  const curve = addToCurve(buildRetentionCurve([STEADY_LOSS, [0.22, 0.3, 0.2]]), calculateLongOpening);
  expect(findDropOffs(curve, DURATION_MS)).toMatchObject([{ startRatio: 0.22 }]);
});

it('limits the opening of a long video to its first seconds', () => {
  expect(listRanges(buildRetentionCurve([STEADY_LOSS, [0.06, 0.09, 0.2]]), 90_000)).toEqual([[0.06, 0.09]]);
});

it('lists the three largest drop-offs, largest first', () => {
  const curve = buildRetentionCurve([
    [0.2, 0.24, 0.06],
    [0.4, 0.44, 0.2],
    [0.6, 0.64, 0.08],
    [0.8, 0.84, 0.1],
  ]);
  expect(listRanges(curve).map(([startRatio]) => startRatio)).toEqual([0.4, 0.8, 0.6]);
});

it('does not take the end of a replay peak for a drop-off', () => {
  expect(listRanges(buildRetentionCurve([STEADY_LOSS, [0.4, 0.44, -0.3], [0.44, 0.48, 0.3]]))).toEqual([]);
});

it('does not take noise for a drop-off', () => {
  const curve = addToCurve(buildRetentionCurve([[0, 1, 0.5]]), (_, index) => 0.01 * Math.sin(index * 2.3));
  expect(listRanges(curve)).toEqual([]);
});

it('finds the quarter that stands out', () => {
  expect(listRanges(buildQuartiles([1, 0.7, 0.62, 0.35, 0.3]))).toEqual([[0.5, 0.75]]);
});

it('finds no quarter in a decline that only slows down', () => {
  expect(listRanges(buildQuartiles([1, 0.6, 0.4, 0.3, 0.25]))).toEqual([]);
});

it('finds none in an empty curve', () => {
  expect(listRanges([])).toEqual([]);
});
