import type { CompositionServices } from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';

export function createPreviewComposition({ services }: FakeDevice): CompositionServices {
  return { mediaReader: services.mediaReader, videoRenderer: services.videoRenderer, CutPlayer: services.CutPlayer };
}
