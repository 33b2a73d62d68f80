import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../design-system/layout.ts';
import { useActionRunner } from '../../../design-system/useActionRunner.ts';
import { useBeats, useScriptEditor } from './useScriptEditor.ts';

/** Drags a beat. VoiceOver gets the same moves, and deleting, as actions. */
export function BeatHandle({ beatId, index }: { beatId: string; index: number }): ReactNode {
  const editor = useScriptEditor();
  const runAction = useActionRunner();
  const beatCount = useBeats((beats) => beats.length);
  const actions = [
    { name: 'moveUp', label: 'Move up', isAvailable: index > 0, onSelect: () => editor.moveBeat(index, index - 1) },
    {
      name: 'moveDown',
      label: 'Move down',
      isAvailable: index < beatCount - 1,
      onSelect: () => editor.moveBeat(index, index + 1),
    },
    { name: 'delete', label: 'Delete', isAvailable: beatCount > 1, onSelect: () => editor.deleteBeat(beatId) },
  ].filter((action) => action.isAvailable);

  return (
    <Sortable.Handle>
      <View
        accessible
        aria-label={`Reorder beat ${index + 1}`}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          runAction(() => actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect())
        }
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="textTertiary" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingRight: spacing.sm,
  },
});
