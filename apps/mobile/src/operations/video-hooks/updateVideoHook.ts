import { MAX_VIDEO_HOOK_LENGTH } from '@creator/contracts/generationApi';
import { formatCount } from '../../domain/formatCount.ts';
import { replaceById } from '../../domain/replaceById.ts';
import { sanitizeText } from '../../domain/sanitizeText.ts';
import type { VideoHook, VideoHookReference } from '../../domain/videoHook.ts';
import { selectVideoHook } from '../../store/scriptSelectors.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { recordVoiceSignal, removeVoiceSignal } from '../generation/voiceSignals.ts';

function saveVideoHook({ store }: AppRuntime, ideaId: string, videoHook: VideoHook): void {
  const idea = store.getState().ideas.get(ideaId);
  if (idea) store.saveRecord('ideas', { ...idea, videoHooks: replaceById(idea.videoHooks, videoHook) });
}

/** Keeping or skipping records a voice signal. The state `new` undoes that, and removes the signal. */
export function setVideoHookState(runtime: AppRuntime, reference: VideoHookReference, state: VideoHook['state']): void {
  const { ideaId, videoHookId } = reference;
  const videoHook = selectVideoHook(runtime.store.getState(), reference);
  if (!videoHook) return;
  saveVideoHook(runtime, ideaId, { ...videoHook, state });
  if (state === 'new') {
    removeVoiceSignal(runtime, ideaId, videoHookId);
    return;
  }
  recordVoiceSignal(runtime, {
    id: videoHookId,
    kind: state === 'kept' ? 'keep' : 'skip',
    ideaId,
    targetId: videoHookId,
    videoHookType: videoHook.type,
    tone: null,
  });
}

/** Tells the creator why `typedText` cannot be saved, or returns null. */
export function findVideoHookProblem(typedText: string): string | null {
  const { length } = sanitizeText(typedText);
  if (length === 0) return 'A hook needs some words.';
  return length > MAX_VIDEO_HOOK_LENGTH
    ? `${formatCount(length - MAX_VIDEO_HOOK_LENGTH, 'character')} too long.`
    : null;
}

export function editVideoHook(runtime: AppRuntime, reference: VideoHookReference, typedText: string): void {
  const { ideaId, videoHookId } = reference;
  const videoHook = selectVideoHook(runtime.store.getState(), reference);
  const text = sanitizeText(typedText);
  if (!videoHook || videoHook.text === text) return;
  saveVideoHook(runtime, ideaId, { ...videoHook, text });
  recordVoiceSignal(runtime, {
    id: runtime.services.generateUuid(),
    kind: 'edit',
    ideaId,
    targetId: videoHookId,
    videoHookType: videoHook.type,
    tone: null,
  });
}
