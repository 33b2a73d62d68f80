import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PostSlotCard } from '../../components/PostSlotCard.tsx';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { formatClockTime } from '../../domain/clockTime.ts';
import { findLeadingVideoHook } from '../../domain/findLeadingVideoHook.ts';
import { getIdeaStatus, IDEA_STATUS_LABELS } from '../../domain/ideaStatus.ts';
import { getLocalDate } from '../../domain/localDate.ts';
import type { PostSlotStatus, ResolvedPostSlot } from '../../domain/resolvePostSlots.ts';

const STATUS_LABELS: Record<Exclude<PostSlotStatus, 'open'>, string> = {
  scheduled: 'Scheduled',
  published: 'Posted',
  missed: 'Missed',
  skipped: 'Skipped',
};

/** An upcoming slot opens its sheet. A past or published slot opens its idea, when it has one. */
export function PostSlotButton({ postSlot, today }: { postSlot: ResolvedPostSlot; today: string }): ReactNode {
  const navigation = useNavigation();
  const { id, idea, status, scheduledAt } = postSlot;
  const videoHookType = (idea && findLeadingVideoHook(idea)?.type) ?? postSlot.videoHookType;
  const card = (
    <PostSlotCard
      postSlot={{ ...postSlot, videoHookType }}
      title={idea?.title}
      detail={describeSlot(postSlot)}
      isMuted={status !== 'open' && status !== 'scheduled'}
      isPublished={status === 'published'}
    />
  );

  if (status !== 'published' && getLocalDate(scheduledAt) >= today)
    return <PressableScale onPress={() => navigation.navigate('PostSlot', { postSlotId: id })}>{card}</PressableScale>;
  if (idea)
    return (
      <PressableScale onPress={() => navigation.navigate('IdeaDetail', { ideaId: idea.id })}>{card}</PressableScale>
    );
  return <View accessible>{card}</View>;
}

function describeSlot({ idea, status, scheduledAt }: ResolvedPostSlot): string | undefined {
  if (status !== 'open') return STATUS_LABELS[status];
  return idea ? `${IDEA_STATUS_LABELS[getIdeaStatus(idea, [])]} · ${formatClockTime(scheduledAt)}` : undefined;
}
