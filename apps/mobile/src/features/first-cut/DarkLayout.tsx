import type { ReactElement, ReactNode } from 'react';
import { ScreenLayout } from '../../components/ScreenLayout.tsx';
import { ThemeProvider } from '../../design-system/theme.tsx';

/** First Cut stays dark in both themes. */
export function DarkLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider colorScheme="dark">
      <ScreenLayout>{children}</ScreenLayout>
    </ThemeProvider>
  );
}
