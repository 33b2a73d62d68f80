import type { AudioServices } from '../../../apps/mobile/src/device/audio/AudioServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import type { MediaLibrary } from './createMediaLibrary.ts';

export function createPreviewAudio(
  { services }: FakeDevice,
  _mediaLibrary: MediaLibrary,
): Pick<AudioServices, 'audioRecorder' | 'audioPlayer'> {
  return { audioRecorder: services.audioRecorder, audioPlayer: services.audioPlayer };
}
