import type { Post } from '../post.ts';
import { getLatestViewCount, type PostMetrics } from '../postMetrics.ts';
import type { ViewSample } from './groupViewCounts.ts';

/** A published post whose platform has reported a view count. `viewCount` is the latest total. */
export type MeasuredPost = ViewSample & { post: Post; publishedAt: string; metrics: PostMetrics };

export function listMeasuredPosts(posts: Iterable<Post>): MeasuredPost[] {
  const measuredPosts: MeasuredPost[] = [];
  for (const post of posts) {
    const { publishedAt, metrics } = post;
    const viewCount = getLatestViewCount(post);
    if (publishedAt !== null && metrics && viewCount !== null)
      measuredPosts.push({ post, publishedAt, metrics, viewCount, videoId: post.source?.cutId ?? post.id });
  }
  return measuredPosts;
}

/** Null for no posts. */
export function findLatestFetchTime(measuredPosts: readonly MeasuredPost[]): string | null {
  let latestTime: string | null = null;
  for (const { metrics } of measuredPosts) {
    if (latestTime === null || metrics.fetchedAt > latestTime) latestTime = metrics.fetchedAt;
  }
  return latestTime;
}
