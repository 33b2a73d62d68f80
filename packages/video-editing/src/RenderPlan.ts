export const OUTPUT_WIDTH = 1080;
export const OUTPUT_HEIGHT = 1920;
export const OUTPUT_FRAME_RATE = 30;
/** One frame spans exactly 1,600 samples, so audio and video cannot drift apart. */
export const OUTPUT_SAMPLE_RATE = 48_000;
/** The platforms ask for stereo. Both channels carry the same signal. */
export const OUTPUT_CHANNEL_COUNT = 2;

/** In pixels. The origin is the bottom-left corner, as in Core Image. */
export type Rect = { x: number; y: number; width: number; height: number };

/** Frames are counted at the plan's `frameRate`, whatever the source's own rate is. */
export type RenderSegment = {
  sourceUri: string;
  sourceStartFrame: number;
  frameCount: number;
  /** The part of the upright source frame that fills the output frame. */
  cropRect: Rect;
};

/** A PNG drawn unscaled, with its bottom-left corner at (`x`, `y`) from the output's bottom-left corner. */
export type RenderOverlay = {
  imageUri: string;
  /** Output frames; `endFrame` is exclusive. */
  startFrame: number;
  endFrame: number;
  x: number;
  y: number;
};

/** Everything that a renderer needs. It executes the plan and decides nothing. */
export type RenderPlan = {
  /** The finished sound track: a stereo 16-bit WAV at `OUTPUT_SAMPLE_RATE`, as long as all segments together. */
  audioUri: string;
  outputUri: string;
  width: number;
  height: number;
  frameRate: number;
  segments: RenderSegment[];
  overlays: RenderOverlay[];
};
