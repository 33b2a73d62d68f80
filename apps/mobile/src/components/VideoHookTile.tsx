import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { radii } from '../design-system/layout.ts';
import { VideoHookGlyph } from './VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from './videoHookTypeStyles.ts';

type VideoHookTileProps = { type: VideoHookType; width: number; height?: number; style?: StyleProp<ViewStyle> };

/** A video hook type's glyph on its fill. */
export function VideoHookTile({ type, width, height = width, style }: VideoHookTileProps): ReactNode {
  return (
    <View
      style={[
        commonStyles.centered,
        { width, height, borderRadius: radii.thumbnail, backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill },
        style,
      ]}
    >
      <VideoHookGlyph type={type} size={width * 0.52} />
    </View>
  );
}
