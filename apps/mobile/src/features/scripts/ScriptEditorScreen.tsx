import type { StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { DeletedRecordNotice } from '../../components/DeletedRecordNotice.tsx';
import { EmptyState } from '../../design-system/EmptyState.tsx';
import { NavigationBar } from '../../design-system/NavigationBar.tsx';
import { Screen } from '../../design-system/Screen.tsx';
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

  if (brandId === undefined) return <DeletedRecordNotice noun="idea" />;
  if (hasScript) return <ScriptEditorView key={scriptId} {...route.params} brandId={brandId} rewriteStatus={status} />;
  if (status) return <PendingScript ideaId={ideaId} status={status} />;
  return (
    <Screen header={<NavigationBar title="Script" />}>
      <EmptyState
        icon={ScrollText}
        title="This script was cancelled"
        message="Go back to your hook to ask for it again."
      />
    </Screen>
  );
}
