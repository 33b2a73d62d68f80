import { convertFrameToMs, encodeWav, type RenderPlan, type TimeRange } from '@creator/video-editing';
import { useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  CompositionServices,
  CutPlayerProps,
  RenderOutcome,
  VideoMetadata,
} from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';
import { parseFakeUri } from './createFakeStorage.ts';
import { listDefaultSpeechRanges, synthesizeSpeech } from './synthesizeSpeech.ts';

export type FakeCompositionControls = {
  /** Of every file except a rendered one. Extracted audio has its `durationMs`. */
  videoMetadata: VideoMetadata;
  /** Where extracted audio has a voice. Null is phrases with pauses between them; an empty array is silence. */
  speechRanges: TimeRange[] | null;
  /** Of the background in extracted audio. The voice peaks near 0.2. */
  noiseAmplitude: number;
  renderOutcome: RenderOutcome;
  renderedPlans: RenderPlan[];
};

/** Tests read its props, and fire `timeUpdate` and `playbackEnd` on it. */
function FakeCutPlayer({ ref, ...props }: CutPlayerProps): ReactNode {
  useImperativeHandle(ref, () => ({ seekTo: props.onTimeUpdate }));
  return <View testID="cut-player" {...props} />;
}

export function createFakeComposition(files: FileStorage): {
  services: CompositionServices;
  controls: FakeCompositionControls;
} {
  const controls: FakeCompositionControls = {
    videoMetadata: { durationMs: 12_000, width: 1080, height: 1920, hasAudio: true },
    speechRanges: null,
    noiseAmplitude: 0.0005,
    renderOutcome: 'completed',
    renderedPlans: [],
  };
  const renderedMetadataByPath = new Map<FilePath, VideoMetadata>();

  const services: CompositionServices = {
    mediaReader: {
      readVideoMetadata: async (videoUri) =>
        renderedMetadataByPath.get(parseFakeUri(videoUri)) ?? controls.videoMetadata,
      createThumbnail: ({ outputUri }) => files.writeText(parseFakeUri(outputUri), 'jpeg'),
      extractAudio: (_sourceUri, outputUri, sampleRate) => {
        const { durationMs } = controls.videoMetadata;
        const samples = synthesizeSpeech(
          durationMs,
          controls.speechRanges ?? listDefaultSpeechRanges(durationMs),
          sampleRate,
          controls.noiseAmplitude,
        );
        return files.writeBytes(parseFakeUri(outputUri), encodeWav(samples, sampleRate));
      },
    },
    videoRenderer: {
      renderVideo: async (plan, { signal, onProgress }) => {
        const outputPath = parseFakeUri(plan.outputUri);
        const durationMs = convertFrameToMs(plan.segments.reduce((sum, { frameCount }) => sum + frameCount, 0));
        controls.renderedPlans.push(plan);
        renderedMetadataByPath.set(outputPath, { durationMs, width: plan.width, height: plan.height, hasAudio: true });
        // The file is written for every outcome, as a real render leaves a partial one.
        await files.writeText(outputPath, 'mp4');
        onProgress(0.5);
        return signal.aborted ? 'cancelled' : controls.renderOutcome;
      },
    },
    CutPlayer: FakeCutPlayer,
  };
  return { services, controls };
}
