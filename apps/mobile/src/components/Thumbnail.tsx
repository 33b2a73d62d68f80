import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { radii } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';
import { useServices } from '../device/useServices.ts';
import type { FilePath } from '../domain/filePath.ts';

type ThumbnailProps = { path: FilePath | null; width: number; height: number; borderRadius?: number };

/** A stored video frame, or a blank surface without one. */
export function Thumbnail({ path, width, height, borderRadius = radii.thumbnail }: ThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const { files } = useServices();
  return (
    <Image
      source={path && { uri: files.getUri(path) }}
      recyclingKey={path}
      contentFit="cover"
      style={{ width, height, borderRadius, backgroundColor: colors.surfaceRaised }}
    />
  );
}
