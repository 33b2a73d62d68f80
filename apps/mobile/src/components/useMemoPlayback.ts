import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { AudioPlayback, PlaybackState } from '../device/audio/AudioServices.ts';
import { useServices } from '../device/useServices.ts';
import type { FilePath } from '../domain/filePath.ts';

const INITIAL_STATE: PlaybackState = { isPlaying: false, positionMs: 0 };

type MemoPlayback = PlaybackState & { togglePlayback: () => Promise<void>; seekTo: (positionMs: number) => void };

/** Loads the audio on first use, and releases it when the screen loses focus: a loaded player can block recording. */
export function useMemoPlayback(audioPath: FilePath): MemoPlayback {
  const { audioPlayer, files } = useServices();
  const playbackRef = useRef<AudioPlayback | null>(null);
  const [state, setState] = useState(INITIAL_STATE);

  useFocusEffect(
    useCallback(
      () => () => {
        playbackRef.current?.release();
        playbackRef.current = null;
        setState(INITIAL_STATE);
      },
      [],
    ),
  );

  function getPlayback(): AudioPlayback {
    playbackRef.current ??= audioPlayer.loadAudio(files.getUri(audioPath), setState);
    return playbackRef.current;
  }

  return {
    ...state,
    togglePlayback: async () => {
      if (state.isPlaying) getPlayback().pause();
      else await getPlayback().play();
    },
    seekTo: (positionMs) => getPlayback().seekTo(positionMs),
  };
}
