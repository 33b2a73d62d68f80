import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlatformIcon } from '../../components/PlatformIcon.tsx';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { applyOpacity } from '../../design-system/colors.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { radii } from '../../design-system/layout.ts';
import { ThemeProvider, useTheme } from '../../design-system/theme.tsx';
import { findExportedVideo } from '../../domain/exportedVideo.ts';
import type { Post } from '../../domain/post.ts';
import { useAppState } from '../../store/useAppState.ts';

type PostThumbnailProps = { post: Post; width: number; height: number };

/** A frame of the post's video with its platform's mark, or the mark alone when this phone has no frame. */
export function PostThumbnail({ post, width, height }: PostThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const path = useAppState((state) => findExportedVideo(state.ideas, post.source)?.cutExport.thumbnailPath);
  return (
    <View style={[commonStyles.centered, styles.frame, { width, height, backgroundColor: colors.surfaceRaised }]}>
      {path ? (
        <ThemeProvider colorScheme="dark">
          <Thumbnail path={path} width={width} height={height} />
          <LinearGradient
            colors={[applyOpacity(colors.textOnFill, 0), applyOpacity(colors.textOnFill, 0.7)]}
            style={styles.scrim}
          >
            <PlatformIcon platform={post.platform} size={Math.round(width * 0.3)} />
          </LinearGradient>
        </ThemeProvider>
      ) : (
        <PlatformIcon platform={post.platform} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.thumbnail, overflow: 'hidden' },
  scrim: { position: 'absolute', right: 0, bottom: 0, left: 0, padding: 6 },
});
