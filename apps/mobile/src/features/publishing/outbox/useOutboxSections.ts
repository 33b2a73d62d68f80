import type { Post } from '../../../domain/post.ts';
import type { QueuedRequest } from '../../../domain/queuedRequest.ts';
import { selectUserRequests } from '../../../operations/request-queue/useRequestStatus.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { selectFailedPosts, selectOutgoingPosts, selectRecentPosts } from './outboxSelectors.ts';

type RequestItem = { key: string; kind: 'refusedChange' | 'generation' | 'reviewRequest'; request: QueuedRequest };
type PostItem = { key: string; kind: 'failedPost' | 'post'; post: Post };

export type OutboxItem = RequestItem | PostItem;
export type OutboxSection = {
  key: 'alerts' | 'pending' | 'recent';
  data: OutboxItem[];
  title?: string;
  footnote?: string;
};

function buildRequestItems(kind: RequestItem['kind'], requests: QueuedRequest[]): RequestItem[] {
  return requests.map((request) => ({ key: request.id, kind, request }));
}

function buildPostItems(kind: PostItem['kind'], posts: Post[]): PostItem[] {
  return posts.map((post) => ({ key: post.id, kind, post }));
}

function isReviewRequest({ payload }: QueuedRequest): boolean {
  return payload.type === 'createReviewLink' || payload.type === 'revokeReviewLink';
}

/** The sections that have items. */
export function useOutboxSections(now: Date): OutboxSection[] {
  const requests = useAppState(selectUserRequests);
  const failedPosts = useAppState(selectFailedPosts);
  const outgoingPosts = useAppState(selectOutgoingPosts);
  const recentPosts = useAppState((state) => selectRecentPosts(state, now));
  const refusedChanges = requests.filter(({ payload, failure }) => 'postId' in payload && failure !== null);
  const generations = requests.filter((request) => 'ideaId' in request.payload && !isReviewRequest(request));
  const hasScheduledPost = outgoingPosts.some(({ state }) => state === 'scheduled');

  const sections: OutboxSection[] = [
    {
      key: 'alerts',
      data: [...buildRequestItems('refusedChange', refusedChanges), ...buildPostItems('failedPost', failedPosts)],
    },
    {
      key: 'pending',
      data: [
        ...buildRequestItems('generation', generations),
        ...buildRequestItems('reviewRequest', requests.filter(isReviewRequest)),
        ...buildPostItems('post', outgoingPosts),
      ],
      footnote: hasScheduledPost ? 'Scheduled posts go out even if your phone is off.' : undefined,
    },
    { key: 'recent', title: 'Last 7 days', data: buildPostItems('post', recentPosts) },
  ];
  return sections.filter(({ data }) => data.length > 0);
}
