import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useAccountLinking } from '../../../components/useAccountLinking.ts';
import { Button } from '../../../design-system/Button.tsx';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { findLinkedAccount } from '../../../domain/linkedAccount.ts';
import { isUnconfirmed, type Post } from '../../../domain/post.ts';
import { requestPostCancellation } from '../../../operations/publishing/cancelPost.ts';
import { selectCanConfirm } from '../../../operations/publishing/confirmPost.ts';
import { markPostPublished, retryPost } from '../../../operations/publishing/retryPost.ts';
import { startPostEdit } from '../../../operations/publishing/startPostEdit.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { describePostFailure } from './describePostFailure.ts';
import { PostAlertCard } from './PostAlertCard.tsx';
import { ProfileLink } from './ProfileLink.tsx';

type FailedPostCardProps = {
  post: Post;
  /** Of the main button. Only the first card has the accent colour. */
  variant: 'primary' | 'inverse';
};

function UnconfirmedPostButtons({ post }: { post: Post }): ReactNode {
  const runtime = useRuntime();

  async function confirmRetry(): Promise<void> {
    const isConfirmed = await runtime.services.dialogs.confirmAction({
      title: 'Post it now?',
      message: 'Check private and still-processing videos too. If it did go out, this posts it a second time.',
      confirmLabel: 'Post now',
    });
    if (isConfirmed) await retryPost(runtime, post);
  }

  return (
    <>
      <Button label="It’s not there" variant="secondary" onPress={confirmRetry} style={commonStyles.fill} />
      <Button
        label="It’s there"
        variant="secondary"
        onPress={() => markPostPublished(runtime, post)}
        style={commonStyles.fill}
      />
    </>
  );
}

function RecoveryButtons({ post, variant }: FailedPostCardProps): ReactNode {
  const runtime = useRuntime();
  const { isLinking, startLinking } = useAccountLinking(post);
  const linkedAccount = useAppState((state) => findLinkedAccount(state.account, post));
  const canEdit = useAppState((state) => selectCanConfirm(state, post));
  const mainButtonProps = { variant, style: commonStyles.fill };
  const editPost = (): Promise<void> => startPostEdit(runtime, post);

  if (linkedAccount?.status !== 'active')
    return <Button {...mainButtonProps} label="Relink" isLoading={isLinking} onPress={startLinking} />;
  // The server can retry only a post that it holds, and only to the account that was confirmed.
  if (post.revision > 0 && linkedAccount.id === post.linkedAccountId) {
    const label = post.failure?.failureKind === 'missed' ? 'Post now' : 'Retry';
    return (
      <>
        {canEdit && <Button label="Edit post" variant="secondary" onPress={editPost} />}
        <Button {...mainButtonProps} label={label} icon={RotateCw} onPress={() => retryPost(runtime, post)} />
      </>
    );
  }
  if (canEdit) return <Button {...mainButtonProps} label="Review and post" onPress={editPost} />;
  return (
    <Button
      {...mainButtonProps}
      variant="secondary"
      label="Cancel post"
      onPress={() => requestPostCancellation(runtime, post)}
    />
  );
}

export function FailedPostCard({ post, variant }: FailedPostCardProps): ReactNode {
  const { navigation } = useRuntime();
  return (
    <PostAlertCard
      post={post}
      severity={isUnconfirmed(post) ? 'warning' : 'danger'}
      {...describePostFailure(post)}
      leadingButton={isUnconfirmed(post) && <ProfileLink post={post} />}
      trailing={
        <IconButton
          icon={Ellipsis}
          size={32}
          variant="raised"
          accessibilityLabel="Post details"
          onPress={() => navigation.navigate('PostDetails', { postId: post.id })}
        />
      }
    >
      {isUnconfirmed(post) ? <UnconfirmedPostButtons post={post} /> : <RecoveryButtons post={post} variant={variant} />}
    </PostAlertCard>
  );
}
