import dayjs from 'dayjs';
import type { Post } from '../../../domain/post.ts';
import { selectPostStatus, type PostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import type { AppState } from '../../../store/storeSchema.ts';

const RECENT_DAY_COUNT = 7;
const SETTLED_STATUSES: PostStatus[] = ['draft', 'failed', 'published', 'cancelled'];

/** When the post went out or was cancelled, else when it is due. */
export function getPostEventTime(post: Post): string {
  return post.publishedAt ?? post.cancelledAt ?? post.scheduledAt ?? post.createdAt;
}

/** The posts of every brand, earliest first, except those that another user of this phone confirmed. */
function selectPostsByStatus(state: AppState, isMatch: (status: PostStatus) => boolean): Post[] {
  const { posts, account } = state;
  return [...posts.values()]
    .filter((post) => !account || post.userId === null || post.userId === account.userId)
    .filter((post) => isMatch(selectPostStatus(state, post)))
    .sort((left, right) => Date.parse(getPostEventTime(left)) - Date.parse(getPostEventTime(right)));
}

export function selectFailedPosts(state: AppState): Post[] {
  return selectPostsByStatus(state, (status) => status === 'failed');
}

export function selectOutgoingPosts(state: AppState): Post[] {
  return selectPostsByStatus(state, (status) => !SETTLED_STATUSES.includes(status));
}

/** Newest first. */
export function selectRecentPosts(state: AppState, now: Date): Post[] {
  const earliestTime = dayjs(now).subtract(RECENT_DAY_COUNT, 'day').toISOString();
  return selectPostsByStatus(state, (status) => status === 'published' || status === 'cancelled')
    .filter((post) => getPostEventTime(post) >= earliestTime)
    .reverse();
}
