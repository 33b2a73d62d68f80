import { MAX_MEMO_DURATION_MS } from '@creator/contracts/limits';
import type { AudioRecordingSession } from '../../device/audio/AudioServices.ts';
import { createCaptureDraft } from '../../domain/captureDraft.ts';
import { getIdeaDirectory } from '../../domain/filePath.ts';
import { resampleLevels } from '../../domain/resampleLevels.ts';
import type { AppRuntime } from '../AppRuntime.ts';
import { getMemoPaths, MIN_MEMO_DURATION_MS, WAVEFORM_LEVEL_COUNT } from './memoFiles.ts';

/** Enough for the longest memo and the WAV that its transcription reads. */
const REQUIRED_BYTE_COUNT = 15_000_000;

type StopReason = 'finished' | 'limitReached' | 'interrupted' | 'discarded';

/** After `finished`, `limitReached` and `interrupted`, the capture draft holds the memo. Otherwise no file remains. */
export type RecordingOutcome = StopReason | 'tooShort' | 'diskFull' | 'failed';

/** `levels` has one entry for about every 50 ms. */
export type RecordingProgress = { durationMs: number; levels: readonly number[] };

export type MemoRecording = {
  setPaused: (isPaused: boolean) => void;
  /** Only the first call has an effect. It may come before the microphone has started. */
  requestStop: (reason: StopReason) => void;
  /** Never rejects. */
  outcome: Promise<RecordingOutcome>;
};

/**
 * Records a memo into the capture draft. It stops by itself at the time limit and on an interruption.
 * The draft references the file from the start, for `recoverMemoRecording`.
 */
export function startMemoRecording(
  { services, store }: AppRuntime,
  postSlotId: string | null,
  onProgress: (progress: RecordingProgress) => void,
): MemoRecording {
  const { files } = services;
  const draft = store.getState().captureDraft ?? createCaptureDraft(services.generateUuid(), postSlotId);
  const directoryPath = getIdeaDirectory(draft.ideaId);
  const isDiskFull = (): boolean => files.getAvailableByteCount() < REQUIRED_BYTE_COUNT;

  let session: AudioRecordingSession | undefined;
  let levels: readonly number[] = [];
  let requestStop: MemoRecording['requestStop'] = () => undefined;
  const stopRequest = new Promise<StopReason>((resolve) => {
    requestStop = resolve;
  });

  /** Keeps the draft only when it has typed text. */
  function deleteRecording(): void {
    if (session) files.deletePath(session.audioPath);
    files.deletePath(directoryPath);
    try {
      store.saveValue('captureDraft', draft.text === '' ? null : { ...draft, recording: null });
    } catch (error) {
      services.errorReporter.reportError(error);
    }
  }

  async function recordMemo(): Promise<RecordingOutcome> {
    session = await services.audioRecorder.startRecording({
      onInterruption: () => requestStop('interrupted'),
      onProgress: ({ durationMs, level }) => {
        levels = [...levels, level];
        onProgress({ durationMs, levels });
        if (durationMs >= MAX_MEMO_DURATION_MS) requestStop('limitReached');
      },
    });
    try {
      store.saveValue('captureDraft', { ...draft, recording: { audioPath: session.audioPath, isUnreadable: false } });
    } catch (error) {
      await session.stopRecording();
      throw error;
    }

    const stopReason = await stopRequest;
    const { durationMs } = await session.stopRecording();
    if (stopReason === 'discarded' || durationMs < MIN_MEMO_DURATION_MS) {
      deleteRecording();
      return stopReason === 'discarded' ? 'discarded' : 'tooShort';
    }
    const memo = { ...getMemoPaths(draft.ideaId), durationMs, wasInterrupted: stopReason === 'interrupted' };
    await files.moveFile(files.getUri(session.audioPath), memo.audioPath);
    await files.writeText(memo.waveformPath, JSON.stringify(resampleLevels(levels, WAVEFORM_LEVEL_COUNT)));
    store.saveValue('captureDraft', { ...draft, recording: null, memo });
    return stopReason;
  }

  async function resolveOutcome(): Promise<RecordingOutcome> {
    const allowScreenSleep = services.keepScreenAwake();
    const unsubscribe = services.appState.subscribeToForeground((isInForeground) => {
      if (!isInForeground) requestStop('interrupted');
    });
    try {
      return isDiskFull() ? 'diskFull' : await recordMemo();
    } catch (error) {
      const outcome = isDiskFull() ? 'diskFull' : 'failed';
      if (outcome === 'failed') services.errorReporter.reportError(error);
      deleteRecording();
      return outcome;
    } finally {
      unsubscribe();
      allowScreenSleep();
    }
  }

  return {
    setPaused: (isPaused) => (isPaused ? session?.pauseRecording() : session?.resumeRecording()),
    requestStop,
    outcome: resolveOutcome(),
  };
}
