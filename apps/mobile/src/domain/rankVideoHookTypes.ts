import type { VideoHookType } from '@creator/contracts/videoHookTypes';

const MIN_POST_COUNT = 3;
const KEEP_RATE_WEIGHT = 0.5;
const VIEW_COUNT_WEIGHT = 0.5;

type ValuesByType = Partial<Record<VideoHookType, number>>;
type PostViewCount = { videoHookType: VideoHookType; viewCount: number };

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

function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  return calculateMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Each type's median view count, divided by the highest median. */
function normalizeMedianViewCounts(posts: readonly PostViewCount[]): ValuesByType {
  const medians = [...new Set(posts.map((post) => post.videoHookType))].map((type) => ({
    type,
    median: calculateMedian(posts.filter((post) => post.videoHookType === type).map((post) => post.viewCount)),
  }));
  const highestMedian = Math.max(...medians.map(({ median }) => median));
  return Object.fromEntries(medians.map(({ type, median }) => [type, highestMedian > 0 ? median / highestMedian : 0]));
}

function getValueOrMean(values: ValuesByType, type: VideoHookType): number {
  return values[type] ?? calculateMean(Object.values(values));
}

/** Highest score first. With fewer than three posts that have metrics, the order is `defaultOrder`. */
export function rankVideoHookTypes({ defaultOrder, keepRates, postViewCounts }: RankingInput): VideoHookType[] {
  if (postViewCounts.length < MIN_POST_COUNT) return [...defaultOrder];
  const viewScores = normalizeMedianViewCounts(postViewCounts);
  const calculateScore = (type: VideoHookType): number =>
    getValueOrMean(keepRates, type) * KEEP_RATE_WEIGHT + getValueOrMean(viewScores, type) * VIEW_COUNT_WEIGHT;
  return [...defaultOrder].sort((left, right) => calculateScore(right) - calculateScore(left));
}
