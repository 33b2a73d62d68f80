import { OUTPUT_HEIGHT, OUTPUT_WIDTH } from '@creator/video-editing';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { commonStyles } from '../../../design-system/commonStyles.ts';
import { MIN_TOUCH_SIZE, radii } from '../../../design-system/layout.ts';
import { Skeleton } from '../../../design-system/Skeleton.tsx';

const PREVIEW_HEIGHT_RATIO = 0.45;
const LINE_WIDTHS = ['94%', '100%', '88%', '52%', '97%', '90%', '66%'] as const;

export function PreviewSkeleton(): ReactNode {
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_RATIO;
  return (
    <>
      <View style={commonStyles.centered}>
        <Skeleton width={(height * OUTPUT_WIDTH) / OUTPUT_HEIGHT} height={height} borderRadius={radii.card} />
      </View>
      <Skeleton width="46%" height={32} />
      <Skeleton height={104} borderRadius={radii.tag} />
      <Skeleton height={MIN_TOUCH_SIZE} borderRadius={radii.full} />
    </>
  );
}

export function TranscriptSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={60} borderRadius={radii.full} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={26} borderRadius={radii.tag} />
      ))}
    </>
  );
}
