import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { getPostEventTime } from '../../../domain/groupPosts.ts';
import { getPostName, type Post } from '../../../domain/post.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import { selectPostStatus, selectUploadProgress } from '../../../operations/publishing/selectPostStatus.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { PostThumbnail } from '../PostThumbnail.tsx';
import { OutboxRow, ROW_THUMBNAIL_SIZE } from './OutboxRow.tsx';

export function PostRow({ post, now, hasSeparator }: { post: Post; now: Date; hasSeparator: boolean }): ReactNode {
  const navigation = useNavigation();
  const status = useAppState((state) => selectPostStatus(state, post));
  const uploadProgress = useAppState((state) => selectUploadProgress(state, post));
  const brandName = useAppState(({ brands }) => (brands.size > 1 ? brands.get(post.brandId)?.name : undefined));
  const details = [brandName, PLATFORM_FEED_NAMES[post.platform], formatPostTime(getPostEventTime(post), now)];
  return (
    <OutboxRow
      thumbnail={<PostThumbnail post={post} {...ROW_THUMBNAIL_SIZE} />}
      title={getPostName(post)}
      subtitle={details.filter(Boolean).join(' · ')}
      status={POST_STATUS_STYLES[status]}
      uploadProgress={status === 'uploading' ? uploadProgress : undefined}
      hasSeparator={hasSeparator}
      onPress={() => navigation.navigate('PostDetails', { postId: post.id })}
    />
  );
}
