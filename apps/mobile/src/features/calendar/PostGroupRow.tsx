import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { POST_STATUS_STYLES } from '../../components/postStatusStyles.ts';
import { PostVideoThumbnail } from '../../components/PostVideoThumbnail.tsx';
import type { PostGroupItem } from '../../domain/buildCalendarDays.ts';
import { formatClockTime } from '../../domain/clockTime.ts';
import { formatViewCount } from '../../domain/formatViewCount.ts';
import { getPostName, isManuallyPublished } from '../../domain/post.ts';
import { getLatestViewCount } from '../../domain/postMetrics.ts';
import type { PostStatus } from '../../operations/publishing/selectPostStatus.ts';
import { useAppState } from '../../store/useAppState.ts';
import { AGENDA_THUMBNAIL_SIZE, AgendaRow } from './AgendaRow.tsx';
import { selectGroupStatus } from './selectGroupStatus.ts';

export function PostGroupRow({ item }: { item: PostGroupItem }): ReactNode {
  const navigation = useNavigation();
  const { posts } = item;
  const status = useAppState((state) => selectGroupStatus(state, posts));

  function openPosts(): void {
    if (posts.length === 1) navigation.navigate('PostDetails', { postId: posts[0].id });
    else navigation.navigate('PostGroup', { postIds: posts.map(({ id }) => id) });
  }

  return (
    <AgendaRow
      variant={status === 'published' ? 'plain' : 'card'}
      leading={<PostVideoThumbnail post={posts[0]} {...AGENDA_THUMBNAIL_SIZE} />}
      title={getPostName(posts[0])}
      status={status === 'scheduled' ? undefined : POST_STATUS_STYLES[status]}
      detail={describeGroup(item, status)}
      platforms={[...new Set(posts.map(({ platform }) => platform))]}
      onPress={openPosts}
    />
  );
}

function describeGroup({ posts, time }: PostGroupItem, status: PostStatus): string {
  if (status === 'scheduled') return `Scheduled, ${formatClockTime(time)}`;
  const viewCounts = posts.flatMap((post) => getLatestViewCount(post) ?? []);
  if (status === 'published' && viewCounts.length > 0)
    return formatViewCount(viewCounts.reduce((sum, viewCount) => sum + viewCount));
  return posts.every(isManuallyPublished) ? 'by you' : formatClockTime(time);
}
