import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, type ColorName } from './colors.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { calculateHitSlop, MIN_TOUCH_SIZE, radii } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { useTheme } from './theme.tsx';
import type { Action } from './useActionRunner.ts';

const VARIANT_COLORS = {
  surface: { background: 'surface', icon: 'textPrimary' },
  raised: { background: 'surfaceRaised', icon: 'textPrimary' },
  inverse: { background: 'textPrimary', icon: 'textInverse' },
  accent: { background: 'accent', icon: 'textOnFill' },
} satisfies Record<string, { background: ColorName; icon: ColorName }>;

type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: Action;
  variant?: keyof typeof VARIANT_COLORS;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_SIZE,
  isIconFilled,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const variantColors = VARIANT_COLORS[variant];
  const backgroundColor = isDisabled ? applyOpacity(colors.surfaceRaised, 0.45) : colors[variantColors.background];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={calculateHitSlop(size)}
      onPress={onPress}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        icon={icon}
        size={Math.round(size * 0.3 + 7)}
        color={isDisabled ? 'textTertiary' : variantColors.icon}
        isFilled={isIconFilled}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
