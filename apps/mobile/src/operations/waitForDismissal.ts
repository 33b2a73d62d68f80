import type { AppRuntime } from './AppRuntime.ts';

/** Resolves when a screen that is about to open has opened and then left the root stack. */
export function waitForDismissal(
  navigation: AppRuntime['navigation'],
  screenName: keyof ReactNavigation.RootParamList,
): Promise<void> {
  return new Promise((resolve) => {
    const isOpen = (): boolean => navigation.getRootState()?.routes.some((route) => route.name === screenName) ?? false;
    let hasOpened = isOpen();
    const unsubscribe = navigation.addListener('state', () => {
      if (isOpen()) {
        hasOpened = true;
      } else if (hasOpened) {
        unsubscribe();
        resolve();
      }
    });
  });
}
