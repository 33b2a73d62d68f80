import { useEffect, useState } from 'react';
import {
  installModelAndTranscribeDraft,
  transcribeDraft,
  type TranscriptionOutcome,
} from '../../operations/capture/transcribeDraft.ts';
import { useRuntime } from '../../operations/useRuntime.ts';

export type DraftTranscription = {
  status: TranscriptionOutcome | 'transcribing' | 'downloading';
  retryTranscription: () => Promise<void>;
  downloadModel: () => Promise<void>;
};

/** Transcribes the draft's memo on mount, unless that has been done. */
export function useDraftTranscription(isTranscribed: boolean): DraftTranscription {
  const runtime = useRuntime();
  const [status, setStatus] = useState<DraftTranscription['status']>('transcribing');

  useEffect(() => {
    void transcribeDraft(runtime).then(setStatus);
  }, [runtime]);

  // The user may return from Settings with speech recognition or Dictation turned on.
  const isBlockedBySetting = status === 'permissionDenied' || status === 'dictationDisabled';
  useEffect(() => {
    if (!isBlockedBySetting) return undefined;
    return runtime.services.appState.subscribeToForeground((isInForeground) => {
      if (!isInForeground) return;
      setStatus('transcribing');
      void transcribeDraft(runtime).then(setStatus);
    });
  }, [runtime, isBlockedBySetting]);

  return {
    status: isTranscribed ? 'transcribed' : status,
    retryTranscription: async () => {
      setStatus('transcribing');
      setStatus(await transcribeDraft(runtime));
    },
    downloadModel: async () => {
      setStatus('downloading');
      setStatus(await installModelAndTranscribeDraft(runtime));
    },
  };
}
