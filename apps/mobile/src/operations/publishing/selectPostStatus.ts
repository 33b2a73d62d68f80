import { needsRelink } from '../../domain/linkedAccount.ts';
import type { Post } from '../../domain/post.ts';
import type { QueuedRequest } from '../../domain/queuedRequest.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { selectPendingRequest } from './postRequests.ts';

/** The post's state, combined with any request about it that the server has not answered. */
export type PostStatus =
  | Post['state']
  | 'cancelled'
  /** It is scheduled, and will fail unless its account is linked again first. */
  | 'relinkNeeded'
  /** A confirmation or retry is waiting for the connection, and nothing is scheduled. */
  | 'queued'
  | 'uploading'
  | 'updating'
  /** An edit or a new time is waiting for the connection. The post is scheduled as before. */
  | 'changeQueued'
  | 'cancelling'
  /** A cancellation is waiting for the connection, and the post is not known to be scheduled. */
  | 'cancelQueued'
  /** A cancellation is waiting for the connection. The post publishes unless that arrives first. */
  | 'stillScheduled';

/** The progress of the request, or of the one before it that uploads the same video. Null while none is being sent. */
function selectSendProgress(state: AppState, request: QueuedRequest): number | null {
  for (const [requestId, progress] of state.requestProgress) {
    if (state.queuedRequests.get(requestId)?.orderingKey === request.orderingKey) return progress;
  }
  return null;
}

export function selectPostStatus(state: AppState, post: Post): PostStatus {
  const request = selectPendingRequest(state, post.id);
  if (post.state === 'published') return post.state;
  if (!request && needsRelink(state.account, post)) return 'relinkNeeded';
  if (!request) return post.cancelledAt === null ? post.state : 'cancelled';

  const isSending = selectSendProgress(state, request) !== null;
  if (request.payload.type === 'cancelPost') {
    if (isSending) return 'cancelling';
    return post.state === 'scheduled' || post.state === 'publishing' ? 'stillScheduled' : 'cancelQueued';
  }
  if (post.state === 'publishing') return post.state;
  if (!isSending) return post.state === 'scheduled' ? 'changeQueued' : 'queued';
  return post.state === 'draft' ? 'uploading' : 'updating';
}

/** From 0 to 1. */
export function selectUploadProgress(state: AppState, post: Post): number {
  const request = selectPendingRequest(state, post.id);
  return (request && selectSendProgress(state, request)) ?? 0;
}

/** A draft is locked from its confirmation on, because the queued request holds what goes out. */
export function selectIsEditableDraft(state: AppState, post: Post): boolean {
  return post.state === 'draft' && !selectPendingRequest(state, post.id);
}
