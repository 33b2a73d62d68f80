import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';

type CardIconButtonProps = { icon: IconComponent; accessibilityLabel: string; onPress: Action };

/** A secondary action on a video hook's fill. */
export function CardIconButton({ icon, accessibilityLabel, onPress }: CardIconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[commonStyles.centered, styles.button, { backgroundColor: applyOpacity(colors.textOnFill, 0.1) }]}
    >
      <Icon icon={icon} color="textOnFill" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.full },
});
