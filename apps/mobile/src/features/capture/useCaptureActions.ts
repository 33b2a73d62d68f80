import { StackActions, useNavigation } from '@react-navigation/native';
import { switchBrand } from '../../operations/brands/switchBrand.ts';
import { discardDraft } from '../../operations/capture/captureDraft.ts';
import { saveDraftAsIdea } from '../../operations/capture/saveDraftAsIdea.ts';
import { requireIdeaQuota, type CaptureMode } from '../../operations/capture/startCapture.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import type { CaptureSession } from './useCaptureSession.ts';
import { useTargetBrand } from './useTargetBrand.ts';

/** A shorter recording is deleted without a question. */
const MIN_CONFIRMED_DURATION_MS = 3000;

const KEEP_ITEM = { label: 'Keep as a draft', isDestructive: false };
const DISCARD_ITEM = { label: 'Discard', isDestructive: true };

type CaptureActions = {
  selectMode: (mode: CaptureMode) => Promise<void>;
  redoRecording: () => Promise<void>;
  closeCapture: () => Promise<void>;
  saveIdea: () => Promise<void>;
};

/** The actions that end a recording or a draft. Each asks before it deletes the user's work. */
export function useCaptureActions(session: CaptureSession): CaptureActions {
  const runtime = useRuntime();
  const { dialogs, playHaptic } = runtime.services;
  const navigation = useNavigation();
  const targetBrand = useTargetBrand();
  const { recorder, draft } = session;
  const hasRecording = Boolean(draft?.memo) || recorder.durationMs >= MIN_CONFIRMED_DURATION_MS;

  /** Resolves to false when the user keeps the recording, which then stays paused. */
  async function discardRecording(title: string, confirmLabel: string): Promise<boolean> {
    if (hasRecording) {
      recorder.setPaused(true);
      const message = `This recording ${draft?.memo && draft.text ? 'and its text ' : ''}will be deleted.`;
      if (!(await dialogs.confirmAction({ title, message, confirmLabel, isDestructive: true }))) return false;
    }
    await recorder.stopRecording('discarded');
    if (runtime.store.getState().captureDraft?.memo) discardDraft(runtime);
    return true;
  }

  return {
    selectMode: async (mode) => {
      if (mode === session.mode) return;
      if (mode === 'voice') await session.startRecording();
      else if (await discardRecording('Type instead?', 'Delete and type')) session.showTextMode();
    },

    redoRecording: async () => {
      if (!(await requireIdeaQuota(runtime))) return;
      if (await discardRecording('Start over?', 'Start over')) await session.startRecording();
    },

    closeCapture: async () => {
      recorder.setPaused(true);
      const hasWork = hasRecording || Boolean(draft?.text.trim());
      const choice = hasWork
        ? await dialogs.chooseMenuItem([KEEP_ITEM, DISCARD_ITEM], 'This idea isn’t saved yet')
        : DISCARD_ITEM;
      if (!choice) return;
      await recorder.stopRecording(choice === KEEP_ITEM ? 'finished' : 'discarded');
      if (choice === DISCARD_ITEM) discardDraft(runtime);
      if (navigation.isFocused()) navigation.goBack();
    },

    saveIdea: async () => {
      if (targetBrand.id !== runtime.store.getState().profile?.activeBrandId) switchBrand(runtime, targetBrand.id);
      const ideaId = await saveDraftAsIdea(runtime);
      if (ideaId === null || !navigation.isFocused()) return;
      playHaptic('success');
      navigation.dispatch(StackActions.replace('IdeaDetail', { ideaId }));
    },
  };
}
