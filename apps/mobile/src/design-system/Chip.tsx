import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonStyles } from './commonStyles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { calculateHitSlop, radii } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import type { Action } from './useActionRunner.ts';

const CHIP_HEIGHT = 36;

type ChipProps = {
  label: string;
  onPress: Action;
  /** Dimmed text after the label, such as a count. */
  detail?: string;
  icon?: IconComponent;
  isSelected?: boolean;
  accessibilityLabel?: string;
};

export function Chip({ label, onPress, detail, icon, isSelected, accessibilityLabel }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const secondaryColor = isSelected ? 'textInverse' : 'textSecondary';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      haptic="selection"
      hitSlop={calculateHitSlop(CHIP_HEIGHT)}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: isSelected ? colors.textPrimary : colors.surface }]}
    >
      {icon && <Icon icon={icon} size={16} color={secondaryColor} />}
      <Text
        variant={isSelected ? 'calloutStrong' : 'callout'}
        color={isSelected ? 'textInverse' : 'textPrimary'}
        numberOfLines={1}
        style={commonStyles.shrink}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="callout" color={secondaryColor}>
          {detail}
        </Text>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
});
