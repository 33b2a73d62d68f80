import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { audioPlayer } from './audioPlayer.ts';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

function loadAudio() {
  const nativePlayer = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
  const onStateChange = jest.fn();
  const playback = audioPlayer.loadAudio('file:///memo.m4a', onStateChange);
  return { nativePlayer, playback, onStateChange, emitStatus: nativePlayer.addListener.mock.calls[0][1] };
}

it('plays with the ringer switched off', async () => {
  await loadAudio().playback.play();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

it('reports the position in milliseconds', () => {
  const { emitStatus, onStateChange } = loadAudio();
  emitStatus({ playing: true, currentTime: 1.25 });
  expect(onStateChange).toHaveBeenCalledWith({ isPlaying: true, positionMs: 1250 });
});

it('returns to the start at the end of the audio', () => {
  const { emitStatus, nativePlayer } = loadAudio();
  emitStatus({ playing: false, currentTime: 24, didJustFinish: true });
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(0);
});

it('does not start a player that was released while the session activated', async () => {
  const { playback, nativePlayer } = loadAudio();
  const playRequest = playback.play();
  playback.release();
  await playRequest;
  expect(nativePlayer.play).not.toHaveBeenCalled();
});
