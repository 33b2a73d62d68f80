import dayjs from 'dayjs';
import { getPostEventTime } from '../../../domain/groupPosts.ts';
import type { Post } from '../../../domain/post.ts';
import { selectPostStatus, type PostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { selectUserPosts } from '../../../operations/publishing/selectUserPosts.ts';
import type { AppState } from '../../../store/storeSchema.ts';

const RECENT_DAY_COUNT = 7;
const SETTLED_STATUSES: PostStatus[] = ['draft', 'failed', 'published', 'cancelled'];

/** Earliest first. */
function selectPostsByStatus(state: AppState, isMatch: (status: PostStatus) => boolean): Post[] {
  return selectUserPosts(state)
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
