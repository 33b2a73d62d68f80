import AudioLines from 'lucide-react-native/icons/audio-lines';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { radii } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';
import { findLeadingVideoHook } from '../domain/findLeadingVideoHook.ts';
import type { Idea } from '../domain/idea.ts';
import { Thumbnail } from './Thumbnail.tsx';
import { VideoHookTile } from './VideoHookTile.tsx';

type IdeaThumbnailProps = { idea: Idea; width: number; height: number };

/** The furthest that an idea has come: a frame of its newest take, its video hook type, or how it was captured. */
export function IdeaThumbnail({ idea, width, height }: IdeaThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const thumbnailPath = idea.takes.at(-1)?.thumbnailPath;
  if (thumbnailPath) return <Thumbnail path={thumbnailPath} width={width} height={height} />;
  const videoHook = findLeadingVideoHook(idea);
  if (videoHook) return <VideoHookTile type={videoHook.type} width={width} height={height} />;
  return (
    <View
      style={[
        commonStyles.centered,
        { width, height, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceRaised },
      ]}
    >
      <Icon icon={idea.memo ? AudioLines : Type} size={width * 0.46} />
    </View>
  );
}
