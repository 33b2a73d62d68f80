import type { Services } from '../../../apps/mobile/src/device/Services.ts';
import { EXAMPLE_LEGAL_URLS } from '../exampleLegalUrls.ts';
import { createFakeAccount, type FakeAccountControls } from './createFakeAccount.ts';
import { createFakeAudio, type FakeAudioControls } from './createFakeAudio.ts';
import { createFakeCamera, type FakeCameraControls } from './createFakeCamera.tsx';
import { createFakeComposition, type FakeCompositionControls } from './createFakeComposition.tsx';
import { createFakeInference } from './createFakeInference.ts';
import { createFakeNotificationCenter, type FakeNotificationControls } from './createFakeNotificationCenter.ts';
import { createFakeSharing, type FakeSharingControls } from './createFakeSharing.ts';
import { createFakeDisk, createFakeStorage, type FakeDisk } from './createFakeStorage.ts';
import { createFakeSystem, type FakeSystemControls } from './createFakeSystem.tsx';

/** `services` goes to the app. The other fields set what the fakes do and record what the app did. */
export type FakeDevice = {
  services: Services;
  disk: FakeDisk;
  system: FakeSystemControls;
  account: FakeAccountControls;
  sharing: FakeSharingControls;
  audio: FakeAudioControls;
  camera: FakeCameraControls;
  composition: FakeCompositionControls;
  notifications: FakeNotificationControls;
};

type FakeDeviceOptions = { apiUrl: string; outsideServicesUrl: string; fetch: Services['fetch']; disk?: FakeDisk };

export function createFakeDevice({
  apiUrl,
  outsideServicesUrl,
  fetch,
  disk = createFakeDisk(),
}: FakeDeviceOptions): FakeDevice {
  const storageServices = createFakeStorage(disk);
  const { files } = storageServices;
  const system = createFakeSystem(fetch);
  const account = createFakeAccount(outsideServicesUrl, system.services);
  const sharing = createFakeSharing(files, system.services.fetch);
  const audio = createFakeAudio(files);
  const camera = createFakeCamera(files);
  const composition = createFakeComposition(files);
  const notificationCenter = createFakeNotificationCenter();
  return {
    services: {
      configuration: { apiUrl, ...EXAMPLE_LEGAL_URLS },
      ...storageServices,
      ...system.services,
      ...account.services,
      ...sharing.services,
      ...audio.services,
      ...camera.services,
      ...composition.services,
      ...notificationCenter.services,
      ...createFakeInference(),
    },
    disk,
    system: system.controls,
    account: account.controls,
    sharing: sharing.controls,
    audio: audio.controls,
    camera: camera.controls,
    composition: composition.controls,
    notifications: notificationCenter.controls,
  };
}
