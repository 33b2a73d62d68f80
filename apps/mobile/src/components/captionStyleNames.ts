import type { CaptionStyle } from '../domain/captionSettings.ts';

export const CAPTION_STYLE_NAMES: Record<CaptionStyle, string> = {
  highlight: 'Pop',
  singleWord: 'Loud',
  underline: 'Clean',
  boxed: 'Boxed',
};
