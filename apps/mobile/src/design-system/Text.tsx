import type { ReactNode } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type StyleProp,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from './colors.ts';
import { useTheme } from './theme.tsx';
import { getMaxFontScale, typography, type TextVariant } from './typography.ts';

/** Bricolage Grotesque's ascent plus its descent, in ems. */
const NATURAL_LINE_HEIGHT_RATIO = 1.2;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

/**
 * iOS shortens a line from its top and clips the first one at the view's edge, which cuts off dots and accents.
 * The padding makes room for them, and the margin cancels its effect on the layout.
 */
function getAscenderInsets(style: StyleProp<TextStyle>): TextStyle | null {
  const { fontSize = 0, lineHeight = 0, marginTop = 0 } = StyleSheet.flatten(style) ?? {};
  const paddingTop = Math.round(fontSize * NATURAL_LINE_HEIGHT_RATIO - lineHeight);
  return paddingTop > 0 && typeof marginTop === 'number' ? { paddingTop, marginTop: marginTop - paddingTop } : null;
}

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...textProps }: TextProps): ReactNode {
  const { colors } = useTheme();
  const textStyle = [typography[variant], { color: colors[color], textAlign: align }, style];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textStyle, getAscenderInsets(textStyle)]}
      {...textProps}
    />
  );
}
