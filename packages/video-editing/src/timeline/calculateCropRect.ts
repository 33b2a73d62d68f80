import { OUTPUT_HEIGHT, OUTPUT_WIDTH, type Rect } from '../RenderPlan.ts';

/** A zoom keeps the point at this fraction of the height still, measured from the bottom: about where the eyes are. */
const ZOOM_ANCHOR_RATIO = 0.65;

/** The largest centred 9:16 part of an upright picture, narrowed by `zoomScale` (1 or more). */
export function calculateCropRect(source: { width: number; height: number }, zoomScale: number): Rect {
  const fittedHeight = Math.min(source.height, (source.width * OUTPUT_HEIGHT) / OUTPUT_WIDTH);
  const height = fittedHeight / zoomScale;
  const width = (height * OUTPUT_WIDTH) / OUTPUT_HEIGHT;
  return {
    x: (source.width - width) / 2,
    y: (source.height - fittedHeight) / 2 + (fittedHeight - height) * ZOOM_ANCHOR_RATIO,
    width,
    height,
  };
}
