import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../design-system/Button.tsx';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { Row } from '../../../design-system/Row.tsx';
import { useBeats, useScriptEditor } from './useScriptEditor.ts';

/** The actions for the beat that is being edited. It sits above the keyboard. */
export function BeatToolbar({ index }: { index: number }): ReactNode {
  const editor = useScriptEditor();
  const beatIds = useBeats((beats) => beats.map(({ id }) => id));
  const beatId = beatIds[index];

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', editor.stopEditing);
    return () => subscription.remove();
  }, [editor]);

  function finishEditing(): void {
    Keyboard.dismiss();
    editor.stopEditing();
  }

  if (beatId === undefined) return null;
  return (
    <Row justify="space-between">
      <Row>
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Move beat up"
          variant="raised"
          isDisabled={index === 0}
          onPress={() => editor.moveBeat(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          accessibilityLabel="Move beat down"
          variant="raised"
          isDisabled={index === beatIds.length - 1}
          onPress={() => editor.moveBeat(index, index + 1)}
        />
        <IconButton
          icon={Trash2}
          accessibilityLabel="Delete beat"
          variant="raised"
          isDisabled={beatIds.length === 1}
          onPress={() => editor.deleteBeat(beatId)}
        />
      </Row>
      <Button label="Done" variant="inverse" size="small" onPress={finishEditing} />
    </Row>
  );
}
