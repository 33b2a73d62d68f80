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
