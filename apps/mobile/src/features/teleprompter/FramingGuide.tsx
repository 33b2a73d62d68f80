import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import type { FilePath } from '../../domain/filePath.ts';

/** A translucent frame of an earlier take, over the camera. The front camera's preview is mirrored and its files are not. */
export function FramingGuide({ path, isMirrored }: { path: FilePath; isMirrored: boolean }): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide, isMirrored && styles.mirrored]}>
      <Thumbnail path={path} width={width} height={height} borderRadius={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { opacity: 0.3, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
