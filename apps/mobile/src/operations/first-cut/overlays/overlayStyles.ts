import type { CaptionStyle } from '../../../domain/captionSettings.ts';
import type { OverlayFontFamily } from './overlayFonts.ts';

/** Sizes are in pixels of the 1080×1920 frame. The colours belong to the video, so they ignore the app's theme. */
export type OverlayStyle = {
  fontFamily: OverlayFontFamily;
  fontSize: number;
  color: string;
  spokenColor?: string;
  /** Drawn behind the spoken word. */
  spokenFillColor?: string;
  /** Drawn behind all of the text. Text without it has a shadow. */
  boxColor?: string;
  isSpokenUnderlined?: boolean;
  isUppercase?: boolean;
  rotationDegrees?: number;
};

const WHITE = '#FFFFFF';
const BLACK = '#140F0C';

export const CAPTION_STYLES: Record<CaptionStyle, OverlayStyle> = {
  highlight: {
    fontFamily: 'BricolageGrotesque_800ExtraBold',
    fontSize: 108,
    color: WHITE,
    spokenColor: BLACK,
    spokenFillColor: '#FF5233',
  },
  singleWord: {
    fontFamily: 'BricolageGrotesque_800ExtraBold',
    fontSize: 140,
    color: '#FFD43F',
    isUppercase: true,
    rotationDegrees: -4,
  },
  underline: { fontFamily: 'Inter_600SemiBold', fontSize: 86, color: WHITE, isSpokenUnderlined: true },
  boxed: {
    fontFamily: 'BricolageGrotesque_700Bold',
    fontSize: 92,
    color: BLACK,
    spokenColor: '#B92B0B',
    boxColor: WHITE,
  },
};

export const TITLE_STYLE: OverlayStyle = {
  fontFamily: 'BricolageGrotesque_700Bold',
  fontSize: 76,
  color: WHITE,
  boxColor: `${BLACK}D9`,
};
