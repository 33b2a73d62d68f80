import type { RenderOverlay, RenderPlan } from '@creator/video-editing';
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSampleSink,
  AudioSampleSource,
  BufferTarget,
  canEncodeAudio,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSampleSink,
  type InputVideoTrack,
} from 'mediabunny';
import type { VideoRenderer } from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import type { Services } from '../../../apps/mobile/src/device/Services.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import { parseFakeUri } from '../../fakes/device/createFakeStorage.ts';
import { openAudioTrack, openVideoTrack } from './openMediaFile.ts';
import { saveMediaOutput } from './saveMediaOutput.ts';

/** Decodes the images of `overlays`, reusing those in `previousImages` and releasing the rest. */
async function loadOverlayImages(
  files: FileStorage,
  overlays: RenderOverlay[],
  previousImages: Map<RenderOverlay, ImageBitmap>,
): Promise<Map<RenderOverlay, ImageBitmap>> {
  async function decodeImage(imageUri: string): Promise<ImageBitmap> {
    const bytes = await files.readBytes(parseFakeUri(imageUri), 0, Infinity);
    return createImageBitmap(new Blob([new Uint8Array(bytes)]));
  }

  const images = new Map<RenderOverlay, ImageBitmap>();
  for (const overlay of overlays) {
    images.set(overlay, previousImages.get(overlay) ?? (await decodeImage(overlay.imageUri)));
  }
  for (const [overlay, image] of previousImages) {
    if (!images.has(overlay)) image.close();
  }
  return images;
}

/** Draws each output frame on `canvas` in turn, and yields its index. */
async function* drawFrames(files: FileStorage, plan: RenderPlan, canvas: OffscreenCanvas): AsyncGenerator<number> {
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  const tracksByUri = new Map<string, InputVideoTrack>();
  let overlayImages = new Map<RenderOverlay, ImageBitmap>();
  let frameIndex = 0;

  for (const { sourceUri, sourceStartFrame, frameCount, cropRect } of plan.segments) {
    const track = tracksByUri.get(sourceUri) ?? (await openVideoTrack(files, sourceUri));
    tracksByUri.set(sourceUri, track);
    const firstTimestamp = await track.getFirstTimestamp();
    // The middle of a frame's interval, so that rounding cannot select the frame before it.
    const timestamps = Array.from({ length: frameCount }, (_, index) =>
      Math.max(firstTimestamp, (sourceStartFrame + index + 0.5) / plan.frameRate),
    );

    for await (const sample of new VideoSampleSink(track).samplesAtTimestamps(timestamps)) {
      if (!sample) throw new RangeError(`The source has no picture for output frameIndex (${frameIndex})`);
      const cropTop = sample.displayHeight - cropRect.y - cropRect.height;
      sample.draw(context, cropRect.x, cropTop, cropRect.width, cropRect.height, 0, 0, plan.width, plan.height);
      sample.close();

      const overlays = plan.overlays.filter(
        ({ startFrame, endFrame }) => startFrame <= frameIndex && frameIndex < endFrame,
      );
      overlayImages = await loadOverlayImages(files, overlays, overlayImages);
      for (const [{ x, y }, image] of overlayImages) context.drawImage(image, x, plan.height - y - image.height);

      yield frameIndex;
      frameIndex += 1;
    }
  }
}

async function encodeAudio(files: FileStorage, audioUri: string, audioSource: AudioSampleSource): Promise<void> {
  for await (const sample of new AudioSampleSink(await openAudioTrack(files, audioUri)).samples()) {
    await audioSource.add(sample);
    sample.close();
  }
}

export function createPreviewVideoRenderer({ files, appState }: Pick<Services, 'files' | 'appState'>): VideoRenderer {
  return {
    renderVideo: async (plan, { onProgress, signal }) => {
      if (!(await canEncodeAudio('aac'))) registerAacEncoder();
      const canvas = new OffscreenCanvas(plan.width, plan.height);
      const videoSource = new CanvasSource(canvas, { codec: 'avc', quality: new Quality('medium') });
      const audioSource = new AudioSampleSource({ codec: 'aac', quality: new Quality('medium') });
      const output = new Output({
        format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
        target: new BufferTarget(),
      });
      output.addVideoTrack(videoSource, { frameRate: plan.frameRate });
      output.addAudioTrack(audioSource);
      const totalFrameCount = plan.segments.reduce((sum, segment) => sum + segment.frameCount, 0);

      try {
        await output.start();
        await encodeAudio(files, plan.audioUri, audioSource);
        for await (const frameIndex of drawFrames(files, plan, canvas)) {
          if (signal.aborted) return 'cancelled';
          if (!appState.isInForeground()) return 'interrupted';
          await videoSource.add(frameIndex / plan.frameRate, 1 / plan.frameRate);
          onProgress((frameIndex + 1) / totalFrameCount);
        }
        await saveMediaOutput(files, output, plan.outputUri);
        return 'completed';
      } catch (error) {
        if ((output.target.buffer?.byteLength ?? 0) > files.getAvailableByteCount()) return 'diskFull';
        throw error;
      } finally {
        if (output.state === 'started') await output.cancel();
      }
    },
  };
}
