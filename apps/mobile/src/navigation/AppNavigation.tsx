import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../design-system/theme.tsx';
import { useRuntime } from '../operations/useRuntime.ts';
import { RootStack } from './RootStack.ts';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const { navigation } = useRuntime();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
        primary: colors.accent,
        text: colors.textPrimary,
      },
    }),
    [colors, colorScheme],
  );
  return <Navigation ref={navigation} theme={navigationTheme} />;
}
