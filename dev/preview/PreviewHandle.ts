import type { PaidTier } from '@creator/contracts/tiers';
import type { AppRuntime } from '../../apps/mobile/src/operations/AppRuntime.ts';
import type { FakeDevice } from '../fakes/device/createFakeDevice.ts';
import type { StoreSeed } from '../fakes/records/seedStore.ts';
import type { MediaLibrary } from './device/createMediaLibrary.ts';

/** What the controls and the browser tests use to operate the running preview. */
export type PreviewHandle = {
  runtime: AppRuntime;
  device: FakeDevice;
  mediaLibrary: MediaLibrary;
  /** Signs in, and buys `tier` when it is given. */
  signIn: (tier?: PaidTier) => Promise<void>;
  /** Erases the fake phone, saves `seed` when it is given, and restarts the app. */
  resetDevice: (seed?: StoreSeed) => Promise<void>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Declaration merging needs an interface.
  interface Window {
    preview?: PreviewHandle;
    /** A browser test sets this before the page loads. */
    previewSetup?: { seed: StoreSeed; currentTime?: string };
  }
}
