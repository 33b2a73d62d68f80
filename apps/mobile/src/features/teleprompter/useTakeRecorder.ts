import { MAX_TAKE_DURATION_MS } from '@creator/contracts/limits';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { toast } from 'sonner-native';
import type { CameraHandle, CameraProps } from '../../device/camera/CameraServices.ts';
import type { Take } from '../../domain/take.ts';
import { calculateRecordingLimitMs } from '../../domain/teleprompter/calculateRecordingLimitMs.ts';
import { saveTake, type TakeSubject } from '../../operations/takes/saveTake.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { MAX_TAKE_MINUTES, type TakeFailure } from './takeFailures.ts';

const COUNTDOWN_SECONDS = 3;

export type RecorderState =
  | { status: 'idle'; limitMs: number; failure: TakeFailure | null }
  | { status: 'countingDown'; limitMs: number; remainingSeconds: number }
  | { status: 'recording'; limitMs: number; startTimeMs: number }
  | { status: 'saving' };

type TakeRecorderOptions = {
  cameraRef: RefObject<CameraHandle | null>;
  facing: CameraProps['facing'];
  subject: TakeSubject;
  onCountdownStart: () => void;
  onRecordingChange: (isRecording: boolean) => void;
  onTakeSaved: (take: Take) => void;
};

type TakeRecorder = {
  state: RecorderState;
  /** Starts the countdown, cancels it or stops the recording. */
  toggleRecording: () => void;
};

function showLimitToast(limitMs: number): void {
  const description =
    limitMs < MAX_TAKE_DURATION_MS
      ? 'Recording stopped because your iPhone is almost full.'
      : `Recording stops at ${MAX_TAKE_MINUTES} minutes.`;
  toast.success('Take saved', { description });
}

export function useTakeRecorder(options: TakeRecorderOptions): TakeRecorder {
  const { cameraRef, facing, subject, onCountdownStart, onRecordingChange, onTakeSaved } = options;
  const runtime = useRuntime();
  const { appState, clock, errorReporter, files, playHaptic } = runtime.services;
  const readLimitMs = (): number => calculateRecordingLimitMs(files.getAvailableByteCount());
  const [state, setState] = useState<RecorderState>(() => ({ status: 'idle', limitMs: readLimitMs(), failure: null }));
  const isStopRequestedRef = useRef(false);

  function resetState(failure: TakeFailure | null = null): void {
    if (failure) playHaptic('error');
    setState({ status: 'idle', limitMs: readLimitMs(), failure });
  }

  async function recordTake(limitMs: number): Promise<void> {
    if (!cameraRef.current) throw new Error('cameraRef.current is null at the end of the countdown');
    const startTimeMs = clock.getCurrentTime().getTime();
    isStopRequestedRef.current = false;
    setState({ status: 'recording', limitMs, startTimeMs });
    onRecordingChange(true);
    const videoUri = await cameraRef.current.recordVideo(limitMs).finally(() => onRecordingChange(false));

    setState({ status: 'saving' });
    const hasReachedLimit = clock.getCurrentTime().getTime() - startTimeMs >= limitMs;
    await saveRecording(videoUri, hasReachedLimit ? limitMs : null);
  }

  /** `reachedLimitMs` is null unless the duration limit ended the recording. */
  async function saveRecording(videoUri: string, reachedLimitMs: number | null): Promise<void> {
    const source = facing === 'front' ? 'frontCamera' : 'backCamera';
    const wasInterrupted = !isStopRequestedRef.current && reachedLimitMs === null;
    const result = await saveTake(runtime, { ...subject, videoUri, source, wasInterrupted });
    if (result.status !== 'saved') {
      resetState(result.status);
      return;
    }
    playHaptic(result.take.hasAudio ? 'success' : 'error');
    if (reachedLimitMs !== null) showLimitToast(reachedLimitMs);
    onTakeSaved(result.take);
  }

  const advanceCountdown = useEffectEvent(() => {
    if (state.status !== 'countingDown') return;
    if (state.remainingSeconds > 1) {
      playHaptic('light');
      setState({ ...state, remainingSeconds: state.remainingSeconds - 1 });
      return;
    }
    recordTake(state.limitMs).catch((error: unknown) => {
      errorReporter.reportError(error);
      resetState(readLimitMs() === 0 ? 'diskFull' : 'recordingFailed');
    });
  });

  useEffect(() => {
    if (state.status !== 'countingDown') return;
    const timer = setTimeout(() => advanceCountdown(), 1000);
    return () => clearTimeout(timer);
  }, [state]);

  // Stopping at once gives iOS time to finalize the file. Returning to the app rereads the free space.
  const handleForegroundChange = useEffectEvent((isInForeground: boolean) => {
    if (state.status === 'recording' && !isInForeground) cameraRef.current?.stopRecording();
    if (state.status === 'countingDown' && !isInForeground) resetState();
    if (state.status === 'idle' && isInForeground) setState({ ...state, limitMs: readLimitMs() });
  });

  useEffect(
    () => appState.subscribeToForeground((isInForeground) => handleForegroundChange(isInForeground)),
    [appState],
  );

  function startCountdown(): void {
    const limitMs = readLimitMs();
    if (limitMs === 0) {
      resetState();
      return;
    }
    onCountdownStart();
    setState({ status: 'countingDown', limitMs, remainingSeconds: COUNTDOWN_SECONDS });
  }

  function toggleRecording(): void {
    if (state.status === 'idle') startCountdown();
    if (state.status === 'countingDown') resetState();
    if (state.status === 'recording') {
      isStopRequestedRef.current = true;
      cameraRef.current?.stopRecording();
    }
  }

  return { state, toggleRecording };
}
