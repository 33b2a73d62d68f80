import { render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { CutPlayerView } from '../../../modules/video-composition/index.ts';
import { CutPlayer } from './CutPlayer.tsx';

jest.mock('../../../modules/video-composition/index.ts', () => ({ CutPlayerView: jest.fn() }));
jest.mock('expo-audio', () => ({}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function requestSeek(positionMs) {
  const nativeView = { seekTo: jest.fn() };
  CutPlayerView.mockImplementation(function NativeView({ ref }) {
    useImperativeHandle(ref, () => nativeView);
    return null;
  });
  const playerRef = createRef();
  const { unmount } = await render(
    <CutPlayer ref={playerRef} segments={[]} isPlaying={false} onTimeUpdate={jest.fn()} />,
  );
  playerRef.current.seekTo(positionMs);
  return { nativeView, unmount };
}

it('seeks on the next frame, when the native view has its plan', async () => {
  const { nativeView } = await requestSeek(4000);
  expect(nativeView.seekTo).not.toHaveBeenCalled();
  jest.runOnlyPendingTimers();
  expect(nativeView.seekTo).toHaveBeenCalledWith(4000);
});

it('drops a seek when the view is unmounted first', async () => {
  const { nativeView, unmount } = await requestSeek(4000);
  await unmount();
  jest.runOnlyPendingTimers();
  expect(nativeView.seekTo).not.toHaveBeenCalled();
});
