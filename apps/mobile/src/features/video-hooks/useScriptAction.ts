import { useNavigation } from '@react-navigation/native';
import type { VideoHookReference } from '../../domain/videoHook.ts';
import { selectWaitingScriptRequest } from '../../operations/scripts/selectWaitingScriptRequest.ts';
import { useAppState } from '../../store/useAppState.ts';

/** The next step for a kept video hook: setting up its script, or opening the one that exists or is being written. */
export function useScriptAction({ ideaId, videoHookId }: VideoHookReference): {
  label: string;
  hasScript: boolean;
  openScript: () => void;
} {
  const navigation = useNavigation();
  const storedScriptId = useAppState(
    (state) => state.ideas.get(ideaId)?.scripts.findLast((script) => script.videoHookId === videoHookId)?.id,
  );
  const requestedScriptId = useAppState((state) => selectWaitingScriptRequest(state, videoHookId)?.scriptId);
  const scriptId = requestedScriptId ?? storedScriptId;
  if (scriptId === undefined) {
    return {
      label: 'Script it',
      hasScript: false,
      openScript: () => navigation.navigate('ScriptSetup', { ideaId, videoHookId }),
    };
  }
  return {
    label: 'Open script',
    hasScript: true,
    openScript: () => navigation.navigate('ScriptEditor', { ideaId, scriptId }),
  };
}
