import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';

type OverlayIconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: Action;
  isSelected?: boolean;
  isDisabled?: boolean;
};

/** A translucent icon button, for a scrim or a `VideoOverlaySurface`. */
export function OverlayIconButton({
  icon,
  accessibilityLabel,
  onPress,
  isSelected,
  isDisabled,
}: OverlayIconButtonProps): ReactNode {
  const { colors } = useTheme();
  const enabledColor = isSelected ? 'textInverse' : 'textPrimary';
  const backgroundColor = applyOpacity(colors.textPrimary, isSelected ? 1 : 0.12);
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[commonStyles.centered, styles.button, { backgroundColor }]}
    >
      <Icon icon={icon} color={isDisabled ? 'textTertiary' : enabledColor} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.full },
});
