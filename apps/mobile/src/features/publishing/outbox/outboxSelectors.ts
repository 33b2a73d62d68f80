import dayjs from 'dayjs';
import { compareInstants } from '../../../domain/compareInstants.ts';
import { getPostEventTime } from '../../../domain/groupPosts.ts';
import type { Post } from '../../../domain/post.ts';
import { selectPostStatus, type PostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { selectUnpublishedUserPosts, selectUserPosts } from '../../../operations/publishing/selectUserPosts.ts';
import type { AppState } from '../../../store/storeSchema.ts';

const RECENT_DAY_COUNT = 7;
const SETTLED_STATUSES: PostStatus[] = ['draft', 'failed', 'published', 'cancelled'];

/** Earliest first. */
function selectPostsByStatus(
  state: AppState,
  posts: readonly Post[],
  isMatch: (status: PostStatus) => boolean,
): Post[] {
  return posts
    .filter((post) => isMatch(selectPostStatus(state, post)))
    .sort((left, right) => compareInstants(getPostEventTime(left), getPostEventTime(right)));
}

export function selectFailedPosts(state: AppState): Post[] {
  return selectPostsByStatus(state, selectUnpublishedUserPosts(state), (status) => status === 'failed');
}

export function selectOutgoingPosts(state: AppState): Post[] {
  return selectPostsByStatus(state, selectUnpublishedUserPosts(state), (status) => !SETTLED_STATUSES.includes(status));
}

/** Newest first. */
export function selectRecentPosts(state: AppState, now: Date): Post[] {
  const earliestTime = dayjs(now).subtract(RECENT_DAY_COUNT, 'day').toISOString();
  const posts = selectUserPosts(state).filter((post) => getPostEventTime(post) >= earliestTime);
  return selectPostsByStatus(state, posts, (status) => status === 'published' || status === 'cancelled').reverse();
}
