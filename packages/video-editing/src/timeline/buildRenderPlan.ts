import type { AudioSegment } from '../audio/index.ts';
import {
  OUTPUT_FRAME_RATE,
  OUTPUT_HEIGHT,
  OUTPUT_SAMPLE_RATE,
  OUTPUT_WIDTH,
  type RenderPlan,
  type RenderSegment,
} from '../RenderPlan.ts';
import type { CutSegment } from './buildSegments.ts';
import { calculateCropRect } from './calculateCropRect.ts';
import type { OutputFrameRange } from './frameTime.ts';

const SAMPLES_PER_FRAME = OUTPUT_SAMPLE_RATE / OUTPUT_FRAME_RATE;

/** `width` and `height` are those of the upright picture. */
type VideoSource = { sourceUri: string; width: number; height: number };

/** `left` and `top` are in pixels from the top-left corner of the output frame. */
export type OverlayImage = OutputFrameRange & { imageUri: string; left: number; top: number; height: number };

/** Every second segment is enlarged by `zoomScale`, which makes a jump cut look like a change of camera. */
export function buildRenderSegments(
  segments: readonly CutSegment[],
  sourcesByTakeId: ReadonlyMap<string, VideoSource>,
  zoomScale: number,
): RenderSegment[] {
  return segments.map(({ takeId, sourceStartFrame, frameCount }, index) => {
    const source = sourcesByTakeId.get(takeId);
    if (!source) throw new RangeError(`sourcesByTakeId has no entry for takeId (${takeId})`);
    const cropRect = calculateCropRect(source, index % 2 === 1 ? zoomScale : 1);
    return { sourceUri: source.sourceUri, sourceStartFrame, frameCount, cropRect };
  });
}

/** The same frames as the video, counted in samples. */
export function buildAudioSegments(
  segments: readonly CutSegment[],
  readTakeSamples: (takeId: string, startSample: number, sampleCount: number) => Promise<Int16Array>,
): AudioSegment[] {
  return segments.map(({ takeId, sourceStartFrame, frameCount }) => ({
    sourceId: takeId,
    startSample: sourceStartFrame * SAMPLES_PER_FRAME,
    sampleCount: frameCount * SAMPLES_PER_FRAME,
    readSamples: (startSample, sampleCount) => readTakeSamples(takeId, startSample, sampleCount),
  }));
}

type RenderPlanInput = Pick<RenderPlan, 'segments' | 'audioUri' | 'outputUri'> & { overlayImages: OverlayImage[] };

export function buildRenderPlan({ overlayImages, ...input }: RenderPlanInput): RenderPlan {
  return {
    ...input,
    width: OUTPUT_WIDTH,
    height: OUTPUT_HEIGHT,
    frameRate: OUTPUT_FRAME_RATE,
    overlays: overlayImages.map(({ imageUri, startFrame, endFrame, left, top, height }) => ({
      imageUri,
      startFrame,
      endFrame,
      x: left,
      y: OUTPUT_HEIGHT - top - height,
    })),
  };
}
