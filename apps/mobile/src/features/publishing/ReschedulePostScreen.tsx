import { MAX_SCHEDULE_DAYS } from '@creator/contracts/limits';
import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { FutureTimeForm } from '../../components/FutureTimeForm.tsx';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { addDays, getLocalDate } from '../../domain/localDate.ts';
import { getPostName } from '../../domain/post.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { reschedulePost } from '../../operations/publishing/reschedulePost.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export function ReschedulePostScreen({ route: { params } }: StaticScreenProps<{ postId: string }>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const post = useAppState((state) => state.posts.get(params.postId));
  const isOnline = useAppState((state) => state.isOnline);
  if (!post?.scheduledAt) return null;

  function saveTime(time: Date): void {
    const isQueued = reschedulePost(runtime, params.postId, time.toISOString());
    if (!isQueued) toast.error('This post is no longer waiting, so its time can’t change.');
    navigation.goBack();
  }

  return (
    <BottomSheet title="When to post?" subtitle={`${PLATFORM_FEED_NAMES[post.platform]} · ${getPostName(post)}`}>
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
        lastDate={addDays(getLocalDate(now), MAX_SCHEDULE_DAYS)}
        onSave={saveTime}
      />
    </BottomSheet>
  );
}
