import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer as NativePlayer } from 'expo-video';
import { useEffect, useImperativeHandle, type ReactNode } from 'react';
import { usePlaybackAudioSession } from '../usePlaybackAudioSession.ts';
import type { VideoPlayerProps } from './CameraServices.ts';

const TIME_UPDATE_INTERVAL_SECONDS = 0.05;
/** Playback can stop slightly before `duration`. */
const END_TOLERANCE_SECONDS = 0.05;

function configurePlayer(player: NativePlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
}

function seekPlayer(player: NativePlayer, positionMs: number): void {
  player.currentTime = positionMs / 1000;
}

function startPlayer(player: NativePlayer): void {
  if (player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_SECONDS) seekPlayer(player, 0);
  player.play();
}

export function VideoPlayer({
  ref,
  videoUri,
  isPlaying,
  onTimeUpdate,
  onPlaybackEnd,
  style,
}: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(videoUri, configurePlayer);
  usePlaybackAudioSession(isPlaying);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeUpdate(currentTime * 1000));
  useEventListener(player, 'playToEnd', onPlaybackEnd);

  useEffect(() => {
    if (isPlaying) startPlayer(player);
    else player.pause();
  }, [player, isPlaying]);

  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => {
      seekPlayer(player, positionMs);
      onTimeUpdate(positionMs);
    },
  }));

  return (
    <VideoView
      player={player}
      contentFit="cover"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={style}
    />
  );
}
