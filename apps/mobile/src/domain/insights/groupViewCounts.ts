/** A group needs this many posts before its median is compared with another's. */
export const MIN_GROUP_POST_COUNT = 3;
/** A winner's median is at least this multiple of the next one. */
const MIN_WINNING_RATIO = 1.1;

export type ViewGroup<Key> = { key: Key; medianViewCount: number; postCount: number };

export type GroupComparison<Key> =
  { status: 'decided'; winner: ViewGroup<Key> } | { status: 'tied' } | { status: 'insufficientData' };

/** 0 for no values. */
export function calculateMedian(values: readonly number[]): number {
  // A typed array sorts natively, without a JavaScript call for each comparison.
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return ((sortedValues[Math.floor(middleIndex)] ?? 0) + (sortedValues[Math.ceil(middleIndex)] ?? 0)) / 2;
}

export function hasEnoughPosts({ postCount }: { postCount: number }): boolean {
  return postCount >= MIN_GROUP_POST_COUNT;
}

/** Highest median first, with the groups that have too few posts last. An item whose key is null is ignored. */
export function groupViewCounts<Item extends { viewCount: number }, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): ViewGroup<Key>[] {
  const viewCountsByKey = new Map<Key, number[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const viewCounts = viewCountsByKey.get(key);
    if (viewCounts) viewCounts.push(item.viewCount);
    else viewCountsByKey.set(key, [item.viewCount]);
  }
  return [...viewCountsByKey]
    .map(([key, viewCounts]) => ({ key, medianViewCount: calculateMedian(viewCounts), postCount: viewCounts.length }))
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
