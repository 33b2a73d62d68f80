import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { PlatformIcon } from '../../../components/PlatformIcon.tsx';
import { POST_STATUS_STYLES } from '../../../components/postStatusStyles.ts';
import { StatusLabel } from '../../../components/StatusLabel.tsx';
import { BottomSheet } from '../../../design-system/BottomSheet.tsx';
import { GroupedList } from '../../../design-system/GroupedList.tsx';
import { ListRow } from '../../../design-system/ListRow.tsx';
import { useCurrentTime } from '../../../device/system/useCurrentTime.ts';
import { formatCount } from '../../../domain/formatCount.ts';
import { formatViewCount } from '../../../domain/formatViewCount.ts';
import { getPostEventTime } from '../../../domain/groupPosts.ts';
import { getPostName, type Post } from '../../../domain/post.ts';
import { getLatestViewCount } from '../../../domain/postMetrics.ts';
import { formatPostTime } from '../../../domain/postTime.ts';
import { requestGroupCancellation } from '../../../operations/publishing/requestGroupCancellation.ts';
import { selectCanReschedule, startReschedule } from '../../../operations/publishing/reschedulePost.ts';
import { selectPostStatus } from '../../../operations/publishing/selectPostStatus.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useAppState } from '../../../store/useAppState.ts';
import { useCloseWhenMissing } from '../useCloseWhenMissing.ts';

function PlatformRow({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  const status = useAppState((state) => selectPostStatus(state, post));
  const viewCount = getLatestViewCount(post);
  return (
    <ListRow
      leading={<PlatformIcon platform={post.platform} size={20} />}
      title={PLATFORM_FEED_NAMES[post.platform]}
      subtitle={viewCount === null ? (post.handle ?? undefined) : formatViewCount(viewCount)}
      trailing={<StatusLabel {...POST_STATUS_STYLES[status]} />}
      onPress={() => navigation.dispatch(StackActions.replace('PostDetails', { postId: post.id }))}
    />
  );
}

/** The posts of one video at one time: each platform's status, and the actions that apply to all of them. */
export function PostGroupScreen({ route: { params } }: StaticScreenProps<{ postIds: string[] }>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const posts = useAppState((state) => params.postIds.flatMap((postId) => state.posts.get(postId) ?? []));
  const waitingPosts = useAppState((state) => posts.filter((post) => selectCanReschedule(state, post)));
  const [firstPost] = posts;
  useCloseWhenMissing(!firstPost);
  if (!firstPost) return null;
  const countText = formatCount(waitingPosts.length, 'post');

  async function cancelPosts(): Promise<void> {
    if (await requestGroupCancellation(runtime, waitingPosts)) navigation.goBack();
  }

  return (
    <BottomSheet title={formatPostTime(getPostEventTime(firstPost), now)} subtitle={getPostName(firstPost)}>
      <GroupedList>
        {posts.map((post) => (
          <PlatformRow key={post.id} post={post} />
        ))}
      </GroupedList>
      {waitingPosts.length > 0 && (
        <GroupedList>
          <ListRow
            icon={CalendarClock}
            title={`Reschedule ${countText}`}
            onPress={() => startReschedule(runtime, waitingPosts)}
          />
          <ListRow icon={Ban} title={`Cancel ${countText}`} isDestructive hasChevron={false} onPress={cancelPosts} />
        </GroupedList>
      )}
    </BottomSheet>
  );
}
