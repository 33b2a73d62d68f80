import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TakePlayer } from '../../components/TakePlayer.tsx';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import { useTheme } from '../../design-system/theme.tsx';
import type { Take } from '../../domain/take.ts';
import { TakeProblemBanner } from './TakeProblemBanner.tsx';

const PLAYER_HEIGHT_RATIO = 0.345;

/** A mounted player can block the camera's microphone, so a still frame replaces it behind other screens. */
export function SelectedTake({ take }: { take: Take }): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const window = useWindowDimensions();
  const size = { width: window.width - 2 * SCREEN_MARGIN, height: Math.round(window.height * PLAYER_HEIGHT_RATIO) };
  return (
    <View style={styles.container}>
      {isFocused ? (
        <TakePlayer
          key={take.id}
          videoPath={take.videoPath}
          durationMs={take.durationMs}
          shape="landscape"
          style={size}
        />
      ) : (
        <Thumbnail path={take.thumbnailPath} {...size} borderRadius={radii.sheet} />
      )}
      <View style={[styles.banner, { backgroundColor: colors.background }]}>
        <TakeProblemBanner take={take} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.xs, marginBottom: spacing.sm },
  // Over the picture, so that selecting a take never moves the list.
  banner: { position: 'absolute', top: spacing.md, left: spacing.md, right: spacing.md, borderRadius: radii.card },
});
