import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { applyOpacity, type ColorName } from './colors.ts';
import { commonStyles } from './commonStyles.ts';
import { Icon, type IconComponent } from './Icon.tsx';
import { radii, spacing } from './layout.ts';
import { PressableScale } from './PressableScale.tsx';
import { Text } from './Text.tsx';
import { useTheme } from './theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from './typography.ts';
import type { Action } from './useActionRunner.ts';
import { useAnnouncement } from './useAnnouncement.ts';

type StatusBannerProps = {
  severity: 'success' | 'warning' | 'danger' | 'neutral';
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: Action };
};

export function StatusBanner({ severity, icon, title, message, action }: StatusBannerProps): ReactNode {
  const { colors } = useTheme();
  const tint: ColorName = severity === 'neutral' ? 'textSecondary' : severity;
  useAnnouncement(severity === 'danger' ? title : null);
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.banner, { backgroundColor: applyOpacity(colors[tint], 0.14) }]}
    >
      <Icon icon={icon} color={tint} />
      <View accessible role="alert" style={commonStyles.fill}>
        {message === undefined ? (
          <Text variant="callout">{title}</Text>
        ) : (
          <>
            <Text variant="headline" color={severity === 'neutral' ? 'textPrimary' : tint}>
              {title}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {message}
            </Text>
          </>
        )}
      </View>
      {action && (
        <PressableScale hitSlop={spacing.md} onPress={action.onPress}>
          <Text variant="calloutStrong" color={tint} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
