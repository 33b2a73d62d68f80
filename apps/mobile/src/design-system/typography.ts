import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

/** Font assets by family name. */
export const FONT_SOURCES = {
  BricolageGrotesque_700Bold,
  BricolageGrotesque_800ExtraBold,
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
};

type TypeStyle = { fontFamily: keyof typeof FONT_SOURCES; fontSize: number; lineHeight: number; letterSpacing: number };

export const typography = {
  numeral: { fontFamily: 'BricolageGrotesque_800ExtraBold', fontSize: 64, lineHeight: 64, letterSpacing: -1 },
  display: { fontFamily: 'BricolageGrotesque_800ExtraBold', fontSize: 44, lineHeight: 44, letterSpacing: -1 },
  largeTitle: { fontFamily: 'BricolageGrotesque_800ExtraBold', fontSize: 36, lineHeight: 38, letterSpacing: -0.75 },
  title1: { fontFamily: 'BricolageGrotesque_700Bold', fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  title2: { fontFamily: 'BricolageGrotesque_700Bold', fontSize: 20, lineHeight: 24, letterSpacing: -0.25 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 24, letterSpacing: -0.3 },
  callout: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  calloutStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  footnote: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  footnoteStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;

/** The Dynamic Type limit. Titles start large, so they grow less than running text. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'title2') return 1.7;
  return typography[variant].fontSize >= typography.title1.fontSize ? 1.25 : 2;
}

/** The Dynamic Type limit of labels inside bars and compact controls. */
export const CONTROL_MAX_FONT_SCALE = 1.3;
