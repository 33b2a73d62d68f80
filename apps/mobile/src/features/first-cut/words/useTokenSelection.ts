import type { SourcePosition } from '@creator/video-editing';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../device/useServices.ts';
import type { CutPlayback } from '../preview/useCutPlayback.ts';
import type { TranscriptToken } from './buildTranscriptParagraphs.ts';

type TokenSelection = {
  selectedKey: string | null;
  /** Pauses at the token's start. */
  selectToken: (token: TranscriptToken) => void;
  clearSelection: () => void;
};

/** A token stays selected until playing or scrubbing changes the position of `playback`. */
export function useTokenSelection(playback: CutPlayback): TokenSelection {
  const { playHaptic } = useServices();
  const [selection, setSelection] = useState<{ key: string; position: SourcePosition } | null>(null);
  const selectedKey = useStore(playback.store, ({ position, isPlaying }) =>
    !isPlaying && position === selection?.position ? selection.key : null,
  );

  function selectToken({ key, clipIndex, startMs }: TranscriptToken): void {
    const position = { clipIndex, sourceMs: startMs };
    playHaptic('selection');
    playback.pause();
    playback.seekTo(position);
    setSelection({ key, position });
  }

  return { selectedKey, selectToken, clearSelection: () => setSelection(null) };
}
