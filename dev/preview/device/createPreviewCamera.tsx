import type { CameraServices } from '../../../apps/mobile/src/device/camera/CameraServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import type { MediaLibrary } from './createMediaLibrary.ts';

export function createPreviewCamera({ services }: FakeDevice, _mediaLibrary: MediaLibrary): CameraServices {
  return { Camera: services.Camera, VideoPlayer: services.VideoPlayer };
}
