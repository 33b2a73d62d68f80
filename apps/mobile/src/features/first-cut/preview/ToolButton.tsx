import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../design-system/layout.ts';
import { PressableScale } from '../../../design-system/PressableScale.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import type { Action } from '../../../design-system/useActionRunner.ts';

type ToolButtonProps = {
  label: string;
  icon: IconComponent;
  isSelected?: boolean;
  unreadCount?: number;
  onPress: Action;
};

/** A round, labelled button beside the preview. */
export function ToolButton({ label, icon, isSelected, unreadCount = 0, onPress }: ToolButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PressableScale
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} new` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          commonStyles.centered,
          styles.disc,
          { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
        ]}
      >
        <Icon icon={icon} color={isSelected ? 'textInverse' : 'textPrimary'} />
        {unreadCount > 0 && (
          <View style={[commonStyles.centered, styles.badge, { backgroundColor: colors.textPrimary }]}>
            <Text variant="footnoteStrong" color="textInverse" allowFontScaling={false}>
              {unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
  disc: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radii.full },
  badge: {
    position: 'absolute',
    top: -4,
    right: -6,
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
