import { OUTPUT_WIDTH } from '@creator/video-editing';
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { drawOverlay } from '../../../operations/first-cut/overlays/drawOverlay.ts';
import type { Overlay } from '../../../operations/first-cut/overlays/Overlay.ts';
import { useCutEditor } from '../editor/useCutEditor.ts';

type OverlayCanvasProps = {
  overlays: Overlay[];
  /** The part of the 1080×1920 frame that the view shows, in pixels. */
  viewport?: { left: number; top: number; width: number };
};

/** Fills its parent, and draws captions and titles as the export does. */
export function OverlayCanvas({ overlays, viewport }: OverlayCanvasProps): ReactNode {
  const { fonts } = useCutEditor();
  const [viewWidth, setViewWidth] = useState(0);
  const { left, top, width } = viewport ?? { left: 0, top: 0, width: OUTPUT_WIDTH };
  const scale = viewWidth / width;
  const picture = useMemo(
    () =>
      createPicture((canvas) => {
        canvas.scale(scale, scale);
        canvas.translate(-left, -top);
        for (const overlay of overlays) drawOverlay(canvas, overlay, fonts);
      }),
    [overlays, fonts, scale, left, top],
  );

  return (
    <View
      onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Canvas style={commonStyles.fill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
