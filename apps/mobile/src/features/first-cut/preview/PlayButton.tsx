import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../design-system/IconButton.tsx';
import type { CutPlayback } from './useCutPlayback.ts';

export function PlayButton({ playback }: { playback: CutPlayback }): ReactNode {
  const isPlaying = useStore(playback.store, (state) => state.isPlaying);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
      variant="inverse"
      isIconFilled
      onPress={playback.togglePlayback}
    />
  );
}
