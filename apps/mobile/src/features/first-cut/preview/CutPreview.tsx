import {
  convertMsToFrame,
  findRangeAtFrame,
  mapSourceToOutput,
  OUTPUT_HEIGHT,
  OUTPUT_WIDTH,
  type SourcePosition,
} from '@creator/video-editing';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { radii, spacing } from '../../../design-system/layout.ts';
import { Text } from '../../../design-system/Text.tsx';
import { useTheme } from '../../../design-system/theme.tsx';
import { CONTROL_MAX_FONT_SCALE } from '../../../design-system/typography.ts';
import { VideoOverlaySurface } from '../../../design-system/VideoOverlaySurface.tsx';
import type { CaptionSettings } from '../../../domain/captionSettings.ts';
import type { Overlay } from '../../../operations/first-cut/overlays/Overlay.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';
import { OverlayCanvas } from './OverlayCanvas.tsx';
import { SegmentPlayer } from './SegmentPlayer.tsx';
import type { CutPlayback } from './useCutPlayback.ts';

function CurrentOverlays({ playback, settings }: { playback: CutPlayback; settings: CaptionSettings }): ReactNode {
  const { timeline } = useCutEditor();
  const getFrame = (position: SourcePosition): number =>
    convertMsToFrame(mapSourceToOutput(timeline.segments, position));
  const captionCue = useStore(playback.store, ({ position }) =>
    findRangeAtFrame(timeline.captionCues, getFrame(position)),
  );
  const titleCue = useStore(playback.store, ({ position }) => findRangeAtFrame(timeline.titleCues, getFrame(position)));
  const overlays = useMemo(() => {
    const currentOverlays: Overlay[] = [];
    if (titleCue) currentOverlays.push({ kind: 'title', text: titleCue.text });
    if (captionCue) currentOverlays.push({ kind: 'caption', text: captionCue, settings });
    return currentOverlays;
  }, [titleCue, captionCue, settings]);
  return <OverlayCanvas overlays={overlays} />;
}

type CutPreviewProps = {
  playback: CutPlayback;
  isOriginal?: boolean;
  /** Shown instead of the saved settings, while they are being changed. */
  captionSettings?: CaptionSettings | null;
};

/** The 9:16 picture, as tall as its parent. A tap plays or pauses it. */
export function CutPreview({ playback, isOriginal = false, captionSettings }: CutPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { cut, timeline, originalSegments } = useCutEditor();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface }]}>
      <SegmentPlayer
        playback={playback}
        segments={isOriginal ? originalSegments : timeline.segments}
        isZoomEnabled={cut.isZoomEnabled && !isOriginal}
      />
      {isOriginal ? (
        <VideoOverlaySurface style={styles.badge}>
          <Text variant="footnoteStrong" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            Original take
          </Text>
        </VideoOverlaySurface>
      ) : (
        <CurrentOverlays playback={playback} settings={captionSettings ?? cut.captionSettings} />
      )}
      <Pressable accessible={false} onPress={playback.togglePlayback} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: '100%', aspectRatio: OUTPUT_WIDTH / OUTPUT_HEIGHT, borderRadius: radii.card, overflow: 'hidden' },
  badge: { alignSelf: 'center', marginTop: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
