import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTheme } from '../design-system/theme.tsx';
import { useActionRunner } from '../design-system/useActionRunner.ts';
import { openNotificationTarget } from '../operations/notifications/openNotificationTarget.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { RootStack } from './RootStack.ts';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactNode {
  const runtime = useRuntime();
  const { navigation } = runtime;
  const runAction = useActionRunner();
  const [isReady, setIsReady] = useState(false);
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

  // The tap that launched the app is reported on subscribing, so the navigator must be mounted first.
  useEffect(() => {
    if (!isReady) return undefined;
    return runtime.services.notifications.subscribeToTaps((data) => {
      runAction(() => openNotificationTarget(runtime, data));
    });
  }, [isReady, runtime, runAction]);

  return <Navigation ref={navigation} theme={navigationTheme} onReady={() => setIsReady(true)} />;
}
