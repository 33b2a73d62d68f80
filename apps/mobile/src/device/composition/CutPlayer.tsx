import { OUTPUT_FRAME_RATE, OUTPUT_HEIGHT, OUTPUT_WIDTH } from '@creator/video-editing';
import { useImperativeHandle, useMemo, useRef, type ReactNode } from 'react';
import { CutPlayerView, type CutPlayerViewHandle } from '../../../modules/video-composition/index.ts';
import { usePlaybackAudioSession } from '../usePlaybackAudioSession.ts';
import type { CutPlayerProps } from './CompositionServices.ts';

export function CutPlayer({ ref, segments, isPlaying, onTimeUpdate, onPlaybackEnd, style }: CutPlayerProps): ReactNode {
  const viewRef = useRef<CutPlayerViewHandle>(null);
  const plan = useMemo(
    () => ({ width: OUTPUT_WIDTH, height: OUTPUT_HEIGHT, frameRate: OUTPUT_FRAME_RATE, segments }),
    [segments],
  );
  usePlaybackAudioSession(isPlaying);

  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => {
      // A call from an effect can reach the main thread before the view or its new plan does.
      requestAnimationFrame(() => void viewRef.current?.seekTo(positionMs));
      onTimeUpdate(positionMs);
    },
  }));

  return (
    <CutPlayerView
      ref={viewRef}
      plan={plan}
      isPlaying={isPlaying}
      onTimeUpdate={({ nativeEvent }) => onTimeUpdate(nativeEvent.positionMs)}
      onPlaybackEnd={onPlaybackEnd}
      style={style}
    />
  );
}
