import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PlayerHandle = { seekTo: (positionMs: number) => void };

/** A video view without controls. The picture fills the view and is cropped to it. */
export type PlayerProps = {
  ref?: Ref<PlayerHandle>;
  /** Turning it on at the end of the video starts again from the beginning. */
  isPlaying: boolean;
  /** Called many times a second while playing, and after a seek. */
  onTimeUpdate: (positionMs: number) => void;
  onPlaybackEnd: () => void;
  style?: StyleProp<ViewStyle>;
};
