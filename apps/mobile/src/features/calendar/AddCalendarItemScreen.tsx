import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import dayjs from 'dayjs';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import Send from 'lucide-react-native/icons/send';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IdeaPickerList } from '../../components/IdeaPickerList.tsx';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { SegmentedControl, type Segment } from '../../design-system/SegmentedControl.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { Idea } from '../../domain/idea.ts';
import { getIdeaStatus, IDEA_STATUS_LABELS } from '../../domain/ideaStatus.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { selectUnpublishedIdeas } from '../../operations/planning/selectUnpublishedIdeas.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';

type SlotKind = 'filmSlot' | 'postSlot';

const KIND_SEGMENTS: Segment<SlotKind>[] = [
  { value: 'filmSlot', label: 'Film', icon: Video },
  { value: 'postSlot', label: 'Post', icon: Send },
];

function selectUnscheduledIdeas(state: AppState): Idea[] {
  const scheduledPosts = [...state.posts.values()].filter(
    (post) => post.state === 'scheduled' || post.state === 'publishing',
  );
  const scheduledIdeaIds = new Set(scheduledPosts.map(({ source }) => source?.ideaId));
  return selectUnpublishedIdeas(state).filter(({ id }) => !scheduledIdeaIds.has(id));
}

/** Chooses what to film or post on the local date `date`. The next sheet chooses the time. */
export function AddCalendarItemScreen({ route }: StaticScreenProps<{ date: string }>): ReactNode {
  const { date } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const ideas = useAppState(selectUnscheduledIdeas);
  const postSlots = usePostSlots();
  const [kind, setKind] = useState<SlotKind>('filmSlot');
  const isFilming = kind === 'filmSlot';

  function chooseTime(ideaId: string | null): void {
    navigation.dispatch(StackActions.replace(isFilming ? 'ScheduleFilming' : 'AddPostSlot', { ideaId, date }));
  }

  async function recordIdea(): Promise<void> {
    navigation.goBack();
    await startCapture(runtime, { mode: 'voice' });
  }

  /** An idea has one slot of each kind, so choosing one that already has a time moves it. */
  function describeIdea(idea: Idea): string {
    const statusLabel = IDEA_STATUS_LABELS[getIdeaStatus(idea, [])];
    const slot = isFilming
      ? idea.filmSlots.find(({ isCompleted }) => !isCompleted)
      : postSlots.find((postSlot) => postSlot.idea?.id === idea.id);
    return slot ? `${statusLabel} · Planned: ${formatPostTime(slot.scheduledAt, now)}` : statusLabel;
  }

  return (
    <PageSheet
      title={isFilming ? 'What to film?' : 'What to post?'}
      subtitle={dayjs(date).format('dddd, MMMM D')}
      isScrollable={false}
      footer={
        isFilming ? (
          ideas.length === 0 && <Button label="Record an idea" icon={Mic} onPress={recordIdea} />
        ) : (
          <Button label="Decide later" variant="secondary" onPress={() => chooseTime(null)} />
        )
      }
    >
      <SegmentedControl segments={KIND_SEGMENTS} selectedValue={kind} onSelect={setKind} style={styles.segments} />
      {ideas.length > 0 ? (
        <IdeaPickerList ideas={ideas} describeIdea={describeIdea} onSelect={chooseTime} />
      ) : (
        <EmptyState
          icon={Lightbulb}
          title="No ideas waiting"
          message={
            isFilming ? 'Record one, then give it a time.' : 'Hold the time now, and we’ll suggest what to make.'
          }
        />
      )}
    </PageSheet>
  );
}

const styles = StyleSheet.create({ segments: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing.sm } });
