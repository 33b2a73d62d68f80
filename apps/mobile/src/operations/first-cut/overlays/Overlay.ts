import { OUTPUT_HEIGHT, OUTPUT_WIDTH, type CaptionCue } from '@creator/video-editing';
import type { CaptionSettings } from '../../../domain/captionSettings.ts';

/** The width that the platforms' own controls leave free. */
export const SAFE_ZONE_WIDTH = 780;
export const MAX_OVERLAY_HEIGHT = 300;
/** Room for shadows and rotated corners around the content. */
export const OVERLAY_MARGIN = 40;
const TITLE_TOP = 288;

export type OverlayText = Pick<CaptionCue, 'leadingText' | 'spokenText' | 'trailingText'>;

export type Overlay =
  { kind: 'caption'; text: OverlayText; settings: CaptionSettings } | { kind: 'title'; text: string };

export const OVERLAY_IMAGE_SIZE = {
  width: SAFE_ZONE_WIDTH + 2 * OVERLAY_MARGIN,
  height: MAX_OVERLAY_HEIGHT + 2 * OVERLAY_MARGIN,
};

/** The top-left corner, in the frame, of the `OVERLAY_IMAGE_SIZE` area that holds all of an overlay's pixels. */
export function getOverlayOrigin(overlay: Overlay): { left: number; top: number } {
  const contentTop =
    overlay.kind === 'title' ? TITLE_TOP : OUTPUT_HEIGHT - overlay.settings.bottomOffset - MAX_OVERLAY_HEIGHT;
  return { left: (OUTPUT_WIDTH - OVERLAY_IMAGE_SIZE.width) / 2, top: contentTop - OVERLAY_MARGIN };
}
