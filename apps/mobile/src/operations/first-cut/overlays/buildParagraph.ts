import {
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkTextStyle,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { isRightToLeftText } from '../../../domain/isRightToLeftText.ts';
import type { OverlayText } from './Overlay.ts';
import type { OverlayFontFamily } from './overlayFonts.ts';
import type { OverlayStyle } from './overlayStyles.ts';

/** Inter has the Greek and Cyrillic letters that Bricolage Grotesque lacks. */
const FALLBACK_FONT_FAMILY: OverlayFontFamily = 'Inter_600SemiBold';
/** The fill behind a spoken word extends into the spaces beside it, so they are widened. */
const FILLED_WORD_SPACING_RATIO = 0.1;

function buildTextStyle(style: OverlayStyle, color: string): SkTextStyle {
  return {
    color: Skia.Color(color),
    fontFamilies: [style.fontFamily, FALLBACK_FONT_FAMILY],
    fontSize: style.fontSize,
    wordSpacing: style.spokenFillColor ? style.fontSize * FILLED_WORD_SPACING_RATIO : 0,
    heightMultiplier: style.isSpokenUnderlined ? 1.35 : 1.14,
    halfLeading: true,
  };
}

/**
 * Shapes the text, without laying it out. On iOS a paragraph's default font manager is the system's,
 * with fallback enabled, so characters that `fonts` lacks (emoji, Chinese, Arabic) use a system font.
 */
export function buildParagraph(text: OverlayText, style: OverlayStyle, fonts: SkTypefaceFontProvider): SkParagraph {
  const { leadingText, spokenText, trailingText } = text;
  const isRightToLeft = isRightToLeftText(leadingText + spokenText + trailingText);
  const applyCase = (value: string): string => (style.isUppercase ? value.toUpperCase() : value);

  const builder = Skia.ParagraphBuilder.Make(
    { textAlign: TextAlign.Center, textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR },
    fonts,
  );
  builder.pushStyle(buildTextStyle(style, style.color));
  builder.addText(applyCase(leadingText));
  builder.pushStyle(buildTextStyle(style, style.spokenColor ?? style.color));
  builder.addText(applyCase(spokenText));
  builder.pop();
  builder.addText(applyCase(trailingText));
  return builder.build();
}
