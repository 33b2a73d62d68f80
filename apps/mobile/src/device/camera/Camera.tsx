import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { TAKE_BITS_PER_SECOND } from '../../domain/teleprompter/calculateRecordingLimitMs.ts';
import type { CameraProps } from './CameraServices.ts';

/** Records 1080p H.264. The front camera's preview is mirrored and its file is not. */
export function Camera({ ref, facing, onReady, onError, style }: CameraProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    recordVideo: async (maxDurationMs) => {
      // expo-camera applies `videoBitrate` only when `codec` is given.
      const recording = await cameraViewRef.current?.recordAsync({ codec: 'avc1', maxDuration: maxDurationMs / 1000 });
      if (!recording) throw new Error('recordAsync ended without a file');
      return recording.uri;
    },
    stopRecording: () => cameraViewRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={TAKE_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={style}
    />
  );
}
