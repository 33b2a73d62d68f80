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
import type { TextVariant } from '../../design-system/typography.ts';
import { DismissButton } from './DismissButton.tsx';

/** The most neutral of the fills, for a card that has no video hook type. */
const DEFAULT_FILL = VIDEO_HOOK_TYPE_STYLES.list.fill;
/** About two lines of the largest title variant, and three lines of the next. */
const MAX_SHORT_TITLE_LENGTH = 34;
const MAX_MEDIUM_TITLE_LENGTH = 58;
const LAYOUTS = {
  regular: { padding: spacing.xxl, gap: spacing.lg, glyphSize: 40 },
  compact: { padding: spacing.xl, gap: spacing.sm, glyphSize: 30 },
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
  const { padding, gap, glyphSize } = LAYOUTS[isCompact ? 'compact' : 'regular'];
  const backgroundColor = videoHookType ? VIDEO_HOOK_TYPE_STYLES[videoHookType].fill : DEFAULT_FILL;
  return (
    <View
      style={[styles.card, { gap, paddingHorizontal: padding, paddingVertical: padding - spacing.xs, backgroundColor }]}
    >
      <Row gap={spacing.md} style={{ minHeight: glyphSize }}>
        <Row style={commonStyles.fill}>
          <Icon icon={icon} color="textOnFill" />
          {label}
        </Row>
        {videoHookType && <VideoHookGlyph type={videoHookType} size={glyphSize} />}
        {onDismiss && <DismissButton color="textOnFill" onPress={onDismiss} />}
      </Row>
      <Text
        role="heading"
        variant={getTitleVariant(title, isCompact)}
        color="textOnFill"
        numberOfLines={isCompact ? 3 : 4}
      >
        {title}
      </Text>
      <Row gap={spacing.md}>{children}</Row>
    </View>
  );
}

function getTitleVariant(title: string, isCompact: boolean): TextVariant {
  if (title.length <= MAX_SHORT_TITLE_LENGTH) return isCompact ? 'title1' : 'largeTitle';
  return !isCompact && title.length <= MAX_MEDIUM_TITLE_LENGTH ? 'title1' : 'title2';
}

export function ActionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="calloutStrong" color="textOnFill" style={commonStyles.shrink}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.sheet } });
