import { calculateOutputDurationMs } from '@creator/video-editing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { PlayButton } from '../preview/PlayButton.tsx';
import { SegmentPlayer } from '../preview/SegmentPlayer.tsx';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import { ClipWaveform } from '../timeline/ClipWaveform.tsx';
import { Scrubber } from '../timeline/Scrubber.tsx';

const WAVEFORM_HEIGHT = 28;

/** Plays the cut's sound while its words are edited. */
export function AudioBar({ playback }: { playback: CutPlayback }): ReactNode {
  const { colors } = useTheme();
  const { timeline, originalSegments } = useCutEditor();
  return (
    <Row gap={10} style={[styles.bar, { backgroundColor: colors.surface }]}>
      <View aria-hidden style={styles.hiddenPlayer}>
        <SegmentPlayer playback={playback} segments={timeline.segments} isZoomEnabled={false} />
      </View>
      <PlayButton playback={playback} />
      <View style={commonStyles.fill}>
        <Scrubber
          playback={playback}
          trackStyle={styles.track}
          renderClip={(clip) => (
            <ClipWaveform
              clip={clip}
              visibleRange={clip.sourceRange}
              height={WAVEFORM_HEIGHT}
              keptColor="textTertiary"
            />
          )}
        />
      </View>
      <Text variant="callout" color="textTertiary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {`${formatDuration(calculateOutputDurationMs(originalSegments))} to `}
        <Text variant="calloutStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {formatDuration(calculateOutputDurationMs(timeline.segments))}
        </Text>
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: SCREEN_MARGIN,
    marginTop: spacing.xs,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
  },
  hiddenPlayer: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
  track: { height: MIN_TOUCH_SIZE },
});
