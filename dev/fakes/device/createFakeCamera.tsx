import type { CameraServices } from '../../../apps/mobile/src/device/camera/CameraServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';

export type FakeCameraControls = object;

export function createFakeCamera(_files: FileStorage): { services: CameraServices; controls: FakeCameraControls } {
  return { services: { Camera: () => null, VideoPlayer: () => null }, controls: {} };
}
