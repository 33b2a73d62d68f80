import { isPostDue, type Post } from '../../../domain/post.ts';
import { selectPostStatus, type PostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import type { AppState } from '../../../store/storeSchema.ts';

/** In order of precedence: the screen reports the post that is least complete. */
const DELIVERY_PHASES = ['uploading', 'queued', 'publishing', 'failed', 'scheduled', 'published'] as const;
export type DeliveryPhase = (typeof DELIVERY_PHASES)[number];

/** A confirmed post reads `draft` again when its request has failed on the phone. */
const ATTENTION_STATUSES: PostStatus[] = ['failed', 'relinkNeeded', 'draft'];

function selectPostPhase(state: AppState, post: Post, now: Date): DeliveryPhase {
  const status = selectPostStatus(state, post);
  if (status === 'published') return 'published';
  if (isPostDue(post, now)) return 'publishing';
  if (ATTENTION_STATUSES.includes(status)) return 'failed';
  if (post.state === 'scheduled') return 'scheduled';
  return status === 'uploading' || status === 'updating' ? 'uploading' : 'queued';
}

export function selectDeliveryPhase(state: AppState, posts: Post[], now: Date): DeliveryPhase | undefined {
  const postPhases = posts.map((post) => selectPostPhase(state, post, now));
  return DELIVERY_PHASES.find((phase) => postPhases.includes(phase));
}
