import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../design-system/layout.ts';
import { Row } from '../design-system/Row.tsx';
import { SelectionMark } from '../design-system/SelectionMark.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useIsLargeText } from '../design-system/useIsLargeText.ts';
import { formatClockTime } from '../domain/clockTime.ts';
import type { PostSlot } from '../domain/weekPlan.ts';
import { VideoHookGlyph } from './VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from './videoHookTypeStyles.ts';

type PostSlotCardProps = {
  postSlot: PostSlot;
  /** Replaces the content type. */
  title?: string;
  /** Replaces the video hook type and length. */
  detail?: string;
  /** Draws a slot that needs nothing more on a neutral surface. */
  isMuted?: boolean;
  /** Replaces the glyph with a check mark. */
  isPublished?: boolean;
};

export function PostSlotCard({
  postSlot,
  title,
  detail,
  isMuted = false,
  isPublished = false,
}: PostSlotCardProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { label, fill } = VIDEO_HOOK_TYPE_STYLES[postSlot.videoHookType];
  return (
    <Row gap={spacing.md} style={[styles.card, { backgroundColor: isMuted ? colors.surface : fill }]}>
      <View style={styles.labels}>
        <Text variant="title2" color={isMuted ? 'textSecondary' : 'textOnFill'} numberOfLines={isLargeText ? 4 : 2}>
          {title ?? postSlot.contentType}
        </Text>
        <Text variant="footnote" color={isMuted ? 'textTertiary' : 'textOnFill'}>
          {detail ?? `${label} · ${postSlot.lengthSeconds} sec · ${formatClockTime(postSlot.scheduledAt)}`}
        </Text>
      </View>
      {isPublished ? (
        <SelectionMark isSelected size={40} />
      ) : (
        <VideoHookGlyph
          type={postSlot.videoHookType}
          size={44}
          color={isMuted ? colors.separator : colors.textOnFill}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 80, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  labels: { flex: 1, gap: 2 },
});
