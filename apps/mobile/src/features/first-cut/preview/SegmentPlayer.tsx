import { mapOutputToSource, mapSourceToOutput, type CutSegment } from '@creator/video-editing';
import { useNavigationState } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { PlayerHandle } from '../../../device/PlayerProps.ts';
import { useServices } from '../../../device/useServices.ts';
import { resolveRenderSegments } from '../../../operations/first-cut/resolveRenderSegments.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import type { CutPlayback } from './useCutPlayback.ts';

type SegmentPlayerProps = { playback: CutPlayback; segments: CutSegment[]; isZoomEnabled: boolean };

function ConnectedPlayer({ playback, segments, isZoomEnabled }: SegmentPlayerProps): ReactNode {
  const { CutPlayer, files } = useServices();
  const { idea } = useCutEditor();
  const playerRef = useRef<PlayerHandle>(null);
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  const seekCount = useStore(playback.store, (state) => state.seekCount);
  const renderSegments = useMemo(
    () => resolveRenderSegments(files, idea.takes, segments, isZoomEnabled),
    [files, idea.takes, segments, isZoomEnabled],
  );

  useEffect(() => {
    const outputMs = mapSourceToOutput(segments, playback.store.getState().position);
    // A new player is already at its start, and its native view may not exist yet.
    if (outputMs > 0 || seekCount > 0) playerRef.current?.seekTo(outputMs);
  }, [playback, segments, seekCount]);

  function updatePosition(outputMs: number): void {
    // While paused, the position follows the user's finger, also across removed ranges.
    if (playback.store.getState().isPlaying)
      playback.store.setState({ position: mapOutputToSource(segments, outputMs) });
  }

  return (
    <CutPlayer
      ref={playerRef}
      segments={renderSegments}
      isPlaying={isPlaying}
      onTimeUpdate={updatePosition}
      onPlaybackEnd={playback.rewind}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Connects the device's player to `playback`. It fills its parent. */
export function SegmentPlayer(props: SegmentPlayerProps): ReactNode {
  // A mounted player can block the camera's microphone.
  const isCameraOpen = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'BeatReshoot'));
  return !isCameraOpen && <ConnectedPlayer {...props} />;
}
