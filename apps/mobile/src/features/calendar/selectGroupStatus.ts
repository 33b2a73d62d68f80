import type { Post } from '../../domain/post.ts';
import { selectPostStatus, type PostStatus } from '../../operations/publishing/selectPostStatus.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** The status that most needs attention, so that one platform's problem never hides behind the others. */
export function selectGroupStatus(state: AppState, posts: readonly Post[]): PostStatus {
  const statuses = posts.map((post) => selectPostStatus(state, post));
  if (statuses.includes('failed')) return 'failed';
  const unsettledStatus = statuses.find((status) => status !== 'scheduled' && status !== 'published');
  return unsettledStatus ?? (statuses.includes('scheduled') ? 'scheduled' : 'published');
}
