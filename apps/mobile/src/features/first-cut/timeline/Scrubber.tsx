import {
  calculateOutputDurationMs,
  mapOutputToSource,
  mapSourceToOutput,
  type Clip,
  type SourcePosition,
} from '@creator/video-editing';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { getAdjustableProps } from '../../../design-system/getAdjustableProps.ts';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { formatDuration } from '../../../domain/formatDuration.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';

const ACCESSIBILITY_STEP_MS = 3000;
const PLAYHEAD_WIDTH = 2;
const KNOB_SIZE = 12;

type ScrubberProps = {
  playback: CutPlayback;
  /** Draws one clip, in a box whose width is proportional to its duration. */
  renderClip: (clip: Clip) => ReactNode;
  /** Replaces seeking on a tap. `msPerPoint` is the scale of the track. */
  onTap?: (position: SourcePosition, msPerPoint: number) => void;
  hasKnob?: boolean;
  trackStyle?: StyleProp<ViewStyle>;
};

/** The uncut clips side by side, with a playhead that the user can drag. */
export function Scrubber({
  playback,
  renderClip,
  onTap = playback.seekTo,
  hasKnob = false,
  trackStyle,
}: ScrubberProps): ReactNode {
  const { colors } = useTheme();
  const { cut, originalSegments } = useCutEditor();
  const [width, setWidth] = useState(0);
  const durationMs = calculateOutputDurationMs(originalSegments);
  const msPerPoint = durationMs / Math.max(1, width);
  const timeText = useStore(playback.store, ({ position }) =>
    formatDuration(mapSourceToOutput(originalSegments, position)),
  );

  const playheadOffset = useSharedValue(0);
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadOffset.get() }] }));
  useEffect(() => {
    const movePlayhead = (): void =>
      playheadOffset.set(mapSourceToOutput(originalSegments, playback.store.getState().position) / msPerPoint);
    movePlayhead();
    return playback.store.subscribe(movePlayhead);
  }, [playback, playheadOffset, originalSegments, msPerPoint]);

  const getPositionAt = (x: number): SourcePosition => mapOutputToSource(originalSegments, x * msPerPoint);
  const panGesture = usePanGesture({
    runOnJS: true,
    minDistance: 4,
    onActivate: playback.pause,
    onUpdate: ({ x }) => playback.seekTo(getPositionAt(x)),
  });
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: ({ x }) => onTap(getPositionAt(x), msPerPoint) });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  function seekBy(offsetMs: number): void {
    const timeMs = mapSourceToOutput(originalSegments, playback.store.getState().position);
    playback.seekTo(mapOutputToSource(originalSegments, timeMs + offsetMs));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label="Timeline"
        aria-valuetext={`${timeText} of ${formatDuration(durationMs)}`}
        {...getAdjustableProps((direction) => seekBy(direction * ACCESSIBILITY_STEP_MS))}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Row gap={0} style={trackStyle}>
          {cut.clips.map((clip, index) => (
            <View key={index} style={{ flex: clip.sourceRange.endMs - clip.sourceRange.startMs }}>
              {renderClip(clip)}
            </View>
          ))}
        </Row>
        <Animated.View
          style={[
            styles.playhead,
            hasKnob ? styles.extended : styles.inset,
            { backgroundColor: colors.accent },
            playheadStyle,
          ]}
        >
          {hasKnob && <View style={[styles.knob, { backgroundColor: colors.accent }]} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  playhead: {
    position: 'absolute',
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    alignItems: 'center',
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
  extended: { top: -KNOB_SIZE, bottom: -spacing.xs },
  inset: { top: 6, bottom: 6 },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: radii.full },
});
