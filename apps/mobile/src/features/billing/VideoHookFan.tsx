import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { VideoHookGlyph } from '../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../components/videoHookTypeStyles.ts';
import { commonStyles } from '../../design-system/commonStyles.ts';
import { useTheme } from '../../design-system/theme.tsx';

const CARD_TYPES: VideoHookType[] = [
  'list',
  'challenge',
  'story',
  'question',
  'contrarian',
  'mistake',
  'stat',
  'howTo',
  'resultFirst',
];
const CENTER_INDEX = 4;

/** `offset` is the card's distance from the centre, in cards. */
function getCardStyle(offset: number): ViewStyle {
  if (offset === 0) return { ...commonStyles.centered, zIndex: CENTER_INDEX };
  return {
    alignItems: offset < 0 ? 'flex-start' : 'flex-end',
    zIndex: CENTER_INDEX - Math.abs(offset),
    transform: [{ translateX: offset * 34 }, { translateY: offset * offset }, { rotate: `${offset * 3.5}deg` }],
  };
}

export function VideoHookFan(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.fan}>
      {CARD_TYPES.map((type, index) => (
        <View
          key={type}
          style={[
            styles.card,
            getCardStyle(index - CENTER_INDEX),
            { backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill, borderColor: colors.background },
          ]}
        >
          <VideoHookGlyph type={type} size={index === CENTER_INDEX ? 36 : 18} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { alignItems: 'center', height: 112 },
  card: { position: 'absolute', width: 74, height: 94, padding: 8, borderWidth: 3, borderRadius: 15 },
});
