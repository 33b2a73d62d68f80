import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useServices } from '../device/useServices.ts';

const LOW_STORAGE_BYTES = 50_000_000;

/** What a control does. It may return a promise. */
export type Action = () => unknown;

/**
 * Returns a function that runs an action, and reports and shows any error that it throws, such as a
 * failed save. Every pressable control uses it; use it for text edits and gestures too.
 */
export function useActionRunner(): (action: Action) => void {
  const { errorReporter, files, playHaptic } = useServices();
  return useCallback(
    (action) => {
      new Promise((resolve) => {
        resolve(action());
      }).catch((error: unknown) => {
        errorReporter.reportError(error);
        playHaptic('error');
        const isStorageFull = files.getAvailableByteCount() < LOW_STORAGE_BYTES;
        toast.error(
          isStorageFull ? 'Your iPhone is out of space. Free some up and try again.' : 'That didn’t work. Try again.',
          { id: 'action-error' },
        );
      });
    },
    [errorReporter, files, playHaptic],
  );
}
