import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScriptReference } from '../../domain/script.ts';
import { useGenerationStatus } from '../../operations/generation/useGenerationStatus.ts';
import { selectScript } from '../../store/scriptSelectors.ts';
import { useAppState } from '../../store/useAppState.ts';
import { ScriptEditorView } from './editor/ScriptEditorView.tsx';
import { PendingScript } from './PendingScript.tsx';

export function ScriptEditorScreen({ route }: StaticScreenProps<ScriptReference>): ReactNode {
  const { ideaId, scriptId } = route.params;
  const brandId = useAppState((state) => state.ideas.get(ideaId)?.brandId);
  const hasScript = useAppState((state) => selectScript(state, route.params) !== undefined);
  const requestType = hasScript ? 'rewriteScript' : 'generateScript';
  const status = useGenerationStatus((payload) => payload.type === requestType && payload.scriptId === scriptId);

  if (brandId === undefined) return null;
  if (hasScript) return <ScriptEditorView key={scriptId} {...route.params} brandId={brandId} rewriteStatus={status} />;
  return status ? <PendingScript ideaId={ideaId} status={status} /> : null;
}
