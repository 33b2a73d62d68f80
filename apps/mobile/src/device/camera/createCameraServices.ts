import { Camera } from './Camera.tsx';
import type { CameraServices } from './CameraServices.ts';
import { VideoPlayer } from './VideoPlayer.tsx';

export function createCameraServices(): CameraServices {
  return { Camera, VideoPlayer };
}
