import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VideoHookTile } from '../../components/VideoHookTile.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon } from '../../design-system/Icon.tsx';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { Text } from '../../design-system/Text.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../design-system/typography.ts';
import type { VideoHook } from '../../domain/videoHook.ts';
import { useScriptAction } from './useScriptAction.ts';

/** Leads from the deck straight to the script of the video hook that was kept last. */
export function ScriptShortcut({ ideaId, videoHook }: { ideaId: string; videoHook: VideoHook }): ReactNode {
  const { colors } = useTheme();
  const { label, openScript } = useScriptAction({ ideaId, videoHookId: videoHook.id });
  return (
    <PressableScale
      aria-label={label}
      accessibilityHint={videoHook.text}
      onPress={openScript}
      style={[styles.shortcut, { backgroundColor: colors.surface }]}
    >
      <VideoHookTile type={videoHook.type} width={32} style={styles.tile} />
      <Text
        variant="callout"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={commonStyles.fill}
      >
        {videoHook.text}
      </Text>
      <Text variant="calloutStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {label}
      </Text>
      <Icon icon={ArrowRight} size={17} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    paddingRight: 14,
    borderRadius: radii.full,
  },
  tile: { borderRadius: radii.full },
});
