/** A median is compared only when it has this many posts. One video on several platforms is still one attempt. */
export const MIN_GROUP_POST_COUNT = 3;
export const MIN_GROUP_VIDEO_COUNT = 2;
/** A winner's median is at least this multiple of the next one. */
const MIN_WINNING_RATIO = 1.1;

/** One post's views. The posts of one video share its `videoId`. */
export type ViewSample = { viewCount: number; videoId: string };
export type SampleSize = { postCount: number; videoCount: number };
export type ViewGroup<Key> = SampleSize & { key: Key; medianViewCount: number };

type GroupComparison<Key> =
  { status: 'decided'; winner: ViewGroup<Key> } | { status: 'tied' } | { status: 'insufficientData' };

/** 0 for no values. */
export function calculateMedian(values: readonly number[]): number {
  // A typed array sorts natively, without a JavaScript call for each comparison.
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? 0) + (sortedValues[Math.ceil(middleIndex)] ?? 0)) / 2;
}

export function hasEnoughPosts({ postCount, videoCount }: SampleSize): boolean {
  return postCount >= MIN_GROUP_POST_COUNT && videoCount >= MIN_GROUP_VIDEO_COUNT;
}

/** Highest median first, with the groups that have too few posts last. A sample whose key is null is ignored. */
export function groupViewCounts<Sample extends ViewSample, Key>(
  samples: readonly Sample[],
  getKey: (sample: Sample) => Key | null,
): ViewGroup<Key>[] {
  const samplesByKey = new Map<Key, Sample[]>();
  for (const sample of samples) {
    const key = getKey(sample);
    if (key === null) continue;
    const groupSamples = samplesByKey.get(key);
    if (groupSamples) groupSamples.push(sample);
    else samplesByKey.set(key, [sample]);
  }
  return [...samplesByKey]
    .map(([key, groupSamples]) => ({
      key,
      medianViewCount: calculateMedian(groupSamples.map(({ viewCount }) => viewCount)),
      postCount: groupSamples.length,
      videoCount: new Set(groupSamples.map(({ videoId }) => videoId)).size,
    }))
    .sort(
      (left, right) =>
        Number(hasEnoughPosts(right)) - Number(hasEnoughPosts(left)) || right.medianViewCount - left.medianViewCount,
    );
}

/** `groups` are in the order of `groupViewCounts`. */
export function compareGroups<Key>(groups: readonly ViewGroup<Key>[]): GroupComparison<Key> {
  const [first, second] = groups.filter(hasEnoughPosts);
  if (!first || !second) return { status: 'insufficientData' };
  const isDecided = first.medianViewCount > second.medianViewCount * MIN_WINNING_RATIO;
  return isDecided ? { status: 'decided', winner: first } : { status: 'tied' };
}
