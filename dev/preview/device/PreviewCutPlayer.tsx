import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import type { CutPlayerProps } from '../../../apps/mobile/src/device/composition/CompositionServices.ts';
import { createSegmentPlayback, type SegmentPlayback } from './createSegmentPlayback.ts';
import { PreviewVideo } from './PreviewVideo.tsx';
import { usePlaybackLoop } from './usePlaybackLoop.ts';

export function PreviewCutPlayer({
  ref,
  segments,
  isPlaying,
  onTimeUpdate,
  onPlaybackEnd,
  style,
}: CutPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const playbackRef = useRef<SegmentPlayback>(null);

  useLayoutEffect(() => {
    if (!videoRef.current) return;
    playbackRef.current ??= createSegmentPlayback(videoRef.current);
    playbackRef.current.setSegments(segments);
  }, [segments]);

  function reportPosition(): void {
    if (playbackRef.current) onTimeUpdate(playbackRef.current.getPositionMs());
  }

  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => {
      playbackRef.current?.seekTo(positionMs);
      reportPosition();
    },
  }));

  usePlaybackLoop(videoRef, isPlaying, {
    onStart: () => {
      if (playbackRef.current?.hasEnded()) playbackRef.current.seekTo(0);
    },
    onFrame: () => {
      playbackRef.current?.advanceSegment();
      reportPosition();
      if (playbackRef.current?.hasEnded()) onPlaybackEnd();
    },
  });

  return <PreviewVideo ref={videoRef} onSeeked={reportPosition} style={style} />;
}
