import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { Icon, type IconComponent } from '../../design-system/Icon.tsx';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { Text } from '../../design-system/Text.tsx';
import { DismissButton } from './DismissButton.tsx';

/** The most neutral of the fills, for a card that has no video hook type. */
const DEFAULT_FILL = VIDEO_HOOK_TYPE_STYLES.list.fill;
/** About two lines of `largeTitle`. */
const MAX_SHORT_TITLE_LENGTH = 34;
const LAYOUTS = {
  regular: { padding: spacing.xxl, gap: spacing.lg, glyphSize: 40, shortTitle: 'largeTitle', longTitle: 'title1' },
  compact: { padding: spacing.xl, gap: spacing.sm, glyphSize: 30, shortTitle: 'title1', longTitle: 'title2' },
} as const;

type ActionCardProps = {
  videoHookType: VideoHookType | undefined;
  icon: IconComponent;
  label: ReactNode;
  title: string;
  isCompact: boolean;
  onDismiss?: () => void;
  /** The last row: details, then the button. */
  children: ReactNode;
};

export function ActionCard({
  videoHookType,
  icon,
  label,
  title,
  isCompact,
  onDismiss,
  children,
}: ActionCardProps): ReactNode {
  const { padding, gap, glyphSize, shortTitle, longTitle } = LAYOUTS[isCompact ? 'compact' : 'regular'];
  const backgroundColor = videoHookType ? VIDEO_HOOK_TYPE_STYLES[videoHookType].fill : DEFAULT_FILL;
  return (
    <View
      style={[styles.card, { gap, paddingHorizontal: padding, paddingVertical: padding - spacing.xs, backgroundColor }]}
    >
      <Row gap={spacing.md}>
        <Row style={commonStyles.fill}>
          <Icon icon={icon} color="textOnFill" />
          {label}
        </Row>
        {videoHookType && <VideoHookGlyph type={videoHookType} size={glyphSize} />}
        {onDismiss && <DismissButton color="textOnFill" onPress={onDismiss} />}
      </Row>
      <Text
        role="heading"
        variant={title.length <= MAX_SHORT_TITLE_LENGTH ? shortTitle : longTitle}
        color="textOnFill"
        numberOfLines={3}
      >
        {title}
      </Text>
      <Row gap={spacing.md}>{children}</Row>
    </View>
  );
}

export function ActionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="calloutStrong" color="textOnFill" style={commonStyles.shrink}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.sheet } });
