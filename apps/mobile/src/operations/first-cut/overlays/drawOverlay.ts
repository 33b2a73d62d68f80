import { OUTPUT_WIDTH } from '@creator/video-editing';
import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkRect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { buildParagraph } from './buildParagraph.ts';
import {
  getOverlayOrigin,
  MAX_OVERLAY_HEIGHT,
  OVERLAY_MARGIN,
  SAFE_ZONE_WIDTH,
  type Overlay,
  type OverlayText,
} from './Overlay.ts';
import { CAPTION_STYLES, TITLE_STYLE, type OverlayStyle } from './overlayStyles.ts';

const UNBOUNDED_WIDTH = 1_000_000;
const BOX_PADDING = { x: 36, y: 20 };
const SPOKEN_FILL_PADDING = { x: 16, y: 4 };
const BOX_RADIUS = 30;
const SPOKEN_FILL_RADIUS = 24;
const UNDERLINE_HEIGHT = 8;
const OUTLINE_SIGMA = 2.5;
const SHADOW_SIGMA = 6;
const SHADOW_OFFSET_Y = 3;

function fillRoundedRect(canvas: SkCanvas, rect: SkRect, radius: number, color: string): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRRect(Skia.RRectXY(rect, radius, radius), paint);
  paint.dispose();
}

/** What is drawn until the matching restore casts a shadow, which keeps light text legible on a bright picture. */
function saveShadowLayer(canvas: SkCanvas, width: number, height: number): void {
  const color = Skia.Color('black');
  const outline = Skia.ImageFilter.MakeDropShadow(0, 0, OUTLINE_SIGMA, OUTLINE_SIGMA, color);
  const shadow = Skia.ImageFilter.MakeDropShadow(0, SHADOW_OFFSET_Y, SHADOW_SIGMA, SHADOW_SIGMA, color, outline);
  const paint = Skia.Paint();
  paint.setImageFilter(shadow);
  canvas.saveLayer(
    paint,
    Skia.XYWHRect(-OVERLAY_MARGIN, -OVERLAY_MARGIN, width + 2 * OVERLAY_MARGIN, height + 2 * OVERLAY_MARGIN),
  );
  for (const resource of [paint, shadow, outline]) resource.dispose();
}

/** A caption keeps its own line breaks. A title wraps between words, to about the shape of the safe zone. */
function layOutParagraph(paragraph: SkParagraph, shouldWrap: boolean): void {
  paragraph.layout(UNBOUNDED_WIDTH);
  if (shouldWrap) {
    const textArea = paragraph.getLongestLine() * paragraph.getHeight();
    const proportionalWidth = Math.sqrt((textArea * SAFE_ZONE_WIDTH) / MAX_OVERLAY_HEIGHT);
    paragraph.layout(Math.max(SAFE_ZONE_WIDTH, proportionalWidth, Math.ceil(paragraph.getMinIntrinsicWidth()) + 1));
  }
  // Skia rounds the width down, which would wrap the longest line.
  paragraph.layout(Math.ceil(paragraph.getLongestLine()) + 1);
}

function drawSpokenWordMark(canvas: SkCanvas, paragraph: SkParagraph, text: OverlayText, style: OverlayStyle): void {
  const startIndex = text.leadingText.length;
  for (const { x, y, width, height } of paragraph.getRectsForRange(startIndex, startIndex + text.spokenText.length)) {
    if (style.spokenFillColor) {
      const rect = Skia.XYWHRect(x - SPOKEN_FILL_PADDING.x, y, width + 2 * SPOKEN_FILL_PADDING.x, height);
      fillRoundedRect(canvas, rect, SPOKEN_FILL_RADIUS, style.spokenFillColor);
    }
    if (style.isSpokenUnderlined) {
      fillRoundedRect(canvas, Skia.XYWHRect(x, y + height, width, UNDERLINE_HEIGHT), UNDERLINE_HEIGHT / 2, style.color);
    }
  }
}

/**
 * Draws a caption or a title in the coordinates of the 1080×1920 frame, scaled down when it would leave
 * the safe zone. The preview and the export both call it, so they show the same thing.
 */
export function drawOverlay(canvas: SkCanvas, overlay: Overlay, fonts: SkTypefaceFontProvider): void {
  const isTitle = overlay.kind === 'title';
  const style = isTitle ? TITLE_STYLE : CAPTION_STYLES[overlay.settings.style];
  const text = isTitle ? { leadingText: overlay.text, spokenText: '', trailingText: '' } : overlay.text;
  const paragraph = buildParagraph(text, style, fonts);
  layOutParagraph(paragraph, isTitle);

  const padding = style.boxColor ? BOX_PADDING : SPOKEN_FILL_PADDING;
  const width = paragraph.getMaxWidth() + 2 * padding.x;
  const height = paragraph.getHeight() + 2 * padding.y;
  const scale = Math.min(1, SAFE_ZONE_WIDTH / width, MAX_OVERLAY_HEIGHT / height);
  // A title is aligned to the top of its area, and a caption to the bottom.
  const centerOffset = isTitle ? (height * scale) / 2 : MAX_OVERLAY_HEIGHT - (height * scale) / 2;

  const saveCount = canvas.save();
  canvas.translate(OUTPUT_WIDTH / 2, getOverlayOrigin(overlay).top + OVERLAY_MARGIN + centerOffset);
  canvas.rotate(style.rotationDegrees ?? 0, 0, 0);
  canvas.scale(scale, scale);
  canvas.translate(-width / 2, -height / 2);
  if (style.boxColor) fillRoundedRect(canvas, Skia.XYWHRect(0, 0, width, height), BOX_RADIUS, style.boxColor);
  else saveShadowLayer(canvas, width, height);
  canvas.translate(padding.x, padding.y);
  drawSpokenWordMark(canvas, paragraph, text, style);
  paragraph.paint(canvas, 0, 0);
  canvas.restoreToCount(saveCount);
  paragraph.dispose();
}
