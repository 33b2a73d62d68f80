import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { applyOpacity } from '../design-system/colors.ts';
import { radii, SCREEN_MARGIN, spacing } from '../design-system/layout.ts';
import { RecordButton } from '../design-system/RecordButton.tsx';
import { Row } from '../design-system/Row.tsx';
import { Text } from '../design-system/Text.tsx';
import { useTheme } from '../design-system/theme.tsx';
import { useActionRunner } from '../design-system/useActionRunner.ts';
import { formatDuration } from '../domain/formatDuration.ts';
import { hasCapturePermissions } from '../operations/capture/capturePermissions.ts';
import { needsPaywallForIdea, startCapture } from '../operations/capture/startCapture.ts';
import { useMemoRecorder } from '../operations/capture/useMemoRecorder.ts';
import { useRuntime } from '../operations/useRuntime.ts';
import { LiveWaveform } from './LiveWaveform.tsx';

const HOLD_DELAY_MS = 300;

type CaptureButtonProps = {
  size: number;
  /** How the recording panel aligns with the button: centred on it, or ending at its right edge. */
  panelAlignment: 'center' | 'flex-end';
};

/**
 * The record dot. A tap opens Capture, which starts recording. A hold records here, below a panel, and
 * opens Capture on release, because iOS can cancel a touch when it presents a screen.
 */
export function CaptureButton({ size, panelAlignment }: CaptureButtonProps): ReactNode {
  const runtime = useRuntime();
  const runAction = useActionRunner();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const recorder = useMemoRecorder();
  const isHeldRef = useRef(false);
  const isRecording = recorder.status !== 'idle';

  const openCapture = (): Promise<void> => startCapture(runtime, { mode: 'voice' });

  async function recordUntilRelease(): Promise<void> {
    // A draft, the paywall and a permission prompt each need a screen, so the hold then acts as a tap.
    const canRecord =
      runtime.store.getState().captureDraft === null &&
      !needsPaywallForIdea(runtime) &&
      (await hasCapturePermissions(runtime.services.permissions));
    const recordingOutcome = canRecord && isHeldRef.current ? await recorder.recordMemo(null) : undefined;
    await startCapture(runtime, { mode: 'voice', recordingOutcome });
  }

  function beginHold(): void {
    isHeldRef.current = true;
    runtime.services.playHaptic('medium');
    runAction(recordUntilRelease);
  }

  function releaseHold(): void {
    isHeldRef.current = false;
    runAction(() => recorder.stopRecording('finished'));
  }

  const holdGesture = useLongPressGesture({
    testID: 'hold-to-record',
    runOnJS: true,
    minDuration: HOLD_DELAY_MS,
    maxDistance: windowSize.height,
    shouldCancelWhenOutside: false,
    onActivate: beginHold,
    onDeactivate: releaseHold,
  });

  return (
    <View style={{ alignItems: panelAlignment, width: size }}>
      {isRecording && (
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[
            styles.panel,
            {
              bottom: size + spacing.xxxl,
              width: windowSize.width - 2 * SCREEN_MARGIN,
              backgroundColor: colors.surface,
              borderColor: colors.separator,
              // A shadow as large as the window dims the screen behind the panel.
              boxShadow: `0 0 0 ${windowSize.height}px ${applyOpacity(colors.background, 0.88)}`,
            },
          ]}
        >
          <LiveWaveform levels={recorder.levels} isActive style={styles.waveform} />
          <Row justify="space-between" style={styles.labels}>
            <Text variant="largeTitle" style={styles.duration}>
              {formatDuration(recorder.durationMs)}
            </Text>
            <Text variant="callout" color="textSecondary">
              Let go to finish
            </Text>
          </Row>
        </Animated.View>
      )}
      <GestureDetector gesture={holdGesture}>
        <View collapsable={false}>
          <RecordButton
            accessibilityLabel="Record an idea"
            size={size}
            isRecording={isRecording}
            onPress={isRecording ? releaseHold : openCapture}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.sheet,
    pointerEvents: 'none',
  },
  waveform: { height: 110 },
  labels: { flexWrap: 'wrap', paddingHorizontal: spacing.xxl },
  duration: { fontVariant: ['tabular-nums'] },
});
