import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { Screen } from '../../design-system/Screen.tsx';
import type { Action } from '../../design-system/useActionRunner.ts';
import type { CameraHandle, CameraProps } from '../../device/camera/CameraServices.ts';
import { useServices } from '../../device/useServices.ts';
import { useSpeakingRate } from '../../operations/takes/useSpeakingRate.ts';
import { CueNote } from './CueNote.tsx';
import type { FilmingSetup } from './FilmingSetup.ts';
import { FramingGuide } from './FramingGuide.tsx';
import { OverlayLabel } from './OverlayLabel.tsx';
import { PrompterControls } from './PrompterControls.tsx';
import { RecorderStatus } from './RecorderStatus.tsx';
import { RecordingBar } from './RecordingBar.tsx';
import { Scrim } from './Scrim.tsx';
import { ScrollingScript } from './ScrollingScript.tsx';
import { usePrompter } from './usePrompter.ts';
import { useSpeechTracking } from './useSpeechTracking.ts';
import { useTakeRecorder, type RecorderState } from './useTakeRecorder.ts';

const TEXT_SCRIM_OPACITY = 0.76;

type TeleprompterCameraProps = {
  setup: FilmingSetup;
  isImporting: boolean;
  onImport: Action;
  onCameraError: (error: Error) => void;
};

export function TeleprompterCamera({
  setup,
  isImporting,
  onImport,
  onCameraError,
}: TeleprompterCameraProps): ReactNode {
  const { subject, beats, locale, fixedFacing, onTakeSaved } = setup;
  const { Camera, keepScreenAwake } = useServices();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<CameraProps['facing']>(fixedFacing ?? 'front');
  const [isCameraReady, setIsCameraReady] = useState(false);
  const prompter = usePrompter(beats, useSpeakingRate(subject.ideaId));
  const recorder = useTakeRecorder({
    cameraRef,
    facing,
    subject,
    onCountdownStart: () => {
      prompter.setIsPlaying(false);
      prompter.setTrackingFailure(null);
      prompter.showBeat(0);
    },
    onRecordingChange: prompter.setIsPlaying,
    onTakeSaved,
  });
  const state: RecorderState = isImporting ? { status: 'saving' } : recorder.state;
  const isRecording = state.status === 'recording';
  const framingGuidePath = state.status === 'idle' ? setup.framingGuidePath : null;

  useSpeechTracking(prompter, locale, state.status);
  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  const backdrop = (
    <>
      <Camera
        ref={cameraRef}
        facing={facing}
        onReady={() => setIsCameraReady(true)}
        onError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      {framingGuidePath && <FramingGuide path={framingGuidePath} isMirrored={facing === 'front'} />}
      <Scrim bottom={0} height={320} topOpacity={0} bottomOpacity={0.85} />
    </>
  );

  return (
    <Screen isScrollable={false} backdrop={backdrop}>
      <View style={styles.prompter}>
        <Scrim top={-insets.top} bottom={0} topOpacity={0.92} bottomOpacity={TEXT_SCRIM_OPACITY} />
        <Scrim top="100%" height={96} topOpacity={TEXT_SCRIM_OPACITY} bottomOpacity={0} />
        {prompter.settings.mode === 'script' ? (
          <ScrollingScript prompter={prompter} />
        ) : (
          <CueNote prompter={prompter} />
        )}
      </View>
      <View style={styles.controls}>
        <RecorderStatus state={state} prompter={prompter} />
        {framingGuidePath && (
          <View style={commonStyles.centered}>
            <OverlayLabel label="Line up with your take" />
          </View>
        )}
        {(state.status === 'idle' || isRecording) && <PrompterControls prompter={prompter} isRecording={isRecording} />}
        <RecordingBar
          state={state}
          setup={setup}
          facing={facing}
          isCameraReady={isCameraReady}
          onToggleRecording={recorder.toggleRecording}
          onSwitchCamera={() => setFacing(facing === 'front' ? 'back' : 'front')}
          onImport={onImport}
          onClose={() => navigation.goBack()}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompter: { paddingTop: spacing.xs },
  controls: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: spacing.md,
  },
});
