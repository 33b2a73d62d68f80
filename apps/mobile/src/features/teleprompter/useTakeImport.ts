import { useState } from 'react';
import { toast } from 'sonner-native';
import type { Take } from '../../domain/take.ts';
import { saveTake, type TakeSubject } from '../../operations/takes/saveTake.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { TAKE_FAILURE_TEXTS } from './takeFailures.ts';

type TakeImport = {
  /** Also true while Photos downloads the video from iCloud. */
  isImporting: boolean;
  /** Resolves to null when no take was added. A failure is shown as a toast. */
  importTake: () => Promise<Take | null>;
};

export function useTakeImport(subject: TakeSubject): TakeImport {
  const runtime = useRuntime();
  const { photoLibrary, playHaptic } = runtime.services;
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndSaveVideo(): Promise<Take | null> {
    const videoUri = await photoLibrary.pickVideo();
    if (videoUri === null) return null;
    const result = await saveTake(runtime, { ...subject, videoUri, source: 'photoLibrary', wasInterrupted: false });
    if (result.status === 'saved') {
      playHaptic(result.take.hasAudio ? 'success' : 'error');
      return result.take;
    }
    const { title, message } = TAKE_FAILURE_TEXTS[result.status];
    playHaptic('error');
    toast.error(title, { description: message });
    return null;
  }

  return {
    isImporting,
    importTake: () => {
      setIsImporting(true);
      return pickAndSaveVideo().finally(() => setIsImporting(false));
    },
  };
}
