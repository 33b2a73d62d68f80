import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TakePlayer } from '../../../components/TakePlayer.tsx';
import { Thumbnail } from '../../../components/Thumbnail.tsx';
import { VideoHookGlyph } from '../../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { IconButton } from '../../../design-system/IconButton.tsx';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { buildPostSource, type ExportedVideo } from '../../../domain/exportedVideo.ts';
import { formatByteCount } from '../../../domain/formatByteCount.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';

/** The export that goes out. Its thumbnail opens a player. */
export function VideoSummary({ video }: { video: ExportedVideo }): ReactNode {
  const [isPlayerOpen, setIsPlayerOpen] = useState(false);
  const { videoPath, thumbnailPath, durationMs, byteCount } = video.cutExport;
  const { ideaTitle, videoHookType } = buildPostSource(video);
  return (
    <Row gap={spacing.lg} style={styles.summary}>
      {isPlayerOpen ? (
        <TakePlayer
          videoPath={videoPath}
          durationMs={durationMs}
          shape="portrait"
          shouldAutoplay
          style={styles.player}
        />
      ) : (
        <View>
          <Thumbnail path={thumbnailPath} width={84} height={128} />
          <View style={[StyleSheet.absoluteFill, commonStyles.centered]}>
            <IconButton
              icon={Play}
              isIconFilled
              size={36}
              accessibilityLabel="Preview the video"
              onPress={() => setIsPlayerOpen(true)}
            />
          </View>
        </View>
      )}
      <View style={styles.details}>
        <Text variant={isPlayerOpen ? 'headline' : 'title2'} numberOfLines={isPlayerOpen ? 8 : 3}>
          {ideaTitle}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {`${formatDuration(durationMs)} · ${formatByteCount(byteCount)}`}
        </Text>
        {videoHookType && (
          <Row gap={6} style={[styles.badge, { backgroundColor: VIDEO_HOOK_TYPE_STYLES[videoHookType].fill }]}>
            <VideoHookGlyph type={videoHookType} size={13} />
            <Text variant="footnoteStrong" color="textOnFill">
              {VIDEO_HOOK_TYPE_STYLES[videoHookType].label}
            </Text>
          </Row>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
  player: { width: 198, height: 352 },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  badge: { marginTop: spacing.sm, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.full },
});
