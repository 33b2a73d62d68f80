import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TakePlayer } from '../../components/TakePlayer.tsx';
import { Thumbnail } from '../../components/Thumbnail.tsx';
import { radii, SCREEN_MARGIN, spacing } from '../../design-system/layout.ts';
import type { Take } from '../../domain/take.ts';

const PLAYER_HEIGHT_RATIO = 0.4;

/** A mounted player can block the camera's microphone, so a still frame replaces it behind other screens. */
export function SelectedTake({ take }: { take: Take }): ReactNode {
  const isFocused = useIsFocused();
  const window = useWindowDimensions();
  const size = { width: window.width - 2 * SCREEN_MARGIN, height: Math.round(window.height * PLAYER_HEIGHT_RATIO) };
  return (
    <View style={styles.container}>
      {isFocused ? (
        <TakePlayer key={take.id} videoPath={take.videoPath} durationMs={take.durationMs} style={size} />
      ) : (
        <Thumbnail path={take.thumbnailPath} {...size} borderRadius={radii.sheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
