import ImagePlus from 'lucide-react-native/icons/image-plus';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii, spacing } from '../../design-system/layout.ts';
import { PressableScale } from '../../design-system/PressableScale.tsx';
import { RecordButton } from '../../design-system/RecordButton.tsx';
import { Row } from '../../design-system/Row.tsx';
import { useTheme } from '../../design-system/theme.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { CameraProps } from '../../device/camera/CameraServices.ts';
import { formatCount } from '../../domain/formatCount.ts';
import { getNextTakeNumber } from '../../domain/take.ts';
import type { FilmingSetup } from './FilmingSetup.ts';
import { OverlayIconButton } from './OverlayIconButton.tsx';
import { OverlayLabel } from './OverlayLabel.tsx';
import { RecordingTimer } from './RecordingTimer.tsx';
import type { RecorderState } from './useTakeRecorder.ts';

const RECORD_BUTTON_LABELS: Record<RecorderState['status'], string> = {
  idle: 'Start recording',
  countingDown: 'Cancel countdown',
  recording: 'Stop recording',
  saving: 'Start recording',
};

type RecordingBarProps = {
  state: RecorderState;
  setup: FilmingSetup;
  facing: CameraProps['facing'];
  isCameraReady: boolean;
  onToggleRecording: Action;
  onSwitchCamera: Action;
  onImport: Action;
  onClose: Action;
};

/** The record button and what stands beside it. Only the script is at the top of the screen, near the lens. */
export function RecordingBar({ state, setup, facing, isCameraReady, ...actions }: RecordingBarProps): ReactNode {
  const { colors } = useTheme();
  const { earlierTakes, fixedFacing, subject } = setup;
  const lastTake = earlierTakes.at(-1);
  const takeLabel = subject.reshootTarget
    ? `Beat ${subject.reshootTarget.beatIndex + 1}`
    : `Take ${getNextTakeNumber(earlierTakes)}`;
  const isIdle = state.status === 'idle';
  const isActive = state.status === 'countingDown' || state.status === 'recording';
  const canStart = isIdle && isCameraReady && state.limitMs > 0;

  return (
    <Row>
      <Row gap={spacing.md} style={commonStyles.fill}>
        {isIdle && <OverlayIconButton icon={X} accessibilityLabel="Close" onPress={actions.onClose} />}
        {isIdle && !fixedFacing && (
          <OverlayIconButton
            icon={SwitchCamera}
            accessibilityLabel={facing === 'front' ? 'Use the rear camera' : 'Use the front camera'}
            onPress={actions.onSwitchCamera}
          />
        )}
        {state.status === 'recording' && <RecordingTimer startTimeMs={state.startTimeMs} limitMs={state.limitMs} />}
      </Row>
      <RecordButton
        size={84}
        accessibilityLabel={RECORD_BUTTON_LABELS[state.status]}
        isRecording={isActive}
        disabled={!isActive && !canStart}
        onPress={actions.onToggleRecording}
      />
      <Row gap={spacing.md} justify="flex-end" style={commonStyles.fill}>
        {isIdle && !fixedFacing && (
          <OverlayIconButton icon={ImagePlus} accessibilityLabel="Import from Photos" onPress={actions.onImport} />
        )}
        {isIdle && lastTake && (
          <PressableScale
            aria-label={`Show ${formatCount(earlierTakes.length, 'take')}`}
            onPress={setup.onOpenTakes}
            style={[styles.thumbnailFrame, { borderColor: colors.textPrimary }]}
          >
            <Thumbnail path={lastTake.thumbnailPath} width={40} height={40} borderRadius={radii.thumbnail - 2} />
          </PressableScale>
        )}
        {(isActive || (fixedFacing && !lastTake)) && <OverlayLabel label={takeLabel} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnailFrame: { borderWidth: 2, borderRadius: radii.thumbnail } });
