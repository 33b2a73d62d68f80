import { registerRootComponent } from 'expo';
import { App } from '../../apps/mobile/src/App.tsx';
import { createAppRuntime } from '../../apps/mobile/src/operations/createAppRuntime.ts';
import { createAppStore } from '../../apps/mobile/src/store/createAppStore.ts';
import { createFakeDevice } from '../fakes/device/createFakeDevice.ts';
import { signInWithTier } from '../fakes/device/signInWithTier.ts';
import { seedStore } from '../fakes/records/seedStore.ts';
import { createMediaLibrary } from './device/createMediaLibrary.ts';
import { createPreviewServices } from './device/createPreviewServices.ts';
import { DeviceFrame } from './device/DeviceFrame.tsx';
import { erasePreviewDisk, getAppleUserId, loadPreviewDisk } from './device/previewDisk.ts';
import type { PreviewHandle } from './PreviewHandle.ts';
import { API_URL, OUTSIDE_SERVICES_URL } from './serverUrls.ts';

export async function startApp(): Promise<void> {
  const disk = await loadPreviewDisk();
  const device = createFakeDevice({
    apiUrl: API_URL,
    outsideServicesUrl: OUTSIDE_SERVICES_URL,
    fetch: (url, init) => fetch(url, init),
    disk,
  });
  device.account.appleUserId = getAppleUserId();
  const mediaLibrary = await createMediaLibrary(device.services.files);
  const runtime = createAppRuntime(createPreviewServices(device, mediaLibrary));

  const { seed, currentTime } = window.previewSetup ?? {};
  if (currentTime) device.system.clock.setCurrentTime(currentTime);
  if (seed && disk.values.size === 0) seedStore(runtime.store, seed);

  const preview: PreviewHandle = {
    runtime,
    device,
    mediaLibrary,
    signIn: (tier) => signInWithTier(runtime, tier),
    resetDevice: async (newSeed) => {
      await erasePreviewDisk();
      if (newSeed) seedStore(createAppStore(runtime.services.keyValueStorage), newSeed);
      location.reload();
    },
  };
  window.preview = preview;

  registerRootComponent(() => (
    <DeviceFrame>
      <App runtime={runtime} />
    </DeviceFrame>
  ));
}
