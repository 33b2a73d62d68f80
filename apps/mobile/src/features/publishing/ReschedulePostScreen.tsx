import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getPostName } from '../../domain/post.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { reschedulePost } from '../../operations/publishing/reschedulePost.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useCloseWhenMissing } from './useCloseWhenMissing.ts';

export function ReschedulePostScreen({ route: { params } }: StaticScreenProps<{ postIds: string[] }>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const posts = useAppState((state) => params.postIds.flatMap((postId) => state.posts.get(postId) ?? []));
  const isOnline = useAppState((state) => state.isOnline);
  const [post] = posts;
  useCloseWhenMissing(!post);
  if (!post?.scheduledAt) return null;
  const feedNames = posts.map(({ platform }) => PLATFORM_FEED_NAMES[platform]);

  function saveTime(time: Date): void {
    for (const { id, platform } of posts) {
      const isQueued = reschedulePost(runtime, id, time.toISOString());
      if (!isQueued)
        toast.error(`The ${PLATFORM_FEED_NAMES[platform]} post is no longer waiting, so its time can’t change.`);
    }
    navigation.goBack();
  }

  return (
    <BottomSheet title="When to post?" subtitle={`${feedNames.join(', ')} · ${getPostName(post)}`}>
      {!isOnline && (
        <StatusBanner
          severity="warning"
          icon={CloudOff}
          title="You’re offline"
          message={`Until you’re back, it keeps its time: ${formatPostTime(post.scheduledAt, now)}.`}
        />
      )}
      <FutureTimeForm
        initialTime={new Date(post.scheduledAt)}
        reminderSettingName="hasScheduledPostReminders"
        onSave={saveTime}
      />
    </BottomSheet>
  );
}
