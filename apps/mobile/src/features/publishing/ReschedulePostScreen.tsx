import { PLATFORM_FEED_NAMES } from '@creator/contracts/platforms';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { StatusBanner } from '../../design-system/StatusBanner.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { getPostName } from '../../domain/post.ts';
import { findScheduleProblem, formatPostTime } from '../../domain/postTime.ts';
import { reschedulePost } from '../../operations/publishing/reschedulePost.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';
import { PostTimePicker } from './PostTimePicker.tsx';
import { ProblemMessage } from './ProblemMessage.tsx';

export function ReschedulePostScreen({ route: { params } }: StaticScreenProps<{ postId: string }>): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const post = useAppState((state) => state.posts.get(params.postId));
  const isOnline = useAppState((state) => state.isOnline);
  const [pickedTime, setPickedTime] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  if (!post?.scheduledAt) return null;
  const scheduledAt = pickedTime ?? post.scheduledAt;

  function pickTime(time: string): void {
    setPickedTime(time);
    setProblem(null);
  }

  function saveTime(): void {
    const scheduleProblem = findScheduleProblem(scheduledAt, runtime.services.clock.getCurrentTime());
    if (scheduleProblem === null && reschedulePost(runtime, params.postId, scheduledAt)) {
      navigation.goBack();
    } else {
      runtime.services.playHaptic('error');
      setProblem(scheduleProblem ?? 'This post is no longer waiting, so its time can’t change.');
    }
  }

  return (
    <BottomSheet title="When to post?" subtitle={`${PLATFORM_FEED_NAMES[post.platform]} · ${getPostName(post)}`}>
      <PostTimePicker accessibilityLabel="Date and time" scheduledAt={scheduledAt} onChange={pickTime} />
      {problem !== null && <ProblemMessage message={problem} />}
      {!isOnline && (
        <StatusBanner
          severity="warning"
          icon={CloudOff}
          title="You’re offline"
          message={`Until you’re back, it keeps its time: ${formatPostTime(post.scheduledAt, now)}.`}
        />
      )}
      <Button label="Save time" isDisabled={scheduledAt === post.scheduledAt} onPress={saveTime} />
    </BottomSheet>
  );
}
