import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppErrorBoundary } from './components/AppErrorBoundary.tsx';
import { commonStyles } from './design-system/commonStyles.ts';
import { ThemeProvider } from './design-system/theme.tsx';
import { ToastHost } from './design-system/ToastHost.tsx';
import { FONT_SOURCES } from './design-system/typography.ts';
import { ServicesContext } from './device/useServices.ts';
import { AppNavigation } from './navigation/AppNavigation.tsx';
import type { AppRuntime } from './operations/AppRuntime.ts';
import { startBackgroundTasks } from './operations/startBackgroundTasks.ts';
import { RuntimeContext } from './operations/useRuntime.ts';
import { StoreContext } from './store/useAppState.ts';

type AppProps = {
  runtime: AppRuntime;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
};

/** The entry point supplies `runtime`, built on its services, and the safe area context. */
export function App({ runtime, onReady }: AppProps): ReactNode {
  const { services, store } = runtime;
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = areFontsLoaded || fontError !== null;
  const appearance = useStore(store, (state) => state.preferences.appearance);
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';

  useEffect(() => startBackgroundTasks(runtime), [runtime]);
  useEffect(() => {
    services.setSystemAppearance(appearance);
  }, [services, appearance]);
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={services}>
        <StoreContext value={store}>
          <ThemeProvider colorScheme={appearance === 'system' ? systemColorScheme : appearance}>
            <GestureHandlerRootView style={commonStyles.fill}>
              <KeyboardProvider>
                <AppErrorBoundary>
                  <AppNavigation />
                </AppErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </StoreContext>
      </ServicesContext>
    </RuntimeContext>
  );
}
