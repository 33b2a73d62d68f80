import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GenerationFailure } from '../../components/GenerationFailure.tsx';
import type { ScriptReference } from '../../domain/script.ts';
import { cancelGeneration } from '../../operations/generation/requestGeneration.ts';
import { useGenerationStatus } from '../../operations/generation/useGenerationStatus.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { ScriptEditorView } from './editor/ScriptEditorView.tsx';
import { ScriptWriting } from './ScriptWriting.tsx';

export function ScriptEditorScreen({ route }: StaticScreenProps<ScriptReference>): ReactNode {
  const { ideaId, scriptId } = route.params;
  const runtime = useRuntime();
  const navigation = useNavigation();
  const hasScript = useAppState((state) => selectScript(state, route.params) !== undefined);
  const requestType = hasScript ? 'rewriteScript' : 'generateScript';
  const status = useGenerationStatus((payload) => payload.type === requestType && payload.scriptId === scriptId);

  if (hasScript) return <ScriptEditorView key={scriptId} ideaId={ideaId} scriptId={scriptId} rewriteStatus={status} />;
  if (!status) return null;
  const { requestId } = status;

  function cancelAndClose(): void {
    cancelGeneration(runtime, requestId);
    navigation.goBack();
  }

  function writeOwnScript(): void {
    const payload = runtime.store.getState().queuedRequests.get(requestId)?.payload;
    if (payload?.type !== 'generateScript') return;
    cancelGeneration(runtime, requestId);
    navigation.dispatch(StackActions.replace('WriteScript', { ideaId, videoHookId: payload.videoHookId }));
  }

  if (status.state !== 'failed') return <ScriptWriting status={status} onCancel={cancelAndClose} />;
  return (
    <GenerationFailure
      status={status}
      screenTitle="Script"
      failureTitle={'Your script didn’t\ncome through'}
      alternativeAction={{ label: 'Write my own script', onPress: writeOwnScript }}
    />
  );
}
