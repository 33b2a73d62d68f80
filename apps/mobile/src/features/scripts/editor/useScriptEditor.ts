import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Beat } from '../../../domain/script.ts';
import { selectScript } from '../../../store/scriptSelectors.ts';
import { useAppState } from '../../../store/useAppState.ts';
import type { EditorState, ScriptEditor } from './createScriptEditor.ts';

export const ScriptEditorContext = createContext<ScriptEditor | null>(null);

export function useScriptEditor(): ScriptEditor {
  const editor = use(ScriptEditorContext);
  if (!editor) throw new Error('useScriptEditor requires a ScriptEditorContext provider');
  return editor;
}

export function useEditorState<Selection>(selector: (state: EditorState) => Selection): Selection {
  return useStore(useScriptEditor().stateStore, selector);
}

/** Re-renders only when the selection changes, so typing in one beat leaves the other beats alone. */
export function useBeats<Selection>(selector: (beats: readonly Beat[]) => Selection): Selection {
  const { reference } = useScriptEditor();
  return useAppState((state) => selector(selectScript(state, reference)?.currentVersion.beats ?? []));
}

/** -1 when no beat is being edited. */
export function useActiveBeatIndex(): number {
  const activeBeatId = useEditorState((state) => state.activeBeatId);
  return useBeats((beats) => beats.findIndex(({ id }) => id === activeBeatId));
}
