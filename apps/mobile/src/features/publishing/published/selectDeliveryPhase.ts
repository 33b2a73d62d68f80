import type { Post } from '../../../domain/post.ts';
import { selectPostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import type { AppState } from '../../../store/storeSchema.ts';

/** In order of precedence: the screen reports the post that is least complete. */
const DELIVERY_PHASES = ['uploading', 'queued', 'publishing', 'failed', 'scheduled', 'published'] as const;
export type DeliveryPhase = (typeof DELIVERY_PHASES)[number];

function selectPostPhase(state: AppState, post: Post, now: Date): DeliveryPhase {
  const status = selectPostStatus(state, post);
  if (status === 'scheduled' && post.scheduledAt !== null && post.scheduledAt <= now.toISOString()) return 'publishing';
  return DELIVERY_PHASES.find((phase) => phase === status) ?? 'failed';
}

export function selectDeliveryPhase(state: AppState, posts: Post[], now: Date): DeliveryPhase | undefined {
  const postPhases = posts.map((post) => selectPostPhase(state, post, now));
  return DELIVERY_PHASES.find((phase) => postPhases.includes(phase));
}
