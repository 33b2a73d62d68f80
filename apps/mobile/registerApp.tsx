import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App.tsx';
import type { Services } from './src/device/Services.ts';
import { createAppRuntime } from './src/operations/createAppRuntime.ts';

/** Starts the app on an iPhone with `services`. */
export function registerApp(services: Services): void {
  // It would otherwise hide before the fonts have loaded, and reveal an empty window.
  void SplashScreen.preventAutoHideAsync();
  const runtime = createAppRuntime(services);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} onReady={SplashScreen.hide} />
    </SafeAreaProvider>
  ));
}
