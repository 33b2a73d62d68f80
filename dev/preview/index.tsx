// The dev entry point for a browser. The page at `/` holds the controls and an iframe of `/?device`, which runs the app.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { Workbench } from './controls/Workbench.tsx';

async function startDevice(): Promise<void> {
  // Skia reads `CanvasKit` when it is imported, so the app is imported after it has loaded.
  await LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' });
  const { startApp } = await import('./startApp.tsx');
  await startApp();
}

if (new URLSearchParams(location.search).has('device')) void startDevice();
else registerRootComponent(Workbench);
