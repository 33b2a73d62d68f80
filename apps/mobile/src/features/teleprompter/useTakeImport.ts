import { useState } from 'react';
import { toast } from 'sonner-native';
import type { Script } from '../../domain/script.ts';
import { saveTake } from '../../operations/takes/saveTake.ts';
import { useRuntime } from '../../operations/useRuntime.ts';
import { TAKE_FAILURE_TEXTS } from './takeFailures.ts';

type TakeImport = {
  /** Also true while Photos downloads the video from iCloud. */
  isImporting: boolean;
  /** Resolves to whether a take was added. A failure is shown as a toast. */
  importTake: () => Promise<boolean>;
};

export function useTakeImport(ideaId: string, script: Script): TakeImport {
  const runtime = useRuntime();
  const { photoLibrary, playHaptic } = runtime.services;
  const [isImporting, setIsImporting] = useState(false);

  async function pickAndSaveVideo(): Promise<boolean> {
    const videoUri = await photoLibrary.pickVideo();
    if (videoUri === null) return false;
    const result = await saveTake(runtime, { ideaId, script, videoUri, source: 'photoLibrary', wasInterrupted: false });
    if (result.status === 'saved') {
      playHaptic(result.take.hasAudio ? 'success' : 'error');
      return true;
    }
    const { title, message } = TAKE_FAILURE_TEXTS[result.status];
    playHaptic('error');
    toast.error(title, { description: message });
    return false;
  }

  return {
    isImporting,
    importTake: () => {
      setIsImporting(true);
      return pickAndSaveVideo().finally(() => setIsImporting(false));
    },
  };
}
