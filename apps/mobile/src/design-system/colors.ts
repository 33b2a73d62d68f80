export type ColorScheme = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0D0C0B',
  surface: '#1A1817',
  surfaceRaised: '#292624',
  /** The selected segment of a segmented control, and that control's track. */
  segmentSelected: '#383431',
  segmentTrack: '#1A1817',
  separator: '#383431',
  textPrimary: '#F7F3EE',
  textSecondary: '#B8B0A8',
  textTertiary: '#99918A',
  /** Text on `textPrimary`, which fills selected controls. */
  textInverse: '#140F0C',
  /** Text on `accent` and on video hook fills. */
  textOnFill: '#140F0C',
  accent: '#FF5233',
  accentText: '#FF6E52',
  success: '#5FD896',
  warning: '#FFBE55',
  danger: '#FF85A1',
  cutPause: '#6DB8FF',
  cutFiller: '#FFBE55',
  cutRetake: '#C9A8FF',
};

export type Colors = typeof DARK_COLORS;
export type ColorName = keyof Colors;

const LIGHT_COLORS: Colors = {
  background: '#F6F2EC',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE4DB',
  segmentSelected: '#FFFFFF',
  segmentTrack: '#EAE4DB',
  separator: '#D9D1C6',
  textPrimary: '#171412',
  textSecondary: '#554E48',
  textTertiary: '#69615A',
  textInverse: '#F7F3EE',
  textOnFill: '#140F0C',
  accent: '#F54724',
  accentText: '#B92B0B',
  success: '#126B3C',
  warning: '#825300',
  danger: '#B0163F',
  cutPause: '#135FA8',
  cutFiller: '#825300',
  cutRetake: '#6A3FBF',
};

export const SCREEN_COLORS: Record<ColorScheme, Colors> = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** A dark sheet is one step lighter than the screen behind it, and so is everything on it. */
export const SHEET_COLORS: Record<ColorScheme, Colors> = {
  dark: {
    ...DARK_COLORS,
    background: DARK_COLORS.surface,
    surface: DARK_COLORS.surfaceRaised,
    segmentTrack: DARK_COLORS.background,
  },
  light: LIGHT_COLORS,
};

/** `hexColor` has the form #RRGGBB; `opacity` runs from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
