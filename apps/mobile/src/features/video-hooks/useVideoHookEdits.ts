import type { VideoHook } from '../../domain/videoHook.ts';
import { runIdeaEdit } from '../../operations/brands/runIdeaEdit.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { setVideoHookState } from '../../operations/video-hooks/updateVideoHook.ts';

type VideoHookEdits = {
  saveState: (videoHookId: string, state: VideoHook['state']) => Promise<void>;
  openEditor: (videoHookId: string) => Promise<void>;
  openScriptSetup: (videoHookId: string) => Promise<void>;
  writeScript: (videoHookId: string | null) => Promise<void>;
};

/** The changes to an idea's video hooks. Each shows the paywall first when the idea's brand is read-only. */
export function useVideoHookEdits(ideaId: string): VideoHookEdits {
  const runtime = useRuntime();
  const { navigation, services } = runtime;
  const runEdit = (applyEdit: () => void): Promise<void> => runIdeaEdit(runtime, ideaId, applyEdit);

  return {
    saveState: (videoHookId, state) =>
      runEdit(() => {
        setVideoHookState(runtime, { ideaId, videoHookId }, state);
        services.playHaptic(state === 'new' ? 'selection' : 'light');
      }),
    openEditor: (videoHookId) => runEdit(() => navigation.navigate('EditVideoHook', { ideaId, videoHookId })),
    openScriptSetup: (videoHookId) => runEdit(() => navigation.navigate('ScriptSetup', { ideaId, videoHookId })),
    writeScript: (videoHookId) => runEdit(() => navigation.navigate('WriteScript', { ideaId, videoHookId })),
  };
}
