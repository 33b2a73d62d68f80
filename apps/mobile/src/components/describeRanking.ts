import { formatCount } from '../domain/formatCount.ts';
import { formatCompactCount } from '../domain/formatViewCount.ts';
import { hasEnoughPosts } from '../domain/insights/groupViewCounts.ts';
import type { RankedVideoHookType } from '../domain/insights/rankBrandVideoHookTypes.ts';

/** The figures that put a video hook type first, in the user's words. */
export function describeRanking(rankedType: RankedVideoHookType): string {
  const { medianViewCount, postCount, keepRate } = rankedType;
  const viewText =
    medianViewCount === null
      ? 'You haven’t posted one yet.'
      : `${formatCompactCount(medianViewCount)} median views over ${formatCount(postCount, 'post')}.`;
  const keepText = keepRate === null ? '' : ` You keep ${Math.round(keepRate * 100)}% of them.`;
  return `${viewText}${keepText}${hasEnoughPosts(rankedType) ? '' : ' It’s an early read.'}`;
}
