import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useActionRunner } from '../design-system/useActionRunner.ts';
import { useServices } from '../device/useServices.ts';

/** Asks before the screen closes with unsaved text. Call the returned function after saving, before leaving. */
export function useDiscardPrompt(hasUnsavedText: boolean, title: string): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const runAction = useActionRunner();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    runAction(async () => {
      const canLeave =
        isSaved.current ||
        (await dialogs.confirmAction({
          title,
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
          isDestructive: true,
        }));
      if (canLeave) navigation.dispatch(data.action);
    });
  });

  return () => {
    isSaved.current = true;
  };
}
