import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IdeaThumbnail } from '../../components/IdeaThumbnail.tsx';
import { Button } from '../../design-system/Button.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { spacing } from '../../design-system/layout.ts';
import { ListRow } from '../../design-system/ListRow.tsx';
import { PageSheet } from '../../design-system/PageSheet.tsx';
import { Separator } from '../../design-system/Separator.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import type { Idea } from '../../domain/idea.ts';
import { getIdeaStatus, IDEA_STATUS_LABELS } from '../../domain/ideaStatus.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import { startCapture } from '../../operations/capture/startCapture.ts';
import { attachIdeaToSlot } from '../../operations/planning/attachIdeaToSlot.ts';
import { updatePostSlot } from '../../operations/planning/updatePostSlot.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectBrandIdeas, selectBrandPosts } from '../../store/selectors.ts';
import type { AppState } from '../../store/storeSchema.ts';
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
      footer={postSlot.idea && <Button label="Remove idea from plan" variant="secondary" onPress={detachIdea} />}
    >
      <FlashList
        data={ideas}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={styles.list}
        renderItem={({ item: idea }) => (
          <ListRow
            leading={<IdeaThumbnail idea={idea} width={44} height={56} />}
            title={idea.title}
            subtitle={describeIdea(idea)}
            isSelected={idea.id === postSlot.ideaId}
            onPress={() => attachIdea(idea.id)}
          />
        )}
      />
    </PageSheet>
  );
}

function RowSeparator(): ReactNode {
  return <Separator inset={spacing.lg} />;
}

/** Newest first. */
function selectUnpublishedIdeas(state: AppState): Idea[] {
  const publishedPosts = selectBrandPosts(state).filter((post) => post.state === 'published');
  const publishedIdeaIds = new Set(publishedPosts.map(({ source }) => source?.ideaId));
  return selectBrandIdeas(state)
    .filter(({ id }) => !publishedIdeaIds.has(id))
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

const styles = StyleSheet.create({ list: { paddingHorizontal: spacing.xs } });
