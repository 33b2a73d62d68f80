import { useNavigation } from '@react-navigation/native';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { VideoHookReference } from '../../domain/videoHook.ts';
import { selectWaitingScriptRequest } from '../../operations/scripts/selectWaitingScriptRequest.ts';
import { useAppState } from '../../store/useAppState.ts';
import { useVideoHookEdits } from './useVideoHookEdits.ts';

/** The next step for a kept video hook: setting up its script, or opening the one that exists or is being written. */
export function useScriptAction({ ideaId, videoHookId }: VideoHookReference): {
  label: string;
  hasScript: boolean;
  openScript: Action;
} {
  const navigation = useNavigation();
  const { openScriptSetup } = useVideoHookEdits(ideaId);
  const storedScriptId = useAppState(
    (state) => state.ideas.get(ideaId)?.scripts.findLast((script) => script.videoHookId === videoHookId)?.id,
  );
  const requestedScriptId = useAppState((state) => selectWaitingScriptRequest(state, videoHookId)?.scriptId);
  const scriptId = requestedScriptId ?? storedScriptId;
  if (scriptId === undefined) {
    return {
      label: 'Script it',
      hasScript: false,
      openScript: () => openScriptSetup(videoHookId),
    };
  }
  return {
    label: 'Open script',
    hasScript: true,
    openScript: () => navigation.navigate('ScriptEditor', { ideaId, scriptId }),
  };
}
