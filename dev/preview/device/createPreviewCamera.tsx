import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type {
  CameraProps,
  CameraServices,
  VideoPlayerProps,
} from '../../../apps/mobile/src/device/camera/CameraServices.ts';
import type { FakeDevice } from '../../fakes/device/createFakeDevice.ts';
import type { MediaLibrary } from './createMediaLibrary.ts';
import { PreviewVideo } from './PreviewVideo.tsx';
import { usePlaybackLoop } from './usePlaybackLoop.ts';

function PreviewVideoPlayer({
  ref,
  videoUri,
  isPlaying,
  onTimeUpdate,
  onPlaybackEnd,
  style,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => {
      if (videoRef.current) videoRef.current.currentTime = positionMs / 1000;
      onTimeUpdate(positionMs);
    },
  }));
  usePlaybackLoop(videoRef, isPlaying, { onFrame: (video) => onTimeUpdate(video.currentTime * 1000) });
  return <PreviewVideo ref={videoRef} src={videoUri} onEnded={onPlaybackEnd} style={style} />;
}

/** The fake camera, which here shows and "records" the media library's take. */
export function createPreviewCamera({ services, camera }: FakeDevice, mediaLibrary: MediaLibrary): CameraServices {
  const { Camera: FakeCamera, files } = services;
  camera.createRecording = () => mediaLibrary.createRecording('take');

  function PreviewCamera({ style, ...cameraProps }: CameraProps): ReactNode {
    return (
      <>
        <FakeCamera {...cameraProps} />
        <PreviewVideo
          autoPlay
          loop
          muted
          src={files.getUri(mediaLibrary.getSourcePath('take'))}
          style={[style, cameraProps.facing === 'back' && { transform: [{ scaleX: -1 }] }]}
        />
      </>
    );
  }

  return { Camera: PreviewCamera, VideoPlayer: PreviewVideoPlayer };
}
