import type { CompositionServices } from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import { createPreviewMediaReader } from './createPreviewMediaReader.ts';
import { createPreviewVideoRenderer } from './createPreviewVideoRenderer.ts';
import { PreviewCutPlayer } from './PreviewCutPlayer.tsx';

export function createPreviewComposition({ services }: FakeDevice): CompositionServices {
  return {
    mediaReader: createPreviewMediaReader(services.files),
    videoRenderer: createPreviewVideoRenderer(services),
    CutPlayer: PreviewCutPlayer,
  };
}
