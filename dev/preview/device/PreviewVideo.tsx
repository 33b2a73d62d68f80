import type { ComponentProps, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type PreviewVideoProps = Omit<ComponentProps<'video'>, 'style'> & { style?: StyleProp<ViewStyle> };

/** A video element that fills a view and is cropped to it. */
export function PreviewVideo({ style, ...videoProps }: PreviewVideoProps): ReactNode {
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <video
        playsInline
        preload="auto"
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
        {...videoProps}
      />
    </View>
  );
}
