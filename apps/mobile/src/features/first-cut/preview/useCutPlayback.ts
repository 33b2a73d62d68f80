import type { SourcePosition } from '@creator/video-editing';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { usePauseWhenHidden } from '../../../components/usePauseWhenHidden.ts';

const START_POSITION: SourcePosition = { clipIndex: 0, sourceMs: 0 };

type CutPlaybackState = {
  /** In source time, so that it stays on the same picture when an edit moves the output times. */
  position: SourcePosition;
  isPlaying: boolean;
  /** Increases with each seek, which tells the player to move to `position`. */
  seekCount: number;
};

/** The position changes many times a second, so it is in a store that each view selects its own part of. */
export type CutPlayback = {
  store: StoreApi<CutPlaybackState>;
  pause: () => void;
  togglePlayback: () => void;
  seekTo: (position: SourcePosition) => void;
  playFrom: (position: SourcePosition) => void;
  rewind: () => void;
};

function createCutPlayback(isPlaying: boolean): CutPlayback {
  const store = createStore<CutPlaybackState>(() => ({ position: START_POSITION, isPlaying, seekCount: 0 }));
  const applySeek = (changes: Partial<CutPlaybackState>): void =>
    store.setState((state) => ({ ...changes, seekCount: state.seekCount + 1 }));
  return {
    store,
    pause: () => store.setState({ isPlaying: false }),
    togglePlayback: () => store.setState((state) => ({ isPlaying: !state.isPlaying })),
    seekTo: (position) => applySeek({ position }),
    playFrom: (position) => applySeek({ position, isPlaying: true }),
    rewind: () => applySeek({ position: START_POSITION, isPlaying: false }),
  };
}

export function useCutPlayback({ shouldAutoplay }: { shouldAutoplay: boolean }): CutPlayback {
  const [playback] = useState(() => createCutPlayback(shouldAutoplay));
  usePauseWhenHidden(playback.pause);
  return playback;
}
