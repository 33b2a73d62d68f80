import { platformSchema, type Platform } from '@creator/contracts/platforms';
import dayjs from 'dayjs';
import { findLatestFetchTime, type MeasuredPost } from './measuredPost.ts';

/** For this long after publication, the server fetches a post's metrics every six hours. */
const FREQUENT_FETCH_DAY_COUNT = 30;
const MAX_METRICS_AGE_HOURS = 24;

export type StalePlatform = { platform: Platform; fetchedAt: string };

/** The platforms on which no recent post has been updated for a day, each with its last update. */
export function listStalePlatforms(measuredPosts: readonly MeasuredPost[], now: Date): StalePlatform[] {
  const minPublishedAt = dayjs(now).subtract(FREQUENT_FETCH_DAY_COUNT, 'day').toISOString();
  const minFetchedAt = dayjs(now).subtract(MAX_METRICS_AGE_HOURS, 'hour').toISOString();
  const recentPosts = measuredPosts.filter(({ publishedAt }) => publishedAt >= minPublishedAt);
  return platformSchema.options.flatMap((platform) => {
    const fetchedAt = findLatestFetchTime(recentPosts.filter(({ post }) => post.platform === platform));
    return fetchedAt !== null && fetchedAt < minFetchedAt ? [{ platform, fetchedAt }] : [];
  });
}
