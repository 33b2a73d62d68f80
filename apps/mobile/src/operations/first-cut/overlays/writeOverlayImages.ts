import type { OutputFrameRange, OverlayImage } from '@creator/video-editing';
import { Skia, type SkSurface, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import type { CutTimeline } from '../../../domain/buildCutTimeline.ts';
import type { CaptionSettings } from '../../../domain/captionSettings.ts';
import type { FilePath } from '../../../domain/filePath.ts';
import type { MediaTask } from '../runMediaTask.ts';
import { drawOverlay } from './drawOverlay.ts';
import { getOverlayOrigin, OVERLAY_IMAGE_SIZE, type Overlay } from './Overlay.ts';
import { loadOverlayFonts } from './overlayFonts.ts';

function encodeOverlay(surface: SkSurface, overlay: Overlay, fonts: SkTypefaceFontProvider): Uint8Array {
  const { left, top } = getOverlayOrigin(overlay);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.save();
  canvas.translate(-left, -top);
  drawOverlay(canvas, overlay, fonts);
  canvas.restore();
  const image = surface.makeImageSnapshot();
  const pngBytes = image.encodeToBytes();
  image.dispose();
  return pngBytes;
}

/** Writes one PNG for each cue. Only one image is in memory at a time. */
export async function writeOverlayImages(
  task: MediaTask,
  timeline: CutTimeline,
  settings: CaptionSettings,
): Promise<OverlayImage[]> {
  const { files } = task.services;
  const entries: { cue: OutputFrameRange; overlay: Overlay }[] = [
    ...timeline.titleCues.map((cue) => ({ cue, overlay: { kind: 'title' as const, text: cue.text } })),
    ...timeline.captionCues.map((cue) => ({ cue, overlay: { kind: 'caption' as const, text: cue, settings } })),
  ];
  if (entries.length === 0) return [];

  const fonts = await loadOverlayFonts();
  const { width, height } = OVERLAY_IMAGE_SIZE;
  // A raster surface, because iOS refuses GPU work while the app is in the background.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Skia could not create a surface of ${width}×${height} pixels`);

  const images: OverlayImage[] = [];
  try {
    for (const [index, { cue, overlay }] of entries.entries()) {
      task.signal.throwIfAborted();
      const path: FilePath = `${task.temporaryDirectory}/overlay-${index}.png`;
      await files.writeBytes(path, encodeOverlay(surface, overlay, fonts));
      const { startFrame, endFrame } = cue;
      images.push({ imageUri: files.getUri(path), startFrame, endFrame, height, ...getOverlayOrigin(overlay) });
      task.onProgress((index + 1) / entries.length);
      // Yields to the event loop, so that progress is drawn and Cancel is received.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    }
  } finally {
    surface.dispose();
  }
  return images;
}
