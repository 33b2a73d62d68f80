import type { RenderPlan } from '@creator/video-editing';
import type {
  CompositionServices,
  RenderOutcome,
  VideoMetadata,
} from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { parseFakeUri } from './createFakeStorage.ts';

export type FakeCompositionControls = {
  videoMetadata: VideoMetadata;
  renderOutcome: RenderOutcome;
  renderedPlans: RenderPlan[];
};

export function createFakeComposition(files: FileStorage): {
  services: CompositionServices;
  controls: FakeCompositionControls;
} {
  const controls: FakeCompositionControls = {
    videoMetadata: { durationMs: 12_000, width: 1080, height: 1920, hasAudio: true },
    renderOutcome: 'completed',
    renderedPlans: [],
  };
  const services: CompositionServices = {
    mediaReader: {
      readVideoMetadata: async () => controls.videoMetadata,
      createThumbnail: ({ outputUri }) => files.writeText(parseFakeUri(outputUri), 'jpeg'),
      extractAudio: (_sourceUri, outputUri) => files.writeBytes(parseFakeUri(outputUri), new Uint8Array(44)),
    },
    videoRenderer: {
      renderVideo: async (plan) => {
        controls.renderedPlans.push(plan);
        await files.writeText(parseFakeUri(plan.outputUri), 'mp4');
        return controls.renderOutcome;
      },
    },
    CutPlayer: () => null,
  };
  return { services, controls };
}
