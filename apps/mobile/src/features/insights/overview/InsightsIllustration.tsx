import type { VideoHookType } from '@creator/contracts/videoHookTypes';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { VideoHookGlyph } from '../../../components/VideoHookGlyph.tsx';
import { VIDEO_HOOK_TYPE_STYLES } from '../../../components/videoHookTypeStyles.ts';
import { spacing } from '../../../design-system/layout.ts';
import { Row } from '../../../design-system/Row.tsx';

const MAX_WINDOW_HEIGHT_RATIO = 0.22;
const BARS: { type: VideoHookType; heightRatio: number }[] = [
  { type: 'story', heightRatio: 0.38 },
  { type: 'howTo', heightRatio: 0.5 },
  { type: 'resultFirst', heightRatio: 0.62 },
  { type: 'mistake', heightRatio: 0.78 },
  { type: 'contrarian', heightRatio: 1 },
];

/** Video hook cards as the bars of a chart. It has no figures, so it cannot be mistaken for results. */
export function InsightsIllustration(): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <Row aria-hidden align="flex-end" justify="center">
      {BARS.map(({ type, heightRatio }) => (
        <View
          key={type}
          style={[styles.bar, { height: maxHeight * heightRatio, backgroundColor: VIDEO_HOOK_TYPE_STYLES[type].fill }]}
        >
          <VideoHookGlyph type={type} size={28} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', width: 54, paddingTop: 13, borderRadius: spacing.lg },
});
