import type { Services } from '../../device/Services.ts';

/** Also resolves when `signal` is aborted. */
export function waitForForeground(appState: Services['appState'], signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const resolveWhenReady = (): void => {
      if (!appState.isInForeground() && !signal.aborted) return;
      unsubscribe();
      signal.removeEventListener('abort', resolveWhenReady);
      resolve();
    };
    const unsubscribe = appState.subscribeToForeground(resolveWhenReady);
    signal.addEventListener('abort', resolveWhenReady);
    resolveWhenReady();
  });
}
