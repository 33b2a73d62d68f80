import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { SelectionMark } from '../../../design-system/SelectionMark.tsx';
import { Text } from '../../../design-system/Text.tsx';

const MARK_SIZE = 22;

type CheckboxProps = {
  label: string;
  description?: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({
  label,
  description,
  accessibilityLabel = label,
  isChecked,
  isDisabled = false,
  onChange,
  style,
}: CheckboxProps): ReactNode {
  return (
    <PressableScale
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      {isDisabled ? (
        <Icon icon={Ban} size={MARK_SIZE} color="textTertiary" strokeWidth={1.5} />
      ) : (
        <SelectionMark isSelected={isChecked} size={MARK_SIZE} />
      )}
      <View style={commonStyles.shrink}>
        <Text color={isDisabled ? 'textTertiary' : 'textPrimary'}>{label}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
