import type { RetentionCurve } from '../postMetrics.ts';
import { calculateMedian } from './groupViewCounts.ts';

/** With fewer views, each viewer who leaves is a visible step in the curve. */
export const MIN_DROP_OFF_VIEW_COUNT = 100;

const MIN_DETAILED_POINT_COUNT = 20;
/** Every short video loses viewers in its first seconds, while they decide whether to stay. */
const OPENING_DURATION_MS = 3000;
const MAX_OPENING_RATIO = 0.25;
/** For a video of unknown length. */
const DEFAULT_OPENING_RATIO = 0.1;
/** A step is steep above this multiple of the slope that it is compared with. */
const STEEP_SLOPE_FACTOR = 1.75;
/** In viewer share per video length. It keeps a nearly flat curve from making any decline steep. */
const MIN_STEEP_SLOPE = 0.4;
/** Steep steps with at most this share of the video between them are one drop-off. */
const MAX_GAP_RATIO = 0.015;
const MIN_LOSS_RATIO = 0.04;
const MAX_DROP_OFF_COUNT = 3;

/** `startRatio` and `endRatio` are shares of the video's length; `lossRatio` is a share of all viewers. */
export type DropOff = { startRatio: number; endRatio: number; lossRatio: number };

/** False for X's quartiles, which cannot locate a sentence. */
export function isDetailedCurve(curve: RetentionCurve): boolean {
  return curve.length >= MIN_DETAILED_POINT_COUNT;
}

function calculateSlope({ startRatio, endRatio, lossRatio }: DropOff): number {
  return lossRatio / (endRatio - startRatio);
}

/** Losses are measured on the running minimum, so the decline after a replay peak does not count as one. */
function listSteps([firstPoint, ...points]: RetentionCurve): DropOff[] {
  if (!firstPoint) return [];
  const steps: DropOff[] = [];
  let startRatio = firstPoint.positionRatio;
  let minViewerRatio = firstPoint.viewerRatio;
  for (const { positionRatio, viewerRatio } of points) {
    if (positionRatio <= startRatio) continue;
    steps.push({ startRatio, endRatio: positionRatio, lossRatio: Math.max(0, minViewerRatio - viewerRatio) });
    startRatio = positionRatio;
    minViewerRatio = Math.min(minViewerRatio, viewerRatio);
  }
  return steps;
}

function mergeAdjacentSteps(steps: readonly DropOff[]): DropOff[] {
  const dropOffs: DropOff[] = [];
  for (const step of steps) {
    const lastDropOff = dropOffs.at(-1);
    if (lastDropOff && step.startRatio - lastDropOff.endRatio <= MAX_GAP_RATIO) {
      lastDropOff.endRatio = step.endRatio;
      lastDropOff.lossRatio += step.lossRatio;
    } else {
      dropOffs.push({ ...step });
    }
  }
  return dropOffs;
}

/** The ranges after the opening decline where viewers leave much faster than usual for this video. Largest loss first. */
export function findDropOffs(curve: RetentionCurve, durationMs: number | null): DropOff[] {
  const openingRatio =
    durationMs === null ? DEFAULT_OPENING_RATIO : Math.min(MAX_OPENING_RATIO, OPENING_DURATION_MS / durationMs);
  const steps = listSteps(curve);
  const medianSlope = calculateMedian(steps.filter(({ startRatio }) => startRatio >= openingRatio).map(calculateSlope));
  const isSteep = (step: DropOff): boolean =>
    calculateSlope(step) > Math.max(MIN_STEEP_SLOPE, medianSlope * STEEP_SLOPE_FACTOR);

  // The opening decline lasts until the curve levels off or steepens again.
  const openingEndIndex = steps.findIndex((step, index) => {
    const isSteepening = calculateSlope(step) > calculateSlope(steps[index - 1] ?? step) * STEEP_SLOPE_FACTOR;
    return step.startRatio >= openingRatio && (!isSteep(step) || isSteepening);
  });
  if (openingEndIndex === -1) return [];

  return mergeAdjacentSteps(steps.slice(openingEndIndex).filter(isSteep))
    .filter(({ lossRatio }) => lossRatio >= MIN_LOSS_RATIO)
    .sort((left, right) => right.lossRatio - left.lossRatio)
    .slice(0, MAX_DROP_OFF_COUNT);
}
