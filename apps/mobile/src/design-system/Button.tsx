import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity, SCREEN_COLORS, type Colors } from './colors.ts';
import type { IconComponent } from './Icon.tsx';
import { MIN_TOUCH_SIZE, PRIMARY_BUTTON_HEIGHT, radii, spacing } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';
import type { Action } from './useActionRunner.ts';

/** A screen has at most one `primary` button. `onFill` sits on a video hook fill; `plain` has no background. */
type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'onFill' | 'destructive' | 'plain';

type ButtonProps = {
  label: string;
  onPress: Action;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(variant: ButtonVariant, colors: Colors): { backgroundColor: string; color: string } {
  return {
    primary: { backgroundColor: colors.accent, color: colors.textOnFill },
    secondary: { backgroundColor: colors.surfaceRaised, color: colors.textPrimary },
    inverse: { backgroundColor: colors.textPrimary, color: colors.textInverse },
    onFill: { backgroundColor: colors.textOnFill, color: SCREEN_COLORS.dark.textPrimary },
    destructive: { backgroundColor: applyOpacity(colors.danger, 0.14), color: colors.danger },
    plain: { backgroundColor: 'transparent', color: colors.textSecondary },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, color } = isDisabled
    ? { backgroundColor: variant === 'plain' ? 'transparent' : colors.surfaceRaised, color: colors.textTertiary }
    : getButtonColors(variant, colors);
  const iconSize = size === 'large' ? 20 : 17;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], { backgroundColor }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        <>
          {LeadingIcon && <LeadingIcon size={iconSize} color={color} />}
          <Text
            variant={size === 'large' ? 'headline' : 'calloutStrong'}
            align="center"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
            style={[styles.label, { color }]}
          >
            {label}
          </Text>
          {TrailingIcon && <TrailingIcon size={iconSize} color={color} />}
        </>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: PRIMARY_BUTTON_HEIGHT, paddingHorizontal: spacing.xl, gap: spacing.sm },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
});
