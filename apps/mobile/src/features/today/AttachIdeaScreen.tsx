import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { IdeaPickerList } from '../../components/IdeaPickerList.tsx';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { Idea } from '../../domain/idea.ts';
import { getIdeaStatus, IDEA_STATUS_LABELS } from '../../domain/ideaStatus.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { attachIdeaToSlot } from '../../operations/planning/attachIdeaToSlot.ts';
import { selectUnpublishedIdeas } from '../../operations/planning/selectUnpublishedIdeas.ts';
import { updatePostSlot } from '../../operations/planning/updatePostSlot.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export function AttachIdeaScreen({ route }: StaticScreenProps<{ postSlotId: string }>): ReactNode {
  const { postSlotId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const ideas = useAppState(selectUnpublishedIdeas);
  const postSlots = usePostSlots();
  const postSlot = postSlots.find(({ id }) => id === postSlotId);
  if (!postSlot) return null;
  const header = {
    title: 'Pick an idea',
    subtitle: `${postSlot.contentType} · ${formatPostTime(postSlot.scheduledAt, now)}`,
  };

  function attachIdea(ideaId: string): void {
    attachIdeaToSlot(runtime, postSlotId, ideaId);
    navigation.goBack();
  }

  function detachIdea(): void {
    updatePostSlot(runtime, postSlotId, { ideaId: null });
    navigation.goBack();
  }

  async function recordIdea(): Promise<void> {
    navigation.goBack();
    await startCapture(runtime, { mode: 'voice', postSlotId });
  }

  function describeIdea(idea: Idea): string {
    const statusLabel = IDEA_STATUS_LABELS[getIdeaStatus(idea, [])];
    const plannedSlot = postSlots.find((slot) => slot.idea?.id === idea.id);
    return plannedSlot ? `${statusLabel} · ${formatPostTime(plannedSlot.scheduledAt, now)}` : statusLabel;
  }

  if (ideas.length === 0) {
    return (
      <PageSheet {...header} footer={<Button label="Record this one" icon={Mic} onPress={recordIdea} />}>
        <EmptyState
          icon={Lightbulb}
          title="No ideas waiting"
          message="Record one now and it goes straight into your plan."
        />
      </PageSheet>
    );
  }
  return (
    <PageSheet
      {...header}
      isScrollable={false}
      footer={
        postSlot.idea?.id === postSlot.ideaId && (
          <Button label="Remove idea from plan" variant="secondary" onPress={detachIdea} />
        )
      }
    >
      <IdeaPickerList
        ideas={ideas}
        describeIdea={describeIdea}
        selectedIdeaId={postSlot.ideaId}
        onSelect={attachIdea}
      />
    </PageSheet>
  );
}
