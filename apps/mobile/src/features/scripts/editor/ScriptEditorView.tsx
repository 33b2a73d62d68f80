import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { Screen } from '../../../design-system/Screen.tsx';
import { findScriptProblem } from '../../../domain/findScriptProblem.ts';
import type { RewriteKind, ScriptReference } from '../../../domain/script.ts';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { useIsBrandReadOnly } from '../../../operations/brands/useIsBrandReadOnly.ts';
import { requireGeneration } from '../../../operations/generation/requireGeneration.ts';
import type { RequestStatus } from '../../../operations/request-queue/useRequestStatus.ts';
import { requestRewrite } from '../../../operations/scripts/requestScript.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';
import { BeatList } from './BeatList.tsx';
import { createScriptEditor } from './createScriptEditor.ts';
import { EditorBanners } from './EditorBanners.tsx';
import { EditorFooter } from './EditorFooter.tsx';
import { EditorNavigationBar } from './EditorNavigationBar.tsx';
import { FilmingLinks } from './FilmingLinks.tsx';
import { ScriptActions } from './ScriptActions.tsx';
import { ScriptSummary } from './ScriptSummary.tsx';
import { ScriptEditorContext } from './useScriptEditor.ts';

type ScriptEditorViewProps = ScriptReference & { brandId: string; rewriteStatus: RequestStatus | null };

/** It selects nothing from the script itself, so that typing does not re-render the whole screen. */
export function ScriptEditorView({ ideaId, scriptId, brandId, rewriteStatus }: ScriptEditorViewProps): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const isReadOnly = useIsBrandReadOnly(brandId);
  const [editor] = useState(() => createScriptEditor(runtime, { ideaId, scriptId }));
  useEffect(() => editor.trackVersionChanges(), [editor]);

  const isRewritePending = rewriteStatus !== null && rewriteStatus.state !== 'failed';

  async function startRewrite(kind: RewriteKind): Promise<void> {
    if (isRewritePending) return;
    if (kind === 'rebuild') {
      await requestRewrite(runtime, editor.reference, kind);
      return;
    }
    const problem = findScriptProblem(
      selectScript(runtime.store.getState(), editor.reference)?.currentVersion.beats ?? [],
    );
    if (problem !== null) toast.error(problem);
    else if (await requireGeneration(runtime)) navigation.navigate('RewriteScript', { ideaId, scriptId, kind });
  }

  return (
    <ScriptEditorContext value={editor}>
      <Screen
        isScrollable={false}
        header={<EditorNavigationBar isReadOnly={isReadOnly} />}
        footer={!isReadOnly && <EditorFooter isRewritePending={isRewritePending} onRewrite={startRewrite} />}
      >
        <ScriptSummary onPressTone={() => runIdeaEdit(runtime, ideaId, () => startRewrite('revoice'))} />
        <EditorBanners status={rewriteStatus} isReadOnly={isReadOnly} />
        <BeatList header={<FilmingLinks />} footer={<ScriptActions />} isReadOnly={isReadOnly} />
      </Screen>
    </ScriptEditorContext>
  );
}
