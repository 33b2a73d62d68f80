import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IdeaThumbnail } from '../../components/IdeaThumbnail.tsx';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner.tsx';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { BottomSheet } from '../../design-system/BottomSheet.tsx';
import { Button } from '../../design-system/Button.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { GroupedList } from '../../design-system/GroupedList.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { PRIMARY_BUTTON_HEIGHT, spacing } from '../../design-system/layout.ts';
import { ListRow } from '../../design-system/ListRow.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { showUndoToast } from '../../design-system/UndoToast.tsx';
import { useCurrentTime } from '../../device/system/useCurrentTime.ts';
import { formatPostTime } from '../../domain/postTime.ts';
import type { ResolvedPostSlot } from '../../domain/resolvePostSlots.ts';
import { useIsBrandReadOnly } from '../../operations/brands/useIsBrandReadOnly.ts';
import { startCapture, type CaptureMode } from '../../operations/capture/startCapture.ts';
import { continueIdea } from '../../operations/ideas/continueIdea.ts';
import { deletePostSlot, savePostSlot, updatePostSlot } from '../../operations/planning/updatePostSlot.ts';
import { usePostSlots } from '../../operations/planning/usePostSlots.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectProfile } from '../../store/selectors.ts';
import { useAppState } from '../../store/useAppState.ts';

const TILE_SIZE = { width: 56, height: 68 };

export function PostSlotScreen({ route }: StaticScreenProps<{ postSlotId: string }>): ReactNode {
  const runtime = useRuntime();
  const now = useCurrentTime();
  const postSlot = usePostSlots().find(({ id }) => id === route.params.postSlotId);
  const isReadOnly = useIsBrandReadOnly(useAppState((state) => selectProfile(state).activeBrandId));
  if (!postSlot) return null;
  const { id, idea, contentType, videoHookType, lengthSeconds, prompt, scheduledAt, isSkipped } = postSlot;
  const timeText = formatPostTime(scheduledAt, now);

  return (
    <BottomSheet
      title={idea ? timeText : contentType}
      subtitle={
        idea
          ? 'In your week plan'
          : `${timeText} · ${VIDEO_HOOK_TYPE_STYLES[videoHookType].label} · ${lengthSeconds} sec`
      }
    >
      <Row gap={spacing.lg}>
        {idea ? <IdeaThumbnail idea={idea} {...TILE_SIZE} /> : <VideoHookTile type={videoHookType} {...TILE_SIZE} />}
        <Text style={commonStyles.fill}>{idea?.title ?? prompt}</Text>
      </Row>
      {isReadOnly && <ReadOnlyBanner requiredTier="studio" reason="brands" />}
      {!isReadOnly && isSkipped && (
        <>
          <Text variant="callout" color="textSecondary">
            Skipped. It won’t break your streak.
          </Text>
          <Button label="Put it back" icon={Undo2} onPress={() => updatePostSlot(runtime, id, { isSkipped: false })} />
        </>
      )}
      {!isReadOnly && !isSkipped && <SlotActions postSlot={postSlot} />}
    </BottomSheet>
  );
}

function SlotActions({ postSlot: { id: postSlotId, idea, status } }: { postSlot: ResolvedPostSlot }): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isReadyToPost = status === 'open' && idea !== null && idea.cuts.length > 0;

  function skipSlot(): void {
    updatePostSlot(runtime, postSlotId, { isSkipped: true });
    navigation.goBack();
  }

  function deleteSlot(): void {
    navigation.goBack();
    const deletedSlot = deletePostSlot(runtime, postSlotId);
    if (deletedSlot) showUndoToast('Removed from your plan', () => savePostSlot(runtime, deletedSlot));
  }

  async function postIdea(ideaId: string): Promise<void> {
    navigation.goBack();
    await continueIdea(runtime, ideaId);
  }

  async function captureIdea(mode: CaptureMode): Promise<void> {
    navigation.goBack();
    await startCapture(runtime, { mode, postSlotId });
  }

  return (
    <>
      <GroupedList
        footnote={status === 'scheduled' ? 'Changing the plan doesn’t move or cancel the scheduled post.' : undefined}
      >
        <ListRow
          icon={Lightbulb}
          title={idea ? 'Change idea' : 'Use an idea I have'}
          onPress={() => navigation.dispatch(StackActions.replace('AttachIdea', { postSlotId }))}
        />
        <ListRow
          icon={CalendarClock}
          title="Move it"
          onPress={() => navigation.dispatch(StackActions.replace('MovePostSlot', { postSlotId }))}
        />
        <ListRow icon={SkipForward} title="Skip it" value="Keeps your streak" hasChevron={false} onPress={skipSlot} />
        <ListRow icon={Trash} title="Remove it" isDestructive hasChevron={false} onPress={deleteSlot} />
      </GroupedList>
      {idea ? (
        <Row>
          <Button
            label="Open idea"
            variant={isReadyToPost ? 'secondary' : 'primary'}
            onPress={() => navigation.dispatch(StackActions.replace('IdeaDetail', { ideaId: idea.id }))}
            style={commonStyles.fill}
          />
          {isReadyToPost && <Button label="Post it" onPress={() => postIdea(idea.id)} style={commonStyles.fill} />}
        </Row>
      ) : (
        <Row>
          <IconButton
            icon={Keyboard}
            accessibilityLabel="Type this one"
            size={PRIMARY_BUTTON_HEIGHT}
            onPress={() => captureIdea('text')}
          />
          <Button label="Record this one" icon={Mic} onPress={() => captureIdea('voice')} style={commonStyles.fill} />
        </Row>
      )}
    </>
  );
}
