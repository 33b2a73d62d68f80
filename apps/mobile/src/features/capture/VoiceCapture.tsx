import { MAX_MEMO_DURATION_MS } from '@creator/contracts/limits';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveWaveform } from '../../components/LiveWaveform.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { IconButton } from '../../design-system/IconButton.tsx';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { RecordButton } from '../../design-system/RecordButton.tsx';
import { Row } from '../../design-system/Row.tsx';
import { Screen } from '../../design-system/Screen.tsx';
import { Text } from '../../design-system/Text.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { formatDuration } from '../../domain/formatDuration.ts';
import type { MemoRecorder } from '../../operations/capture/useMemoRecorder.ts';
import { CaptureBanner } from './CaptureBanner.tsx';
import { RecordingGlow } from './RecordingGlow.tsx';
import { SlotPrompt } from './SlotPrompt.tsx';
import type { CaptureSession } from './useCaptureSession.ts';
import { usePostSlot } from './usePostSlot.ts';

const COUNTDOWN_SECONDS = 15;
const SIDE_BUTTON_SIZE = 52;

function RecordingTime({ recorder: { durationMs, status } }: { recorder: MemoRecorder }): ReactNode {
  const remainingSeconds = Math.max(0, MAX_MEMO_DURATION_MS / 1000 - Math.round(durationMs / 1000));
  const isNearLimit = remainingSeconds <= COUNTDOWN_SECONDS;
  const limitText = isNearLimit
    ? `${formatCount(remainingSeconds, 'second')} left`
    : `of ${formatDuration(MAX_MEMO_DURATION_MS)}`;
  return (
    <View accessible role="timer" style={commonStyles.centered}>
      <Text variant="numeral" color={status === 'recording' ? 'textPrimary' : 'textTertiary'} style={styles.digits}>
        {formatDuration(durationMs)}
      </Text>
      <Text variant="callout" color={isNearLimit ? 'warning' : 'textSecondary'}>
        {status === 'paused' ? 'Paused' : limitText}
      </Text>
    </View>
  );
}

type VoiceCaptureProps = { header: ReactNode; session: CaptureSession; onRedo: Action };

export function VoiceCapture({ header, session, onRedo }: VoiceCaptureProps): ReactNode {
  const { recorder } = session;
  const postSlot = usePostSlot(session.postSlotId);
  const isIdle = recorder.status === 'idle';
  const isPaused = recorder.status === 'paused';
  const isRecording = recorder.status === 'recording';

  return (
    <Screen header={header} backdrop={<RecordingGlow isVisible={isRecording} />} contentStyle={styles.content}>
      <CaptureBanner session={session} />
      {postSlot ? (
        <SlotPrompt postSlot={postSlot} variant="title1" />
      ) : (
        <View style={styles.prompt}>
          <Text role="heading" variant="title1">
            What’s the idea?
          </Text>
          <Text color="textSecondary">Just talk. Rambling is fine.</Text>
        </View>
      )}
      <View style={styles.waveformArea}>
        <LiveWaveform levels={recorder.levels} isActive={isRecording} style={styles.waveform} />
      </View>
      <RecordingTime recorder={recorder} />
      <Row justify="center" gap={42} style={styles.controls}>
        <IconButton
          icon={RotateCcw}
          accessibilityLabel="Redo"
          variant="raised"
          size={SIDE_BUTTON_SIZE}
          isDisabled={isIdle}
          onPress={onRedo}
        />
        <RecordButton
          accessibilityLabel={isIdle ? 'Start recording' : 'Stop recording'}
          isRecording={!isIdle}
          onPress={isIdle ? session.startRecording : () => recorder.stopRecording('finished')}
        />
        <IconButton
          icon={isPaused ? Mic : Pause}
          accessibilityLabel={isPaused ? 'Resume recording' : 'Pause recording'}
          variant={isPaused ? 'inverse' : 'raised'}
          size={SIDE_BUTTON_SIZE}
          isIconFilled={!isPaused}
          isDisabled={isIdle}
          onPress={() => recorder.setPaused(!isPaused)}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl },
  prompt: { gap: spacing.xs },
  waveformArea: { flex: 1, justifyContent: 'center', minHeight: 110, marginHorizontal: -SCREEN_MARGIN },
  waveform: { flex: 1, maxHeight: 260, marginVertical: spacing.sm },
  digits: { fontVariant: ['tabular-nums'] },
  controls: { marginTop: spacing.lg },
});
