import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlaceholderText } from '../../components/PlaceholderText.tsx';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { Row } from '../../design-system/Row.tsx';
import { useIsCompactHeight } from '../../design-system/useIsCompactHeight.ts';
import type { VideoHook } from '../../domain/videoHook.ts';

/** A longer video hook is set in a smaller size, so that the content below it stays in view. */
const MAX_LARGE_TEXT_LENGTH = 34;

export function VideoHookBanner({ videoHook }: { videoHook: VideoHook }): ReactNode {
  const { type, text } = videoHook;
  const isCompact = useIsCompactHeight();
  return (
    <Row
      gap={spacing.lg}
      style={[isCompact ? styles.compactBanner : styles.banner, { backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill }]}
    >
      <PlaceholderText
        variant={isCompact || text.length > MAX_LARGE_TEXT_LENGTH ? 'title2' : 'title1'}
        color="textOnFill"
        style={commonStyles.fill}
      >
        {text}
      </PlaceholderText>
      <VideoHookGlyph type={type} size={isCompact ? 36 : 64} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 114, padding: spacing.xl, borderRadius: radii.card },
  compactBanner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
});
