import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { PlayerProps } from '../PlayerProps.ts';

export type CameraHandle = {
  /** Resolves to a temporary file's URI when recording ends: on `stopRecording`, at the limit, or on an interruption. */
  recordVideo: (maxDurationMs: number) => Promise<string>;
  stopRecording: () => void;
};

export type CameraProps = {
  ref: Ref<CameraHandle>;
  facing: 'front' | 'back';
  onReady: () => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
};

export type VideoPlayerProps = PlayerProps & { videoUri: string };

export type CameraServices = { Camera: ComponentType<CameraProps>; VideoPlayer: ComponentType<VideoPlayerProps> };
