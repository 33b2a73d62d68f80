import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import type { ReactNode } from 'react';
import type { Post } from '../../../domain/post.ts';
import { selectIsEditableDraft } from '../../../operations/publishing/selectPostStatus.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { ProblemMessage } from '../ProblemMessage.tsx';

/** Shown when any cut of the same idea is already confirmed or published on the post's platform. */
export function DuplicatePostWarning({ post }: { post: Post }): ReactNode {
  const duplicatePost = useAppState((state) =>
    [...state.posts.values()].find(
      (otherPost) =>
        otherPost.id !== post.id &&
        otherPost.platform === post.platform &&
        otherPost.source?.ideaId === post.source?.ideaId &&
        !selectIsEditableDraft(state, otherPost),
    ),
  );
  if (!duplicatePost) return null;
  const stateText = duplicatePost.state === 'published' ? 'posted' : 'going out';
  return (
    <ProblemMessage
      color="warning"
      message={`This idea is already ${stateText} on ${PLATFORM_FEED_NAMES[post.platform]}. This would be a second post.`}
    />
  );
}
