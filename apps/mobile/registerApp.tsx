import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App.tsx';
import type { Services } from './src/device/Services.ts';
import { createAppRuntime } from './src/operations/createAppRuntime.ts';

/** Starts the app on an iPhone with `services`. */
export function registerApp(services: Services): void {
  const runtime = createAppRuntime(services);
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App runtime={runtime} />
    </SafeAreaProvider>
  ));
}
