import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { applyOpacity, type ColorName } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { calculateHitSlop, radii } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { useTheme } from '../../design-system/theme.tsx';

const BUTTON_SIZE = 32;

export function DismissButton({ color, onPress }: { color: ColorName; onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label="Dismiss"
      haptic="light"
      hitSlop={calculateHitSlop(BUTTON_SIZE)}
      onPress={onPress}
      style={[commonStyles.centered, styles.button, { backgroundColor: applyOpacity(colors[color], 0.1) }]}
    >
      <Icon icon={X} size={16} color={color} strokeWidth={2.5} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({ button: { width: BUTTON_SIZE, height: BUTTON_SIZE, borderRadius: radii.full } });
