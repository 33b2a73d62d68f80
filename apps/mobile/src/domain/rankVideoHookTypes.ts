import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import { groupViewCounts, type ViewSample } from './insights/groupViewCounts.ts';

export const MIN_RANKED_POST_COUNT = 3;
const KEEP_RATE_WEIGHT = 0.5;
const VIEW_COUNT_WEIGHT = 0.5;

type ValuesByType = Partial<Record<VideoHookType, number>>;
export type PostViewCount = ViewSample & { videoHookType: VideoHookType };

type RankingInput = {
  /** The niche's order. It also breaks ties. */
  defaultOrder: readonly VideoHookType[];
  keepRates: ValuesByType;
  /** One entry for each post that has metrics. */
  postViewCounts: readonly PostViewCount[];
};

function calculateMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Each type's median view count, divided by the highest median. */
function normalizeMedianViewCounts(posts: readonly PostViewCount[]): ValuesByType {
  const groups = groupViewCounts(posts, ({ videoHookType }) => videoHookType);
  const highestMedian = Math.max(...groups.map(({ medianViewCount }) => medianViewCount));
  return Object.fromEntries(
    groups.map(({ key, medianViewCount }) => [key, highestMedian > 0 ? medianViewCount / highestMedian : 0]),
  );
}

function getValueOrMean(values: ValuesByType, type: VideoHookType): number {
  return values[type] ?? calculateMean(Object.values(values));
}

/** Highest score first. With fewer than three posts that have metrics, the order is `defaultOrder`. */
export function rankVideoHookTypes({ defaultOrder, keepRates, postViewCounts }: RankingInput): VideoHookType[] {
  if (postViewCounts.length < MIN_RANKED_POST_COUNT) return [...defaultOrder];
  const viewScores = normalizeMedianViewCounts(postViewCounts);
  const calculateScore = (type: VideoHookType): number =>
    getValueOrMean(keepRates, type) * KEEP_RATE_WEIGHT + getValueOrMean(viewScores, type) * VIEW_COUNT_WEIGHT;
  return [...defaultOrder].sort((left, right) => calculateScore(right) - calculateScore(left));
}
