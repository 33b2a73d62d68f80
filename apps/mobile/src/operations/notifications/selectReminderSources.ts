import memoizeOne from 'memoize-one';
import type { ReminderSources } from '../../domain/listReminders.ts';
import type { Post } from '../../domain/post.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { selectPendingPostIds } from '../publishing/postRequests.ts';
import { selectUserPosts } from '../publishing/selectUserPosts.ts';

/** A post loses its reminder as soon as the user cancels it, before the server has answered. */
const excludeCancelledPosts = memoizeOne((posts: readonly Post[], queuedRequests: AppState['queuedRequests']) => {
  const cancelledPostIds = selectPendingPostIds({ queuedRequests }, 'cancelPost');
  return posts.filter(({ id }) => !cancelledPostIds.has(id));
});

/** Each field keeps its identity until its records change. */
export function selectReminderSources(state: AppState): ReminderSources {
  const { brands, ideas, queuedRequests, notificationSettings: settings } = state;
  return { brands, ideas, posts: excludeCancelledPosts(selectUserPosts(state), queuedRequests), settings };
}
