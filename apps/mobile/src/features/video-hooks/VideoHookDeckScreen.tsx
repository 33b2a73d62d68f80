import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { GenerationFailure } from '../../components/GenerationFailure.tsx';
import { IconButton } from '../../design-system/IconButton.tsx';
import { getLatestDeck } from '../../domain/videoHook.ts';
import { cancelGeneration } from '../../operations/generation/requestGeneration.ts';
import { useGenerationStatus } from '../../operations/generation/useGenerationStatus.ts';
import { selectWaitingScriptRequest } from '../../operations/scripts/selectWaitingScriptRequest.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { AppState } from '../../store/storeSchema.ts';
import { useAppState } from '../../store/useAppState.ts';
import { DeckLoading } from './DeckLoading.tsx';
import { KeptVideoHookList } from './KeptVideoHookList.tsx';
import { SwipeDeck } from './SwipeDeck.tsx';
import { useVideoHookEdits } from './useVideoHookEdits.ts';

/** The last decided card of the deck, unless a script was made from it. */
function selectUndoableVideoHookId(state: AppState, ideaId: string): string | null {
  const idea = state.ideas.get(ideaId);
  const videoHookId = getLatestDeck(idea?.videoHooks ?? []).findLast((videoHook) => videoHook.state !== 'new')?.id;
  if (!idea || videoHookId === undefined) return null;
  const hasScript = idea.scripts.some((script) => script.videoHookId === videoHookId);
  return hasScript || selectWaitingScriptRequest(state, videoHookId) ? null : videoHookId;
}

export function VideoHookDeckScreen({ route }: StaticScreenProps<{ ideaId: string }>): ReactNode {
  const { ideaId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const { saveState, writeScript } = useVideoHookEdits(ideaId);
  const idea = useAppState(({ ideas }) => ideas.get(ideaId));
  const undoableVideoHookId = useAppState((state) => selectUndoableVideoHookId(state, ideaId));
  const status = useGenerationStatus((payload) => payload.type === 'generateVideoHooks' && payload.ideaId === ideaId);
  if (!idea) return <DeletedRecordNotice noun="idea" />;
  const { videoHooks } = idea;

  const undoDecision = async (): Promise<void> => {
    if (undoableVideoHookId !== null) await saveState(undoableVideoHookId, 'new');
  };

  const cancelRequest = (requestId: string): void => {
    cancelGeneration(runtime, requestId);
    if (videoHooks.length === 0) navigation.goBack();
  };

  if (status?.state === 'failed') {
    return (
      <GenerationFailure
        status={status}
        screenTitle="Hooks"
        failureTitle={'Your hooks didn’t\ncome through'}
        alternativeAction={
          videoHooks.length > 0
            ? { label: 'Back to my hooks', onPress: () => cancelRequest(status.requestId) }
            : { label: 'Write my own script', onPress: () => writeScript(null) }
        }
      />
    );
  }
  if (status) return <DeckLoading status={status} onCancel={() => cancelRequest(status.requestId)} />;

  const deck = getLatestDeck(videoHooks);
  const frontVideoHook = deck.find(({ state }) => state === 'new');
  const canUndo = undoableVideoHookId !== null;
  if (!frontVideoHook) {
    return (
      <KeptVideoHookList
        idea={idea}
        headerAction={canUndo && <IconButton icon={Undo2} accessibilityLabel="Undo" onPress={undoDecision} />}
      />
    );
  }
  return <SwipeDeck idea={idea} deck={deck} frontVideoHook={frontVideoHook} canUndo={canUndo} onUndo={undoDecision} />;
}
