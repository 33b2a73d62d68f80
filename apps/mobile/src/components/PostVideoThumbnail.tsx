import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../design-system/commonStyles.ts';
import { Icon } from '../design-system/Icon.tsx';
import { radii } from '../design-system/layout.ts';
import { useTheme } from '../design-system/theme.tsx';
import { findExportedVideo } from '../domain/exportedVideo.ts';
import type { Post } from '../domain/post.ts';
import { useAppState } from '../store/useAppState.ts';
import { Thumbnail } from './Thumbnail.tsx';

type PostVideoThumbnailProps = {
  post: Post;
  width: number;
  height: number;
  /** The height at the bottom that the placeholder's icon leaves free for a label. */
  labelHeight?: number;
};

/** A frame of the post's export, else of its idea's newest take, else a placeholder. */
export function PostVideoThumbnail({
  post: { source },
  width,
  height,
  labelHeight = 0,
}: PostVideoThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const path = useAppState(
    ({ ideas }) =>
      source &&
      (findExportedVideo(ideas, source)?.cutExport.thumbnailPath ??
        ideas.get(source.ideaId)?.takes.at(-1)?.thumbnailPath),
  );
  if (path) return <Thumbnail path={path} width={width} height={height} />;
  return (
    <View
      style={[
        commonStyles.centered,
        {
          width,
          height,
          paddingBottom: labelHeight,
          borderRadius: radii.thumbnail,
          backgroundColor: colors.surfaceRaised,
        },
      ]}
    >
      <Icon icon={Clapperboard} size={18} color="textSecondary" />
    </View>
  );
}
