import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { runIdeaEdit } from '../../../operations/brands/runIdeaEdit.ts';
import { undoCutEdit, undoHistoryStore } from '../../../operations/first-cut/editCut.ts';
import { useRuntime } from '../../../operations/useRuntime.ts';
import { useCutEditor } from './useCutEditor.ts';

export function UndoButton(): ReactNode {
  const runtime = useRuntime();
  const { reference } = useCutEditor();
  const undoCount = useStore(undoHistoryStore, (histories) => histories[reference.cutId]?.length ?? 0);

  function undoEdit(): void {
    undoCutEdit(runtime.store, reference);
    runtime.services.playHaptic('selection');
  }

  return (
    <IconButton
      icon={Undo2}
      accessibilityLabel="Undo"
      isDisabled={undoCount === 0}
      onPress={() => runIdeaEdit(runtime, reference.ideaId, undoEdit)}
    />
  );
}
