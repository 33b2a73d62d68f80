import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { IconButton } from '../design-system/IconButton.tsx';
import { radii, spacing } from '../design-system/layout.ts';
import { Slider } from '../design-system/Slider.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../design-system/typography.ts';
import { VideoOverlaySurface } from '../design-system/VideoOverlaySurface.tsx';
import type { PlayerHandle } from '../device/PlayerProps.ts';
import { useServices } from '../device/useServices.ts';
import type { FilePath } from '../domain/filePath.ts';
import { formatDuration } from '../domain/formatDuration.ts';
import { isVideoMissing } from '../operations/takes/isVideoMissing.ts';
import { usePauseWhenHidden } from './usePauseWhenHidden.ts';

type TakePlayerProps = {
  videoPath: FilePath;
  durationMs: number;
  /**
   * `landscape` crops more from the bottom than from the top, which keeps a face in view.
   * `portrait` omits the duration, which would leave no width for the scrubber.
   */
  shape: 'landscape' | 'portrait';
  shouldAutoplay?: boolean;
  style?: StyleProp<ViewStyle>;
};

function StoredVideoPlayer({
  videoPath,
  durationMs,
  shape,
  shouldAutoplay = false,
  style,
}: TakePlayerProps): ReactNode {
  const { VideoPlayer, files } = useServices();
  const { colors } = useTheme();
  const playerRef = useRef<PlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(shouldAutoplay);
  const [positionMs, setPositionMs] = useState(0);
  const togglePlayback = (): void => setIsPlaying(!isPlaying);

  usePauseWhenHidden(useCallback(() => setIsPlaying(false), []));

  return (
    <View style={[styles.player, { backgroundColor: colors.surfaceRaised }, style]}>
      <VideoPlayer
        ref={playerRef}
        videoUri={files.getUri(videoPath)}
        isPlaying={isPlaying}
        onTimeUpdate={setPositionMs}
        onPlaybackEnd={() => setIsPlaying(false)}
        style={[StyleSheet.absoluteFill, shape === 'landscape' && styles.raisedCrop]}
      />
      <Pressable accessible={false} onPress={togglePlayback} style={StyleSheet.absoluteFill} />
      <VideoOverlaySurface style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
          variant="inverse"
          isIconFilled
          onPress={togglePlayback}
        />
        <Text variant="footnote" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.time}>
          {formatDuration(positionMs)}
        </Text>
        <Slider
          accessibilityLabel="Playback position"
          valueText={`${formatDuration(positionMs)} of ${formatDuration(durationMs)}`}
          value={positionMs}
          minimumValue={0}
          maximumValue={durationMs}
          thumbSize={14}
          onValueChange={(newPositionMs) => playerRef.current?.seekTo(newPositionMs)}
          style={commonStyles.fill}
        />
        {shape === 'landscape' && (
          <Text variant="footnote" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.time}>
            {formatDuration(durationMs)}
          </Text>
        )}
      </VideoOverlaySurface>
    </View>
  );
}

/** A stored video with a play button and a scrubber. `style` sets its size. Give each video its own `key`. */
export function TakePlayer(props: TakePlayerProps): ReactNode {
  const { files } = useServices();
  const { colors } = useTheme();
  if (!isVideoMissing(files, props)) return <StoredVideoPlayer {...props} />;
  return (
    <View style={[commonStyles.centered, styles.notice, { backgroundColor: colors.surface }, props.style]}>
      <Icon icon={VideoOff} size={34} color="textSecondary" />
      <Text variant="headline" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        This video was removed
      </Text>
      <Text variant="footnote" color="textSecondary" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        It’s no longer on this iPhone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { justifyContent: 'flex-end', borderRadius: radii.sheet, overflow: 'hidden' },
  notice: { gap: spacing.sm, padding: spacing.xl, borderRadius: radii.sheet },
  raisedCrop: { bottom: '-44%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
  },
  time: { fontVariant: ['tabular-nums'] },
});
