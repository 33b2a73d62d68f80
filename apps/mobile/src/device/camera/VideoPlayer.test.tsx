import { render } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import { VideoPlayer } from './VideoPlayer.tsx';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));

async function playVideo({ currentTime = 0 } = {}) {
  const listeners = {};
  const addListener = (eventName, listener) => {
    listeners[eventName] = listener;
    return { remove: jest.fn() };
  };
  const player = { currentTime, duration: 12, play: jest.fn(), addListener };
  useVideoPlayer.mockReturnValue(player);
  const playerRef = createRef();
  const onTimeUpdate = jest.fn();
  await render(<VideoPlayer ref={playerRef} videoUri="file:///take.mov" isPlaying onTimeUpdate={onTimeUpdate} />);
  return { player, playerRef, listeners, onTimeUpdate };
}

it('plays through the speaker with the silent switch on', async () => {
  await playVideo();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

it('continues from the paused position', async () => {
  expect((await playVideo({ currentTime: 5 })).player.currentTime).toBe(5);
});

it('starts again when it is played at the end', async () => {
  expect((await playVideo({ currentTime: 12 })).player.currentTime).toBe(0);
});

it('seeks in seconds', async () => {
  const { player, playerRef } = await playVideo();
  playerRef.current.seekTo(2500);
  expect(player.currentTime).toBe(2.5);
});

it('reports the position in milliseconds', async () => {
  const { listeners, onTimeUpdate } = await playVideo();
  listeners.timeUpdate({ currentTime: 1.5 });
  expect(onTimeUpdate).toHaveBeenCalledWith(1500);
});
