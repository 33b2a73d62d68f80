import { createAudioPlayer } from 'expo-audio';
import type { AudioPlayer } from './AudioServices.ts';
import { activateAudioSession } from './audioSession.ts';

const UPDATE_INTERVAL_MS = 100;

export const audioPlayer: AudioPlayer = {
  loadAudio: (audioUri, onStateChange) => {
    const player = createAudioPlayer({ uri: audioUri }, { updateInterval: UPDATE_INTERVAL_MS });
    let isReleased = false;
    const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
      if (didJustFinish) {
        player.pause();
        void player.seekTo(0);
        onStateChange({ isPlaying: false, positionMs: 0 });
      } else {
        onStateChange({ isPlaying: playing, positionMs: Math.round(currentTime * 1000) });
      }
    });

    return {
      play: async () => {
        await activateAudioSession('playback');
        if (!isReleased) player.play();
      },
      pause: () => player.pause(),
      seekTo: (positionMs) => void player.seekTo(positionMs / 1000),
      release: () => {
        isReleased = true;
        player.pause();
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },
};
