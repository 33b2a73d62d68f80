import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import type { CaptureDraft } from '../../domain/captureDraft.ts';
import { requestCapturePermissions, type CapturePermissionKind } from '../../operations/capture/capturePermissions.ts';
import type { CaptureMode, CaptureOptions } from '../../operations/capture/startCapture.ts';
import type { RecordingOutcome } from '../../operations/capture/startMemoRecording.ts';
import { useMemoRecorder, type MemoRecorder } from '../../operations/capture/useMemoRecorder.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { useAppState } from '../../store/useAppState.ts';

export type CaptureSession = {
  mode: CaptureMode;
  draft: CaptureDraft | null;
  postSlotId: string | null;
  /** Whether the draft was left unsaved on an earlier visit. */
  isDraftRestored: boolean;
  deniedPermission: CapturePermissionKind | null;
  /** Of the last recording; null before the first and during one. */
  recordingOutcome: RecordingOutcome | null;
  recorder: MemoRecorder;
  /** Switches to voice mode and records, or to text mode when a permission is denied. */
  startRecording: () => Promise<void>;
  showTextMode: () => void;
  /** Starts again in the mode that the screen was opened with. */
  restartCapture: () => Promise<void>;
};

/** The state of one visit to Capture. In voice mode it starts recording at once, unless there is a draft. */
export function useCaptureSession(options: CaptureOptions): CaptureSession {
  const { services } = useRuntime();
  const navigation = useNavigation();
  const runAction = useActionRunner();
  const recorder = useMemoRecorder();
  const draft = useAppState((state) => state.captureDraft);
  const [initialDraft] = useState(draft);
  const hasTypedDraft = initialDraft?.memo === null && initialDraft.text !== '';
  const [mode, setMode] = useState(hasTypedDraft ? 'text' : options.mode);
  const [deniedPermission, setDeniedPermission] = useState<CapturePermissionKind | null>(null);
  const [recordingOutcome, setRecordingOutcome] = useState(options.recordingOutcome ?? null);
  const postSlotId = draft ? draft.postSlotId : (options.postSlotId ?? initialDraft?.postSlotId ?? null);

  async function startRecording(): Promise<void> {
    setMode('voice');
    setRecordingOutcome(null);
    const permissionKind = await requestCapturePermissions(services.permissions);
    setDeniedPermission(permissionKind);
    if (permissionKind) setMode('text');
    else if (navigation.isFocused()) setRecordingOutcome(await recorder.recordMemo(postSlotId));
  }

  const startInitialRecording = useEffectEvent(() => {
    if (options.mode === 'voice' && !initialDraft) runAction(startRecording);
  });
  useEffect(() => startInitialRecording(), []);

  // The user may return from Settings with the permission granted.
  useEffect(() => {
    if (!deniedPermission) return undefined;
    return services.appState.subscribeToForeground(() =>
      runAction(async () => {
        if ((await services.permissions.getPermissionStatus(deniedPermission)) === 'granted') setDeniedPermission(null);
      }),
    );
  }, [services, runAction, deniedPermission]);

  return {
    mode,
    draft,
    postSlotId,
    isDraftRestored: draft !== null && draft.ideaId === initialDraft?.ideaId && !options.recordingOutcome,
    deniedPermission,
    recordingOutcome,
    recorder,
    startRecording,
    showTextMode: () => setMode('text'),
    restartCapture: async () => {
      if (options.mode === 'voice') await startRecording();
      else setMode('text');
    },
  };
}
