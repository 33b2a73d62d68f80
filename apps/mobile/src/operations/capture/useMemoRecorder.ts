import { useEffect, useRef, useState } from 'react';
import { useRuntime } from '../useRuntime.ts';
import {
  startMemoRecording,
  type MemoRecording,
  type RecordingOutcome,
  type RecordingProgress,
} from './startMemoRecording.ts';

const INITIAL_PROGRESS: RecordingProgress = { durationMs: 0, levels: [] };

export type MemoRecorder = RecordingProgress & {
  status: 'idle' | 'recording' | 'paused';
  /** Resolves when the recording has ended. While one is running, it resolves with that one. */
  recordMemo: (postSlotId: string | null) => Promise<RecordingOutcome>;
  setPaused: (isPaused: boolean) => void;
  /** Resolves when the memo is saved or deleted. */
  stopRecording: (reason: 'finished' | 'discarded') => Promise<void>;
};

/** The state of a memo recording for a component. Unmounting saves what was recorded. */
export function useMemoRecorder(): MemoRecorder {
  const runtime = useRuntime();
  const recordingRef = useRef<MemoRecording | null>(null);
  const [status, setStatus] = useState<MemoRecorder['status']>('idle');
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  useEffect(() => () => recordingRef.current?.requestStop('interrupted'), []);

  return {
    ...progress,
    status,
    recordMemo: async (postSlotId) => {
      if (recordingRef.current) return recordingRef.current.outcome;
      recordingRef.current = startMemoRecording(runtime, postSlotId, setProgress);
      setStatus('recording');
      const outcome = await recordingRef.current.outcome;
      recordingRef.current = null;
      setStatus('idle');
      setProgress(INITIAL_PROGRESS);
      return outcome;
    },
    setPaused: (isPaused) => {
      if (!recordingRef.current) return;
      recordingRef.current.setPaused(isPaused);
      setStatus(isPaused ? 'paused' : 'recording');
    },
    stopRecording: async (reason) => {
      recordingRef.current?.requestStop(reason);
      await recordingRef.current?.outcome;
    },
  };
}
