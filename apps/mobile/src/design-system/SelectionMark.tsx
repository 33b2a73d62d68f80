import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from './commonStyles.ts';
import { Icon } from './Icon.tsx';
import { radii } from './layout.ts';
import { useTheme } from './theme.tsx';

/** The circle of a radio or checkbox row. The row carries the role and the checked state. */
export function SelectionMark({ isSelected, size = 26 }: { isSelected: boolean; size?: number }): ReactNode {
  const { colors } = useTheme();
  const stateStyle = isSelected
    ? { backgroundColor: colors.textPrimary }
    : { borderWidth: 1.5, borderColor: colors.textTertiary };
  return (
    <View style={[commonStyles.centered, { width: size, height: size, borderRadius: radii.full }, stateStyle]}>
      {isSelected && <Icon icon={Check} size={size * 0.6} color="textInverse" strokeWidth={3} />}
    </View>
  );
}
