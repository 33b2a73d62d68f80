import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import { View } from 'react-native';
import type {
  CameraProps,
  CameraServices,
  VideoPlayerProps,
} from '../../../apps/mobile/src/device/camera/CameraServices.ts';
import type { FileStorage } from '../../../apps/mobile/src/device/storage/StorageServices.ts';
import type { FilePath } from '../../../apps/mobile/src/domain/filePath.ts';

export type FakeCameraControls = {
  /** Whether a camera that mounts becomes ready, or reports an error. */
  isAvailable: boolean;
  /** Null while no camera is mounted. */
  facing: CameraProps['facing'] | null;
  /** Ends the recording as the system does for a phone call. Null while nothing is being recorded. */
  interruptRecording: (() => void) | null;
  /** Writes the file of a recording that has ended, and resolves to its URI. */
  createRecording: () => Promise<string>;
  /** The props of the mounted video player. */
  videoPlayerProps: VideoPlayerProps | null;
};

export function createFakeCamera(files: FileStorage): { services: CameraServices; controls: FakeCameraControls } {
  const controls: FakeCameraControls = {
    isAvailable: true,
    facing: null,
    interruptRecording: null,
    videoPlayerProps: null,
    createRecording: async () => {
      const path: FilePath = `cache/recordings/${crypto.randomUUID()}.mov`;
      await files.writeText(path, 'mov');
      return files.getUri(path);
    },
  };

  async function recordVideo(maxDurationMs: number): Promise<string> {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, maxDurationMs);
      controls.interruptRecording = () => {
        clearTimeout(timer);
        resolve();
      };
    });
    controls.interruptRecording = null;
    return controls.createRecording();
  }

  const stopRecording = (): void => controls.interruptRecording?.();

  function FakeCamera({ ref, facing, onReady, onError, style }: CameraProps): ReactNode {
    useImperativeHandle(ref, () => ({ recordVideo, stopRecording }), []);
    const reportStatus = useEffectEvent(() => {
      if (controls.isAvailable) onReady();
      else onError(new Error('The camera session failed to start'));
    });
    useEffect(() => {
      controls.facing = facing;
      reportStatus();
      return () => {
        controls.facing = null;
        stopRecording();
      };
    }, [facing]);
    return <View style={style} />;
  }

  function FakeVideoPlayer({ ref, ...props }: VideoPlayerProps): ReactNode {
    useImperativeHandle(ref, () => ({ seekTo: props.onTimeUpdate }));
    useEffect(() => {
      controls.videoPlayerProps = props;
      return () => {
        controls.videoPlayerProps = null;
      };
    });
    return <View style={props.style} />;
  }

  return { services: { Camera: FakeCamera, VideoPlayer: FakeVideoPlayer }, controls };
}
