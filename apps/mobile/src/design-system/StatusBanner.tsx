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
import type { Action } from './useActionRunner.ts';
import { useAnnouncement } from './useAnnouncement.ts';
import { useIsLargeText } from './useIsLargeText.ts';

/** A banner often sits in a footer, where larger text would leave no room for the content. */
const MAX_FONT_SCALE = 1.5;

type StatusBannerProps = {
  severity: 'success' | 'warning' | 'danger' | 'neutral';
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress: Action };
};

export function StatusBanner({ severity, icon, title, message, action }: StatusBannerProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasMessage = message !== undefined;
  const tint: ColorName = severity === 'neutral' ? 'textSecondary' : severity;
  useAnnouncement(severity === 'danger' ? title : null);
  const actionButton = action && (
    <PressableScale hitSlop={spacing.md} onPress={action.onPress} style={isLargeText && styles.stackedAction}>
      <Text variant="calloutStrong" color={tint} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {action.label}
      </Text>
    </PressableScale>
  );

  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.banner, { backgroundColor: applyOpacity(colors[tint], 0.14) }]}
    >
      <Icon icon={icon} color={tint} />
      <View style={commonStyles.fill}>
        <View accessible role="alert">
          <Text
            variant={hasMessage ? 'headline' : 'callout'}
            color={hasMessage && severity !== 'neutral' ? tint : 'textPrimary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
          {hasMessage && (
            <Text variant="footnote" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {message}
            </Text>
          )}
        </View>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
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
  stackedAction: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
