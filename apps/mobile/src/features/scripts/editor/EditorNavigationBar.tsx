import { MAX_BEAT_COUNT } from '@creator/contracts/limits';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { toast } from 'sonner-native';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { NavigationBar } from '../../../design-system/NavigationBar.tsx';
import { formatCount } from '../../../domain/formatCount.ts';
import { useBeats, useEditorState, useScriptEditor } from './useScriptEditor.ts';

export function EditorNavigationBar({ isReadOnly }: { isReadOnly: boolean }): ReactNode {
  const editor = useScriptEditor();
  const beatCount = useBeats((beats) => beats.length);
  const canUndo = useEditorState((state) => state.undoSteps.length > 0);

  function addBeat(): void {
    if (!editor.addBeat()) toast.error(`A script fits ${MAX_BEAT_COUNT} beats. Delete one to add another.`);
  }

  return (
    <NavigationBar
      title="Script"
      subtitle={formatCount(beatCount, 'beat')}
      trailing={
        !isReadOnly && (
          <>
            <IconButton icon={Undo2} accessibilityLabel="Undo" isDisabled={!canUndo} onPress={editor.undoChange} />
            <IconButton icon={Plus} accessibilityLabel="Add beat" onPress={addBeat} />
          </>
        )
      }
    />
  );
}
