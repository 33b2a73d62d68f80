import type { ReactElement, ReactNode } from 'react';
import { AppErrorBoundary } from './AppErrorBoundary.tsx';
import { ScreenStoreProvider } from './ScreenStoreProvider.tsx';

/**
 * Wraps each screen of the root stack, so that a crash in one keeps the unsaved text and the recording of the others.
 * A screen's own `layout` replaces the navigator's, and must therefore include this one.
 */
export function ScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppErrorBoundary>
      <ScreenStoreProvider>{children}</ScreenStoreProvider>
    </AppErrorBoundary>
  );
}
