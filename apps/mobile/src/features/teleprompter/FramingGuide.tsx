import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { commonStyles } from '../../design-system/commonStyles.ts';
import type { FilePath } from '../../domain/filePath.ts';
import { OverlayLabel } from './OverlayLabel.tsx';

/** A translucent frame of an earlier take, over the camera. The front camera's preview is mirrored and its files are not. */
export function FramingGuide({ path, isMirrored }: { path: FilePath; isMirrored: boolean }): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, commonStyles.centered, styles.guide]}>
      <View style={[StyleSheet.absoluteFill, styles.picture, isMirrored && styles.mirrored]}>
        <Thumbnail path={path} width={width} height={height} borderRadius={0} />
      </View>
      <OverlayLabel label="Line up with your take" />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { pointerEvents: 'none' },
  picture: { opacity: 0.3 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
