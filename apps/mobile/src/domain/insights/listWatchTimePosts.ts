import { isManuallyPublished, type Post } from '../post.ts';
import { decodeRetentionCurve } from '../postMetrics.ts';
import { isDetailedCurve } from './findDropOffs.ts';

/** Most detailed first. */
const WATCH_DATA_KINDS = ['curve', 'quartiles', 'average', 'none'] as const;
export type WatchDataKind = (typeof WATCH_DATA_KINDS)[number];

export function getWatchDataKind({ metrics }: Post): WatchDataKind {
  if (!metrics) return 'none';
  const curve = decodeRetentionCurve(metrics);
  if (isDetailedCurve(curve)) return 'curve';
  if (curve.length > 1) return 'quartiles';
  return metrics.averageWatchMs === null ? 'none' : 'average';
}

/** The posts that the server published, newest first. No other post can have watch data. */
export function listWatchTimePosts(posts: readonly Post[]): Post[] {
  return posts
    .filter((post) => post.state === 'published' && !isManuallyPublished(post))
    .map((post) => ({ post, publishedMs: Date.parse(post.publishedAt ?? post.createdAt) }))
    .sort((left, right) => right.publishedMs - left.publishedMs)
    .map(({ post }) => post);
}

/** The newest of the posts that have the most detailed kind of watch data. */
export function findDefaultWatchTimePost(posts: readonly Post[]): Post | undefined {
  const candidates = listWatchTimePosts(posts);
  for (const kind of WATCH_DATA_KINDS) {
    const post = candidates.find((candidate) => getWatchDataKind(candidate) === kind);
    if (post) return post;
  }
  return undefined;
}
