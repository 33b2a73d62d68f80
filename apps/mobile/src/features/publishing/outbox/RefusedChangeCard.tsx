import { buildPublishedText } from '@creator/contracts/platformRules';
import type { PostText } from '@creator/contracts/postsApi';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { isSamePostText } from '../../../domain/post.ts';
import type { QueuedRequest } from '../../../domain/queuedRequest.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { PostAlertCard } from './PostAlertCard.tsx';

const HEADINGS = {
  confirmPost: 'Change not saved',
  cancelPost: 'Couldn’t cancel',
  retryPost: 'Couldn’t retry',
  markPostPublished: 'Answer not saved',
};

/** A request about a post that the server did not apply, such as a cancellation that came after publishing began. */
export function RefusedChangeCard({ request: { id, payload, failure } }: { request: QueuedRequest }): ReactNode {
  const { requestQueue, services } = useRuntime();
  const post = useAppState((state) => ('postId' in payload ? state.posts.get(payload.postId) : undefined));
  if (!post || !('postId' in payload)) return null;
  const { permalink } = post;
  const unsavedText =
    payload.type === 'confirmPost' && !isSamePostText(post, payload.confirmation) ? payload.confirmation : null;

  const copyText = async (text: PostText): Promise<void> => {
    const { title, caption } = buildPublishedText(post.platform, text);
    await services.clipboard.copyText(title ? `${title}\n\n${caption}` : caption);
    toast.success('Copied');
  };

  return (
    <PostAlertCard
      post={post}
      severity="warning"
      heading={post.state === 'draft' ? 'Not scheduled' : HEADINGS[payload.type]}
      message={failure?.userMessage ?? 'The post is as it was before. Open it to try again.'}
    >
      {unsavedText && (
        <Button
          label="Copy my edit"
          variant="secondary"
          onPress={() => copyText(unsavedText)}
          style={commonStyles.fill}
        />
      )}
      {!unsavedText && permalink !== null && (
        <Button
          label="View post"
          variant="secondary"
          onPress={() => services.openUrl(permalink)}
          style={commonStyles.fill}
        />
      )}
      <Button
        label="Got it"
        variant="secondary"
        onPress={() => requestQueue.removeRequests((request) => request.id === id)}
        style={commonStyles.fill}
      />
    </PostAlertCard>
  );
}
