import type { CalendarSources } from '../../domain/buildCalendarDays.ts';
import type { Post } from '../../domain/post.ts';
import { selectPendingPostIds } from '../../operations/publishing/postRequests.ts';
import { selectUserPosts } from '../../operations/publishing/selectUserPosts.ts';
import { selectActiveBrand } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';

/** A draft counts from its confirmation on, while it is still queued or uploading. */
export function selectCalendarSources(state: AppState, today: string): CalendarSources {
  const { id: brandId, weekPlans } = selectActiveBrand(state);
  const queuedPostIds = selectPendingPostIds(state, 'confirmPost');
  // After a reinstall, pending posts name a brand that this phone lacks. Hiding them would invite a second post.
  const isShown = (post: Post): boolean =>
    post.brandId === brandId || (!state.brands.has(post.brandId) && post.state !== 'published');
  const posts = selectUserPosts(state).filter(
    (post) => isShown(post) && (post.state !== 'draft' || queuedPostIds.has(post.id)),
  );
  return { brandId, weekPlans, posts, ideas: state.ideas, today };
}
